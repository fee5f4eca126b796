import { SECOND } from '@moto/contract/policy';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { serverUrl } from '@/environment/server';

/** Online means that our own server answers. Left alone, NetInfo would ask Google. */
export function watchNetwork(): void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: 2 * SECOND,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Null means "checking": keep the last verdict.
      if (isConnected === false || isInternetReachable !== null) setOnline(Boolean(isConnected && isInternetReachable));
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

export async function recheckNetwork(): Promise<void> {
  await NetInfo.refresh();
}

export function whenOnline(): Promise<void> {
  return new Promise((resolve) => {
    if (onlineManager.isOnline()) return resolve();
    const unsubscribe = onlineManager.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
