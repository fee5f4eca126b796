import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/component/common';
import { Marker, MarkerDisc } from '@/component/map';
import type { EndName, RideEnd } from './ends';

const looks = {
  pickup: { icon: 'person', tone: 'brand' },
  destination: { icon: 'flag', tone: 'dark' },
} as const;

type Props = Partial<Record<EndName, RideEnd>> & { onPress?: (name: EndName) => void };

export function EndRows({ onPress, ...ends }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      {(['pickup', 'destination'] as const).map((name) => (
        <ListRow
          key={name}
          icon={looks[name].icon}
          iconTone={looks[name].tone}
          label={t(`rides.${name}`)}
          title={ends[name]?.text ?? t(`rides.choose.${name}`)}
          onPress={onPress && (() => onPress(name))}
        />
      ))}
    </View>
  );
}

export function EndMarker({ name, at, label }: { name: EndName; at: RideEnd; label?: string }): ReactNode {
  return (
    <Marker at={at} label={label}>
      <MarkerDisc {...looks[name]} />
    </Marker>
  );
}
