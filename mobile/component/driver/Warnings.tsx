import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common';
import { useNow } from '@/services/clock';
import { outbox } from '@/services/driverSteps';
import { formatTime } from '@/utils/format';
import { useObservable } from '@/utils/observable';
import { sharingSince, SILENT_AFTER_MS } from './positions';
import { useDriverHome } from './useDriverHome';

/** Goes by what the server last received, so it catches a lost fix, a lost signal and a stuck socket alike. */
export function PositionWarning(): ReactNode {
  const { t } = useTranslation();
  const lastFixAt = useDriverHome().data?.lastFixAt;
  const since = useObservable(sharingSince);
  const now = useNow(policy.jobs.locationEveryMs);
  if (since === null || now - Math.max(since, lastFixAt ? Date.parse(lastFixAt) : 0) <= SILENT_AFTER_MS) return null;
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
