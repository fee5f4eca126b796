import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '@/component/common';

export default function PartnerHomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('partner.title')} left="menu">
      <Skeleton />
    </Screen>
  );
}
