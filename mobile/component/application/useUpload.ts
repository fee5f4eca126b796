import type { Route } from '@moto/contract/routes';
import { useEffect, useRef } from 'react';
import type { Call } from '@/services/api';
import { errorMessage } from '@/services/errors';
import type { ApiMutation } from '@/services/queries';
import { refreshApplication } from './queries';

export interface Upload<Key extends Route> {
  send: (request: Call<Key>) => void;
  busy: boolean;
  error: string | null;
}

/** An upload ends with its sheet. Left to retry, it could arrive after the photo that was taken in its place. */
export function useUpload<Key extends Route>(upload: ApiMutation<Key>): Upload<Key> {
  const sending = useRef<AbortController>(undefined);
  useEffect(
    () => () => {
      if (!sending.current) return;
      sending.current.abort();
      // Saved or not, it may have arrived.
      void refreshApplication();
    },
    [],
  );
  return {
    send: (request) => {
      sending.current = new AbortController();
      upload.mutate({ ...request, signal: sending.current.signal });
    },
    busy: upload.isPending,
    error: upload.error && errorMessage(upload.error),
  };
}
