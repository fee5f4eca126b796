import type { LedgerAccountView } from '@moto/contract/ledger';
import { limits } from '@moto/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButton } from '@/component/books/ExportButton';
import { balanceWords } from '@/component/books/wording';
import { Card, ListRow, PagedList, SearchField, Segmented, Text, ValueRow } from '@/component/common';
import { goTo } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { useDebounced } from '@/utils/useDebounced';
import { DeskScreen } from '../DeskScreen';
import { downloadBalances, useBalances, useLedgerAccounts } from './queries';

const overview = [
  ['toRestaurants', 'restaurant', 'owedKurus'],
  ['fromRestaurants', 'restaurant', 'heldKurus'],
  ['toDrivers', 'driver', 'owedKurus'],
  ['fromDrivers', 'driver', 'heldKurus'],
  ['credit', 'credit', 'owedKurus'],
] as const;

/** Each of these is kept in several rows, and a refund or a payout can take one below zero. Only the net means anything. */
const serviceAccounts = ['provider', 'till'] as const;

function Overview(): ReactNode {
  const { t } = useTranslation();
  const balances = useBalances().data?.items;
  if (!balances?.length) return null;
  const sumOf = (kind: string, side: 'owedKurus' | 'heldKurus'): number =>
    balances.find((each) => each.kind === kind)?.[side] ?? 0;
  return (
    <Card tone="grey" className="gap-1.5">
      {overview.map(([name, kind, side]) => (
        <ValueRow key={name} label={t(`books.overview.${name}`)} value={formatMoney(sumOf(kind, side))} />
      ))}
      {serviceAccounts.map((kind) => (
        <ValueRow
          key={kind}
          label={t(`books.overview.${kind}`)}
          value={formatMoney(sumOf(kind, 'heldKurus') - sumOf(kind, 'owedKurus'))}
        />
      ))}
    </Card>
  );
}

function AccountCard({ account: { id, name, detail, balanceKurus } }: { account: LedgerAccountView }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={() => goTo('LedgerAccount', { id })}>
      <ListRow
        title={name ?? t('books.formerDriver')}
        subtitle={detail ?? undefined}
        trailing={
          <View className="items-end">
            <Text variant="strong">{formatMoney(Math.abs(balanceKurus))}</Text>
            <Text variant="caption" color={balanceKurus < 0 ? 'danger' : 'body'}>
              {balanceWords(balanceKurus, 'manager')}
            </Text>
          </View>
        }
      />
    </Card>
  );
}

export default function BalancesScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<LedgerAccountView['kind']>('restaurant');
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const tabs = (['restaurant', 'driver'] as const).map((key) => ({ key, label: t(`books.accounts.${key}`) }));
  return (
    <DeskScreen title={t('agent.section.Balances')} scroll={false}>
      <PagedList
        query={useLedgerAccounts({ kind, q })}
        header={
          <View className="gap-3">
            <Overview />
            <ExportButton caption={t('books.everyBalance')} formats={['xlsx', 'csv']} save={downloadBalances} />
            <Segmented tabs={tabs} value={kind} onChange={setKind} />
            <SearchField
              label={t(`books.findAccount.${kind}`)}
              value={typed}
              onChangeText={setTyped}
              maxLength={limits.searchLength}
            />
          </View>
        }
        renderItem={(account) => <AccountCard account={account} />}
        empty={{ art: q ? 'search' : 'receipt', title: t('books.noAccount'), body: t('books.noAccountBody') }}
      />
    </DeskScreen>
  );
}
