import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/component/calls/ContactRow';
import { LinkButton, Sheet, Text } from '@/component/common';
import { useCancelling } from '@/component/jobs/useCancelling';
import { showError } from '@/services/toast';
import { useCancelOrder } from '../queries';

/** The link while the order may be cancelled, and an explanation if the customer's cancellation came too late. */
export function CancelOrder({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const { confirm, tooLate, dismiss } = useCancelling(order.canCancel);
  const request = useCancelOrder({
    inlineError: true,
    onError: (error) => error.code !== 'wrong_step' && showError(error),
  });
  if (tooLate) {
    const call = <ContactRow job={order} to="restaurant" onOpenChat={dismiss} label={t('calls.callTo.restaurant')} />;
    return (
      <Sheet title={t('jobs.tooLateToCancel')} onClose={dismiss} footer={call}>
        <Text color="body">{t('food.tracking.cancelTooLate')}</Text>
      </Sheet>
    );
  }
  if (!order.canCancel) return null;
  const cancel = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('food.tracking.cancelTitle'),
      body: t('food.tracking.cancelBody'),
      confirmLabel: t('food.tracking.cancelYes'),
      cancelLabel: t('food.tracking.keep'),
      danger: true,
    });
    if (agreed) request.mutate({ params: { id: order.id }, body: {} });
  };
  return <LinkButton color="danger" label={t('food.tracking.cancel')} disabled={request.isPending} onPress={cancel} />;
}
