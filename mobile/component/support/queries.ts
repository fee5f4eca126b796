import { policy } from '@moto/contract/policy';
import { refreshJob } from '@/component/jobs/queries';
import {
  defineMutation,
  useApiQuery,
  usePagedQuery,
  type ApiMutation,
  type PagesOf,
  type QueryOf,
} from '@/services/queries';
import { refresh } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';

/** A ticket's owner and an agent write through the same composer. */
export type SendMessage = ApiMutation<'POST /tickets/:id/messages'> | ApiMutation<'POST /desk/cases/:id/reply'>;

export function useTickets(state: 'active' | 'closed'): PagesOf<'GET /tickets'> {
  return usePagedQuery('GET /tickets', { query: { state } }, { staleTime: 0 });
}

export function useTicketCounts(options?: { staleTime: number }): QueryOf<'GET /tickets/counts'> {
  return useApiQuery('GET /tickets/counts', {}, options);
}

export function useUnreadReplies(): number {
  return useTicketCounts().data?.unread ?? 0;
}

export function useTicket(id: string): QueryOf<'GET /tickets/:id'> {
  return useApiQuery('GET /tickets/:id', { params: { id } }, { refetchInterval: policy.jobs.refetchMs });
}

export function useRecentTrips(): QueryOf<'GET /tickets/trips'> {
  return useApiQuery('GET /tickets/trips', {}, { staleTime: 0 });
}

async function refreshTicketLists(): Promise<void> {
  await Promise.all([refresh('GET /tickets'), refresh('GET /tickets/counts')]);
}

async function refreshTicket(id: string): Promise<void> {
  await Promise.all([refresh('GET /tickets/:id', { params: { id } }), refreshTicketLists()]);
}

export const useOpenTicket = defineMutation('POST /tickets', { refresh: refreshTicketLists });
export const useComplain = defineMutation('POST /orders/:id/complaint', {
  refresh: ({ params }) => Promise.all([refreshTicketLists(), refreshJob('order', params.id)]),
});
export const useAttachPhoto = defineMutation('PUT /tickets/:id/photo', {
  refresh: ({ params }) => refreshTicket(params.id),
});
export const useSendTicketMessage = defineMutation('POST /tickets/:id/messages', {
  refresh: ({ params }) => refreshTicket(params.id),
});
export const useMarkTicketRead = defineMutation('POST /tickets/:id/read', {
  refresh: ({ params }) => refreshTicket(params.id),
});

export const supportUpdates: EventUpdates = { 'ticket.changed': ({ id }) => refreshTicket(id) };
