import type { DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Text } from '@/component/common';
import { formatMoney } from '@/utils/format';
import { changeDue } from './wording';

export function CashLine({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const [cash, change] = [job.cashToCollectKurus, changeDue(job)];
  return (
    <Card bare tone={cash ? 'live' : 'quiet'} className="px-3.5 py-2">
      <ListRow
        icon={cash ? 'cash-outline' : 'card-outline'}
        iconTone={cash ? 'soft' : 'mist'}
        title={t(cash ? 'driver.job.cash' : 'driver.job.noCash')}
        trailing={
          <Text variant={cash ? 'title' : 'small'}>{cash ? formatMoney(cash) : t('driver.job.paidByCard')}</Text>
        }
      />
      {change && (
        <Text variant="small" color="ink" className="pb-1 text-right">
          {t('driver.cash.change', change)}
        </Text>
      )}
    </Card>
  );
}
