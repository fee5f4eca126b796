import type { DriverJob } from '@moto/contract/driving';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useConfirm } from '@/component/common';
import { goToWorkspace } from '@/services/navigation';
import { takeStep } from './outbox';
import { stepRoutes } from './queries';

export function HandBack({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm(job.id);
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      title: t('driver.handBack.title'),
      body: t('driver.handBack.body', { most: policy.jobs.handBacksPerDay }),
      confirmLabel: t('driver.handBack.confirm'),
      cancelLabel: t('driver.handBack.keep'),
      danger: true,
    });
    if (!sure) return;
    goToWorkspace('DriverHome');
    await takeStep({ route: stepRoutes.handBack, jobId: job.id });
  };
  return (
    <Button
      small
      variant="outline"
      icon="arrow-undo"
      label={t('driver.handBack.label')}
      onPress={ask}
      className="shrink grow"
    />
  );
}
