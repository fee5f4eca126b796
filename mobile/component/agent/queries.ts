import { policy } from '@moto/contract/policy';
import { refreshProfile } from '@/component/auth/queries';
import {
  defineMutation,
  useApiQuery,
  usePagedQuery,
  type FiltersOf,
  type PagesOf,
  type QueryOf,
} from '@/services/queries';
import { refresh } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';

/** Events are only hints, so whatever an agent has open is also fetched on a timer. */
export const polling = { refetchInterval: policy.jobs.refetchMs };

export function useDeskCounts(): QueryOf<'GET /desk/counts'> {
  return useApiQuery('GET /desk/counts', {}, polling);
}

const deskRoutes = [
  'GET /desk/counts',
  'GET /desk/city',
  'GET /desk/city/jobs',
  'GET /desk/cases',
  'GET /desk/cases/:id',
  'GET /desk/jobs',
  'GET /desk/jobs/:id',
  'GET /desk/drivers',
  'GET /desk/drivers/:id',
  'GET /desk/restaurants',
  'GET /desk/restaurants/:id',
  'GET /desk/agents',
  'GET /desk/record',
] as const;

/** A case shows its job and a job its driver, so one change can outdate any queue. Only what is on screen is fetched. */
export async function refreshDesk(): Promise<void> {
  await Promise.all(deskRoutes.map((route) => refresh(route)));
}

export function useCases(query: FiltersOf<'GET /desk/cases'>): PagesOf<'GET /desk/cases'> {
  return usePagedQuery('GET /desk/cases', { query }, { ...polling, keepPrevious: true });
}

export function useCase(id: string): QueryOf<'GET /desk/cases/:id'> {
  return useApiQuery('GET /desk/cases/:id', { params: { id } }, polling);
}

export const useReplyToCase = defineMutation('POST /desk/cases/:id/reply', { refresh: refreshDesk });
export const useCloseCase = defineMutation('POST /desk/cases/:id/close', { refresh: refreshDesk });
export const useChangeOwnerStanding = defineMutation('POST /desk/cases/:id/standing', { refresh: refreshDesk });
export const useAttachJob = defineMutation('POST /desk/cases/:id/attach', { refresh: refreshDesk });

export function useAttachableTrips(id: string, q: string): QueryOf<'GET /desk/cases/:id/trips'> {
  return useApiQuery('GET /desk/cases/:id/trips', { params: { id }, query: { q } }, { staleTime: 0 });
}

export function useDeskJobs(): PagesOf<'GET /desk/jobs'> {
  return usePagedQuery('GET /desk/jobs', {}, polling);
}

export function useDeskJob(id: string): QueryOf<'GET /desk/jobs/:id'> {
  return useApiQuery('GET /desk/jobs/:id', { params: { id } }, polling);
}

/** The door is fetched once for each opening and never kept, so that the record has exactly the looks that were taken. */
export function useJobDoor(id: string): QueryOf<'GET /desk/jobs/:id/door'> {
  return useApiQuery('GET /desk/jobs/:id/door', { params: { id } }, { gcTime: 0, staleTime: Infinity });
}

/** Like the door, they are fetched once for each opening. */
export function useJobMessages(id: string): QueryOf<'GET /desk/jobs/:id/messages'> {
  return useApiQuery('GET /desk/jobs/:id/messages', { params: { id } }, { gcTime: 0, staleTime: Infinity });
}

export const useApplyRemedy = defineMutation('POST /desk/jobs/:id/remedy', { refresh: refreshDesk });
export const useChangeCustomerStanding = defineMutation('POST /desk/jobs/:id/standing', { refresh: refreshDesk });
export const useContactParty = defineMutation('POST /desk/jobs/:id/contact');

export function useDeskDrivers(query: FiltersOf<'GET /desk/drivers'>): PagesOf<'GET /desk/drivers'> {
  return usePagedQuery('GET /desk/drivers', { query }, { ...polling, keepPrevious: true });
}

export function useDeskDriver(id: string): QueryOf<'GET /desk/drivers/:id'> {
  return useApiQuery('GET /desk/drivers/:id', { params: { id } }, polling);
}

export const useReviewDocument = defineMutation('POST /desk/documents/:id/review', { refresh: refreshDesk });
export const useReviewPortrait = defineMutation('POST /desk/drivers/:id/portrait/review', { refresh: refreshDesk });
export const useScheduleInterview = defineMutation('POST /desk/drivers/:id/interview', { refresh: refreshDesk });
export const usePassInterview = defineMutation('POST /desk/drivers/:id/interview-passed', { refresh: refreshDesk });
export const useRecordRidingTest = defineMutation('POST /desk/drivers/:id/test', { refresh: refreshDesk });
export const useDecideApplication = defineMutation('POST /desk/drivers/:id/decision', { refresh: refreshDesk });
export const useSuspendDriver = defineMutation('POST /desk/drivers/:id/suspend', { refresh: refreshDesk });
export const useSetTerminal = defineMutation('POST /desk/drivers/:id/terminal', { refresh: refreshDesk });
export const useLiftSuspension = defineMutation('POST /desk/drivers/:id/lift', { refresh: refreshDesk });

export const useFindAccount = defineMutation('POST /desk/accounts/find');
export const useRestoreAccount = defineMutation('POST /desk/accounts/hand-back');
export const useChangeAccountStanding = defineMutation('POST /desk/accounts/standing');

export function useAgents(): QueryOf<'GET /desk/agents'> {
  return useApiQuery('GET /desk/agents', {});
}

export function useAgentRecord(query: FiltersOf<'GET /desk/record'>): PagesOf<'GET /desk/record'> {
  return usePagedQuery('GET /desk/record', { query }, { ...polling, staleTime: 0, keepPrevious: true });
}

const refreshAgents = (): Promise<void> => refresh('GET /desk/agents');

export const useAddAgent = defineMutation('POST /desk/agents', { refresh: refreshAgents });
export const useSetManager = defineMutation('PATCH /desk/agents/:id', {
  refresh: () => Promise.all([refreshAgents(), refreshProfile()]),
});
export const useRemoveAgent = defineMutation('DELETE /desk/agents/:id', { refresh: refreshAgents });
/** An agent who removes themselves may no longer read the list, and their own role has changed. */
export const useLeaveTeam = defineMutation('DELETE /desk/agents/:id', { refresh: refreshProfile });

export const agentUpdates: EventUpdates = {
  'desk.changed': refreshDesk,
  'desk.alert': ({ id }) =>
    Promise.all([
      refresh('GET /desk/counts'),
      refresh('GET /desk/jobs'),
      refresh('GET /desk/jobs/:id', { params: { id } }),
    ]),
};
