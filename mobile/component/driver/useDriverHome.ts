import type { DriverHome } from '@moto/contract/driving';
import { useApiQuery, type ApiQuery } from '@/services/queries';
import { setCached } from '@/services/queryClient';

/** `OnDuty` keeps it fresh on every screen. */
export function useDriverHome(): ApiQuery<DriverHome> {
  return useApiQuery('GET /driver/me', {});
}

export function rememberHome(home: DriverHome): void {
  setCached('GET /driver/me', {}, home);
}

export function sharesPosition({ online, job }: DriverHome): boolean {
  return online || job?.endedAt === null;
}
