import type { BooksSummary } from '@moto/contract/ledger';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButton } from '@/component/books/ExportButton';
import { PeriodPicker } from '@/component/books/PeriodPicker';
import { currentPeriod, daysOf, formatDays } from '@/component/books/periods';
import { sumOfLines } from '@/component/books/wording';
import { Card, Divider, Footnote, QueryView, StatTile, ValueRow } from '@/component/common';
import { formatMoney, formatNumber } from '@/utils/format';
import { DeskScreen } from '../DeskScreen';
import { downloadLedger, useBooksSummary } from './queries';
import { SalesChart } from './SalesChart';

const salesLines = ['order_sales', 'ride_sales'] as const;

function Headlines({ lines }: Pick<BooksSummary, 'lines'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile value={formatMoney(sumOfLines(lines, ...salesLines))} label={t('books.sales')} className="grow" />
      {salesLines.map((name) => (
        <StatTile
          key={name}
          value={formatNumber(lines.find(({ line }) => line === name)?.count ?? 0)}
          label={t(`books.line.${name}`)}
          className="grow"
        />
      ))}
    </View>
  );
}

/** What the service sold in a period, what of that goes to others, and what is left. */
export default function BooksScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(() => currentPeriod('day'));
  const days = daysOf(period);
  return (
    <DeskScreen title={t('agent.section.Books')}>
      <PeriodPicker period={period} onChange={setPeriod} />
      <QueryView query={useBooksSummary(days)}>
        {({ lines }) => (
          <>
            <Headlines lines={lines} />
            <SalesChart period={period} />
            <Card className="gap-1.5">
              {lines.map(({ line, amountKurus }) => (
                <ValueRow
                  key={line}
                  label={t(line === 'food' || line === 'fares' ? `books.passedOn.${line}` : `books.line.${line}`)}
                  value={formatMoney(amountKurus)}
                />
              ))}
              {lines.length > 0 && <Divider className="my-1" />}
              <ValueRow total label={t('books.income')} value={formatMoney(sumOfLines(lines))} />
            </Card>
            <ExportButton
              caption={formatDays(days)}
              formats={['xlsx', 'csv', 'journal']}
              save={(format) => downloadLedger(days, format)}
            />
            <Footnote text={t('books.businessDay')} />
          </>
        )}
      </QueryView>
    </DeskScreen>
  );
}
