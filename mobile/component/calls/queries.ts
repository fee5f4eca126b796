import type { CentreCaller, MissedCall } from '@moto/contract/calls';
import type { Party } from '@moto/contract/jobs';
import { MINUTE, policy } from '@moto/contract/policy';
import type { ResponseOf } from '@moto/contract/routes';
import { api } from '@/services/api';
import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';
import { getCached, refresh, setCached } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';
import { useAppSelector } from '@/store/store';

export function connectJobCall(jobId: string, to: Party): Promise<ResponseOf<'POST /calls'>> {
  return api('POST /calls', { body: { jobId, to } });
}

export function connectTicketCall(ticketId: string): Promise<ResponseOf<'POST /calls/tickets/:id'>> {
  return api('POST /calls/tickets/:id', { params: { id: ticketId } });
}

export function connectSupportCall(): Promise<ResponseOf<'POST /calls/support'>> {
  return api('POST /calls/support');
}

export const useRequestPin = defineMutation('POST /calls/:id/pin');

/** The latest call that can still be returned. The server drops it from the list when its session ends. */
export function useMissedCall(): MissedCall | undefined {
  return useApiQuery(
    'GET /calls/missed',
    {},
    { refetchInterval: ({ state }) => (state.data?.items.length ? policy.jobs.refetchMs : false) },
  ).data?.items[0];
}

export const refreshMissedCalls = (): Promise<void> => refresh('GET /calls/missed');

const cachedMissedCalls = (): MissedCall[] => getCached('GET /calls/missed', {})?.items ?? [];

/** It goes at once. If the server does not hear of that, the next fetch brings it back. */
export function dismissMissedCall(id: string): void {
  setCached('GET /calls/missed', {}, { items: cachedMissedCalls().filter((call) => call.id !== id), nextCursor: null });
  api('DELETE /calls/missed/:id', { params: { id } }).then(refreshMissedCalls, () => undefined);
}

/** A hand-back or a cancellation ends the session that a missed call came on. */
function followJob({ id }: { id: string }): void {
  if (cachedMissedCalls().some(({ job }) => job?.id === id)) void refreshMissedCalls();
}

export function useCallDuty(): QueryOf<'GET /calls/duty'> {
  const isAgent = useAppSelector((state) => state.session.user?.role === 'agent');
  return useApiQuery('GET /calls/duty', isAgent ? {} : null, { refetchInterval: MINUTE });
}

export function useCentreCaller(): CentreCaller | undefined {
  return useCallDuty().data?.caller;
}

export const useSetCallDuty = defineMutation('PUT /calls/duty', {
  store: (duty) => setCached('GET /calls/duty', {}, duty),
});

export const callsUpdates: EventUpdates = {
  'call.missed': refreshMissedCalls,
  'call.returned': refreshMissedCalls,
  'call.caller': () => refresh('GET /calls/duty'),
  'order.status': followJob,
  'ride.status': followJob,
};
