import type { RestaurantOrder } from '@moto/contract/orders';
import type { RequestOf, ResponseOf } from '@moto/contract/routes';
import { currentLanguage } from '@/i18n/language';
import { api, download } from '@/services/api';
import type { PickedFile } from '@/services/files';
import { defineMutation, useApiQuery, type ApiQuery, type QueryOf } from '@/services/queries';
import { refresh, refreshIfBehind } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';

export type Board = ResponseOf<'GET /partner/board'>;

interface Polling {
  refetchInterval: number;
  refetchIntervalInBackground?: boolean;
}

/** The ringer keeps the board and the restaurant fresh, whichever screen is in front. */
export function useBoard(polling?: Polling): ApiQuery<Board> {
  return useApiQuery('GET /partner/board', {}, polling);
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
  return useApiQuery('GET /partner/restaurant', {}, polling);
}

const refreshRestaurant = (): Promise<void> => refresh('GET /partner/restaurant');

export const useUpdateRestaurant = defineMutation('PATCH /partner/restaurant', { refresh: refreshRestaurant });
export const usePauseOrders = defineMutation('PUT /partner/pause', { refresh: refreshRestaurant });
export const useResumeOrders = defineMutation('DELETE /partner/pause', { refresh: refreshRestaurant });
export const useSavePhoneLine = defineMutation('PUT /partner/line', { refresh: refreshRestaurant });
export const useRemovePhoneLine = defineMutation('DELETE /partner/line', { refresh: refreshRestaurant });
export const useSaveCoverPhoto = defineMutation('PUT /partner/photo', { refresh: refreshRestaurant });
export const useRemoveCoverPhoto = defineMutation('DELETE /partner/photo', { refresh: refreshRestaurant });

export function useOwnMenu(polling?: Polling): QueryOf<'GET /partner/menu'> {
  return useApiQuery('GET /partner/menu', {}, polling);
}

export function fetchOwnMenu(): Promise<ResponseOf<'GET /partner/menu'>> {
  return api('GET /partner/menu');
}

export const refreshMenu = (): Promise<void> => refresh('GET /partner/menu');

export const useUpdateDish = defineMutation('PATCH /partner/menu/items/:id', { refresh: refreshMenu });
export const useDeleteDish = defineMutation('DELETE /partner/menu/items/:id', { refresh: refreshMenu });
export const useRenameSection = defineMutation('POST /partner/menu/rename-section', { refresh: refreshMenu });
export const useArrangeMenu = defineMutation('PUT /partner/menu/order', { refresh: refreshMenu });
export const useRepriceMenu = defineMutation('POST /partner/menu/reprice', { refresh: refreshMenu });
export const useImportMenu = defineMutation('POST /partner/menu/import', { refresh: refreshMenu });
export const usePreviewImport = defineMutation('POST /partner/menu/import');

export function useMarkSoldOut(): (dishId: string) => void {
  const { mutate } = useUpdateDish();
  return (id) => mutate({ params: { id }, body: { soldOutToday: true } });
}

// The dish editor saves the fields and then the photo, and calls `refreshMenu` once after both.
export const useAddDish = defineMutation('POST /partner/menu/items');

export function saveDishFields(
  id: string,
  body: RequestOf<'PATCH /partner/menu/items/:id'>['body'],
): Promise<ResponseOf<'PATCH /partner/menu/items/:id'>> {
  return api('PATCH /partner/menu/items/:id', { params: { id }, body });
}

/** A null file removes the photo. */
export async function saveDishPhoto(id: string, file: PickedFile | null): Promise<void> {
  if (file) await api('PUT /partner/menu/items/:id/photo', { params: { id }, file });
  else await api('DELETE /partner/menu/items/:id/photo', { params: { id } });
}

export function downloadMenu(format: 'xlsx' | 'csv'): Promise<void> {
  return download(`menu.${format}`, 'GET /partner/menu/export', { query: { format, language: currentLanguage() } });
}

export const partnerUpdates: EventUpdates = {
  'restaurant.changed': () => Promise.all([refreshRestaurant(), refreshMenu(), refreshBoard()]),
  // An order that nobody answered can pause the restaurant.
  'order.status': (order) => Promise.all([refreshIfBehind(order, 'GET /partner/board'), refreshRestaurant()]),
};
