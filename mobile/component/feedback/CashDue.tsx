import type { JobKind } from '@moto/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';
import { amountOf } from '@/component/jobs/ownJobs';
import { useOwnJob } from '@/component/jobs/queries';
import { formatMoney } from '@/utils/format';

/** Feedback opens while the driver still stands there, so the sum to pay stays until they confirm it. */
export function CashDue({ jobId, kind }: { jobId: string; kind: JobKind }): ReactNode {
  const { t } = useTranslation();
  const job = useOwnJob(kind, jobId).data;
  if (job?.paymentStatus !== 'cash_due') return null;
  const amount = formatMoney(amountOf(job));
  const title = kind === 'order' ? t('feedback.payCourier', { amount }) : t('rides.payCash', { fare: amount });
  return <Banner icon="cash-outline" title={title} />;
}
