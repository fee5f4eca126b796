export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The service's figures, in one place. Those about money are the operator's tariff. */
export const policy = {
  timeZone: 'Europe/Istanbul',
  businessDayStartsAtHour: 5,
  accounts: { codeLifeMs: 5 * MINUTE, sessionLifeMs: 90 * DAY, recycledAfterMs: 274 * DAY },
  orders: {
    answerWithinMs: 5 * MINUTE,
    preparingAfterMs: 30 * SECOND,
    preparationMinutes: 10,
    searchLeadMs: 10 * MINUTE,
    searchGivesUpMs: 30 * MINUTE,
    /** How long a courier spends at a counter or a door. The food changes hands halfway through. */
    visitMs: 3 * MINUTE,
    arrivingWithinM: 300,
    pinMoveM: 300,
    farAddressM: 500,
    complainWithinMs: DAY,
  },
  later: { slotMs: 15 * MINUTE, aheadMs: 2 * DAY },
  rides: {
    refareAbovePercent: 120,
    reviewAboveTimes: 2,
    waivedAfterMs: 7 * DAY,
  },
  matching: { radiusM: 5000, seenWithinMs: 60 * SECOND, offerMs: 20 * SECOND, roundMs: 3 * MINUTE, lapsesInARow: 3 },
  jobs: {
    locationEveryMs: 5 * SECOND,
    silenceMs: 3 * MINUTE,
    /** A job that was taken from a silent driver looks for another at least this long, since they may be doing it. */
    searchAfterSilenceMs: 9 * MINUTE,
    doorWaitMs: 5 * MINUTE,
    paidAfterAllMs: 30 * MINUTE,
    overdueMs: 90 * MINUTE,
    finishedWithinM: 500,
    atPickupWithinM: 300,
    atDoorWithinM: 75,
    /** A driver's fix that is less accurate than this is no position at all. */
    usableAccuracyM: 200,
    coarseGridM: 250,
    /** A customer's map does not follow their driver this near another customer's door, until this long after the stop. */
    markerRestsWithinM: 400,
    markerRestsForMs: 2 * MINUTE,
    handBacksPerDay: 3,
    refetchMs: 15 * SECOND,
  },
  /** Both times count from delivery. */
  doorPhotos: { longestSide: 1280, sendWithinMs: DAY, keptMs: 7 * DAY },
  calls: { afterCompletionMs: 30 * MINUTE },
  feedback: { windowMs: 7 * DAY, escalatesAtStars: 2 },
} as const;
