import type { CustomerRide } from '@moto/contract/rides';
import type { ReactNode } from 'react';
import { isOnDetour } from '@/component/jobs/EarlierStop';
import { AreaCircle, DriverMarker, MapView, type FollowedDriver } from '@/component/map';
import { useObservable } from '@/utils/observable';
import { EndMarker } from './EndRows';
import { endsOf, nextEndOf } from './ends';

export function RideMap({ ride, driver }: { ride: CustomerRide; driver: FollowedDriver }): ReactNode {
  const { pickup, destination } = endsOf(ride);
  const { way } = useObservable(driver.progress);
  const position = ride.driver?.position;
  const camera = position ? { fit: [position, ...way, nextEndOf(ride)] } : { centre: pickup };
  return (
    <MapView camera={camera} cameraKey={ride.status}>
      {ride.status === 'searching' && <AreaCircle centre={pickup} radiusM={180} />}
      {ride.status !== 'on_trip' && <EndMarker name="pickup" at={pickup} />}
      <EndMarker name="destination" at={destination} />
      {ride.driver && <DriverMarker driver={driver} onDetour={isOnDetour(ride.driver)} />}
    </MapView>
  );
}
