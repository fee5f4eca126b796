import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { useEffect, useState } from 'react';
import { usePlaceAt, useSavedAddresses } from '@/component/addresses/queries';
import { useOwnRide } from '@/component/jobs/queries';
import { accountStorage, readJson } from '@/services/accountStorage';
import { useDeviceLocation } from '@/services/location';
import { useMe } from '@/store/store';
import { endsOf, type EndName, type RideEnd } from './ends';

/** A fix that drifts less leaves the pickup, and so the fare, as it is. */
const DRIFT_M = 30;
const DRAFT_KEY = 'ride-ends';

function useDevicePlace(): RideEnd | undefined {
  const { fix } = useDeviceLocation();
  const [held, setHeld] = useState<Point | null>(null);
  if (fix && (!held || metresBetween(held, fix) > DRIFT_M)) setHeld({ lat: fix.lat, lng: fix.lng });
  const named = usePlaceAt(held).data;
  return held ? { ...held, text: named?.text ?? '' } : undefined;
}

type Ends = Partial<Record<EndName, RideEnd>>;

/** Kept in the account's storage, which sign-out wipes, and not in the link, which a browser remembers. */
function useChosenEnds(resume: boolean): [Ends, (name: EndName, end: RideEnd) => void] {
  const { id } = useMe();
  const [chosen, setChosen] = useState<Ends>({});
  useEffect(() => {
    if (!resume) return;
    void readJson(accountStorage(id), DRAFT_KEY).then((saved) => setChosen((now) => ({ ...(saved as Ends), ...now })));
  }, [id, resume]);
  const choose = (name: EndName, { lat, lng, text }: RideEnd): void => {
    const ends = { ...chosen, [name]: { lat, lng, text } };
    setChosen(ends);
    void accountStorage(id).setItem(DRAFT_KEY, JSON.stringify(ends));
  };
  return [chosen, choose];
}

export function forgetRideDraft(userId: string): Promise<void> {
  return accountStorage(userId).removeItem(DRAFT_KEY);
}

/** Each end is the one chosen by hand, or else the earlier ride's, or else the device and the saved address. */
export function useRideEnds({
  to,
  again,
  draft,
}: NonNullable<ReactNavigation.RootParamList['RideRequest']> = {}): Ends & {
  choose: (name: EndName, end: RideEnd) => void;
} {
  const [chosen, choose] = useChosenEnds(draft !== undefined);
  const pickup = useDevicePlace();
  const destination = useSavedAddresses({ enabled: to !== undefined }).data?.items.find(({ id }) => id === to);
  const earlier = useOwnRide(again).data;
  return { pickup, destination, ...(earlier && endsOf(earlier)), ...chosen, choose };
}
