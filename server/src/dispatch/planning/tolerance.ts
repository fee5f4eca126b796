import { MINUTE, policy } from '@moto/contract/policy';

const WASTE_AT_FIRST_MS = 12 * MINUTE;
const WASTE_PER_WAITED_MS = 0.6;
/** The fewer couriers are in reach, the less likely a better run is to come by. This shrinks with their number squared. */
const WASTE_FOR_LONE_COURIER_MS = 60 * MINUTE;
const LAST_RESORT_AFTER_MS = policy.orders.searchGivesUpMs - 4 * MINUTE;

/** What a waiting job will put up with to join a run. */
export interface Tolerance {
  mostWasteMs: number;
  /** Whether it may follow a run that is not about to end. */
  queuesBehind: boolean;
}

export const anyRun: Tolerance = { mostWasteMs: Infinity, queuesBehind: true };

/** A new order joins only a run that goes its way. It gets less choosy as it waits, and takes any before it is given up. */
export function toleranceAfter(waitedMs: number, couriersInReach: number): Tolerance {
  if (waitedMs >= LAST_RESORT_AFTER_MS) return anyRun;
  const pastFirstRound = waitedMs >= policy.matching.roundMs;
  const forScarcityMs = pastFirstRound ? WASTE_FOR_LONE_COURIER_MS / couriersInReach ** 2 : 0;
  return {
    mostWasteMs: WASTE_AT_FIRST_MS + WASTE_PER_WAITED_MS * waitedMs + forScarcityMs,
    queuesBehind: pastFirstRound,
  };
}
