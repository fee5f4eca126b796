import type { Point } from '@moto/contract/common';
import { policy } from '@moto/contract/policy';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

export interface Reading extends Point {
  accuracyM: number;
}
export type LocationFailure = 'denied' | 'not_found';

/** Reports fixes until the returned function is called. `mayAsk` allows the system's prompts. */
export function watchReadings(
  onReading: (reading: Reading) => void,
  onFailure: (why: LocationFailure) => void,
  mayAsk: boolean,
): () => void {
  const start = async (): Promise<Location.LocationSubscription | undefined> => {
    const permission = mayAsk ? Location.requestForegroundPermissionsAsync() : Location.getForegroundPermissionsAsync();
    if (!(await permission).granted) {
      onFailure('denied');
      return undefined;
    }
    return Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: policy.jobs.locationEveryMs,
        distanceInterval: 0,
        mayShowUserSettingsDialog: mayAsk,
      },
      ({ coords }) => onReading({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? 0 }),
    );
  };
  const started = start().catch(() => onFailure('not_found'));
  return () => void started.then((subscription) => subscription?.remove());
}

/** Once refused for good, only the phone's settings can give the permission back. */
export async function offerLocationSettings(): Promise<void> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (!granted && !canAskAgain) await Linking.openSettings();
}
