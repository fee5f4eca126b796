import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton, useConfirm } from '@/component/common';
import { useCancelOrder } from '../queries';

/** Draws nothing unless the order may be cancelled. */
export function CancelOrder({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm(order.id);
  const cancelling = useCancelOrder();
  if (!order.canCancel) return null;
  const cancel = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('food.tracking.cancelTitle'),
      body: t('food.tracking.cancelBody'),
      confirmLabel: t('food.tracking.cancelYes'),
      cancelLabel: t('food.tracking.keep'),
      danger: true,
    });
    if (agreed) cancelling.mutate({ params: { id: order.id }, body: {} });
  };
  return (
    <LinkButton color="danger" label={t('food.tracking.cancel')} disabled={cancelling.isPending} onPress={cancel} />
  );
}
