import type { DeskJob, JobRemedy } from '@moto/contract/desk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, useConfirm, type ButtonProps } from '@/component/common';
import { formatMoney } from '@/utils/format';
import { useApplyRemedy } from '../queries';
import { RefundSheet } from './RefundSheet';

const variants: Record<JobRemedy, ButtonProps['variant']> = {
  reassign: 'primary',
  approve_fare: 'primary',
  waive_fare: 'secondary',
  cancel: 'danger',
  refund: 'outline',
  pay_back: 'outline',
  cash_paid: 'primary',
  terminal_paid: 'primary',
  cash_not_paid: 'danger',
  seen: 'secondary',
};

export function Remedies({ job }: { job: DeskJob }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm([job.id, ...job.remedies].join());
  const apply = useApplyRemedy();
  const [refunding, setRefunding] = useState(false);
  const amounts: Partial<Record<JobRemedy, number | null>> = {
    approve_fare: job.meteredKurus,
    pay_back: job.payBackKurus,
  };

  async function take(remedy: JobRemedy): Promise<void> {
    if (remedy === 'refund') return setRefunding(true);
    const amount = formatMoney(amounts[remedy] ?? job.amountKurus - job.creditKurus);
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
      {refunding && <RefundSheet job={job} onClose={() => setRefunding(false)} />}
    </View>
  );
}
