import { SECOND } from '@moto/contract/policy';
import { onlineManager } from '@tanstack/react-query';
import { store } from '@/store/store';
import { observable } from '@/utils/observable';
import { readJson } from './accountStorage';
import { api } from './api';
import { isRefusal } from './attempts';
import { ageOf } from './clock';
import { secrets } from './secrets';
import { endSession } from './session';

const KEY = 'sign-outs';
const RETRY_MS = 30 * SECOND;

/** A sign-out that the server has not heard of. `at` is by the device's clock. */
interface UnsentSignOut {
  token: string;
  at: number;
}

/** What signing out now would lose, in the user's own words. */
export const unsentWork = observable<string[]>([]);

const readUnsent = async (): Promise<UnsentSignOut[]> => ((await readJson(secrets, KEY)) ?? []) as UnsentSignOut[];

async function sendSignOuts(): Promise<void> {
  for (const { token, at } of await readUnsent()) {
    const settled = await api('POST /auth/sign-out', { body: { ageMs: ageOf(at) }, token }).then(() => true, isRefusal);
    if (!settled) return;
    const left = (await readUnsent()).filter((each) => each.token !== token);
    await (left.length > 0 ? secrets.setItem(KEY, JSON.stringify(left)) : secrets.removeItem(KEY));
  }
}

/** The device is wiped at once. It keeps only the token, until the server has ended that session and its shift. */
export async function signOut(): Promise<void> {
  const { token } = store.getState().session;
  if (!token) return;
  try {
    await secrets.setItem(KEY, JSON.stringify([...(await readUnsent()), { token, at: Date.now() }]));
  } finally {
    await endSession();
  }
  void sendSignOuts();
}

/** Sends any sign-out that was made offline, until the returned function is called. */
export function keepSendingSignOuts(): () => void {
  const send = (): void => void (onlineManager.isOnline() && sendSignOuts());
  const timer = setInterval(send, RETRY_MS);
  const unsubscribe = onlineManager.subscribe(send);
  send();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
