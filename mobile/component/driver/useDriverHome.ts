import type { DriverHome } from '@moto/contract/driving';
import { useApiQuery, type ApiQuery } from '@/services/queries';
import { invalidate, setCached } from '@/services/queryClient';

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

export function sharesPosition({ online, job }: DriverHome): boolean {
  return online || job?.endedAt === null;
}
