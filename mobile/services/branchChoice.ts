import { useQuery } from '@tanstack/react-query';
import { store } from '@/store/store';
import { accountStorage } from './accountStorage';
import { queryClient } from './queryClient';
import type { TextStorage } from './secrets';

const KEY = 'branch';

const storage = (): TextStorage => accountStorage(store.getState().session.user?.id ?? '');

/** The id of the restaurant that this device last worked for. Null if none was chosen, undefined while it is read. */
export function useBranchChoice(): string | null | undefined {
  // It is read once, so that two browser tabs can each keep a branch of their own.
  return useQuery({
    queryKey: [KEY],
    queryFn: () =>
      storage()
        .getItem(KEY)
        .catch(() => null),
    staleTime: 'static',
  }).data;
}

export const getBranchChoice = (): string | null | undefined => queryClient.getQueryData([KEY]);

export function chooseBranch(restaurantId: string): void {
  queryClient.setQueryData([KEY], restaurantId);
  void storage().setItem(KEY, restaurantId);
}
