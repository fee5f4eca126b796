import type { DriverHome } from '@moto/contract/driving';
import { useApiQuery, type ApiQuery } from '@/services/queries';
import { invalidate, queryClient, setCached } from '@/services/queryClient';
import { showError } from '@/services/toast';

/** `OnDuty` keeps it fresh on every screen. */
export function useDriverHome(): ApiQuery<DriverHome> {
  return useApiQuery('GET /driver/me', {});
}

export function refreshHome(): void {
  void invalidate('GET /driver/me');
}

/** Asking again cancels a poll that is still on its way, whose older answer would undo this one. */
export function rememberHome(home: DriverHome): void {
  setCached('GET /driver/me', {}, home);
  refreshHome();
}

/** A request may have worked though its answer was lost, so Driver home has the last word. */
export async function showErrorUnless(worked: (home: DriverHome) => boolean, error: unknown): Promise<void> {
  await invalidate('GET /driver/me');
  const home = queryClient.getQueryData<DriverHome>(['GET /driver/me', {}]);
  if (!home || !worked(home)) showError(error);
}

export function sharesPosition({ online, job }: DriverHome): boolean {
  return online || job?.endedAt === null;
}
