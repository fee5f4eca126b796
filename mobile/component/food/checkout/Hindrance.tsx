import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryPicker } from '@/component/addresses/DeliveryPicker';
import { Banner, Footnote, LinkButton } from '@/component/common';
import { PaymentPicker } from '@/component/payments/PaymentPicker';
import { errorMessage, type ApiError } from '@/services/errors';
import type { Checkout } from './useCheckout';

const mendedByAnotherMethod: ApiError['code'][] = [
  'card_declined',
  'payment_unavailable',
  'cards_not_accepted',
  'cash_not_allowed',
  'too_many_cash_orders',
];

/** Why the order cannot go, or did not. What would mend it may be scrolled out of sight, so it is offered here. */
export function Hindrance({ checkout, onAddItems }: { checkout: Checkout; onAddItems: () => void }): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState<'address' | 'payment'>();
  const { obstacle, restaurant, payment, placing } = checkout;
  const error = obstacle ? null : placing.error;
  const close = (): void => setPicking(undefined);
  return (
    <>
      {(obstacle === 'offline' || obstacle === 'closed') && (
        <Footnote text={t(`food.checkout.obstacles.${obstacle}`)} />
      )}
      {(obstacle === 'minimum' || obstacle === 'address' || obstacle === 'payment') && (
        <LinkButton
          icon="alert-circle"
          label={t(`food.checkout.obstacles.${obstacle}`)}
          onPress={obstacle === 'minimum' ? onAddItems : () => setPicking(obstacle)}
          className="-my-2"
        />
      )}
      {error && (
        <Banner tone="danger" icon="alert-circle" title={errorMessage(error)}>
          {mendedByAnotherMethod.includes(error.code) && (
            <LinkButton
              label={t('payments.another')}
              onPress={() => setPicking('payment')}
              className="-my-3 ml-[30px]"
            />
          )}
        </Banner>
      )}
      {picking === 'address' && <DeliveryPicker restaurant={restaurant} onClose={close} />}
      {picking === 'payment' && <PaymentPicker choice={payment} onClose={close} />}
    </>
  );
}
