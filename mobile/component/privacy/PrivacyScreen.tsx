import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '@/component/common';

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Skeleton />
    </Screen>
  );
}
