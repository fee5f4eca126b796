import type { ReactNode } from 'react';
import { View } from 'react-native';
import { floating } from '@/component/common';
import { useDeviceLocation } from '@/services/location';
import { AreaCircle } from './Canvas';
import { Marker } from './Marker';

/** "You are here", inside the circle of its accuracy. */
export function DeviceMarker(): ReactNode {
  const { fix } = useDeviceLocation();
  if (!fix) return null;
  return (
    <>
      <AreaCircle centre={fix} radiusM={fix.accuracyM} />
      <Marker at={fix} layer={1} glideMs={600}>
        <View className="rounded-full bg-brand/30 p-3">
          <View className="h-5 w-5 rounded-full border-[3px] border-white bg-ink" style={floating} />
        </View>
      </Marker>
    </>
  );
}
