import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ApiError } from '@/services/errors';
import { showError } from '@/services/toast';
import { connectSupportCall } from './queries';

/** A session, or the call centre's number, which has none. */
export interface Line {
  id?: string;
  proxyNumber: string;
}

export interface Call {
  start: () => void;
  close: () => void;
  busy: boolean;
  line: Line | undefined;
  failure: ApiError | null;
}

/** A device that cannot dial rejects the link. The sheet shows the number either way. */
export function dial({ proxyNumber }: Line): void {
  openURL(`tel:${proxyNumber}`).catch(() => undefined);
}

/** Asks the server for a number, and dials it. A 403 is no failure to retry: it goes to `onRefused`. */
export function useCall(connect: () => Promise<Line>, onRefused?: () => void): Call {
  const request = useMutation<Line, ApiError>({
    mutationFn: connect,
    onSuccess: dial,
    onError: (error) => {
      if (error.status !== 403) return;
      showError(error);
      onRefused?.();
    },
  });
  return {
    start: () => request.mutate(),
    close: request.reset,
    busy: request.isPending,
    line: request.data,
    failure: request.error?.status === 403 ? null : request.error,
  };
}

export function useSupportCall(): Call {
  return useCall(connectSupportCall);
}
