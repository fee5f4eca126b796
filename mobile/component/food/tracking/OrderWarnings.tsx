import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/component/calls/ContactRow';
import { Banner } from '@/component/common';
import { toPayOf } from '@/component/jobs/ownJobs';
import { formatDuration, formatMoney } from '@/utils/format';
import { useCramped } from '@/utils/useCramped';
import { linesSummary } from '../wording';

/** For the sheet's foot, where no scrolling can hide it. */
export function Unreachable({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const cramped = useCramped();
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('food.notices.unreachable')}
      body={cramped ? undefined : t('food.tracking.unreachableBody')}
    >
      <ContactRow job={order} to="driver" small className="shrink grow" />
    </Banner>
  );
}

/** Whatever makes the order differ from the one that was placed. */
export function OrderWarnings({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const removed = order.items.filter((line) => line.removed);
  const inKitchen = order.status === 'accepted' || order.status === 'preparing';
  return (
    <>
      {removed.length > 0 && (
        <Banner
          icon="remove-circle"
          title={t('food.tracking.removed', { dishes: linesSummary(removed) })}
          body={t('food.tracking.newTotal', { total: formatMoney(toPayOf(order)) })}
        />
      )}
      {order.delayMinutes > 0 && inKitchen && !order.readyAt && (
        <Banner icon="time" title={t('food.tracking.delayed', { time: formatDuration(order.delayMinutes * 60) })} />
      )}
      {order.courierLate && (
        <Banner icon="scooter" title={t('food.tracking.courierLate')} body={t('food.tracking.courierLateBody')} />
      )}
    </>
  );
}
