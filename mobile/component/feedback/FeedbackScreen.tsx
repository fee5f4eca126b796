import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '@/component/common';

export default function FeedbackScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('feedback.title')}>
      <Skeleton />
    </Screen>
  );
}
