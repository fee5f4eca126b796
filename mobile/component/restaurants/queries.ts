import { MINUTE } from '@moto/contract/policy';
import { refreshProfile } from '@/component/auth/queries';
import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';
import { refresh } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';

export function useCategories(): QueryOf<'GET /categories'> {
  return useApiQuery('GET /categories', {}, { staleTime: 10 * MINUTE });
}

export const refreshCategories = (): Promise<void> => refresh('GET /categories');

export function useInvitations(): QueryOf<'GET /me/invitations'> {
  return useApiQuery('GET /me/invitations', {});
}

const refreshInvitations = (): Promise<void> => refresh('GET /me/invitations');

export const useAcceptInvitation = defineMutation('POST /me/invitations/:id/accept', {
  refresh: () => Promise.all([refreshInvitations(), refreshProfile(), refresh('GET /partner/restaurants')]),
});
export const useDeclineInvitation = defineMutation('DELETE /me/invitations/:id', { refresh: refreshInvitations });

export const restaurantsUpdates: EventUpdates = { 'invitations.changed': refreshInvitations };
