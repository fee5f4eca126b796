import type { Point } from '@moto/contract/common';
import { pathMetres, pointAlong } from '@moto/contract/geometry';
import { SECOND } from '@moto/contract/policy';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/component/common';
import { fetchRoute } from '@/component/map';
import { type Path } from '@/component/map/path';
import { deviceLocation, setPositionByHand } from '@/services/location';
import { showError } from '@/services/toast';
import { sendPosition } from './positions';

const SLOWEST_M_PER_S = 60;
const LONGEST_S = 25;

/** Moves the device's fix along a path, a step a second. The steps are not stored: the last is a customer's door. */
function ride(path: Path, onArrival: () => void): () => void {
  const lengthM = pathMetres(path);
  const stepM = Math.max(SLOWEST_M_PER_S, lengthM / LONGEST_S);
  let riddenM = 0;
  const timer = setInterval(() => {
    riddenM += stepM;
    deviceLocation.set({ status: 'found', fix: { ...pointAlong(path, riddenM), accuracyM: 15 }, byHand: true });
    void sendPosition();
    if (riddenM >= lengthM) onArrival();
  }, SECOND);
  return () => clearInterval(timer);
}

/** In the demo, rides the route for a driver who sits at a desk. Key it by `to`: a new destination ends the ride. */
export function SimulateRide({ to }: { to: Point }): ReactNode {
  const { t } = useTranslation();
  const [path, setPath] = useState<Path | null>(null);
  useEffect(() => (path ? ride(path, () => setPath(null)) : undefined), [path]);

  const start = async (): Promise<void> => {
    const { fix, byHand } = deviceLocation.get();
    if (!fix) return;
    const { points } = await fetchRoute(fix, to);
    if (!byHand) setPositionByHand(fix);
    setPath([{ lat: fix.lat, lng: fix.lng }, ...points]);
  };
  return (
    <IconButton
      tone="dark"
      icon={path ? 'pause' : 'play'}
      label={t(path ? 'driver.demo.stop' : 'driver.demo.simulate')}
      onPress={() => (path ? setPath(null) : start().catch(showError))}
    />
  );
}
