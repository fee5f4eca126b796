import type { RestaurantOrder } from '@moto/contract/orders';
import type { OwnMenu, OwnRestaurant } from '@moto/contract/partner';
import type { ResponseOf } from '@moto/contract/routes';
import { useApiMutation, useApiQuery, type ApiQuery } from '@/services/queries';

export type Board = ResponseOf<'GET /partner/board'>;

export const changesRestaurant = { invalidates: ['GET /partner/restaurant' as const] };
export const changesMenu = { invalidates: ['GET /partner/menu' as const] };
export const changesBoard = { invalidates: ['GET /partner/board' as const] };

/** The ringer keeps the board and the restaurant fresh, whichever screen is in front. */
export function useBoard(): ApiQuery<Board> {
  return useApiQuery('GET /partner/board', {});
}

export function useOwnRestaurant(): ApiQuery<OwnRestaurant> {
  return useApiQuery('GET /partner/restaurant', {});
}

export function useOwnMenu(options?: { refetchInterval: number }): ApiQuery<OwnMenu> {
  return useApiQuery('GET /partner/menu', {}, options);
}

export function useMarkSoldOut(): (dishId: string) => void {
  const { mutate } = useApiMutation('PATCH /partner/menu/items/:id', changesMenu);
  return (id) => mutate({ params: { id }, body: { soldOutToday: true } });
}

export function awaitsAnswer(order: RestaurantOrder): boolean {
  return order.status === 'placed' || order.needsAcknowledgement;
}

export function useWaitingCount(): number {
  return useBoard().data?.orders.filter(awaitsAnswer).length ?? 0;
}
