import type { DriverJob } from '@moto/contract/driving';
import { t } from 'i18next';
import { showToast } from '@/services/toast';
import { formatDistance, formatMoney } from '@/utils/format';
import { stepRoutes } from './queries';

export const rideArt = { art: 'motorcycle' } as const;

/** What each step's button says. */
export const stepLabels = {
  [stepRoutes.pickUp]: 'driver.step.toRestaurant',
  [stepRoutes.arriveAtDoor]: 'driver.step.toDoor',
  [stepRoutes.deliver]: 'driver.step.atDoor',
  [stepRoutes.reportUnreachable]: 'driver.nobody.order.label',
  [stepRoutes.arriveAtPickup]: 'driver.step.toPassenger',
  [stepRoutes.startRide]: 'driver.step.atPickup',
  [stepRoutes.completeRide]: 'driver.step.onTrip',
  [stepRoutes.cancelRide]: 'driver.nobody.ride.label',
  [stepRoutes.collectCash]: 'driver.step.cash',
  [stepRoutes.collectCard]: 'driver.terminal.paid',
  [stepRoutes.reportUnpaid]: 'driver.cash.notPaid',
  [stepRoutes.handBack]: 'driver.handBack.label',
} as const;

/** "Collect ₺255.00", "₺255.00 on your terminal" or "Paid by card". */
export function collectionWords(job: Pick<DriverJob, 'cashToCollectKurus' | 'needsTerminal'>): string {
  if (job.cashToCollectKurus === 0) return t('driver.job.paidByCard');
  const amount = formatMoney(job.cashToCollectKurus);
  return t(job.needsTerminal ? 'driver.terminal.collect' : 'driver.offer.cash', { amount });
}

/** Where the customer has said which note they will pay with. */
export function changeDue(job: DriverJob): { note: string; change: string } | undefined {
  const noteKurus = job.kind === 'order' ? job.payingWithKurus : null;
  if (!noteKurus || noteKurus <= job.cashToCollectKurus) return undefined;
  return { note: formatMoney(noteKurus), change: formatMoney(noteKurus - job.cashToCollectKurus) };
}

export function showTooFarFromPickup(distanceM: number): void {
  const title = t('driver.far.fromPickup', { distance: formatDistance(distanceM) });
  showToast({ tone: 'error', title, body: t('driver.far.fromPickupBody') });
}
