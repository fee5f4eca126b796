import type { Me } from '@moto/contract/accounts';
import type { JobKind } from '@moto/contract/jobs';
import { replaceEqualDeep } from '@tanstack/react-query';
import { restoreBasket } from '@/store/basketStorage';
import { profileChanged, signedIn, signedOut, type Credentials } from '@/store/session';
import { store } from '@/store/store';
import { observable } from '@/utils/observable';
import { readJson, wipeAccountStorage } from './accountStorage';
import { forgetLink } from './currentLink';
import { restoreDelivery } from './deliveryChoice';
import { forgetFiles } from './files';
import { forgetNotifications } from './notifications';
import { queryClient } from './queryClient';
import { onSharedSecret, secrets, tabSecrets } from './secrets';

const KEY = 'session';

/** Where this session is stored. */
let home = secrets;

/** Set from a 401 until the next sign-in. A kind of job means that a request for one was turned away. */
export const expiredSession = observable<JobKind | 'idle' | null>(null);

async function enter(credentials: Credentials): Promise<void> {
  expiredSession.set(null);
  await Promise.all([restoreBasket(credentials.user.id), restoreDelivery(credentials.user.id)]);
  store.dispatch(signedIn(credentials));
}

/** At start-up, and in a background task. Needs no network. */
export async function restoreSession(): Promise<void> {
  if (store.getState().session.restored) return;
  const ofThisTab = await readJson(tabSecrets, KEY);
  home = ofThisTab ? tabSecrets : secrets;
  const saved = (ofThisTab ?? (await readJson(secrets, KEY))) as Credentials | undefined;
  if (saved) await enter(saved);
  else store.dispatch(signedOut());
}

/** In the demo each browser tab keeps its own sign-in, so that one person can play every part. */
export async function startSession(credentials: Credentials, { demo = false } = {}): Promise<void> {
  home = demo ? tabSecrets : secrets;
  await home.setItem(KEY, JSON.stringify(credentials));
  await enter(credentials);
}

export async function updateProfile(user: Me): Promise<void> {
  const { token, user: current } = store.getState().session;
  if (current?.id !== user.id || replaceEqualDeep(current, user) === current) return;
  store.dispatch(profileChanged(user));
  await home.setItem(KEY, JSON.stringify({ token, user }));
}

/** Returns to Sign-in and leaves nothing of the account on this device. Does not tell the server. */
export async function endSession(): Promise<void> {
  const { user, token } = store.getState().session;
  if (!user) return;
  store.dispatch(signedOut());
  queryClient.clear();
  forgetLink();
  // A tab that slept through a sign-out must not undo the sign-in that followed it.
  const stored = (await readJson(home, KEY)) as Credentials | undefined;
  const newer = stored?.token === token ? undefined : stored;
  if (!newer) await home.removeItem(KEY);
  if (newer?.user.id !== user.id) await wipeAccountStorage(user.id);
  forgetFiles();
  forgetNotifications();
  if (newer) await enter(newer);
}

// Tabs that share the stored session sign in and out together.
onSharedSecret(KEY, (value) => {
  const { user, token } = store.getState().session;
  const stored = value === null ? undefined : (JSON.parse(value) as Credentials);
  if ((user && home !== secrets) || stored?.token === token) return;
  home = secrets;
  if (user) void endSession();
  else if (stored) void enter(stored);
});
