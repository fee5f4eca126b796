import { useEffect, useRef } from 'react';
import type { Call } from '@/services/api';
import { errorMessage } from '@/services/errors';
import { useApiMutation } from '@/services/queries';
import { invalidate } from '@/services/queryClient';

type UploadRoute = 'POST /application/documents' | 'POST /application/portrait';

export interface Upload<Key extends UploadRoute> {
  send: (request: Call<Key>) => void;
  busy: boolean;
  error: string | null;
}

/** An upload ends with its sheet. Left to retry, it could arrive after the photo that was taken in its place. */
export function useUpload<Key extends UploadRoute>(route: Key, onSaved: () => void): Upload<Key> {
  const sending = useRef<AbortController>(undefined);
  const upload = useApiMutation(route, { inlineError: true, onSuccess: onSaved });
  useEffect(
    () => () => {
      if (!sending.current) return;
      sending.current.abort();
      // Saved or not, it may have arrived.
      void invalidate('GET /application');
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
