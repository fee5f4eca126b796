import type { Duty } from '@moto/contract/calls';
import { and, eq, gt, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { SignOutListener } from '../accounts/services';
import { users } from '../accounts/tables';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { callerOf } from './queue';
import { callRules } from './rules';
import { agentShifts } from './tables';

const onDuty = (s: Platform): SQL => gt(agentShifts.endsAt, s.clock.now());

export async function dutyOf(s: Platform, agentId: string): Promise<Duty> {
  return {
    onDuty: (await s.db.$count(agentShifts, and(onDuty(s), eq(agentShifts.agentId, agentId)))) > 0,
    othersOnDuty: await s.db.$count(agentShifts, and(onDuty(s), ne(agentShifts.agentId, agentId))),
    caller: await callerOf(s, agentId),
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

/** The agents on duty, starting with the one who was rung longest ago. */
export async function agentsInTurn(s: Platform): Promise<string[]> {
  const shifts = await s.db
    .select({ agentId: agentShifts.agentId })
    .from(agentShifts)
    .innerJoin(users, and(eq(users.id, agentShifts.agentId), eq(users.role, 'agent')))
    .where(onDuty(s))
    .orderBy(agentShifts.turn);
  return shifts.map(({ agentId }) => agentId);
}

export async function sendToBack(s: Platform, agentId: string): Promise<void> {
  await s.db
    .update(agentShifts)
    .set({ turn: sql`default` })
    .where(eq(agentShifts.agentId, agentId));
}
