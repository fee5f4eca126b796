import { policy, SECOND } from '@moto/contract/policy';
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { ageOf } from '@/services/clock';
import { isUsable } from '@/services/location';
import { cancelNotice, scheduleNotice } from '@/services/scheduledNotices';
import { restoreSession } from '@/services/session';
import type { Notice } from '@/services/toast';
import { store } from '@/store/store';
import { positionsMustWait, sendSteps } from './outbox';
import { postPosition } from './queries';

const TASK = 'driver-position';
const SILENT_NOTICE = 'position-not-sent';
/** Android runs the task as a job, and rations the time that an app's jobs take. A slow request carries on without it. */
const JOB_LIMIT_MS = SECOND;
const { locationEveryMs } = policy.jobs;

export interface SharingWords {
  /** The notification that Android shows for as long as the position is shared. */
  sharing: { title: string; body: string };
  /** Shown when the server has heard nothing for so long that no offer can come. */
  silent: Notice;
}

let silentNotice: Notice | undefined;
let scheduling = Promise.resolve();
let busy = false;

/** Behind another app, the screens' own watch gets no fixes, and this task sends in its place. */
export function sendsFromBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Each success puts the warning off, so it comes even when the system has stopped running our code. */
export function notePositionSent(): void {
  if (silentNotice) scheduling = scheduleNotice(SILENT_NOTICE, silentNotice, policy.matching.seenWithinMs);
}

export async function stopBackgroundPositions(): Promise<void> {
  silentNotice = undefined;
  void scheduling.finally(() => cancelNotice(SILENT_NOTICE));
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

/** Call it with the app in front. Started so, it needs only the "while using" permission on both systems. */
export function startBackgroundPositions({ sharing, silent }: SharingWords): Promise<void> {
  silentNotice = silent;
  notePositionSent();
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

/** Android then rations the jobs that carry a driver's positions. iOS always answers no. */
export function isBatteryRestricted(): Promise<boolean> {
  return isBatteryOptimizationEnabledAsync();
}

async function report({ coords, timestamp }: Location.LocationObject): Promise<void> {
  await restoreSession();
  if (store.getState().session.user?.role !== 'driver') return stopBackgroundPositions();
  await sendSteps();
  if (positionsMustWait()) return;
  // With location switched off, Android hands over its last known fix again.
  const fix = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? 0, ageMs: ageOf(timestamp) };
  if (isUsable(fix)) await postPosition(fix).then(notePositionSent, () => undefined);
}

// At module scope, since the system may start the app for this task alone.
defineTask<{ locations: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  const newest = data?.locations.at(-1);
  if (!newest || busy || !sendsFromBackground()) return;
  busy = true;
  const reported = report(newest).finally(() => (busy = false));
  await Promise.race([reported, new Promise((resolve) => setTimeout(resolve, JOB_LIMIT_MS))]);
});
