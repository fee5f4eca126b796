import { policy } from '@moto/contract/policy';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { serverNow } from '@/services/clock';
import { useDeviceLocation } from '@/services/location';
import { showToast } from '@/services/toast';
import { startBackgroundPositions, stopBackgroundPositions } from './background';
import { sendPosition, sharingSince } from './positions';
import { useDriverHome } from './queries';

/** While mounted, sends a fix every five seconds, moving or not, in front or behind another app. */
export function PositionSharing(): null {
  const { fix, byHand } = useDeviceLocation();
  const located = fix !== null;
  const lastFixAt = useDriverHome().data?.lastFixAt;
  const report = useEffectEvent(() => void sendPosition(lastFixAt));

  useEffect(() => {
    sharingSince.set(serverNow());
    report();
    const timer = setInterval(report, policy.jobs.locationEveryMs);
    return () => {
      clearInterval(timer);
      sharingSince.set(null);
    };
  }, [located]);

  useEffect(() => {
    if (!located || byHand) return;
    const started = startBackgroundPositions({
      sharing: { title: t('driver.position.sharing'), body: t('driver.position.sharingBody') },
      silent: { title: t('driver.position.silent'), body: t('driver.position.silentBody') },
    }).catch(() => showToast({ tone: 'error', title: t('driver.position.foregroundOnly') }));
    return () => void started.then(stopBackgroundPositions);
  }, [located, byHand]);

  return null;
}
