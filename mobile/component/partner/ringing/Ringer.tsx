import { MINUTE, policy } from '@moto/contract/policy';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { goToWorkspace } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { useObservable } from '@/utils/observable';
import { useBoard, useBranch, useMemberships, useOwnRestaurant, useWaitingCount } from '../queries';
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

/** Someone removed from the branch in use falls back to another, where no form of the first may stay open. */
function useRemovalNotice(): void {
  const memberships = useMemberships({ refetchInterval: MINUTE }).data?.items;
  const branch = useBranch();
  const last = useRef(branch);
  useEffect(() => {
    const before = last.current;
    last.current = branch;
    if (!before || !memberships || memberships.some(({ id }) => id === before.id)) return;
    showToast({ title: t('members.removedFrom', { name: before.name }) });
    goToWorkspace('PartnerHome');
  }, [branch, memberships]);
}

/** Rings for what the board holds, not for events: an answer from another tablet stops it, and a lost event cannot. */
export default function Ringer(): null {
  const board = useBoard(polling).data;
  const restaurant = useOwnRestaurant(polling).data;
  const trying = useObservable(tryingSound);
  useBell(useWaitingCount() > 0 || trying);
  useAwakeScreen(Boolean(restaurant?.switchedOn) || Boolean(board?.orders.length));
  useRemovalNotice();
  return null;
}
