import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Banner, Button, LinkButton } from '@/component/common';
import { goTo } from '@/services/navigation';
import { formatMoney } from '@/utils/format';
import { describeChanges } from '../wording';
import { CheckoutBlocker } from './CheckoutBlocker';
import type { Checkout } from './useCheckout';

/** Checkout's foot: the pill, with whatever the customer must know before tapping it. */
export function PlaceOrder({ checkout, onAddItems }: { checkout: Checkout; onAddItems: () => void }): ReactNode {
  const { t } = useTranslation();
  const { changes, obstacle, placing, totals, earlierFeeKurus } = checkout;
  const { height } = useWindowDimensions();
  const feeChange =
    earlierFeeKurus !== undefined &&
    t('payments.feeChanged', { was: formatMoney(earlierFeeKurus), now: formatMoney(totals.deliveryFeeKurus) });
  const changed = (changes.length > 0 || feeChange !== false) && !placing.busy;
  return (
    <>
      {/* However much there is to say, the pill stays on the screen. */}
      <ScrollView className="grow-0" contentContainerClassName="gap-2.5" style={{ maxHeight: height * 0.35 }}>
        {placing.unconfirmed && (
          <Banner
            icon="help-circle"
            title={t('food.checkout.unconfirmed.title')}
            body={t(`food.checkout.unconfirmed.${placing.unconfirmed}`)}
            trailing={
              placing.unconfirmed === 'changed' && (
                <LinkButton label={t('history.title')} onPress={() => goTo('History')} />
              )
            }
          />
        )}
        {changed ? (
          <Banner
            tone="danger"
            icon="alert-circle"
            title={feeChange || t('food.changes.uncharged')}
            body={describeChanges(changes) || undefined}
          />
        ) : (
          <CheckoutBlocker checkout={checkout} onAddItems={onAddItems} />
        )}
      </ScrollView>
      {changed && <Button small variant="dark" label={t('food.changes.accept')} onPress={checkout.acceptChanges} />}
      <Button
        label={t('food.checkout.place')}
        amount={formatMoney(totals.toPayKurus)}
        busy={placing.busy}
        disabled={changed || obstacle !== undefined}
        onPress={placing.place}
      />
    </>
  );
}
