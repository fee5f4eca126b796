import type { Point } from '@moto/contract/common';
import type { JobKind } from '@moto/contract/jobs';
import { useMemo, type ReactNode } from 'react';
import { DriverMarker, MapView, Marker, MarkerDisc, useFollowedDriver } from '@/component/map';
import { useNow } from '@/services/clock';
import { useDeviceLocation } from '@/services/location';
import { isBeforeStart, type Stage } from './stages';
import { pickupIcons } from './wording';

/** The device's fix is always current, standing still included, so it is stamped with the time. */
function OwnRoute({ fix, to }: { fix: Point; to: Point | null }): ReactNode {
  const now = useNow();
  const position = useMemo(() => ({ ...fix, at: new Date(now).toISOString() }), [fix, now]);
  return <DriverMarker driver={useFollowedDriver({ position, to })} />;
}

export function JobMap({ kind, stage, target }: { kind: JobKind; stage: Stage; target: Point | null }): ReactNode {
  const { fix } = useDeviceLocation();
  return (
    <MapView camera={{ fit: [fix, target].filter((point) => point !== null) }} cameraKey={stage}>
      {target && (
        <Marker at={target}>
          <MarkerDisc icon={isBeforeStart(stage) ? pickupIcons[kind] : 'flag'} />
        </Marker>
      )}
      {fix && <OwnRoute fix={fix} to={target} />}
    </MapView>
  );
}
