import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { HOUR } from '@moto/contract/policy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceLocation } from '@/services/location';
import { useApiQuery } from '@/services/queries';
import { endsOf, type EndName, type RideEnd } from './ends';
import type { RidesScreens } from './screens';

/** A fix that drifts less leaves the pickup, and so the fare, as it is. */
const DRIFT_M = 30;

function useDevicePlace(): RideEnd | undefined {
  const { t } = useTranslation();
  const { fix } = useDeviceLocation();
  const [held, setHeld] = useState<Point | null>(null);
  if (fix && (!held || metresBetween(held, fix) > DRIFT_M)) setHeld({ lat: fix.lat, lng: fix.lng });
  const named = useApiQuery('GET /geo/reverse', held && { query: held }, { staleTime: HOUR }).data;
  return held ? { ...held, text: named?.text ?? t('rides.myLocation') } : undefined;
}

export type RideEnds = Partial<Record<EndName, RideEnd>> & { choose: (name: EndName, end: RideEnd) => void };

/** Each end is the one chosen by hand, or else the earlier ride's, or else the device and the saved address. */
export function useRideEnds({ to, again }: NonNullable<RidesScreens['RideRequest']> = {}): RideEnds {
  const [chosen, setChosen] = useState<Partial<Record<EndName, RideEnd>>>({});
  const pickup = useDevicePlace();
  const destination = useApiQuery('GET /addresses', to ? {} : null).data?.items.find(({ id }) => id === to);
  const earlier = useApiQuery('GET /rides/:id', again ? { params: { id: again } } : null).data;
  return {
    pickup,
    destination,
    ...(earlier?.audience === 'customer' && endsOf(earlier)),
    ...chosen,
    choose: (name, end) => setChosen({ ...chosen, [name]: end }),
  };
}
