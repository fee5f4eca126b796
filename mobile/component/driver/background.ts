import { policy } from '@moto/contract/policy';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { presentNotice } from '@/services/notifications';
import { restoreSession } from '@/services/session';
import type { Notice } from '@/services/toast';
import { store } from '@/store/store';
import { outbox, sendSteps } from './outbox';
import { postPosition } from './queries';

const TASK = 'driver-position';
const { locationEveryMs } = policy.jobs;

export interface SharingWords {
  /** The notification that Android shows for as long as the position is shared. */
  sharing: { title: string; body: string };
  /** Shown once, when the server has heard nothing for so long that no offer can come. */
  silent: Notice;
}

let silentNotice: Notice | undefined;
let failing: { since: number; told: boolean } | undefined;
let busy = false;

/** Behind another app, the screens' own watch gets no fixes, and this task sends in its place. */
export function sendsFromBackground(): boolean {
  return AppState.currentState === 'background';
}

export async function stopBackgroundPositions(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

/** Call it with the app in front. Started so, it needs only the "while using" permission on both systems. */
export function startBackgroundPositions({ sharing, silent }: SharingWords): Promise<void> {
  silentNotice = silent;
  failing = undefined;
  return Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    // Android reads the first interval and iOS the second. No distance filter: a waiting driver must be seen too.
    timeInterval: locationEveryMs,
    deferredUpdatesInterval: locationEveryMs - 500,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: sharing.title, notificationBody: sharing.body, killServiceOnDestroy: true },
  });
}

function noteFailure(at: number): void {
  failing ??= { since: at, told: false };
  if (failing.told || at - failing.since < policy.matching.seenWithinMs || !silentNotice) return;
  failing.told = true;
  presentNotice(silentNotice);
}

async function report({ coords, timestamp }: Location.LocationObject): Promise<void> {
  await restoreSession();
  if (store.getState().session.user?.role !== 'driver') return stopBackgroundPositions();
  // Steps first: a fix that overtook a waiting "finish" would be measured as part of the trip.
  await sendSteps();
  if (outbox.get().steps.length > 0) return noteFailure(timestamp);
  await postPosition({ lat: coords.latitude, lng: coords.longitude }).then(
    () => (failing = undefined),
    () => noteFailure(timestamp),
  );
}

// At module scope, since the system may start the app for this task alone.
defineTask<{ locations: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  const newest = data?.locations.at(-1);
  if (!newest || busy || !sendsFromBackground()) return;
  busy = true;
  await report(newest).finally(() => (busy = false));
});
