import { z } from 'zod';
import { accountProblems } from './accounts';
import { addressProblems } from './addresses';
import { applicationProblems } from './applications';
import { pricedBasket } from './basket';
import { callProblems } from './calls';
import { chatProblems } from './chat';
import { deskProblems } from './desk';
import { cityProblems } from './desk-city';
import { drivingProblems } from './driving';
import { feedbackProblems } from './feedback';
import { geoProblems } from './geo';
import { jobProblems } from './jobs';
import { ledgerProblems } from './ledger';
import { orderProblems } from './order-routes';
import { partnerProblems } from './partner';
import { paymentProblems } from './payments';
import { privacyProblems } from './privacy';
import { rideProblems } from './rides';
import { serviceProblems } from './service';
import { supportProblems } from './support';
import { tariffProblems } from './tariff';

/** Every `code` that the server refuses with, and its HTTP status. The app translates each. */
export const problemStatuses = {
  ...serviceProblems,
  ...accountProblems,
  ...geoProblems,
  ...addressProblems,
  ...partnerProblems,
  ...jobProblems,
  ...applicationProblems,
  ...supportProblems,
  ...tariffProblems,
  ...ledgerProblems,
  ...paymentProblems,
  ...callProblems,
  ...chatProblems,
  ...feedbackProblems,
  ...drivingProblems,
  ...orderProblems,
  ...rideProblems,
  ...deskProblems,
  ...cityProblems,
  ...privacyProblems,
};
export type ProblemCode = keyof typeof problemStatuses;

/** An allow-list, like any other view. */
export const problemDetails = z.object({
  /** Which fields were refused, and why. Never their values. */
  fields: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  /** Codes of the things that are lacking. */
  missing: z.array(z.string()).optional(),
  /** For the loser of a race: where the job stands. */
  current: z.object({ status: z.string(), version: z.int() }).optional(),
  /** How far the driver is from where the step is taken. */
  distanceM: z.int().optional(),
  basket: pricedBasket.optional(),
  /** The most that would have been taken. */
  limitKurus: z.int().optional(),
  /** For `card_challenge`: open it with `?returnUrl=`, then repeat the request with the same Idempotency-Key. */
  challengeUrl: z.string().optional(),
});
export type ProblemDetails = z.infer<typeof problemDetails>;

/** RFC 9457. */
export const problem = problemDetails.extend({ title: z.string(), status: z.int(), code: z.string() });
export type ProblemBody = z.infer<typeof problem> & { code: ProblemCode };
