import type { Point } from '@moto/contract/common';
import type { CustomerOrder } from '@moto/contract/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOnDetour } from '@/component/jobs/EarlierStop';
import {
  DriverMarker,
  MapView,
  Marker,
  MarkerDisc,
  RouteLine,
  usePlannedRoute,
  type FollowedDriver,
} from '@/component/map';
import { useObservable } from '@/utils/observable';
import { RestaurantMarker } from '../RestaurantMarker';

/** The marker glides behind the newest fix, so the one before must stay in view too. */
function useLastTwo(fix: Point | null | undefined): Point[] {
  const [fixes, setFixes] = useState<Point[]>([]);
  const newest = fixes.at(-1);
  if (fix && (fix.lat !== newest?.lat || fix.lng !== newest.lng)) setFixes([...fixes.slice(-1), fix]);
  return fixes;
}

/** Frames the way that is left, so it closes in on the door as the courier does. */
export function OrderMap({ order, courier }: { order: CustomerOrder; courier: FollowedDriver }): ReactNode {
  const { t } = useTranslation();
  const { restaurant, address, driver } = order;
  const { fix, way } = useObservable(courier.progress);
  const fixes = useLastTwo(fix ?? driver?.position);
  const planned = usePlannedRoute(restaurant, address);
  const followed = fixes.length > 0 && Boolean(driver?.position ?? driver?.resting);
  const left = followed ? [...fixes, ...way] : [restaurant, ...(planned ?? [])];
  return (
    <MapView camera={{ fit: [...left, address] }}>
      <RestaurantMarker restaurant={restaurant} />
      <Marker at={address} layer={1} name={t('food.tracking.yourDoor')}>
        <MarkerDisc icon="home" />
      </Marker>
      {followed ? (
        <DriverMarker driver={courier} name={driver?.firstName} onDetour={isOnDetour(driver)} />
      ) : (
        planned && <RouteLine dotted points={planned} />
      )}
    </MapView>
  );
}
