import { HOUR, MINUTE } from '@moto/contract/policy';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deliveryChosen, deliveryForgotten, type ChosenDelivery, type DeliveryChoice } from '@/store/session';
import { store, useAppSelector } from '@/store/store';
import { accountStorage, readJson } from './accountStorage';

const KEY = 'delivery';
/** Long enough to outlive a restart, and too short for last night's park to be today's address. */
const KEPT_MS = 2 * HOUR;

export function chooseDelivery(choice: DeliveryChoice): void {
  const chosen = { choice, until: Date.now() + KEPT_MS };
  store.dispatch(deliveryChosen(chosen));
  const { user } = store.getState().session;
  if (user) void accountStorage(user.id).setItem(KEY, JSON.stringify(chosen));
}

export function forgetDelivery(): void {
  store.dispatch(deliveryForgotten());
  const { user } = store.getState().session;
  if (user) void accountStorage(user.id).removeItem(KEY);
}

export async function restoreDelivery(userId: string): Promise<void> {
  const saved = (await readJson(accountStorage(userId), KEY)) as ChosenDelivery | undefined;
  if (saved && saved.until > Date.now()) store.dispatch(deliveryChosen(saved));
}

/** The address that the customer chose by hand, while that choice lasts. */
export function useDeliveryChoice(): DeliveryChoice | undefined {
  const chosen = useAppSelector((state) => state.session.delivery);
  useEffect(() => {
    if (!chosen) return;
    // Timers stand still while a device sleeps, so one long timer would not do.
    const expire = (): void => {
      if (Date.now() >= chosen.until) forgetDelivery();
    };
    const timer = setInterval(expire, MINUTE);
    const unsubscribe = focusManager.subscribe(expire);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [chosen]);
  return chosen?.choice;
}
