import { z } from 'zod';
import { kurus, text } from './common';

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
});
export type Tariff = z.infer<typeof tariff>;

/** The part of the tariff that a ride keeps. */
export type FareRates = Pick<
  Tariff,
  'fareBaseKurus' | 'farePerKmKurus' | 'farePerMinuteKurus' | 'minimumFareKurus' | 'fareSharePercent'
>;
