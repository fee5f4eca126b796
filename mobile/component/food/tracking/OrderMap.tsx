import type { Point } from '@moto/contract/common';
import type { CustomerOrder } from '@moto/contract/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DriverMarker, MapView, Marker, MarkerDisc, PlannedRoute, type FollowedDriver } from '@/component/map';
import { useObservable } from '@/utils/observable';
import { RestaurantMarker } from '../RestaurantMarker';

/** The marker glides behind the newest fix, so the one before must stay in view too. */
function useLastTwo(point: Point): Point[] {
  const [[before, newest], setPoints] = useState<[Point, Point]>([point, point]);
  if (point.lat !== newest.lat || point.lng !== newest.lng) setPoints([newest, point]);
  return [before, newest];
}

/** Frames the way that is left, so it closes in on the door as the courier does. */
export function OrderMap({ order, courier }: { order: CustomerOrder; courier: FollowedDriver }): ReactNode {
  const { t } = useTranslation();
  const { restaurant, address, driver } = order;
  const food = useLastTwo(useObservable(courier.progress).fix ?? driver?.position ?? restaurant);
  return (
    <MapView camera={{ fit: [...food, address] }}>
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
