import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '@/component/common';

export default function DriverHomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('driver.title')} left="menu">
      <Skeleton />
    </Screen>
  );
}
