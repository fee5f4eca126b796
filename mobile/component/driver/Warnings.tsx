import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';
import { formatTime } from '@/utils/format';
import { useObservable } from '@/utils/observable';
import { outbox } from './outbox';
import { useUnheard } from './positions';
import { useDriverHome } from './queries';

export function PositionWarning(): ReactNode {
  const { t } = useTranslation();
  const lastFixAt = useDriverHome().data?.lastFixAt;
  if (!useUnheard(lastFixAt)) return null;
  const last = lastFixAt && t('driver.position.lastHeard', { time: formatTime(lastFixAt) });
  return (
    <Banner
      tone="danger"
      icon="warning"
      title={t('driver.position.silent')}
      body={[t('driver.position.silentBody'), last].filter(Boolean).join(' ')}
    />
  );
}

export function WaitingSteps(): ReactNode {
  const { t } = useTranslation();
  const { steps, stalled } = useObservable(outbox);
  if (!stalled || steps.length === 0) return null;
  return (
    <Banner
      tone="neutral"
      icon="cloud-upload-outline"
      title={t('driver.waiting', { count: steps.length })}
      body={t('driver.waitingBody')}
    />
  );
}
