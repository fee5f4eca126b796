import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/utils/format';
import { useObservable } from '@/utils/observable';
import { RouteLine } from './Canvas';
import type { FollowedDriver } from './followDriver';
import { Marker, MarkerDisc } from './Marker';
import { ALMOST_THERE_S, useDriverProgress } from './useFollowedDriver';

interface Props {
  driver: FollowedDriver;
  name?: string;
  /** The driver has another stop to make or leave, so a route, a time or the position's age would mislead. */
  onDetour?: boolean;
}

/** The gliding marker with its route. Its label reads "Emre · 6 min", or how old a stale position is. */
export function DriverMarker({ driver, name, onDetour }: Props): ReactNode {
  const { t } = useTranslation();
  const { marker, ahead, behind } = useObservable(driver.drawing);
  const { etaS, staleS } = useDriverProgress(driver);
  if (!marker) return null;
  if (onDetour) {
    return (
      <Marker at={marker} layer={2} label={name} name={name}>
        <MarkerDisc icon="scooter" tone={staleS ? 'mist' : 'brand'} />
      </Marker>
    );
  }
  const age = staleS && (staleS < 60 ? t('common.seconds', { seconds: staleS }) : formatDuration(staleS));
  const label = age
    ? t('common.lastSeen', { time: age })
    : [name, etaS !== null && etaS >= ALMOST_THERE_S && formatDuration(etaS)].filter(Boolean).join(' · ');
  // The label stands on the side away from the destination, whose pin it would otherwise hide.
  const headingSouth = (ahead.at(-1) ?? marker).lat < marker.lat;
  return (
    <>
      {ahead.length > 0 && <RouteLine points={behind} dotted />}
      {ahead.length > 0 && <RouteLine points={ahead} />}
      <Marker at={marker} layer={2} label={label || undefined} labelAbove={headingSouth} name={label || undefined}>
        <MarkerDisc icon="scooter" tone={staleS ? 'mist' : 'brand'} halo={!staleS} />
      </Marker>
    </>
  );
}
