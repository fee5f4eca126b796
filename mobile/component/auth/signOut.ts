import { api } from '@/services/api';
import { endSession } from '@/services/session';

/** The device is wiped at once, whether or not the server can be told. */
export function signOut(): void {
  api('POST /auth/sign-out', { body: {} }).catch(() => undefined);
  void endSession();
}
