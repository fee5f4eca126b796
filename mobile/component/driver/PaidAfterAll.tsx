import type { DriverJob } from '@moto/contract/driving';
import { SECOND } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm } from '@/component/common';
import { useNow } from '@/services/clock';
import { formatMoney } from '@/utils/format';
import { useRecordCardAfterAll, useRecordPaidAfterAll } from './queries';

/** Takes back "Not paid", for as long as the driver may. */
export function PaidAfterAll({ job: { id, paidAfterAll, needsTerminal } }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(10 * SECOND);
  const record = useRecordPaidAfterAll();
  const recordCard = useRecordCardAfterAll();
  if (!paidAfterAll || now >= Date.parse(paidAfterAll.until)) return null;
  const amount = formatMoney(paidAfterAll.cashKurus);
  const label = t(needsTerminal ? 'driver.terminal.cashInstead' : 'books.paidAfterAll');
  const cardLabel = t('driver.terminal.paid');
  const askCard = async (): Promise<void> => {
    if (await confirm({ title: t('driver.terminal.askPaid', { amount }), confirmLabel: cardLabel }))
      recordCard.mutate({ params: { id } });
  };
  const ask = async (): Promise<void> => {
    const title = t('books.askPaidAfterAll', { amount });
    if (await confirm({ title, body: t('books.paidAfterAllEffect'), confirmLabel: label }))
      record.mutate({ params: { id } });
  };
  return (
    <>
      {needsTerminal && (
        <Button
          small
          variant="outline"
          icon="card-outline"
          label={cardLabel}
          busy={recordCard.isPending}
          onPress={askCard}
        />
      )}
      <Button small variant="outline" icon="cash-outline" label={label} busy={record.isPending} onPress={ask} />
    </>
  );
}
