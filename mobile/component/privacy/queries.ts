import type { LegalKind, LegalVersions, Seller } from '@moto/contract/legal';
import { api, download } from '@/services/api';
import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';
import { refresh } from '@/services/queryClient';

export const downloadMyData = (fileName: string): Promise<void> => download(fileName, 'GET /me/export');

export const useDeleteAccount = defineMutation('DELETE /me');

export function useDeletionEffects(): QueryOf<'GET /me/deletion'> {
  return useApiQuery('GET /me/deletion', {}, { staleTime: 0, gcTime: 0 });
}

export function useLooks(): QueryOf<'GET /me/looks'> {
  return useApiQuery('GET /me/looks', {}, { staleTime: 0 });
}

export function useLegalVersions(): LegalVersions | undefined {
  return useApiQuery('GET /legal', {}).data;
}

/** Without a version, the one in force. */
export function useLegalText(kind: LegalKind, version?: number): QueryOf<'GET /legal/:kind'> {
  return useApiQuery('GET /legal/:kind', { params: { kind }, query: { version } });
}

export const usePublishLegalText = defineMutation('POST /desk/legal/:kind', {
  refresh: () => Promise.all([refresh('GET /legal'), refresh('GET /legal/:kind')]),
});

export function useSeller(id: string): QueryOf<'GET /restaurants/:id/seller'> {
  return useApiQuery('GET /restaurants/:id/seller', { params: { id } }, { staleTime: 0 });
}

/** As it was when the order was placed. */
export async function fetchSellerOf(orderId: string): Promise<Seller> {
  return (await api('GET /orders/:id/precontract', { params: { id: orderId } })).seller;
}

export function useOrderPrecontract(id: string): QueryOf<'GET /orders/:id/precontract'> {
  return useApiQuery('GET /orders/:id/precontract', { params: { id } });
}
