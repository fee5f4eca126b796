import { z } from 'zod';
import { byId, id, instant, kurus, listOf, nothing, text } from './common';
import { asManager, type RouteTable } from './route';

export const percent = z.number().min(0).max(100).multipleOf(0.01);

/** Low enough that no fare or fee overflows a job's amount. */
const rate = kurus.max(1_000_000);

/** The operator's prices, pay and cash ceilings. */
export const tariff = z.object({
  /** Shown in the app, in SMS and on receipts. */
  serviceName: text(20).min(1),

  deliveryFeeKurus: rate,
  freeDeliveryFromKurus: kurus,
  minimumOrderKurus: kurus,
  /** Taken from the restaurant, unless it has a rate of its own. */
  commissionPercent: percent,
  courierPayKurus: rate,
  courierPerKmKurus: rate,

  fareBaseKurus: rate,
  farePerKmKurus: rate,
  farePerMinuteKurus: rate,
  minimumFareKurus: rate,
  /** The service's share of a fare. */
  fareSharePercent: percent,

  /** The largest cash order of a customer who has never paid for a job. */
  firstCashOrderKurus: kurus,
  largestCashOrderKurus: kurus,
  /** A driver who owes more is offered no cash jobs. */
  driverCashCeilingKurus: kurus,
  /** Customers may pay by card on a driver's terminal. */
  cardAtDoor: z.boolean(),
});
export type Tariff = z.infer<typeof tariff>;

/** The part of the tariff that a ride keeps. */
export type FareRates = Pick<
  Tariff,
  'fareBaseKurus' | 'farePerKmKurus' | 'farePerMinuteKurus' | 'minimumFareKurus' | 'fareSharePercent'
>;

export const tariffVersion = z.object({ id, startsAt: instant, started: z.boolean(), changes: tariff.partial() });
export type TariffVersionView = z.infer<typeof tariffVersion>;

export const tariffRoutes = {
  'GET /tariff': { summary: 'The prices, pay and cash ceilings in force', roles: 'public', response: tariff },
  'GET /desk/tariff': {
    ...asManager,
    summary: 'Every change of the tariff, past or planned, the latest first',
    response: listOf(tariffVersion),
  },
  'POST /desk/tariff': {
    ...asManager,
    summary: 'Change the tariff: give only what changes, and `startsAt` if not now. Answers with the tariff from then.',
    body: z.strictObject({ ...tariff.shape, startsAt: z.iso.datetime({ offset: true }) }).partial(),
    response: tariff.extend({ id, startsAt: instant }),
    creates: true,
  },
  'DELETE /desk/tariff/:id': {
    ...asManager,
    summary: 'Withdraw a change that has not started',
    params: byId,
    response: nothing,
  },
} as const satisfies RouteTable;

export const tariffProblems = { tariff_unchanged: 422, tariff_start_out_of_range: 422, tariff_started: 409 } as const;

export const tariffEvents = {
  /** To everyone, when a change starts. */
  'tariff.changed': nothing,
} as const;
