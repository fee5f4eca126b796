import type { Point } from '@moto/contract/common';
import { shifted } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AreaCircle, RouteLine } from './Canvas';
import { MapView } from './MapView';
import { Marker, MarkerDisc } from './Marker';

/** A circle of this radius holds a whole cell of the coarse grid. */
const RADIUS_M = policy.jobs.coarseGridM * Math.SQRT1_2;

export const pickupIcons = { order: 'restaurant', ride: 'person' } as const;

interface Props {
  trip: { kind: keyof typeof pickupIcons; pickup: Point; drop: Point };
  className: string;
}

/** Areas and a straight line, for those who may not know anybody's door. */
export function CoarseTripMap({ trip: { kind, pickup, drop }, className }: Props): ReactNode {
  const fit = [pickup, shifted(drop, RADIUS_M, RADIUS_M), shifted(drop, -RADIUS_M, -RADIUS_M)];
  return (
    <View pointerEvents="none" className={className}>
      <MapView interactive={false} camera={{ fit }}>
        {kind === 'ride' && <AreaCircle centre={pickup} radiusM={RADIUS_M} />}
        <AreaCircle centre={drop} radiusM={RADIUS_M} tone="ink" />
        <RouteLine points={[pickup, drop]} dotted />
        <Marker at={pickup}>
          <MarkerDisc icon={pickupIcons[kind]} tone="brand" />
        </Marker>
        <Marker at={drop}>
          <MarkerDisc icon="flag" />
        </Marker>
      </MapView>
    </View>
  );
}
