import { limits } from '@moto/contract/limits';
import { t } from 'i18next';
import { confirm } from '@/component/common';
import { showToast } from '@/services/toast';
import { basketEmptied, lineKey, linesAdded, type BasketRestaurant, type ShownLine } from '@/store/basket';
import { store } from '@/store/store';

/** True once the basket is empty. If it holds anything, the customer is asked first. */
export async function startNewBasket(): Promise<boolean> {
  const { restaurant } = store.getState().basket;
  if (!restaurant) return true;
  const agreed = await confirm({
    art: 'basket',
    title: t('food.basket.replaceTitle'),
    body: t('food.basket.replaceBody', { name: restaurant.name }),
    confirmLabel: t('food.basket.replace'),
  });
  if (agreed) store.dispatch(basketEmptied());
  return agreed;
}

/** False if the customer kept another restaurant's basket, or the basket is full. */
export async function addToBasket(restaurant: BasketRestaurant, line: ShownLine): Promise<boolean> {
  if (store.getState().basket.restaurant?.id !== restaurant.id && !(await startNewBasket())) return false;
  const fits = new Set([...store.getState().basket.lines, line].map(lineKey)).size <= limits.basketLines;
  if (fits) store.dispatch(linesAdded({ restaurant, lines: [line] }));
  else showToast({ title: t('food.basket.full', { most: limits.basketLines }), tone: 'error' });
  return fits;
}
