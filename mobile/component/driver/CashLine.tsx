import type { DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, StatusChip, Text } from '@/component/common';
import { formatMoney } from '@/utils/format';
import { changeDue } from './wording';

export function CashLine({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const [cash, change] = [job.cashToCollectKurus, changeDue(job)];
  const tipKurus = job.kind === 'order' ? job.tipKurus : undefined;
  const toCollect = job.needsTerminal ? 'driver.terminal.due' : 'driver.job.cash';
  return (
    <Card bare tone={cash ? 'live' : 'quiet'} className="px-3.5 py-2">
      <ListRow
        icon={cash && !job.needsTerminal ? 'cash-outline' : 'card-outline'}
        iconTone={cash ? 'soft' : 'mist'}
        title={t(cash ? toCollect : 'driver.job.noCash')}
        trailing={
          <Text variant={cash ? 'title' : 'small'}>{cash ? formatMoney(cash) : t('driver.job.paidByCard')}</Text>
        }
      />
      {change && (
        <Text variant="small" color="ink" className="pb-1 text-right">
          {t('driver.cash.change', change)}
        </Text>
      )}
      {tipKurus ? (
        <StatusChip
          tone="success"
          icon="heart"
          label={t(cash ? 'driver.tip.included' : 'driver.tip.given', { amount: formatMoney(tipKurus) })}
          className="mb-1 self-end"
        />
      ) : null}
    </Card>
  );
}
