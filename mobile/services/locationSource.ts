import type { Point } from '@moto/contract/common';
import { policy } from '@moto/contract/policy';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

export interface Reading extends Point {
  accuracyM: number;
}
/** `lost` is a watch that worked and has stopped, as when location is switched off. */
export type LocationFailure = 'denied' | 'not_found' | 'lost';

/** The least that a fix may be off by while the user allows only an approximate location. */
const APPROXIMATE_M = 1000;

function isApproximate({ ios, android }: Location.LocationPermissionResponse): boolean {
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
}

/** Reports each fix, with the phone's time of it, until the returned function is called. `mayAsk` allows prompts. */
export function watchReadings(
  onReading: (reading: Reading, takenAt: number) => void,
  onFailure: (why: LocationFailure) => void,
  mayAsk: boolean,
): () => void {
  let broken = false;
  let stopped = false;
  function fail(why: LocationFailure): undefined {
    broken = why !== 'denied';
    if (!stopped) onFailure(why);
  }

  async function subscribe(prompts: boolean): Promise<Location.LocationSubscription | undefined> {
    const permission = await (prompts
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted) return fail('denied');
    const leastErrorM = isApproximate(permission) ? APPROXIMATE_M : 0;
    return Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: policy.jobs.locationEveryMs,
        distanceInterval: 0,
        mayShowUserSettingsDialog: prompts,
      },
      ({ coords: { latitude, longitude, accuracy }, timestamp }) =>
        onReading({ lat: latitude, lng: longitude, accuracyM: Math.max(accuracy ?? 0, leastErrorM) }, timestamp),
      () => fail('lost'),
    );
  }
  const start = (prompts: boolean): ReturnType<typeof subscribe> => subscribe(prompts).catch(() => fail('not_found'));
  let watch = start(mayAsk);
  const unsubscribe = (): Promise<void> => watch.then((subscription) => subscription?.remove());

  // When location is switched off, Android's watch only falls silent, and iOS's ends for good after one error.
  async function checkOnWatch(): Promise<void> {
    if (!(await Location.hasServicesEnabledAsync())) return fail('lost');
    if (!broken || stopped) return;
    broken = false;
    watch = unsubscribe().then(() => start(false));
  }
  const timer = setInterval(() => void checkOnWatch(), policy.jobs.locationEveryMs);

  return () => {
    stopped = true;
    clearInterval(timer);
    void unsubscribe();
  };
}

/** Only the phone's settings can undo a refusal for good, or turn an approximate location into a precise one. */
export async function offerLocationSettings(): Promise<void> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.granted ? isApproximate(permission) : !permission.canAskAgain) await Linking.openSettings();
}
