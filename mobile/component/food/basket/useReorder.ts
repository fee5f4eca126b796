import type { CustomerOrder } from '@moto/contract/orders';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { confirm } from '@/component/common';
import { goTo } from '@/services/navigation';
import { showError } from '@/services/toast';
import { checkoutChanged, linesAdded, wishesChanged } from '@/store/basket';
import { store } from '@/store/store';
import { dropCachedMenus, fetchRestaurant } from '../queries';
import { describeChanges } from '../wording';
import { startNewBasket } from './addToBasket';
import { reprice } from './lines';

async function reorder({ restaurantId: id, items, note, wishes }: CustomerOrder): Promise<void> {
  const restaurant = await fetchRestaurant(id);
  const { lines, changes } = reprice(restaurant.menu, items);
  const nothingLeft = lines.length === 0;
  const question = {
    art: 'clipboard',
    title: t('food.changes.title'),
    body: describeChanges(changes),
    confirmLabel: t(nothingLeft ? 'food.reorder.seeMenu' : 'food.reorder.goOn'),
  } as const;
  if (changes.length > 0 && !(await confirm(question))) return;
  if (nothingLeft) return goTo('Restaurant', { id });
  if (!(await startNewBasket())) return;
  // Checkout must not hold these lines against an older menu.
  dropCachedMenus();
  store.dispatch(linesAdded({ restaurant, lines }));
  // What was asked of the kitchen comes along. What was asked of the courier belongs to that day's door.
  store.dispatch(checkoutChanged({ note }));
  store.dispatch(wishesChanged({ noCutlery: wishes.noCutlery }));
  goTo('Checkout');
}

/** Fills the basket with a past order as today's menu has it, after saying what changed. */
export function useReorder(order: CustomerOrder): { onPress: () => void; busy: boolean } {
  const { mutate, isPending } = useMutation({ mutationFn: reorder, onError: showError });
  return { onPress: () => mutate(order), busy: isPending };
}
