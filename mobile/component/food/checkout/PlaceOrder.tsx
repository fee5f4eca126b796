import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Banner, Button } from '@/component/common';
import { BookingNotice } from '@/component/jobs/BookingNotice';
import { formatMoney, formatNumber } from '@/utils/format';
import { describeChanges } from '../wording';
import { CheckoutBlocker } from './CheckoutBlocker';
import type { Checkout } from './useCheckout';

/** Checkout's foot: the pill, with whatever the customer must know before tapping it. */
export function PlaceOrder({ checkout, onAddItems }: { checkout: Checkout; onAddItems: () => void }): ReactNode {
  const { t } = useTranslation();
  const { changes, obstacle, outgrownSumKurus, placing, totals, earlierFeeKurus } = checkout;
  const { height } = useWindowDimensions();
  const feeChange =
    earlierFeeKurus !== undefined &&
    t('payments.feeChanged', { was: formatMoney(earlierFeeKurus), now: formatMoney(totals.deliveryFeeKurus) });
  const changed = changes.length > 0 || feeChange !== false;
  return (
    <>
      {/* However much there is to say, the pill stays on the screen. */}
      <ScrollView className="grow-0" contentContainerClassName="gap-2.5" style={{ maxHeight: height * 0.35 }}>
        <BookingNotice booking={placing} />
        {outgrownSumKurus !== null && (
          <Banner
            icon="wallet"
            title={t('food.checkout.outgrown', { sum: formatNumber(outgrownSumKurus / 100) })}
            body={t('food.checkout.outgrownBody')}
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
        label={t(checkout.deliverAt ? 'food.later.place' : 'food.checkout.place')}
        amount={formatMoney(totals.toPayKurus)}
        busy={placing.locked}
        disabled={changed || obstacle !== undefined}
        onPress={placing.book}
      />
    </>
  );
}
