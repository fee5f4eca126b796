import type { RestaurantOrder } from '@moto/contract/orders';
import type { Membership } from '@moto/contract/partner';
import type { RequestOf, ResponseOf } from '@moto/contract/routes';
import { refreshProfile } from '@/component/auth/queries';
import type { SendMenuFile } from '@/component/restaurants/importing/ImportPreview';
import { currentLanguage } from '@/i18n/language';
import { api, download } from '@/services/api';
import { getBranchChoice, useBranchChoice } from '@/services/branchChoice';
import type { PickedFile } from '@/services/files';
import { defineMutation, useApiQuery, type ApiQuery, type QueryOf } from '@/services/queries';
import { getCached, refresh, refreshIfBehind } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';

export type Board = ResponseOf<'GET /partner/board'>;

interface Polling {
  refetchInterval: number;
  refetchIntervalInBackground?: boolean;
}

export function useMemberships(polling?: Polling): QueryOf<'GET /partner/restaurants'> {
  return useApiQuery('GET /partner/restaurants', {}, polling);
}

const refreshMemberships = (): Promise<void> => refresh('GET /partner/restaurants');

function chosenAmong(memberships: Membership[] = [], choice?: string | null): Membership | undefined {
  return memberships.find(({ id }) => id === choice) ?? memberships[0];
}

/** The restaurant that these screens are working for, with the user's role in it. */
export function useBranch(): Membership | undefined {
  return chosenAmong(useMemberships().data?.items, useBranchChoice());
}

/** Outside a component: that restaurant of the user's, or else the one in use. */
export function getBranch(id = getBranchChoice()): Membership | undefined {
  return chosenAmong(getCached('GET /partner/restaurants', {})?.items, id);
}

export const useIsOwner = (): boolean => useBranch()?.role === 'owner';

export function useOtherOwnedBranches(): Membership[] {
  const here = useBranch();
  return useMemberships().data?.items.filter(({ id, role }) => role === 'owner' && id !== here?.id) ?? [];
}

/** Names the branch in a request. Null, which makes a query wait, until it is known which one that is. */
export function useBranchRequest(): { query: { restaurantId: string | undefined } } | null {
  const { isFetched } = useMemberships();
  const choice = useBranchChoice();
  const restaurantId = useBranch()?.id;
  return isFetched && choice !== undefined ? { query: { restaurantId } } : null;
}

const scope = (): { restaurantId: string | undefined } => ({ restaurantId: getBranch()?.id });

/** The ringer keeps the board and the restaurant fresh, whichever screen is in front. */
export function useBoard(polling?: Polling): ApiQuery<Board> {
  return useApiQuery('GET /partner/board', useBranchRequest(), polling);
}

export function awaitsAnswer(order: RestaurantOrder): boolean {
  return order.status === 'placed' || order.needsAcknowledgement;
}

export function useWaitingCount(): number {
  return useBoard().data?.orders.filter(awaitsAnswer).length ?? 0;
}

const refreshBoard = (): Promise<void> => refresh('GET /partner/board');

export const useAcceptOrder = defineMutation('POST /orders/:id/accept', { refresh: refreshBoard });
export const useRejectOrder = defineMutation('POST /orders/:id/reject', { refresh: refreshBoard });
export const useCancelAcceptedOrder = defineMutation('POST /orders/:id/cancel', { refresh: refreshBoard });
export const useDelayOrder = defineMutation('POST /orders/:id/delay', { refresh: refreshBoard });
export const useRemoveLine = defineMutation('POST /orders/:id/remove-line', { refresh: refreshBoard });
export const useAnswerFoodLeft = defineMutation('POST /orders/:id/food-left', { refresh: refreshBoard });
export const useMarkReady = defineMutation('POST /orders/:id/ready', { refresh: refreshBoard });
export const useUndoReady = defineMutation('POST /orders/:id/undo-ready', { refresh: refreshBoard });
export const useAcknowledgeCancellation = defineMutation('POST /orders/:id/acknowledge', { refresh: refreshBoard });

export function useOwnRestaurant(polling?: Polling): QueryOf<'GET /partner/restaurant'> {
  return useApiQuery('GET /partner/restaurant', useBranchRequest(), polling);
}

const refreshRestaurant = (): Promise<void> => refresh('GET /partner/restaurant');

export const useUpdateRestaurant = defineMutation('PATCH /partner/restaurant', { scope, refresh: refreshRestaurant });
export const usePauseOrders = defineMutation('PUT /partner/pause', { scope, refresh: refreshRestaurant });
export const useResumeOrders = defineMutation('DELETE /partner/pause', { scope, refresh: refreshRestaurant });
export const useSavePhoneLine = defineMutation('PUT /partner/line', { scope, refresh: refreshRestaurant });
export const useRemovePhoneLine = defineMutation('DELETE /partner/line', { scope, refresh: refreshRestaurant });
export const useSaveCoverPhoto = defineMutation('PUT /partner/photo', { scope, refresh: refreshRestaurant });
export const useRemoveCoverPhoto = defineMutation('DELETE /partner/photo', { scope, refresh: refreshRestaurant });

export function useOwnMenu(polling?: Polling): QueryOf<'GET /partner/menu'> {
  return useApiQuery('GET /partner/menu', useBranchRequest(), polling);
}

export function fetchOwnMenu(): Promise<ResponseOf<'GET /partner/menu'>> {
  return api('GET /partner/menu', { query: scope() });
}

export const refreshMenu = (): Promise<void> => refresh('GET /partner/menu');

export const useUpdateDish = defineMutation('PATCH /partner/menu/items/:id', { scope, refresh: refreshMenu });
export const useDeleteDish = defineMutation('DELETE /partner/menu/items/:id', { scope, refresh: refreshMenu });
export const useRenameSection = defineMutation('POST /partner/menu/rename-section', { scope, refresh: refreshMenu });
export const useArrangeMenu = defineMutation('PUT /partner/menu/order', { scope, refresh: refreshMenu });
export const useRepriceMenu = defineMutation('POST /partner/menu/reprice', { scope, refresh: refreshMenu });
export const useCopyMenu = defineMutation('POST /partner/menu/copy', { scope, refresh: refreshMenu });

export function useMarkSoldOut(): (dishId: string) => void {
  const { mutate } = useUpdateDish();
  return (id) => mutate({ params: { id }, body: { soldOutToday: true } });
}

// The dish editor saves the fields and then the photo, and calls `refreshMenu` once after both.
export const useAddDish = defineMutation('POST /partner/menu/items', { scope });

export function saveDishFields(
  id: string,
  body: RequestOf<'PATCH /partner/menu/items/:id'>['body'],
): Promise<ResponseOf<'PATCH /partner/menu/items/:id'>> {
  return api('PATCH /partner/menu/items/:id', { query: scope(), params: { id }, body });
}

/** A null file removes the photo. */
export async function saveDishPhoto(id: string, file: PickedFile | null): Promise<void> {
  if (file) await api('PUT /partner/menu/items/:id/photo', { query: scope(), params: { id }, file });
  else await api('DELETE /partner/menu/items/:id/photo', { query: scope(), params: { id } });
}

export const sendMenuFile: SendMenuFile = async (file, choices) => {
  const report = await api('POST /partner/menu/import', { query: { ...scope(), ...choices }, file });
  if (!choices.preview) await refreshMenu();
  return report;
};

export function downloadMenu(format: 'xlsx' | 'csv'): Promise<void> {
  return download(`menu.${format}`, 'GET /partner/menu/export', {
    query: { ...scope(), format, language: currentLanguage() },
  });
}

export function useTeam(): QueryOf<'GET /partner/members'> {
  return useApiQuery('GET /partner/members', useBranchRequest());
}

const refreshTeam = (): Promise<void> => refresh('GET /partner/members');

export const useInviteMember = defineMutation('POST /partner/invitations', { scope, refresh: refreshTeam });
export const useWithdrawInvitation = defineMutation('DELETE /partner/invitations/:id', { scope, refresh: refreshTeam });
export const useChangeMemberRole = defineMutation('PATCH /partner/members/:id', { scope, refresh: refreshTeam });
export const useRemoveMember = defineMutation('DELETE /partner/members/:id', { scope, refresh: refreshTeam });
export const useLeaveRestaurant = defineMutation('POST /partner/leave', {
  scope,
  refresh: () => Promise.all([refreshProfile(), refreshMemberships()]),
});

export const partnerUpdates: EventUpdates = {
  'account.changed': refreshMemberships,
  'restaurant.changed': () =>
    Promise.all([refreshRestaurant(), refreshMenu(), refreshBoard(), refreshTeam(), refreshMemberships()]),
  // An order that nobody answered can pause the restaurant.
  'order.status': (order) => Promise.all([refreshIfBehind(order, 'GET /partner/board'), refreshRestaurant()]),
};
