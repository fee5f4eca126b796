import { policy } from '@moto/contract/policy';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useObservable } from '@/utils/observable';
import { useBoard, useOwnRestaurant, useWaitingCount } from '../queries';
import { useBell } from './bell';
import { tryingSound } from './state';

const polling = { refetchInterval: policy.jobs.refetchMs, refetchIntervalInBackground: true };

/** A browser drops the lock whenever its tab is hidden, and may refuse it, which is no reason to stop. */
function useAwakeScreen(wanted: boolean): void {
  useEffect(() => {
    if (!wanted) return;
    const hold = (): void => void activateKeepAwakeAsync().catch(() => undefined);
    hold();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      returns.remove();
      deactivateKeepAwake().catch(() => undefined);
    };
  }, [wanted]);
}

/** Rings for what the board holds, not for events: an answer from another tablet stops it, and a lost event cannot. */
export default function Ringer(): null {
  const board = useBoard(polling).data;
  const restaurant = useOwnRestaurant(polling).data;
  const trying = useObservable(tryingSound);
  useBell(useWaitingCount() > 0 || trying);
  useAwakeScreen(Boolean(restaurant?.switchedOn) || Boolean(board?.orders.length));
  return null;
}
