import { limits } from '@moto/contract/limits';
import { t } from 'i18next';
import { confirm } from '@/component/common';
import { hasFailed } from '@/component/jobs/queries';
import { showToast } from '@/services/toast';
import { basketEmptied, lineKey, linesAdded, type BasketRestaurant, type ShownLine } from '@/store/basket';
import { store } from '@/store/store';

/** A basket that may already be an order takes no changes, since they would be thrown away. This says so. */
function refuseWhileLocked(): boolean {
  const { attempt } = store.getState().basket;
  const locked = attempt !== null && !hasFailed({ kind: 'order', key: attempt.idempotencyKey });
  if (locked) showToast({ title: t('food.checkout.locked'), body: t('jobs.checking.order') });
  return locked;
}

/** True once the basket is empty. If it holds anything, the customer is asked first. */
export async function startNewBasket(): Promise<boolean> {
  const { restaurant } = store.getState().basket;
  if (!restaurant) return true;
  if (refuseWhileLocked()) return false;
  const agreed = await confirm({
    art: 'basket',
    title: t('food.basket.replaceTitle'),
    body: t('food.basket.replaceBody', { name: restaurant.name }),
    confirmLabel: t('food.basket.replace'),
  });
  if (agreed) store.dispatch(basketEmptied());
  return agreed;
}

/** False if the customer kept another restaurant's basket, or the basket is full or locked. */
export async function addToBasket(restaurant: BasketRestaurant, line: ShownLine): Promise<boolean> {
  if (refuseWhileLocked()) return false;
  if (store.getState().basket.restaurant?.id !== restaurant.id && !(await startNewBasket())) return false;
  const fits = new Set([...store.getState().basket.lines, line].map(lineKey)).size <= limits.basketLines;
  if (fits) store.dispatch(linesAdded({ restaurant, lines: [line] }));
  else showToast({ title: t('food.basket.full', { most: limits.basketLines }), tone: 'error' });
  return fits;
}
