import { DAY, HOUR, MINUTE, SECOND } from '@moto/contract/policy';

/** The figures of calls that only the server needs. */
export const callRules = {
  /** After a session, its number stays out of use for both its phones, so that a redial reaches no stranger. */
  cooldownMs: 2 * HOUR,
  ticketSessionMs: 30 * MINUTE,
  jobCallMs: 10 * MINUTE,
  centreCallMs: HOUR,
  centreCallsPerCallerAndHour: 10,
  queueMs: 2 * MINUTE,
  queueRoundMs: MINUTE,
  /** The report of a call's end can be lost, so a call holds its place or its agent only this long without news. */
  stageLastsMs: { waiting: 30 * SECOND, ringing: 3 * MINUTE, talking: 10 * MINUTE },
  kitchenRing: { afterMs: 90 * SECOND, perOrder: 2, longestMs: MINUTE },
  smsValidMs: { arriving: 5 * MINUTE, cancelled: HOUR },
  shiftMs: 12 * HOUR,
  pinLifeMs: 10 * MINUTE,
  wrongPinsToVoid: 10,
  recordsKeptMs: 30 * DAY,
} as const;
