import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatementView } from '@/component/books/StatementView';
import { Screen } from '@/component/common';
import { CashCeilingBanner } from './Balance';

export default function StatementScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('books.driverTitle')} scroll={false}>
      <StatementView holder="driver" kind="driver" actions={<CashCeilingBanner />} />
    </Screen>
  );
}
