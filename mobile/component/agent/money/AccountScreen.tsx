import type { LedgerAccountView, StatementEntry, Transfer } from '@moto/contract/ledger';
import { asDishPrice, parsePrice } from '@moto/contract/menu-prices';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useStatement } from '@/component/books/queries';
import { StatementView } from '@/component/books/StatementView';
import { balanceWords } from '@/component/books/wording';
import { Button, confirm, ErrorLine, LinkButton, QueryView, Sheet, Text, ValueRow } from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import type { ScreenProps } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { priceAsTyped, typedPrice } from '@/utils/typedPrice';
import { DeskScreen } from '../DeskScreen';
import { useLedgerAccount, useRecordTransfer, useReverseTransfer } from './queries';

type Kind = Transfer['kind'];

/** Which way each moves the balance. */
const signs = { hand_in: 1, payout: -1 };
const amount = typedPrice((typed) => asDishPrice(parsePrice(typed)));
const transferForm = z.object({ amountKurus: amount });

interface TransferProps {
  accountId: string;
  kind: Kind;
  balanceKurus: number;
  onClose: () => void;
}

/** The amount starts out as the one that settles the account. */
function TransferSheet({ accountId, kind, balanceKurus, onClose }: TransferProps): ReactNode {
  const { t } = useTranslation();
  const settlingKurus = -signs[kind] * balanceKurus;
  const { control, handleSubmit } = useSchemaForm(transferForm, {
    amountKurus: settlingKurus > 0 ? priceAsTyped(settlingKurus) : '',
  });
  const afterKurus =
    balanceKurus + signs[kind] * (amount.safeParse(useWatch({ control, name: 'amountKurus' })).data ?? 0);
  const record = useRecordTransfer({ inlineError: true, onSuccess: onClose });
  const save = handleSubmit((body) => record.mutate({ params: { id: accountId }, body: { kind, ...body } }));
  return (
    <Sheet
      title={t(`books.record.${kind}`)}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={record.isPending} onPress={save} />}
    >
      <Text variant="small">{t(`books.recordHint.${kind}`)}</Text>
      <FormField control={control} name="amountKurus" label={t('refunds.amount')} inputMode="decimal" />
      <ValueRow
        label={t('books.afterwards', { state: balanceWords(afterKurus, 'manager') })}
        value={formatMoney(Math.abs(afterKurus))}
      />
      <ErrorLine error={record.error} />
    </Sheet>
  );
}

function TransferButtons({ account: { id } }: { account: LedgerAccountView }): ReactNode {
  const { t } = useTranslation();
  const [recording, setRecording] = useState<Kind>();
  const balanceKurus = useStatement({ accountId: id }).data?.balanceKurus ?? 0;
  return (
    <View className="flex-row flex-wrap gap-2">
      {(['hand_in', 'payout'] as const).map((kind) => (
        <Button
          key={kind}
          small
          variant={signs[kind] * balanceKurus < 0 ? 'primary' : 'secondary'}
          label={t(`books.record.${kind}`)}
          onPress={() => setRecording(kind)}
          className="grow"
        />
      ))}
      {recording && (
        <TransferSheet
          accountId={id}
          kind={recording}
          balanceKurus={balanceKurus}
          onClose={() => setRecording(undefined)}
        />
      )}
    </View>
  );
}

function UndoButton({ entry: { id } }: { entry: StatementEntry }): ReactNode {
  const { t } = useTranslation();
  const reverse = useReverseTransfer();
  const ask = async (): Promise<void> => {
    const question = { title: t('books.askUndo'), body: t('books.undoEffect'), confirmLabel: t('books.undo') };
    if (await confirm({ ...question, danger: true })) reverse.mutate({ params: { id } });
  };
  return (
    <LinkButton
      color="danger"
      label={t('books.undo')}
      disabled={reverse.isPending}
      onPress={ask}
      className="self-end"
    />
  );
}

export default function AccountScreen({ route }: ScreenProps<'LedgerAccount'>): ReactNode {
  const { t } = useTranslation();
  const query = useLedgerAccount(route.params.id);
  const title = query.data ? (query.data.name ?? t('books.formerDriver')) : t('books.title');
  const plate = query.data?.kind === 'driver' ? query.data.detail : null;
  return (
    <DeskScreen title={plate ? `${title} · ${plate}` : title} scroll={false}>
      <QueryView query={query}>
        {(account) => (
          <StatementView
            holder={{ accountId: account.id }}
            kind={account.kind}
            actions={<TransferButtons account={account} />}
            entryAction={(entry) => entry.reversible && <UndoButton entry={entry} />}
          />
        )}
      </QueryView>
    </DeskScreen>
  );
}
