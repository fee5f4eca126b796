import type { CustomerRefund } from '@moto/contract/refunds';
import { t } from 'i18next';
import { toPayOf, type OwnJob } from '@/component/jobs/ownJobs';
import { formatDateTime, formatMoney } from '@/utils/format';
import { wasFulfilled } from '@/utils/fulfilled';
import { methodName, refundedLinesText } from './wording';

// The words of a bill, which screens and the PDF both draw. A file outlasts "Today", so it passes its own `formatMoment`.

export interface AmountLine {
  label: string;
  value: string;
  total?: boolean;
}

export const amountLine = (label: string, kurus: number): AmountLine => ({ label, value: formatMoney(kurus) });

/** The foot of a bill. Credit is a line of its own, and what is left after it stands in place of the total. */
export function totalLines(priceKurus: number, creditKurus: number): AmountLine[] {
  if (creditKurus === 0) return [{ ...amountLine(t('food.total'), priceKurus), total: true }];
  return [
    amountLine(t('payments.credit.title'), -creditKurus),
    { ...amountLine(t('payments.credit.left'), priceKurus - creditKurus), total: true },
  ];
}

function abandonedOutcome(job: OwnJob, formatMoment: typeof formatDateTime): string {
  const { payment, creditKurus } = job;
  const hold = payment.releasedAt
    ? t('payments.outcome.released', { when: formatMoment(payment.releasedAt) })
    : t('payments.outcome.releasing');
  const money = payment.kind === 'card' && toPayOf(job) > 0 ? hold : t('payments.outcome.nothingDue');
  return creditKurus > 0 ? `${money}\n${t('payments.credit.returned', { amount: formatMoney(creditKurus) })}` : money;
}

function outcome(job: OwnJob): string {
  const { endedAt, paymentStatus, payment } = job;
  if (toPayOf(job) === 0) return t('payments.credit.paidAll');
  if (paymentStatus === 'failed') return t('payments.outcome.failed');
  if (payment.kind !== 'card') return t(`payments.outcome.${payment.kind}${paymentStatus === 'paid' ? 'Paid' : 'Due'}`);
  if (paymentStatus === 'paid') return t('payments.outcome.charged');
  return t(endedAt ? 'payments.outcome.charging' : 'payments.outcome.held');
}

export function paymentWords(
  job: OwnJob,
  formatMoment = formatDateTime,
): Record<'method' | 'amount' | 'outcome', string> {
  const abandoned = job.endedAt !== null && !wasFulfilled(job.status);
  return {
    method: methodName(job.payment),
    amount: formatMoney(abandoned ? 0 : toPayOf(job)),
    outcome: abandoned ? abandonedOutcome(job, formatMoment) : outcome(job),
  };
}

function whereItWent({ amountKurus, toCardKurus, pending, paidBack }: CustomerRefund): string[] {
  const parts = [
    [pending ? 'toCardSoon' : 'toCard', toCardKurus],
    [paidBack ? 'paidBack' : 'toCredit', amountKurus - toCardKurus],
  ] as const;
  return parts.flatMap(([way, kurus]) => (kurus > 0 ? [t(`refunds.went.${way}`, { amount: formatMoney(kurus) })] : []));
}

export function refundWords(refund: CustomerRefund, formatMoment = formatDateTime): { title: string; body: string } {
  return {
    title: whereItWent(refund).join(' '),
    body: [refundedLinesText(refund.lines), formatMoment(refund.at)].filter(Boolean).join(' · '),
  };
}
