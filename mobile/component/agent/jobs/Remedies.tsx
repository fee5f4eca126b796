import type { DeskJob, JobRemedy } from '@moto/contract/desk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, useConfirm, type ButtonProps } from '@/component/common';
import { formatMoney } from '@/utils/format';
import { useApplyRemedy } from '../queries';

const variants: Record<JobRemedy, ButtonProps['variant']> = {
  reassign: 'primary',
  approve_fare: 'primary',
  cancel: 'danger',
  refund: 'danger',
  seen: 'secondary',
};

export function Remedies({ job }: { job: DeskJob }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm([job.id, ...job.remedies].join());
  const apply = useApplyRemedy();

  async function take(remedy: JobRemedy): Promise<void> {
    const amount = formatMoney((remedy === 'approve_fare' && job.meteredKurus) || job.amountKurus);
    const sure =
      remedy === 'seen' ||
      (await confirm({
        title: t(`agent.jobs.ask.${remedy}`, { amount }),
        body: t(`agent.jobs.effect.${remedy}`),
        confirmLabel: t(`agent.jobs.remedy.${remedy}`),
        cancelLabel: t('common.back'),
        danger: variants[remedy] === 'danger',
      }));
    if (sure) apply.mutate({ params: { id: job.id }, body: { remedy, alertIds: job.alerts.map(({ id }) => id) } });
  }

  if (job.remedies.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {job.remedies.map((remedy) => (
        <Button
          key={remedy}
          small
          variant={variants[remedy]}
          label={t(`agent.jobs.remedy.${remedy}`)}
          busy={apply.isPending && apply.variables.body.remedy === remedy}
          onPress={() => take(remedy)}
          className="shrink grow"
        />
      ))}
    </View>
  );
}
