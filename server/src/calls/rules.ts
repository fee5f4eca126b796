import { DAY, HOUR, MINUTE } from '@moto/contract/policy';

/** The figures of calls that only the server needs. */
export const callRules = {
  /** After a session, its number stays out of use for both its phones, so that a redial reaches no stranger. */
  restMs: 2 * HOUR,
  ticketSessionMs: 30 * MINUTE,
  jobCallMs: 10 * MINUTE,
  centreCallMs: HOUR,
  centreCallsPerCallerAndHour: 10,
  shiftMs: 12 * HOUR,
  pinLifeMs: 10 * MINUTE,
  wrongPinsToVoid: 10,
  recordsKeptMs: 30 * DAY,
} as const;
