import type { JobKind } from '@moto/contract/jobs';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { attemptAt, isRefusal, requestHash, type Attempt } from '@/services/attempts';
import { ApiError } from '@/services/errors';
import { expiredSession } from '@/services/session';
import { bookingOf, isSending, useAttemptOutcome, withdrawAttempt } from './queries';

interface BookingOptions<Body> {
  kind: JobKind;
  /** Null until there is all that the request needs. */
  body: Body | null;
  /** The last attempt, until it has succeeded or been refused. */
  attempt: Attempt | null;
  /** Stores the attempt. The request leaves only afterwards. */
  keep: (attempt: Attempt | null) => unknown;
  send: (body: Body, idempotencyKey: string) => Promise<{ id: string }>;
  /** `late` means that the job came from a request whose answer was lost. */
  onBooked: (jobId: string, late: boolean) => void;
  onRefused: () => Promise<unknown>;
}

export interface Booking {
  kind: JobKind;
  book: () => void;
  /** `checking` follows a request that got no verdict, and lasts until the server says what became of it. */
  state: 'idle' | 'sending' | 'checking' | 'failed';
  /** The job may exist already, so a change to the form would be thrown away. */
  locked: boolean;
  /** Why this very request failed. It goes when the customer changes anything. */
  error: ApiError | null;
}

/** The server is not asked while a request is on its way, since the question could overtake it. */
function useOutcome(kind: JobKind, attempt: Attempt | null): ReturnType<typeof useAttemptOutcome> {
  // The hook redraws its caller, but it hears of a new request a moment late.
  const sending = useIsMutating(bookingOf(kind)) > 0 || isSending(kind);
  return useAttemptOutcome(attempt && !sending ? { kind, key: attempt.idempotencyKey } : null);
}

/** Calls `onBooked` when an unanswered request turns out to have made its job. */
export function useLateBooking(
  kind: JobKind,
  attempt: Attempt | null,
  onBooked: BookingOptions<unknown>['onBooked'],
): void {
  const jobId = useOutcome(kind, attempt)?.jobId;
  const reportBooked = useEffectEvent(onBooked);
  useEffect(() => {
    if (jobId) reportBooked(jobId, true);
  }, [jobId]);
}

/** Requests an order or a ride so that no retry, changed or not, can make a second one. */
export function useBooking<Body>({
  kind,
  body,
  attempt,
  keep,
  send,
  onBooked,
  onRefused,
}: BookingOptions<Body>): Booking {
  const request = async (given: Body): Promise<{ jobId: string; late: boolean }> => {
    const next = attemptAt(given, attempt);
    if (attempt && next !== attempt) {
      const { state, jobId } = await withdrawAttempt({ kind, key: attempt.idempotencyKey });
      if (jobId) return { jobId, late: true };
      if (state === 'pending') throw new ApiError();
    }
    await keep(next);
    return { jobId: (await send(given, next.idempotencyKey)).id, late: false };
  };
  const { mutate, isPending, error, variables } = useMutation({
    ...bookingOf(kind),
    mutationFn: request,
    onSuccess: ({ jobId, late }) => onBooked(jobId, late),
    onError: async (failure: ApiError) => {
      if (failure.status === 401) return expiredSession.set(kind);
      if (!isRefusal(failure)) return;
      await Promise.all([keep(null), onRefused()]);
    },
  });
  const failed = useOutcome(kind, attempt)?.state === 'not_created';
  const unanswered = failed ? 'failed' : 'checking';
  const state = isPending ? 'sending' : attempt ? unanswered : 'idle';
  // A refusal that reprices the request changes its body, and must still be read.
  const current = error?.code === 'fare_changed' || requestHash(variables) === requestHash(body);
  // `BookingNotice` says more than "can't reach the server" could.
  const worthShowing = current && state !== 'checking' && error?.code !== 'network';
  return {
    kind,
    book: () => {
      if (body && !isSending(kind)) mutate(body);
    },
    state,
    locked: state === 'sending' || state === 'checking',
    error: worthShowing ? error : null,
  };
}
