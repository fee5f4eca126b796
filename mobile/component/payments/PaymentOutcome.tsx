import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Art, Card, ListRow } from '@/component/common';
import { toPayOf, type OwnJob } from '@/component/jobs/ownJobs';
import { formatDateTime, formatMoney } from '@/utils/format';
import { wasFulfilled } from '@/utils/fulfilled';
import { methodName } from './wording';

function abandonedOutcome(job: OwnJob): string {
  const { payment, creditKurus } = job;
  const hold = payment.releasedAt
    ? t('payments.outcome.released', { when: formatDateTime(payment.releasedAt) })
    : t('payments.outcome.releasing');
  const money = payment.kind === 'card' && toPayOf(job) > 0 ? hold : t('payments.outcome.nothingDue');
  return creditKurus > 0 ? `${money}\n${t('payments.credit.returned', { amount: formatMoney(creditKurus) })}` : money;
}

function outcome(job: OwnJob): string {
  const { endedAt, paymentStatus, payment } = job;
  if (toPayOf(job) === 0) return t('payments.credit.paidAll');
  if (paymentStatus === 'failed') return t('payments.outcome.failed');
  if (payment.kind === 'cash')
    return t(paymentStatus === 'paid' ? 'payments.outcome.cashPaid' : 'payments.outcome.cashDue');
  if (paymentStatus === 'paid') return t('payments.outcome.charged');
  return t(endedAt ? 'payments.outcome.charging' : 'payments.outcome.held');
}

/** How a ride or order is paid, and what has become of the money. */
export function PaymentOutcome({ job }: { job: OwnJob }): ReactNode {
  const abandoned = job.endedAt !== null && !wasFulfilled(job.status);
  return (
    <Card tone={job.paymentStatus === 'failed' ? 'trouble' : 'grey'}>
      <ListRow
        leading={<Art name={job.payment.kind} size={40} />}
        label={methodName(job.payment)}
        title={formatMoney(abandoned ? 0 : toPayOf(job))}
        subtitle={abandoned ? abandonedOutcome(job) : outcome(job)}
      />
    </Card>
  );
}
