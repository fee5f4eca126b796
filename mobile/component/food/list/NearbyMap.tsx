import type { Restaurant } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useDeliveryAddress } from '@/component/addresses/useDeliveryAddress';
import { DeviceMarker, MapView, Marker, MarkerDisc } from '@/component/map';
import { useDeviceLocation } from '@/services/location';
import { goTo } from '@/services/navigation';
import { RestaurantMarker } from '../RestaurantMarker';

const MARKERS = 8;

/** On the device, or on an address chosen by hand, with the first restaurants of the list around it. */
export function NearbyMap({ restaurants = [] }: { restaurants: Restaurant[] | undefined }): ReactNode {
  const { fix } = useDeviceLocation();
  const { address, byHand } = useDeliveryAddress();
  const centre = byHand ? address : (fix ?? address);
  return (
    <MapView camera={centre && { centre, zoom: 14 }} cameraKey={address?.lat}>
      {restaurants.slice(0, MARKERS).map((each) => (
        <RestaurantMarker key={each.id} restaurant={each} onPress={() => goTo('Restaurant', { id: each.id })} />
      ))}
      <DeviceMarker />
      {address && (
        <Marker at={address} layer={2}>
          <MarkerDisc icon="home" />
        </Marker>
      )}
    </MapView>
  );
}
