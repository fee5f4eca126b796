import { defineMutation, useApiQuery, type QueryOf } from '@/services/queries';
import { refresh } from '@/services/queryClient';
import type { EventUpdates } from '@/services/socket';

export function useApplication(): QueryOf<'GET /application'> {
  return useApiQuery('GET /application', {});
}

export const refreshApplication = (): Promise<void> => refresh('GET /application');

export const useSavePlate = defineMutation('PUT /application/plate', { refresh: refreshApplication });
export const useSubmitApplication = defineMutation('POST /application/submit', { refresh: refreshApplication });

// `useUpload` refreshes the application when the upload's sheet closes.
export const useSendDocument = defineMutation('POST /application/documents');
export const useSendPortrait = defineMutation('POST /application/portrait');

export const applicationUpdates: EventUpdates = {
  'application.changed': refreshApplication,
  'driver.changed': refreshApplication,
};
