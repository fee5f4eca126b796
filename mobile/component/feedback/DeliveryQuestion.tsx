import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, LinkButton } from '@/component/common';
import { useOwnOrder } from '@/component/jobs/queries';
import { goTo } from '@/services/navigation';
import { useAnswerFoodCame } from './queries';

/** Shows only for an order that was marked as delivered far from its door. */
export function DeliveryQuestion({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const check = useOwnOrder(orderId).data?.deliveryCheck;
  const answer = useAnswerFoodCame();
  if (check === 'missing') {
    const toSupport = <LinkButton label={t('support.title')} onPress={() => goTo('Support')} />;
    return <Banner icon="headset" title={t('feedback.delivery.reported')} trailing={toSupport} />;
  }
  if (check !== 'asked') return null;
  return (
    <Banner icon="help-circle" title={t('feedback.delivery.title')} body={t('feedback.delivery.body')}>
      {[true, false].map((came) => (
        <Button
          key={String(came)}
          small
          variant={came ? 'primary' : 'outline'}
          label={t(came ? 'feedback.delivery.came' : 'feedback.delivery.missing')}
          disabled={answer.isPending}
          onPress={() => answer.mutate({ params: { id: orderId }, body: { came } })}
          className="shrink"
        />
      ))}
    </Banner>
  );
}
