import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DriverMarker, MapView, Marker, MarkerDisc, PlannedRoute, type FollowedDriver } from '@/component/map';
import { RestaurantMarker } from '../RestaurantMarker';

/** Frames the way that is left, so it closes in on the door as the courier does. */
export function OrderMap({ order, courier }: { order: CustomerOrder; courier: FollowedDriver }): ReactNode {
  const { t } = useTranslation();
  const { restaurant, address, driver } = order;
  return (
    <MapView camera={{ fit: [driver?.position ?? restaurant, address] }}>
      <RestaurantMarker restaurant={restaurant} />
      <Marker at={address} layer={1} name={t('food.tracking.yourDoor')}>
        <MarkerDisc icon="home" />
      </Marker>
      {driver?.position ? (
        <DriverMarker driver={courier} name={driver.firstName} />
      ) : (
        <PlannedRoute from={restaurant} to={address} />
      )}
    </MapView>
  );
}
