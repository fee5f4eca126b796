import type { DriverJob } from '@moto/contract/driving';
import { SECOND } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm } from '@/component/common';
import { useNow } from '@/services/clock';
import { formatMoney } from '@/utils/format';
import { useRecordPaidAfterAll } from './queries';

/** Takes back "Not paid", for as long as the driver may. */
export function PaidAfterAll({ job: { id, paidAfterAll } }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(10 * SECOND);
  const record = useRecordPaidAfterAll();
  if (!paidAfterAll || now >= Date.parse(paidAfterAll.until)) return null;
  const label = t('books.paidAfterAll');
  const ask = async (): Promise<void> => {
    const title = t('books.askPaidAfterAll', { amount: formatMoney(paidAfterAll.cashKurus) });
    if (await confirm({ title, body: t('books.paidAfterAllEffect'), confirmLabel: label }))
      record.mutate({ params: { id } });
  };
  return <Button small variant="outline" icon="cash-outline" label={label} busy={record.isPending} onPress={ask} />;
}
