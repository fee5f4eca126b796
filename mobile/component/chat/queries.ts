import type { ChatMessage, MessageInput, UnreadThread } from '@moto/contract/chat';
import type { Party } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { api } from '@/services/api';
import { defineMutation, useApiQuery, type ApiQuery, type QueryOf } from '@/services/queries';
import { getCached, refresh, setCached } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';

/** Messages may hold the door, so they stay in memory only while a screen uses them. */
export function useChat(
  id: string,
  options?: { enabled?: boolean; refetchInterval?: number },
): QueryOf<'GET /jobs/:id/messages'> {
  return useApiQuery('GET /jobs/:id/messages', { params: { id } }, { gcTime: 0, ...options });
}

export function useUnreadThreads(): UnreadThread[] {
  // No event tells that a thread has closed, which also ends its unread mark.
  const unread = useApiQuery(
    'GET /messages/unread',
    {},
    { refetchInterval: ({ state }) => (state.data?.items.length ? policy.jobs.refetchMs : false) },
  );
  return unread.data?.items ?? [];
}

export function countUnread(threads: UnreadThread[], jobId: string, from?: Party): number {
  const counted = threads.filter((thread) => thread.job.id === jobId && (!from || thread.from === from));
  return counted.reduce((sum, { count }) => sum + count, 0);
}

const refreshUnread = (): Promise<void> => refresh('GET /messages/unread');

export function refreshChat(id: string): Promise<unknown> {
  return Promise.all([refresh('GET /jobs/:id/messages', { params: { id } }), refreshUnread()]);
}

/** Shows a message at once. The fetch that follows brings any earlier message that the filter has revised. */
function addMessage(id: string, message: ChatMessage): void {
  const chat = getCached('GET /jobs/:id/messages', { params: { id } });
  if (chat && !chat.items.some((each) => each.id === message.id))
    setCached('GET /jobs/:id/messages', { params: { id } }, { ...chat, items: [...chat.items, message] });
  void refreshChat(id);
}

export async function postMessage(id: string, body: MessageInput, idempotencyKey: string): Promise<void> {
  addMessage(id, await api('POST /jobs/:id/messages', { params: { id }, body, idempotencyKey }));
}

export const useMarkMessagesRead = defineMutation('POST /messages/:id/read', { refresh: refreshUnread });

/** The names of an order's dishes, for its kitchen. */
export function useOrderedDishes(id: string): ApiQuery<string[]> {
  return useApiQuery(
    'GET /orders/:id',
    { params: { id } },
    {
      select: (order) => {
        const lines = order.audience === 'restaurant' ? order.items : [];
        return [...new Set(lines.map(({ nameSnapshot }) => nameSnapshot))];
      },
    },
  );
}

/** The names of the dishes that an order's kitchen has on sale. */
export function useDishesOnSale(id: string): ApiQuery<string[]> {
  const order = useApiQuery('GET /orders/:id', { params: { id } }).data;
  return useApiQuery(
    'GET /partner/menu',
    order?.audience === 'restaurant' ? { query: { restaurantId: order.restaurantId } } : null,
    {
      select: ({ items }) => [
        ...new Set(items.filter((dish) => dish.available && !dish.soldOutToday).map(({ name }) => name)),
      ],
    },
  );
}

/** A step changes the ready replies, and can close a thread or take it from the driver. */
function followJob({ id }: { id: string }): Promise<unknown> {
  const hasUnread = countUnread(getCached('GET /messages/unread', {})?.items ?? [], id) > 0;
  return hasUnread ? refreshChat(id) : refresh('GET /jobs/:id/messages', { params: { id } });
}

export const chatUpdates: EventUpdates = {
  'chat.message': ({ job, message }) => addMessage(job.id, message),
  'chat.changed': ({ jobId }) => refreshChat(jobId),
  'order.status': followJob,
  'ride.status': followJob,
};
