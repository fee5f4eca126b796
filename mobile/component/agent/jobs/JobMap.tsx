import type { DeskJobSummary } from '@moto/contract/desk';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MapView, Marker, MarkerDisc, RouteLine } from '@/component/map';

/** The two ends as the coarse grid has them: the door itself is behind a recorded look. */
export function JobMap({ job: { kind, pickup, drop } }: { job: DeskJobSummary }): ReactNode {
  return (
    <View pointerEvents="none" className="h-44">
      <MapView interactive={false} camera={{ fit: [pickup, drop] }}>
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
