import { MINUTE } from '@moto/contract/policy';
import type { RestaurantRow } from './tables';

const RANGE_MINUTES = 15;
const STEP_MINUTES = 5;
/** An order can be much later than expected but only a little earlier, so most of the range lies after that time. */
const EARLY_MINUTES = 6;
/** The weight of the latest order in a kitchen's running averages. */
const LATEST_WEIGHT = 0.15;
/** A forgotten Ready must not spoil the next hour's promises. */
const LARGEST_SURPRISE_MINUTES = 15;

export type KitchenRecord = Pick<RestaurantRow, 'preparationMinutes' | 'overUsualMinutes' | 'courierWaitMinutes'>;

/** The minutes from order to door that the list and Checkout promise. `tripMs` is from the counter to the customer's hands. */
export function promisedMinutes(kitchen: KitchenRecord, tripMs: number): { from: number; to: number } {
  const readyAfter = Math.max(0, kitchen.preparationMinutes + kitchen.overUsualMinutes);
  const expected = readyAfter + kitchen.courierWaitMinutes + tripMs / MINUTE;
  const from = Math.max(1, Math.round((expected - EARLY_MINUTES) / STEP_MINUTES)) * STEP_MINUTES;
  return { from, to: from + RANGE_MINUTES };
}

/** A kitchen's running average of minutes, after one more order. */
export function averageWith(average: number, latest: number): number {
  const surprise = Math.max(-LARGEST_SURPRISE_MINUTES, Math.min(LARGEST_SURPRISE_MINUTES, latest - average));
  return average + LATEST_WEIGHT * surprise;
}
