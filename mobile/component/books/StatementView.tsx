import type { LedgerAccountView, Statement, StatementEntry } from '@moto/contract/ledger';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, Footnote, PagedList, QueryView, Skeleton, StatTile, Text, ValueRow } from '@/component/common';
import { tripName } from '@/component/support/wording';
import { formatDateTime, formatMoney } from '@/utils/format';
import { ExportButton } from './ExportButton';
import { PeriodPicker } from './PeriodPicker';
import { currentPeriod, daysOf, formatDays } from './periods';
import { downloadStatement, useStatement, useStatementEntries, type Holder } from './queries';
import { balanceWords, sumOfLines } from './wording';

type Kind = LedgerAccountView['kind'];

function Totals({ statement, kind }: { statement: Statement; kind: Kind }): ReactNode {
  const { t } = useTranslation();
  const { openingKurus, lines, closingKurus } = statement;
  const earned = sumOfLines(lines, 'courier_pay', 'tips', 'fares', 'fare_share', 'unpaid');
  // A debt brought forward is cash that was collected earlier and is still with the driver.
  const inHand = Math.max(0, Math.max(0, -openingKurus) - sumOfLines(lines, 'cash', 'hand_in'));
  return (
    <>
      {kind === 'driver' && (
        <View className="flex-row flex-wrap gap-3">
          <StatTile value={formatMoney(earned)} label={t('books.earned')} className="min-w-[120px] grow" />
          <StatTile value={formatMoney(inHand)} label={t('books.inHand')} className="min-w-[120px] grow" />
        </View>
      )}
      <Card className="gap-1.5" testID="statement-totals">
        <ValueRow label={t('books.line.opening')} value={formatMoney(openingKurus)} />
        {lines.map(({ line, amountKurus, count }) => (
          <ValueRow
            key={line}
            label={t(`books.line.${line}`) + (count > 1 ? ` (${count})` : '')}
            value={formatMoney(amountKurus)}
          />
        ))}
        <Divider className="my-1" />
        <ValueRow total label={t('books.line.closing')} value={formatMoney(closingKurus)} />
      </Card>
    </>
  );
}

interface Props {
  holder: Holder;
  kind: Kind;
  /** Under the balance. */
  actions?: ReactNode;
  openJob?: (id: string) => void;
  /** At the foot of an entry's card. */
  entryAction?: (entry: StatementEntry) => ReactNode;
}

function EntryCard({
  entry,
  openJob,
  entryAction,
}: Pick<Props, 'openJob' | 'entryAction'> & { entry: StatementEntry }): ReactNode {
  const { t } = useTranslation();
  const { job, lines, at } = entry;
  return (
    <Card className="gap-1" testID="statement-entry" onPress={job && openJob ? () => openJob(job.id) : undefined}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{job ? tripName(job) : t('books.transfer')}</Text>
        <Text variant="caption">{formatDateTime(at)}</Text>
      </View>
      {lines.map(({ line, amountKurus }) => (
        <ValueRow key={line} label={t(`books.line.${line}`)} value={formatMoney(amountKurus)} />
      ))}
      {entryAction?.(entry)}
    </Card>
  );
}

/** The balance, and any day, week or month with its entries. It scrolls itself. */
export function StatementView({ holder, kind, actions, ...onEntries }: Props): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(() => currentPeriod('week'));
  const reader = holder !== 'driver' && 'accountId' in holder ? 'manager' : 'holder';
  const days = daysOf(period);
  const statement = useStatement(holder, days);
  const entries = useStatementEntries(holder, days);
  return (
    <QueryView
      query={useStatement(holder)}
      skeleton={
        <View className="p-5">
          <Skeleton />
        </View>
      }
    >
      {({ balanceKurus }) => (
        <PagedList
          query={entries}
          header={
            <View className="gap-3">
              <Card tone="night" testID="balance">
                <Text variant="small" color="night-text">
                  {balanceWords(balanceKurus, reader)}
                </Text>
                <Text variant="display" color="brand">
                  {formatMoney(Math.abs(balanceKurus))}
                </Text>
              </Card>
              {actions}
              <PeriodPicker period={period} onChange={setPeriod} />
              {statement.data && <Totals statement={statement.data} kind={kind} />}
              <ExportButton
                caption={formatDays(days)}
                formats={['xlsx', 'csv']}
                save={(format) => downloadStatement(holder, days, format)}
              />
              <Footnote text={t('books.businessDay')} />
            </View>
          }
          renderItem={(entry) => <EntryCard entry={entry} {...onEntries} />}
          empty={{ art: 'receipt', title: t('books.empty'), body: t('books.emptyBody') }}
        />
      )}
    </QueryView>
  );
}
