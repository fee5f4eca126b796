import type { DriverHome } from '@moto/contract/driving';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SwitchRow } from '@/component/common';
import { useDeviceLocation } from '@/services/location';
import { useOnline } from '@/services/network';
import { useCramped } from '@/utils/useCramped';
import { useUnheard } from './positions';
import { showErrorUnless, useSetOnline } from './queries';

function hintFor(
  { online, barredBy, missedOffers, job }: DriverHome,
  located: boolean,
  imprecise: boolean,
): 'barred' | 'imprecise' | 'unlocated' | 'missed' | 'off' | 'busy' | 'on' {
  if (barredBy) return 'barred';
  if (imprecise) return 'imprecise';
  if (!located) return 'unlocated';
  if (!online) return missedOffers ? 'missed' : 'off';
  return job ? 'busy' : 'on';
}

export function OnlineSwitch({ home }: { home: DriverHome }): ReactNode {
  const { t } = useTranslation();
  const cramped = useCramped();
  const { fix } = useDeviceLocation();
  const change = useSetOnline({
    inlineError: true,
    onError: (error, { body }) => showErrorUnless((now) => now.online === body.online, error),
  });
  const { online, barredBy } = home;
  // On duty or not, nothing can be offered without a signal.
  const connected = useOnline();
  const precise = fix !== null && fix.accuracyM <= policy.jobs.usableAccuracyM;
  const located = !useUnheard(home.lastFixAt) && precise;
  const lit = online && connected && located;
  const hint = connected ? hintFor(home, located, fix !== null && !precise) : 'unconnected';
  return (
    <Card bare tone="night" className="px-4 py-2.5">
      <SwitchRow
        dark
        label={t(`driver.home.${!online ? 'offline' : connected ? 'online' : 'noSignal'}`)}
        hint={t(`driver.home.hint.${hint}`)}
        leading={
          !cramped && (
            <View className={`rounded-full p-1.5 ${lit ? 'bg-online/25' : 'bg-night-field'}`}>
              <View className={`h-2.5 w-2.5 rounded-full ${lit ? 'bg-online' : 'bg-line'}`} />
            </View>
          )
        }
        value={online}
        disabled={change.isPending || (!online && (barredBy !== null || !precise))}
        onChange={(on) => change.mutate({ body: { online: on, ...fix } })}
      />
    </Card>
  );
}
