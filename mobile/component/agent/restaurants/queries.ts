import type { SendMenuFile } from '@/component/restaurants/importing/ImportPreview';
import { refreshCategories } from '@/component/restaurants/queries';
import { api } from '@/services/api';
import {
  defineMutation,
  useApiQuery,
  usePagedQuery,
  type FiltersOf,
  type PagesOf,
  type QueryOf,
} from '@/services/queries';
import { polling, refreshDesk } from '../queries';

export function useDeskRestaurants(query: FiltersOf<'GET /desk/restaurants'>): PagesOf<'GET /desk/restaurants'> {
  return usePagedQuery('GET /desk/restaurants', { query }, { ...polling, keepPrevious: true });
}

export function useDeskRestaurant(id: string): QueryOf<'GET /desk/restaurants/:id'> {
  return useApiQuery('GET /desk/restaurants/:id', { params: { id } }, polling);
}

const onDesk = { refresh: refreshDesk };

export const useAddRestaurant = defineMutation('POST /desk/restaurants', onDesk);
export const useChangeRestaurant = defineMutation('PATCH /desk/restaurants/:id', onDesk);
export const useInviteToRestaurant = defineMutation('POST /desk/restaurants/:id/invitations', onDesk);
export const useWithdrawRestaurantInvitation = defineMutation(
  'DELETE /desk/restaurants/:id/invitations/:invitationId',
  onDesk,
);
export const useRemoveRestaurantMember = defineMutation('DELETE /desk/restaurants/:id/members/:memberId', onDesk);

export function menuFileSender(id: string): SendMenuFile {
  return (file, query) => api('POST /desk/restaurants/:id/menu/import', { params: { id }, file, query });
}

export const useAddCategory = defineMutation('POST /desk/categories', { refresh: refreshCategories });
export const useChangeCategory = defineMutation('PUT /desk/categories/:id', { refresh: refreshCategories });
export const useDeleteCategory = defineMutation('DELETE /desk/categories/:id', { refresh: refreshCategories });
