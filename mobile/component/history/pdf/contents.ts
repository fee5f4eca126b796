import type { Seller } from '@moto/contract/legal';
import { t } from 'i18next';
import { doorSummary } from '@/component/addresses/wording';
import { orderAmounts } from '@/component/food/Totals';
import { sellerDetails } from '@/component/food/Precontract';
import type { OwnJob } from '@/component/jobs/ownJobs';
import { paymentWords, refundWords, type AmountLine } from '@/component/payments/bill';
import { formatMoment } from '@/utils/format';
import { dishLine, endReasonOf, fareAmounts, type DishLine } from '../lines';

export interface Block {
  label: string;
  lines: string[];
}

/** All the words of a receipt's PDF. People pass the file on, so it names no driver. */
export interface ReceiptContents {
  serviceName: string;
  title: string;
  /** These stand side by side, above the dishes. */
  facts: Block[];
  dishes: DishLine[];
  amounts: AmountLine[];
  /** What became of the money. */
  outcomes: Block[];
  footnote: string;
}

function block(label: string, ...lines: (string | null | undefined)[]): Block {
  return { label, lines: lines.flatMap((line) => line || []) };
}

function placesOf(job: OwnJob, seller: Seller | undefined): Block[] {
  if (job.kind === 'ride')
    return [block(t('rides.pickup'), job.pickupText), block(t('rides.destination'), job.dropText)];
  return [
    block(t('legal.seller'), job.restaurant.name, ...(seller ? sellerDetails(seller) : [])),
    block(t('history.pdf.address'), job.address.text, doorSummary(job.address)),
  ];
}

export function receiptContents(job: OwnJob, serviceName: string, seller: Seller | undefined): ReceiptContents {
  const isOrder = job.kind === 'order';
  const status = isOrder ? t(`food.statuses.${job.status}`) : t(`history.rideStatuses.${job.status}`);
  const slot = isOrder && job.deliverAt ? `${t('history.orderedFor')}: ${formatMoment(job.deliverAt)}` : null;
  const ending = job.endedAt && `${status}: ${formatMoment(job.endedAt)}`;
  const endReason = endReasonOf(job);
  const { method, amount, outcome } = paymentWords(job, formatMoment);
  return {
    serviceName,
    title: `${t('history.receipt')} #${job.code}`,
    facts: [...placesOf(job, seller), block(t('history.pdf.date'), formatMoment(job.createdAt), slot, ending)],
    dishes: isOrder ? job.items.map(dishLine) : [],
    amounts: isOrder ? orderAmounts(job) : endReason ? [] : fareAmounts(job),
    outcomes: [
      block(`${method} · ${amount}`, endReason, outcome),
      ...job.refunds.map((refund) => refundWords(refund, formatMoment)).map(({ title, body }) => block(title, body)),
    ],
    footnote: t('history.pdf.noInvoice'),
  };
}
