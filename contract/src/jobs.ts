import { z } from 'zod';
import { id, instant, kurus, lat, lng, paging } from './common';
import { DAY } from './policy';

export const jobKind = z.enum(['order', 'ride']);
export type JobKind = z.infer<typeof jobKind>;

export const party = z.enum(['customer', 'driver', 'restaurant']);
export type Party = z.infer<typeof party>;

export const actor = z.enum([...party.options, 'agent', 'system']);
export type Actor = z.infer<typeof actor>;

/** Why a job is in front of an agent. */
export const alertReason = z.enum([
  'no_courier',
  'cancelled_no_courier',
  'driver_silent',
  'driver_suspended',
  'customer_unreachable',
  'hand_backs',
  'overdue',
  'finished_far_away',
  'fare_review',
  'late_step',
  'cash_differs',
]);
export type AlertReason = z.infer<typeof alertReason>;

/** How long ago something happened on the phone. Unlike a time, it does not depend on the phone's clock being right. */
export const ageMs = z
  .int()
  .min(0)
  .max(365 * DAY)
  .default(0);

/** A position as the driver's phone reports it. */
export const reportedFix = z.object({ lat, lng, accuracyM: z.number().min(0).default(0), ageMs });
export type ReportedFix = z.infer<typeof reportedFix>;

/** The body of a driver's step: when and where it was tapped, which may be long before it is sent. */
export const tap = z.object({
  ageMs,
  fix: reportedFix.omit({ ageMs: true }).optional(),
  /** The cash that the driver was shown. With the end of a trip, it keeps the fare at the estimate. */
  amountKurus: kurus.optional(),
});
export type TapBody = z.infer<typeof tap>;

export const fix = z.object({ lat, lng, at: instant });
export type Fix = z.infer<typeof fix>;

/** Another side of the job that the viewer is in touch with. */
export const callOption = z.object({
  to: party,
  /** It moves ahead while the job runs. */
  until: instant,
  /** For a call to or from the driver: when they took the job. A number that was given before then is void. */
  since: instant.optional(),
});
export type CallOption = z.infer<typeof callOption>;

export const jobBase = z.object({
  id,
  /** Shown to every side, in place of the customer's name. */
  code: z.string(),
  version: z.int(),
  createdAt: instant,
  endedAt: instant.nullable(),
  /** Whom the viewer may call now. */
  calls: z.array(callOption),
  /** Whom they could call, had they not used up their calls to that side. Absent when there is nobody. */
  callsUsedUp: z.array(callOption).optional(),
});

/** A place as a driver sees it before the door is theirs to know: named by the map, and snapped to a coarse grid. */
export const coarsePlace = z.object({ street: z.string(), neighbourhood: z.string(), lat, lng });
export type CoarsePlace = z.infer<typeof coarsePlace>;

/** A driver as their customer sees them. Plate and photo go when the call window closes. */
export const driverCard = z.object({
  firstName: z.string(),
  plate: z.string().nullable(),
  photoUrl: z.string().nullable(),
  position: fix.nullable(),
  /** Present while the position is withheld, because the driver is near another customer's door. */
  resting: z.boolean().optional(),
  /** Present while the driver has a stop for someone else to make on the way. */
  stopBefore: z.boolean().optional(),
});
export type DriverCard = z.infer<typeof driverCard>;

/** What a driver sees of any job of theirs. */
export const driverJobBase = jobBase.extend({
  audience: z.literal('driver'),
  /** Where it goes: all that stays once the job has ended. */
  neighbourhood: z.string(),
  earningsKurus: z.int(),
  /** 0 means "collect nothing". */
  cashToCollectKurus: z.int(),
  /** Present if the customer chose to pay that by card, on the driver's terminal. */
  needsTerminal: z.boolean().optional(),
  /** The driver has reported that the customer did not pay. */
  unpaid: z.boolean(),
  /** Set while the driver can still record that cash as collected. */
  paidAfterAll: z.object({ until: instant, cashKurus: z.int() }).nullable(),
  /** From when the driver may report that nobody came. */
  waitEndsAt: instant.nullable(),
  /** The call centre is looking into it. */
  withAgent: z.boolean(),
  /** A driver who had this job earlier may have its food or passenger. Absent when none does. */
  contested: z.boolean().optional(),
});

export const jobFilter = paging.extend({ state: z.enum(['running', 'ended']).optional() });

export const jobProblems = { wrong_step: 409, wait_longer: 409, job_passed_on: 404 } as const;
