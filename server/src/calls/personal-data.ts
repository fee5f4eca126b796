import { HOUR } from '@moto/contract/policy';
import { eq, inArray, lt, or } from 'drizzle-orm';
import { after } from '../platform/clock';
import type { AccountRef, PersonalData } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { deleteAllLapsedLeases } from './pool';
import { callRules } from './rules';
import { endSessions } from './sessions';
import {
  agentShifts,
  callLeases,
  callPins,
  callRecords,
  callSessions,
  callTallies,
  kitchenRings,
  wrongPins,
} from './tables';

/** Their sessions end at once, and the numbers still have their cooldown, so that a redial reaches nobody new. */
export async function endCallSessionsOf(tx: Platform, userId: string): Promise<void> {
  const theirs = tx.db.select({ id: callLeases.sessionId }).from(callLeases).where(eq(callLeases.userId, userId));
  await endSessions(tx, inArray(callSessions.id, theirs));
}

async function forgetCallsOf(tx: Platform, { userId }: AccountRef): Promise<void> {
  await endCallSessionsOf(tx, userId);
  await tx.db.delete(callRecords).where(or(eq(callRecords.callerId, userId), eq(callRecords.calleeId, userId)));
}

async function purgeCalls(s: Platform): Promise<void> {
  const ago = (ms: number): Date => after(s.clock.now(), -ms);
  await deleteAllLapsedLeases(s);
  await s.db.delete(callRecords).where(lt(callRecords.startedAt, ago(callRules.recordsKeptMs)));
  await s.db.delete(callSessions).where(lt(callSessions.endsAt, ago(callRules.recordsKeptMs)));
  await s.db.delete(callPins).where(lt(callPins.expiresAt, ago(0)));
  await s.db.delete(wrongPins).where(lt(wrongPins.at, ago(callRules.pinLifeMs)));
  await s.db.delete(callTallies).where(lt(callTallies.hour, ago(HOUR)));
  await s.db.delete(kitchenRings).where(lt(kitchenRings.at, ago(HOUR)));
}

const routing = { never: 'It only routes calls, and no screen shows it.' };
const coolingDown = { never: 'Its session ends, and the number has its cooldown so that a redial reaches nobody new.' };

export const callsData: PersonalData = {
  tables: [
    { table: callSessions, exported: routing, erased: coolingDown, aged: 'expire' },
    { table: callLeases, exported: routing, erased: coolingDown, aged: 'expire' },
    { table: callPins, exported: routing, erased: coolingDown, aged: 'expire' },
    { table: callTallies, exported: routing, erased: { never: 'Its counts last an hour.' }, aged: 'expire' },
    { table: callRecords, exported: { never: 'No screen shows past calls.' }, erased: 'erase', aged: 'expire' },
    { table: agentShifts, exported: routing, erased: 'cascade', aged: 'kept' },
    { table: wrongPins, personal: false },
    { table: kitchenRings, personal: false },
  ],
  erase: forgetCallsOf,
  expire: { everyMs: HOUR, run: purgeCalls },
};
