import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '@/component/common';

export default function RideRequestScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('rides.title')}>
      <Skeleton />
    </Screen>
  );
}
