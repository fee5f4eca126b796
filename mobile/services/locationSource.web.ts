import type * as Phone from './locationSource';

/** The browser's own API: expo-location's web side returns stale fixes and loses watches. */
export const watchReadings: typeof Phone.watchReadings = (onReading, onFailure) => {
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => onReading({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
    (error) => onFailure(error.code === error.PERMISSION_DENIED ? 'denied' : 'not_found'),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watch);
};

/** A page cannot open the browser's settings. */
export function offerLocationSettings(): Promise<void> {
  return Promise.resolve();
}
