import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/component/common';
import { Marker, MarkerDisc } from '@/component/map';
import { endNames, type EndName, type RideEnd } from './ends';

const looks = {
  pickup: { icon: 'person', tone: 'brand' },
  destination: { icon: 'flag', tone: 'dark' },
} as const;

/** The street and the neighbourhood. The district would only cost a line. */
const shortened = ({ text }: RideEnd): string => text.split(', ').slice(0, 2).join(', ');

export function EndRow({ name, end, onPress }: { name: EndName; end?: RideEnd; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={looks[name].icon}
      iconTone={looks[name].tone}
      label={t(`rides.${name}`)}
      title={end ? shortened(end) || t('rides.myLocation') : t(`rides.choose.${name}`)}
      onPress={onPress}
    />
  );
}

type Props = Partial<Record<EndName, RideEnd>> & { onPress?: (name: EndName) => void };

export function EndRows({ onPress, ...ends }: Props): ReactNode {
  return (
    <View className="gap-2.5">
      {endNames.map((name) => (
        <EndRow key={name} name={name} end={ends[name]} onPress={onPress && (() => onPress(name))} />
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
