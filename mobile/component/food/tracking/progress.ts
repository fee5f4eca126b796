import { orderSteps } from '@moto/contract/order-steps';
import type { CustomerOrder } from '@moto/contract/orders';
import { policy } from '@moto/contract/policy';
import { t } from 'i18next';

export function stepIndex({ status }: CustomerOrder): number {
  return orderSteps.findIndex((step) => step === status);
}

/** Where the order stands, in a few words: "Emre is on the way". */
export function headline({ status, readyAt, driver, unreachable }: CustomerOrder): string {
  const step = status === 'preparing' && readyAt ? 'ready' : status;
  const stage = unreachable ? 'unreachable' : step;
  return t(`food.tracking.headlines.${stage}`, { name: driver?.firstName || t('food.tracking.yourCourier') });
}

/** The courier search has begun and found nobody yet, so no time of arrival can be promised. */
export function isFindingCourier({ driver, readyAt, foodDueAt }: CustomerOrder, now: number): boolean {
  if (driver || !foodDueAt) return false;
  return readyAt !== null || Date.parse(foodDueAt) - now <= policy.orders.searchLeadMs;
}
