import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';
import { usePause } from './queries';

/** The manager's message while the whole service is paused, and otherwise nothing. */
export function PauseBanner({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const pause = usePause();
  return (
    pause && (
      <Banner tone="danger" icon="pause-circle" title={t('pause.title')} body={pause.message}>
        {children}
      </Banner>
    )
  );
}
