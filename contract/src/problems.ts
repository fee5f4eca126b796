import { z } from 'zod';
import { accountProblems } from './accounts';
import { addressProblems } from './addresses';
import { applicationProblems } from './applications';
import { pricedBasket } from './basket';
import { callProblems } from './calls';
import { chatProblems } from './chat';
import { deskProblems } from './desk';
import { drivingProblems } from './driving';
import { feedbackProblems } from './feedback';
import { geoProblems } from './geo';
import { jobProblems } from './jobs';
import { orderProblems } from './orders';
import { partnerProblems } from './partner';
import { paymentProblems } from './payments';
import { privacyProblems } from './privacy';
import { rideProblems } from './rides';
import { serviceProblems } from './service';
import { supportProblems } from './support';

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
  ...paymentProblems,
  ...callProblems,
  ...chatProblems,
  ...feedbackProblems,
  ...drivingProblems,
  ...orderProblems,
  ...rideProblems,
  ...deskProblems,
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
  basket: pricedBasket.optional(),
});
export type ProblemDetails = z.infer<typeof problemDetails>;

/** RFC 9457. */
export const problem = problemDetails.extend({ title: z.string(), status: z.int(), code: z.string() });
export type ProblemBody = z.infer<typeof problem> & { code: ProblemCode };
