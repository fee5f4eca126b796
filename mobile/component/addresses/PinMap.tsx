import type { ReactNode } from 'react';
import { AreaCircle, CentrePin, MapView } from '@/component/map';
import { useDeviceLocation } from '@/services/location';
import type { Pin } from './usePin';

interface Props {
  pin: Pin;
  hint: string;
  /** A street's, unless the device's fix is poor. */
  zoom?: number;
  children?: ReactNode;
}

/** The pin stays in the middle while the map moves under it. */
export function PinMap({ pin, hint, zoom = 16.5, children }: Props): ReactNode {
  const { fix } = useDeviceLocation();
  return (
    <MapView
      camera={pin.point && { centre: pin.point, zoom: pin.poor ? 14.5 : zoom }}
      cameraKey={pin.jumps}
      onMoved={pin.dragTo}
      onRecentre={pin.toDevice}
      centrePin={<CentrePin hint={hint} />}
    >
      {fix && <AreaCircle centre={fix} radiusM={fix.accuracyM} />}
      {children}
    </MapView>
  );
}
