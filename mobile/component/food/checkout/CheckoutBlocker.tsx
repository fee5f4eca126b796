import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryPicker } from '@/component/addresses/DeliveryPicker';
import { Banner, Footnote, LinkButton } from '@/component/common';
import { usePause } from '@/component/home/queries';
import { PaymentPicker } from '@/component/payments/PaymentPicker';
import { errorMessage, type ApiError } from '@/services/errors';
import { checkoutChanged } from '@/store/basket';
import { useAppDispatch } from '@/store/store';
import { SlotPicker } from './SlotPicker';
import type { Checkout, Obstacle } from './useCheckout';

const mendedByAnotherMethod: ApiError['code'][] = [
  'card_declined',
  'card_challenge',
  'cash_order_too_large',
  'payment_unavailable',
  'cards_not_accepted',
  'cash_not_allowed',
  'too_many_cash_orders',
  'no_terminal_nearby',
  'terminal_not_accepted',
];
const mendedByAnotherTime: ApiError['code'][] = ['slot_passed', 'slot_outside_hours', 'slot_too_far'];

/** Why the order cannot go, or did not. What would mend it may be scrolled out of sight, so it is offered here. */
export function CheckoutBlocker({ checkout, onAddItems }: { checkout: Checkout; onAddItems: () => void }): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState<'address' | 'payment' | 'time'>();
  const dispatch = useAppDispatch();
  const { obstacle, restaurant, payment, placing } = checkout;
  const pause = usePause();
  const reopened = placing.error?.code === 'restaurant_closed' && checkout.today?.open;
  const error = obstacle || reopened ? null : placing.error;
  const close = (): void => setPicking(undefined);
  const pickAddress = (): void => setPicking('address');
  const pickPayment = (): void => setPicking('payment');
  const pickTime = (): void => setPicking('time');
  const remedies: Partial<Record<Obstacle, () => void>> = {
    opensLater: pickTime,
    tip: () => dispatch(checkoutChanged({ tipKurus: 0 })),
    minimum: onAddItems,
    tooFar: pickAddress,
    address: pickAddress,
    addressDeleted: pickAddress,
    payment: pickPayment,
  };
  const remedy = obstacle && remedies[obstacle];
  const notice = obstacle && obstacle !== 'loading' ? t(`food.checkout.obstacles.${obstacle}`) : null;
  return (
    <>
      {notice !== null && !remedy && <Footnote text={notice} />}
      {notice !== null && remedy && <LinkButton icon="alert-circle" label={notice} onPress={remedy} />}
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={errorMessage(error)}
          body={error.code === 'service_paused' ? pause?.message : undefined}
          trailing={
            error.code === 'door_needed' ? (
              <LinkButton label={t('addresses.change')} onPress={pickAddress} className="shrink" />
            ) : mendedByAnotherTime.includes(error.code) ? (
              <LinkButton label={t('food.later.another')} onPress={pickTime} className="shrink" />
            ) : (
              mendedByAnotherMethod.includes(error.code) && (
                <LinkButton label={t('payments.another')} onPress={pickPayment} className="shrink" />
              )
            )
          }
        />
      )}
      {picking === 'address' && <DeliveryPicker restaurant={restaurant} onClose={close} />}
      {picking === 'time' && <SlotPicker checkout={checkout} onClose={close} />}
      {picking === 'payment' && <PaymentPicker choice={payment} onClose={close} />}
    </>
  );
}
