import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, confirm, EmptyState, Footnote, IconButton, LinkButton, Lockable, Screen } from '@/component/common';
import { goHome, type ScreenProps } from '@/services/navigation';
import { basketEmptied, checkoutChanged, type BasketRestaurant } from '@/store/basket';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { nextGoal } from './basket/goal';
import { BasketLines } from './checkout/BasketLines';
import { DeliveryCard } from './checkout/DeliveryCard';
import { PaymentCard } from './checkout/PaymentCard';
import { PlaceOrder } from './checkout/PlaceOrder';
import { useCheckout } from './checkout/useCheckout';
import { ClosedBanner } from './ClosedBanner';
import { KitchenNote } from './KitchenNote';
import { BasketPrecontract, PrecontractLink } from './Precontract';
import { Totals } from './Totals';

function FilledBasket({ restaurant, onAddItems }: { restaurant: BasketRestaurant; onAddItems: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const note = useAppSelector((state) => state.basket.note);
  const lines = useAppSelector((state) => state.basket.lines);
  const checkout = useCheckout(restaurant);
  const { today, totals, tariff } = checkout;
  const empty = async (): Promise<void> => {
    const question = { title: t('food.basket.emptyTitle'), confirmLabel: t('food.basket.empty'), danger: true };
    if (await confirm(question)) dispatch(basketEmptied());
  };
  return (
    <Screen
      title={t('food.checkout.title')}
      right={
        <IconButton
          icon="trash-outline"
          label={t('food.basket.empty')}
          disabled={checkout.placing.locked}
          onPress={empty}
        />
      }
      footer={<PlaceOrder checkout={checkout} onAddItems={onAddItems} />}
    >
      {today && <ClosedBanner restaurant={today} />}
      <Lockable locked={checkout.placing.locked} className="gap-3">
        <BasketLines today={today} />
        <KitchenNote about="order" value={note} onChange={(text) => dispatch(checkoutChanged({ note: text }))} />
        <DeliveryCard checkout={checkout} />
        <PaymentCard checkout={checkout} />
        <Totals amounts={totals} />
        <Banner
          icon="scooter"
          title={nextGoal(totals.subtotalKurus, tariff).text}
          trailing={<LinkButton label={t('food.basket.addItems')} onPress={onAddItems} />}
        />
        <Footnote text={t('payments.charges')} />
      </Lockable>
      <PrecontractLink>
        <BasketPrecontract restaurantId={restaurant.id} lines={lines} amounts={totals} />
      </PrecontractLink>
    </Screen>
  );
}

export default function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  const restaurant = useAppSelector((state) => state.basket.restaurant);
  if (restaurant) {
    return (
      <FilledBasket restaurant={restaurant} onAddItems={() => navigation.popTo('Restaurant', { id: restaurant.id })} />
    );
  }
  return (
    <Screen title={t('food.checkout.title')}>
      <EmptyState
        art="basket"
        title={t('food.basket.isEmpty')}
        body={t('food.basket.isEmptyBody')}
        action={{ label: t('food.browse'), onPress: () => goHome('FoodTab') }}
      />
    </Screen>
  );
}
