import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeliverToChip } from '@/component/addresses/DeliverToChip';
import { useDeliveryAddress } from '@/component/addresses/useDeliveryAddress';
import { MapScreen } from '@/component/common';
import { DeviceMarker, MapView, Marker, MarkerDisc } from '@/component/map';
import { useDeviceLocation } from '@/services/location';
import { goTo } from '@/services/navigation';
import { useCramped } from '@/utils/useCramped';
import { ListSheet } from './ListSheet';
import { LocationBanner } from './LocationBanner';
import { useGreeting } from './useGreeting';

interface Props {
  /** The children are a list that scrolls and pads itself, in a tall sheet. Otherwise the sheet fits its content. */
  list?: boolean;
  /** Shows the "Deliver to" chip and marks that address. */
  deliverTo?: boolean;
  /** In place of searching for a delivery address, when the device has no location. */
  onSearch?: () => void;
  /** More for the map: restaurants, say. */
  markers?: ReactNode;
  children: ReactNode;
}

const searchForAddress = (): void => goTo('DeliverHere', { start: 'search' });

/** What the Ride and Food tabs share: the map on the device, the greeting, and help when location fails. */
export function HomeFrame({ list, deliverTo, onSearch = searchForAddress, markers, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { fix } = useDeviceLocation();
  const { address, byHand } = useDeliveryAddress();
  const greeting = useGreeting();
  // On a short phone the address takes the greeting's place, and leaves its own to the map.
  const title = useCramped() && deliverTo ? undefined : greeting;
  const chosen = deliverTo && byHand;
  const centre = chosen ? address : (fix ?? address);
  const Frame = list ? ListSheet : MapScreen;
  const map = (
    <MapView camera={centre && { centre, zoom: 14 }} cameraKey={address?.lat}>
      {markers}
      <DeviceMarker />
      {deliverTo && address && (
        <Marker at={address} layer={2}>
          <MarkerDisc icon="home" />
        </Marker>
      )}
    </MapView>
  );
  return (
    // The tab bar already keeps clear of the home bar.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <Frame left="menu" title={title} map={map} overlay={deliverTo && <DeliverToChip />}>
        {!chosen && <LocationBanner onSearch={onSearch} className={list ? 'mx-5 mb-2' : ''} />}
        {children}
      </Frame>
    </SafeAreaInsetsContext>
  );
}
