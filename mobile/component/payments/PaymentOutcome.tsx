import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Art, Card, ListRow } from '@/component/common';
import { amountOf, type OwnJob } from '@/component/jobs/ownJobs';
import { formatDateTime, formatMoney } from '@/utils/format';
import { wasFulfilled } from '@/utils/fulfilled';
import { methodName } from './wording';

function outcome({ status, endedAt, paymentStatus, payment }: OwnJob): string {
  const abandoned = endedAt !== null && !wasFulfilled(status);
  if (payment.kind === 'card' && payment.releasedAt) {
    return t('payments.outcome.released', { when: formatDateTime(payment.releasedAt) });
  }
  if (abandoned) return t(payment.kind === 'card' ? 'payments.outcome.releasing' : 'payments.outcome.nothingDue');
  if (paymentStatus === 'failed') return t('payments.outcome.failed');
  if (payment.kind === 'cash')
    return t(paymentStatus === 'paid' ? 'payments.outcome.cashPaid' : 'payments.outcome.cashDue');
  if (paymentStatus === 'paid') return t('payments.outcome.charged');
  return t(endedAt ? 'payments.outcome.charging' : 'payments.outcome.held');
}

/** How a ride or order is paid, and what has become of the money. */
export function PaymentOutcome({ job }: { job: OwnJob }): ReactNode {
  return (
    <Card tone={job.paymentStatus === 'failed' ? 'trouble' : 'grey'}>
      <ListRow
        leading={<Art name={job.payment.kind} size={40} />}
        label={methodName(job.payment)}
        title={formatMoney(amountOf(job))}
        subtitle={outcome(job)}
      />
    </Card>
  );
}
