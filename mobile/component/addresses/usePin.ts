import type { Point } from '@moto/contract/common';
import type { Place, SearchResult } from '@moto/contract/geo';
import { useState } from 'react';
import type { ApiError } from '@/services/errors';
import { POOR_ACCURACY_M, useDeviceLocation } from '@/services/location';
import { usePlaceAt } from './queries';

/** A fix this good is not worth moving the pin for again. */
const SETTLED_M = 30;

interface Position {
  point: Point | null;
  /** Known without asking when it came from a search or a saved address. */
  place?: Place;
  /** Set while the pin is where the device put it. */
  accuracyM?: number;
  /** Set while the pin is where a search for a district or neighbourhood put it. */
  onAreaCentre?: boolean;
  /** Counts the moves that the map must follow. */
  jumps: number;
}

export interface Pin extends Position {
  /** The street's name with the pin's own position. Undefined while it is being looked up. */
  place: Place | undefined;
  /** It stands on a fix too rough to deliver to. */
  poor: boolean;
  error: ApiError | null;
  retry: () => unknown;
  dragTo: (point: Point) => void;
  jumpTo: (place: SearchResult) => void;
  toDevice: () => void;
}

/** A pin that starts at `initial`, or else on the device's fix, and is named by the map wherever it is put. */
export function usePin(initial?: Point | Place | null): Pin {
  const { fix } = useDeviceLocation();
  const known = initial && 'title' in initial ? initial : undefined;
  const [position, setPosition] = useState<Position>({ point: initial ?? null, place: known, jumps: 0 });
  const { point, accuracyM, jumps } = position;

  const toDevice = (): void => {
    if (fix) setPosition({ point: fix, accuracyM: fix.accuracyM, jumps: jumps + 1 });
  };
  const improved = fix && accuracyM !== undefined && accuracyM > SETTLED_M && fix.accuracyM < accuracyM;
  if (!point || improved) toDevice();

  const at = point && { lat: point.lat, lng: point.lng };
  const named = usePlaceAt(position.place ? null : at);
  return {
    ...position,
    place: position.place ?? (named.data && { ...named.data, ...at }),
    poor: (accuracyM ?? 0) > POOR_ACCURACY_M,
    error: named.error,
    retry: named.refetch,
    dragTo: (to) => setPosition({ point: to, jumps }),
    jumpTo: (place) => setPosition({ point: place, place, onAreaCentre: place.isArea, jumps: jumps + 1 }),
    toDevice,
  };
}
