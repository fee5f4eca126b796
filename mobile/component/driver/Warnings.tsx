import type { DriverJob } from '@moto/contract/driving';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { CallSupportButton } from '@/component/calls/CallSupportButton';
import { Banner, Button } from '@/component/common';
import { formatTime } from '@/utils/format';
import { useObservable } from '@/utils/observable';
import { isBatteryRestricted } from './background';
import { outbox, type Step } from './outbox';
import { useUnheard } from './positions';
import { useDriverHome } from './queries';

const isStalled = (steps: Step[]): boolean => steps.some(({ stalled }) => stalled);

/** It gives way to `WaitingSteps`, which tells a driver in a dead zone to carry on. */
export function PositionWarning(): ReactNode {
  const { t } = useTranslation();
  const lastFixAt = useDriverHome().data?.lastFixAt;
  const steps = useObservable(outbox);
  if (!useUnheard(lastFixAt) || isStalled(steps)) return null;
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
  const steps = useObservable(outbox);
  if (!isStalled(steps)) return null;
  return (
    <Banner
      tone="neutral"
      icon="cloud-upload-outline"
      title={t('driver.waiting', { count: steps.length })}
      body={t('driver.waitingBody')}
    />
  );
}

/** It asks again whenever the app returns to the front, so it goes once the setting has been changed. */
export function BatteryWarning(): ReactNode {
  const { t } = useTranslation();
  const restricted = useQuery({ queryKey: ['battery'], queryFn: isBatteryRestricted, staleTime: 0 });
  if (!restricted.data) return null;
  return (
    <Banner icon="battery-half" title={t('driver.battery.title')} body={t('driver.battery.body')}>
      <Button
        small
        variant="dark"
        label={t('driver.battery.open')}
        onPress={() => Linking.openSettings()}
        className="shrink"
      />
    </Banner>
  );
}

export function ContestedWarning({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  if (!job.contested) return null;
  return (
    <Banner tone="danger" icon="warning" title={t(`driver.contested.${job.kind}`)} body={t('driver.contested.body')}>
      <CallSupportButton small tone="dark" className="shrink" />
    </Banner>
  );
}
