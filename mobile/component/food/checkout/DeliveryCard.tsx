import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryAddressCard } from '@/component/addresses/DeliveryAddressCard';
import { Card, Divider, ListRow, SwitchRow } from '@/component/common';
import { wishesChanged } from '@/store/basket';
import { useAppDispatch } from '@/store/store';
import { formatSlot } from '@/utils/format';
import { SlotPicker } from './SlotPicker';
import type { Checkout } from './useCheckout';

const switches = [
  ['dontRing', 'notifications-off-outline'],
  ['leaveAtDoor', 'bag-handle-outline'],
  ['noCutlery', 'restaurant-outline'],
] as const;

function DeliveryTime({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { deliverAt, today } = checkout;
  const unchosen = t(today?.open === false ? 'food.later.choose' : 'food.later.soonest');
  return (
    <>
      <ListRow
        icon="time"
        iconTone="soft"
        label={t('food.later.when')}
        title={deliverAt ? formatSlot(deliverAt) : unchosen}
        onPress={() => setPicking(true)}
        className="mt-2"
      />
      {picking && <SlotPicker checkout={checkout} onClose={() => setPicking(false)} />}
    </>
  );
}

/** Where the food goes, when, and how it should be handed over. */
export function DeliveryCard({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Card bare className="px-3.5 pb-1.5 pt-3.5">
      <DeliveryAddressCard detailed restaurant={checkout.restaurant} />
      <DeliveryTime checkout={checkout} />
      <Divider className="mb-1.5 mt-3" />
      {switches.map(([wish, icon]) => {
        const needsCard = wish === 'leaveAtDoor' && checkout.payment.method?.kind !== 'card';
        if (needsCard && !checkout.payment.methods.data?.cardsAccepted) return null;
        return (
          <SwitchRow
            key={wish}
            icon={icon}
            label={t(needsCard ? 'food.wishes.leaveAtDoorByCard' : `food.wishes.${wish}`)}
            disabled={needsCard}
            value={checkout.wishes[wish]}
            onChange={(value) => dispatch(wishesChanged({ [wish]: value }))}
          />
        );
      })}
    </Card>
  );
}
