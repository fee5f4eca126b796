import type { ErrorEvent } from '@sentry/react-native';
import { store } from '@/store/store';

let capture: ((error: unknown) => void) | undefined;

/** An allow-list. A message can quote anything that a user typed, so only an error's type and stack are sent. */
export function scrubbed(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism,
  }));
  const kept = { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta };
  return { ...kept, exception: { values }, user: { id: store.getState().session.user?.id } };
}

/** Sentry is not even loaded until the operator has given the server an address for it. */
export async function startCrashReports(dsn: string): Promise<void> {
  const { init, captureException } = await import('./sentry');
  capture = captureException;
  init({
    dsn,
    // The native SDKs would send the device's details, past `beforeSend`.
    enableNative: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubbed,
  });
}

export function reportCrash(error: unknown): void {
  capture?.(error);
}
