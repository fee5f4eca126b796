import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import type { ReportedFix } from '@moto/contract/jobs';
import { policy, SECOND } from '@moto/contract/policy';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { observable, useObservable } from '@/utils/observable';
import { readJson } from './accountStorage';
import { ageOf } from './clock';
import { offerLocationSettings, watchReadings, type LocationFailure, type Reading } from './locationSource';
import { tabSecrets } from './secrets';

const GIVE_UP_MS = 10 * SECOND;
/** A fix that moved less is the same fix, so that GPS jitter redraws nothing. */
const JITTER_M = 3;
export const POOR_ACCURACY_M = 100;
/** An older fix no longer says where the device is. */
const CURRENT_FOR_MS = 30 * SECOND;
const BY_HAND_KEY = 'position';

export interface DeviceLocation {
  status: 'locating' | 'found' | 'denied' | 'not_found';
  fix: Reading | null;
  /** Set on the map in the demo. It stands in for the device's own fix. */
  byHand: boolean;
}

const locating: DeviceLocation = { status: 'locating', fix: null, byHand: false };
export const deviceLocation = observable(locating);
let stopWatching: (() => void) | undefined;
let users = 0;
let lastTakenAt = 0;

function onReading(fix: Reading, takenAt: number): void {
  lastTakenAt = takenAt;
  const last = deviceLocation.get().fix;
  const same = last && metresBetween(last, fix) < JITTER_M && Math.abs(last.accuracyM - fix.accuracyM) < JITTER_M;
  if (!same) deviceLocation.set({ status: 'found', fix, byHand: false });
}

function onFailure(why: LocationFailure): void {
  const before = deviceLocation.get().status;
  const status = why === 'denied' ? why : 'not_found';
  if (status !== before && (why !== 'not_found' || before === 'locating')) deviceLocation.set({ ...locating, status });
}

/** A driver's fix counts only if it is recent and precise. */
export function isUsable({ ageMs, accuracyM }: ReportedFix): boolean {
  return ageMs <= CURRENT_FOR_MS && accuracyM <= policy.jobs.usableAccuracyM;
}

/** Where a driver is now, if the device knows. */
export function currentFix(): ReportedFix | undefined {
  const { fix, byHand } = deviceLocation.get();
  const latest = fix && { ...fix, ageMs: byHand ? 0 : ageOf(lastTakenAt) };
  return latest && isUsable(latest) ? latest : undefined;
}

function stop(): void {
  stopWatching?.();
  stopWatching = undefined;
}

function watch(mayAsk = true): void {
  stop();
  if (deviceLocation.get().byHand) return;
  const giveUp = setTimeout(() => onFailure('not_found'), GIVE_UP_MS);
  const unwatch = watchReadings(onReading, onFailure, mayAsk);
  stopWatching = () => {
    clearTimeout(giveUp);
    unwatch();
  };
}

// Someone sent to the settings to switch location on comes back expecting it to work. Closing a system prompt
// counts as coming back too, so asking again here would never end.
focusManager.subscribe((focused) => {
  const { status, fix } = deviceLocation.get();
  const inTrouble = fix ? fix.accuracyM > POOR_ACCURACY_M : status !== 'locating';
  if (focused && users > 0 && inTrouble) watch(false);
});

/** Asks the device again, and drops a position set by hand. */
export async function retryLocation(): Promise<void> {
  deviceLocation.set(locating);
  await Promise.all([tabSecrets.removeItem(BY_HAND_KEY), offerLocationSettings()]);
  watch();
}

/** For the demo only. */
export function setPositionByHand({ lat, lng }: Point): void {
  stop();
  deviceLocation.set({ status: 'found', fix: { lat, lng, accuracyM: 15 }, byHand: true });
  void tabSecrets.setItem(BY_HAND_KEY, JSON.stringify({ lat, lng }));
}

export async function restorePositionByHand(): Promise<void> {
  const saved = (await readJson(tabSecrets, BY_HAND_KEY)) as Point | undefined;
  if (saved) setPositionByHand(saved);
}

/** The device is watched while any caller is mounted. The first one brings up the permission prompt. */
export function useDeviceLocation(): DeviceLocation {
  useEffect(() => {
    if (++users === 1) watch();
    return () => {
      if (--users === 0) stop();
    };
  }, []);
  return useObservable(deviceLocation);
}
