import type { DeskJobSummary } from '@moto/contract/desk';
import { shifted } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AreaCircle, MapView, Marker, MarkerDisc, RouteLine } from '@/component/map';

const ROUGHLY_M = policy.jobs.coarseGridM;

/** The two ends as the coarse grid has them: the door itself is behind a recorded look. */
export function JobMap({ job: { kind, pickup, drop } }: { job: DeskJobSummary }): ReactNode {
  const fit = [pickup, shifted(drop, ROUGHLY_M, ROUGHLY_M), shifted(drop, -ROUGHLY_M, -ROUGHLY_M)];
  return (
    <View pointerEvents="none" className="h-44">
      <MapView interactive={false} camera={{ fit }}>
        <AreaCircle centre={drop} radiusM={ROUGHLY_M} tone="ink" />
        <RouteLine dotted points={[pickup, drop]} />
        <Marker at={pickup}>
          <MarkerDisc icon={kind === 'order' ? 'restaurant' : 'person'} tone="brand" />
        </Marker>
        <Marker at={drop}>
          <MarkerDisc icon="flag" />
        </Marker>
      </MapView>
    </View>
  );
}
