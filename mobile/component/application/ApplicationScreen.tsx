import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '@/component/common';

export default function ApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('application.title')}>
      <Skeleton />
    </Screen>
  );
}
