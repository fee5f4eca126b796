import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common';
import type { OwnJob } from '@/component/jobs/ownJobs';
import { fetchSellerOf } from '@/component/privacy/queries';
import { useServiceName } from '@/services/service';
import { showError } from '@/services/toast';
import { receiptContents } from './contents';
import { sharePdf } from './sharePdf';

export function SharePdfButton({ job }: { job: OwnJob }): ReactNode {
  const { t } = useTranslation();
  const serviceName = useServiceName();
  const sharing = useMutation({
    mutationFn: async () => {
      const seller = job.kind === 'order' ? await fetchSellerOf(job.id) : undefined;
      await sharePdf(t('history.pdf.file', { code: job.code }), receiptContents(job, serviceName, seller));
    },
    onError: showError,
  });
  return (
    <Button
      variant="outline"
      icon="share-outline"
      label={t('history.pdf.share')}
      busy={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
}
