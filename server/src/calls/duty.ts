import { and, eq, gt, lte, ne, notInArray, sql, type SQL } from 'drizzle-orm';
import type { SignOutListener } from '../accounts/services';
import { users } from '../accounts/tables';
import { after } from '../platform/clock';
import { advisoryLock } from '../platform/database/turns';
import type { Platform } from '../platform/platform';
import { callRules } from './rules';
import { agentShifts } from './tables';

const onDuty = (s: Platform): SQL => gt(agentShifts.endsAt, s.clock.now());

export async function dutyOf(s: Platform, agentId: string): Promise<{ onDuty: boolean; othersOnDuty: number }> {
  return {
    onDuty: (await s.db.$count(agentShifts, and(onDuty(s), eq(agentShifts.agentId, agentId)))) > 0,
    othersOnDuty: await s.db.$count(agentShifts, and(onDuty(s), ne(agentShifts.agentId, agentId))),
  };
}

/** A shift ends by itself, so that a forgotten switch does not ring someone at home for days. */
export async function setDuty(s: Platform, agentId: string, on: boolean): Promise<void> {
  const endsAt = after(s.clock.now(), on ? callRules.shiftMs : 0);
  await s.db
    .insert(agentShifts)
    .values({ agentId, endsAt })
    .onConflictDoUpdate({ target: agentShifts.agentId, set: { endsAt } });
}

/** A shift that began after the sign-out, on another device, goes on. */
export const endDutyAtSignOut: SignOutListener = async (s, { id, role }, at) => {
  if (role !== 'agent') return;
  const begunByThen = lte(agentShifts.endsAt, after(at, callRules.shiftMs));
  await s.db
    .update(agentShifts)
    .set({ endsAt: at })
    .where(and(eq(agentShifts.agentId, id), onDuty(s), begunByThen));
};

/** The agent on duty who was rung longest ago, and who now goes to the back of the queue. */
export async function takeNextAgent(tx: Platform, except: string[]): Promise<string | undefined> {
  await advisoryLock(tx, 'agents');
  const [next] = await tx.db
    .select({ agentId: agentShifts.agentId })
    .from(agentShifts)
    .innerJoin(users, and(eq(users.id, agentShifts.agentId), eq(users.role, 'agent')))
    .where(and(onDuty(tx), notInArray(agentShifts.agentId, except)))
    .orderBy(agentShifts.turn)
    .limit(1);
  if (!next) return undefined;
  await tx.db
    .update(agentShifts)
    .set({ turn: sql`default` })
    .where(eq(agentShifts.agentId, next.agentId));
  return next.agentId;
}
