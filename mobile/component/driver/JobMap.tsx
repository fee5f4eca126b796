import type { Point } from '@moto/contract/common';
import { between, metresBetween } from '@moto/contract/geometry';
import type { JobKind } from '@moto/contract/jobs';
import { useMemo, useState, type ReactNode } from 'react';
import {
  DriverMarker,
  MapView,
  Marker,
  MarkerDisc,
  pickupIcons,
  useFollowedDriver,
  type FollowedDriver,
} from '@/component/map';
import { useNow } from '@/services/clock';
import { useDeviceLocation } from '@/services/location';
import { useObservable } from '@/utils/observable';
import { isBeforeStart, type Stage } from './stages';

const CLOSE_ENOUGH_M = 300;

/** The device's fix is always current, standing still included, so it is stamped with the time. */
function useOwnRoute(fix: Point | null, to: Point | null): FollowedDriver {
  const now = useNow();
  const position = useMemo(() => fix && { ...fix, at: new Date(now).toISOString() }, [fix, now]);
  return useFollowedDriver({ position, to });
}

/** A point behind the rider that closes in by stages, so that the map neither jitters nor outruns the gliding marker. */
function useTrailingPoint(fix: Point | null, target: Point | null): Point | null {
  const [behind, setBehind] = useState(fix);
  if (!fix || !target) return fix;
  const [leftM, framedM] = [metresBetween(fix, target), behind ? metresBetween(behind, target) : -1];
  if (!behind || leftM > framedM) setBehind(fix);
  else if (framedM > CLOSE_ENOUGH_M && leftM < framedM / 3) setBehind(between(behind, fix, 0.6));
  return behind;
}

export function JobMap({ kind, stage, target }: { kind: JobKind; stage: Stage; target: Point | null }): ReactNode {
  const { fix } = useDeviceLocation();
  const behind = useTrailingPoint(fix, target);
  const rider = useOwnRoute(fix, stage === 'atPickup' ? null : target);
  const { way } = useObservable(rider.progress);
  return (
    <MapView camera={{ fit: [behind, fix, ...way, target].filter((point) => point !== null) }} cameraKey={stage}>
      {target && (
        <Marker at={target}>
          <MarkerDisc icon={isBeforeStart(stage) ? pickupIcons[kind] : 'flag'} />
        </Marker>
      )}
      {fix && <DriverMarker driver={rider} />}
    </MapView>
  );
}
