import type { Party } from '@moto/contract/jobs';
import { MINUTE, policy } from '@moto/contract/policy';
import type { ResponseOf } from '@moto/contract/routes';
import { api } from '@/services/api';
import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';
import { queryClient, refresh, setCached } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';

export function connectJobCall(jobId: string, to: Party): Promise<ResponseOf<'POST /calls'>> {
  return api('POST /calls', { body: { jobId, to } });
}

export function connectTicketCall(ticketId: string): Promise<ResponseOf<'POST /calls/tickets/:id'>> {
  return api('POST /calls/tickets/:id', { params: { id: ticketId } });
}

export function connectSupportCall(): Promise<ResponseOf<'POST /calls/support'>> {
  return api('POST /calls/support');
}

/** No event tells of the last call that is allowed, and any list or page may have a view that still offers one. */
export const refreshCallOptions = (): Promise<void> => queryClient.invalidateQueries();

export const useRequestPin = defineMutation('POST /calls/:id/pin');

export function useMissedCalls(): QueryOf<'GET /calls/missed'> {
  return useApiQuery(
    'GET /calls/missed',
    {},
    { refetchInterval: ({ state }) => (state.data?.items.length ? policy.jobs.refetchMs : false) },
  );
}

const refreshMissedCalls = (): Promise<void> => refresh('GET /calls/missed');

export const useDismissMissedCall = defineMutation('DELETE /calls/missed/:id', { refresh: refreshMissedCalls });

export function useCallDuty(): QueryOf<'GET /calls/duty'> {
  return useApiQuery('GET /calls/duty', {}, { refetchInterval: MINUTE });
}

export const useSetCallDuty = defineMutation('PUT /calls/duty', {
  store: (duty) => setCached('GET /calls/duty', {}, duty),
});

export const callsUpdates: EventUpdates = { 'call.missed': refreshMissedCalls, 'call.returned': refreshMissedCalls };
