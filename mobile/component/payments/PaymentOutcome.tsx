import type { ReactNode } from 'react';
import { Art, Card, ListRow } from '@/component/common';
import type { OwnJob } from '@/component/jobs/ownJobs';
import { paymentWords } from './bill';
import { methodArt } from './wording';

/** How a ride or order is paid, and what has become of the money. */
export function PaymentOutcome({ job }: { job: OwnJob }): ReactNode {
  const { method, amount, outcome } = paymentWords(job);
  return (
    <Card tone={job.paymentStatus === 'failed' ? 'trouble' : 'grey'}>
      <ListRow
        leading={<Art name={methodArt[job.payment.kind]} size={40} />}
        label={method}
        title={amount}
        subtitle={outcome}
      />
    </Card>
  );
}
