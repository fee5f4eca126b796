import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapScreen } from '@/component/common';
import { DeviceMarker, MapView } from '@/component/map';
import { useDeviceLocation } from '@/services/location';
import { LocationBanner } from './LocationBanner';
import { PauseBanner } from './PauseBanner';
import { useGreeting } from './useGreeting';

interface Props {
  /** The manual search, for when the device has no location. */
  onSearch: () => void;
  children: ReactNode;
}

/** A tab whose sheet fits its content: the map on the device, the greeting, and help when location fails. */
export function HomeFrame({ onSearch, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { fix } = useDeviceLocation();
  const map = (
    <MapView camera={fix && { centre: fix, zoom: 14 }}>
      <DeviceMarker />
    </MapView>
  );
  return (
    // The tab bar already keeps clear of the home bar.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <MapScreen left="menu" title={useGreeting()} map={map}>
        <PauseBanner />
        <LocationBanner onSearch={onSearch} />
        {children}
      </MapScreen>
    </SafeAreaInsetsContext>
  );
}
