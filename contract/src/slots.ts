import { DAY, MINUTE } from './policy';

/** The length of a slot for later, and how far ahead one can be chosen. */
export const slotRules = { slotMs: 15 * MINUTE, aheadMs: 2 * DAY } as const;
