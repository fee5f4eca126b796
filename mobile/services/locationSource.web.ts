import { policy } from '@moto/contract/policy';
import type * as Phone from './locationSource';

/** The browser's own API: expo-location's web side returns stale fixes and loses watches. */
export const watchReadings: typeof Phone.watchReadings = (onReading, onFailure) => {
  let latest: Phone.Reading | undefined;
  const report = (): void => latest && onReading(latest, Date.now());
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => {
      latest = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
      report();
    },
    (error) => {
      latest = undefined;
      onFailure(error.code === error.PERMISSION_DENIED ? 'denied' : 'not_found');
    },
    { enableHighAccuracy: true },
  );
  // A browser reports only changes, so its last position holds until it reports an error.
  const timer = setInterval(report, policy.jobs.locationEveryMs);
  return () => {
    clearInterval(timer);
    navigator.geolocation.clearWatch(watch);
  };
};

/** A page cannot open the browser's settings. */
export function offerLocationSettings(): Promise<void> {
  return Promise.resolve();
}
