import type { OrderLine } from '@moto/contract/orders';
import type { CustomerRide } from '@moto/contract/rides';
import { t } from 'i18next';
import { lineDetails } from '@/component/food/wording';
import type { OwnJob } from '@/component/jobs/ownJobs';
import { amountLine, totalLines, type AmountLine } from '@/component/payments/bill';
import { formatDistance, formatDuration, formatMoney } from '@/utils/format';

// A receipt's lines, for its screen and its PDF alike.

export interface DishLine {
  qty: string;
  name: string;
  details: string;
  amount: string;
  struck: boolean;
}

export function dishLine(line: OrderLine): DishLine {
  return {
    qty: `${line.qty} ×`,
    name: line.nameSnapshot,
    details: line.removed ? t('history.removed') : lineDetails(line),
    amount: formatMoney(line.unitPriceKurus * line.qty),
    struck: line.removed,
  };
}

export function fareAmounts(ride: CustomerRide): AmountLine[] {
  const trip = { distance: formatDistance(ride.distanceM), time: formatDuration(ride.durationS) };
  return [
    ...ride.fareLines.map(({ name, amountKurus }) => amountLine(t(`history.fare.${name}`, trip), amountKurus)),
    ...totalLines(ride.fareKurus, ride.creditKurus),
  ];
}

/** Why it was not carried out, if it was not. */
export function endReasonOf(job: OwnJob): string | null {
  if (job.kind === 'order') return job.endReason && t(`food.endReasons.${job.endReason}`);
  const reason = job.status === 'no_driver' ? job.status : job.endReason;
  return reason && t(`history.rideEndReasons.${reason}`);
}
