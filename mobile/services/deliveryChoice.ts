import { HOUR } from '@moto/contract/policy';
import { deliveryChosen, type DeliveryChoice } from '@/store/session';
import { store } from '@/store/store';
import { accountStorage, readJson } from './accountStorage';

const KEY = 'delivery';
/** Long enough to outlive a restart, and too short for last night's park to be today's address. */
const KEPT_MS = 2 * HOUR;

export function chooseDelivery(choice: DeliveryChoice): void {
  store.dispatch(deliveryChosen(choice));
  const { user } = store.getState().session;
  if (user) void accountStorage(user.id).setItem(KEY, JSON.stringify({ choice, until: Date.now() + KEPT_MS }));
}

export async function restoreDelivery(userId: string): Promise<void> {
  const saved = (await readJson(accountStorage(userId), KEY)) as { choice: DeliveryChoice; until: number } | undefined;
  if (saved && saved.until > Date.now()) store.dispatch(deliveryChosen(saved.choice));
}
