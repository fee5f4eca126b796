import { MINUTE, policy } from '@moto/contract/policy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Card, Countdown, StatusChip } from '@/component/common';
import { useNow } from '@/services/clock';
import { PreparationChips } from '../PreparationChips';
import { useAcceptOrder, useAcknowledgeCancellation, useOwnRestaurant } from '../queries';
import { MoreButton, OrderContents, OrderHeading, TICK_MS, type OrderProps } from './OrderParts';
import { ReasonSheet } from './ReasonSheet';

function SoldOutWarning({ order }: Pick<OrderProps, 'order'>): ReactNode {
  const { t } = useTranslation();
  const lines = order.items.filter((line) => order.soldOutItemIds?.includes(line.menuItemId));
  if (lines.length === 0) return null;
  const dishes = [...new Set(lines.map((line) => line.nameSnapshot))].join(', ');
  return <Banner tone="danger" icon="alert-circle" title={t('partner.board.soldOutSince', { dishes })} />;
}

export function NewOrder({ order, onMore }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const usual = useOwnRestaurant().data?.preparationMinutes ?? policy.orders.preparationMinutes;
  const [preparationMinutes = usual, setMinutes] = useState<number>();
  const [rejecting, setRejecting] = useState(false);
  const accept = useAcceptOrder();
  const lastMinute = Date.parse(order.answerBy) - useNow(TICK_MS) <= MINUTE;
  return (
    <Card tone={lastMinute ? 'trouble' : 'live'} testID={`order-${order.code}`} className="gap-2.5">
      <OrderHeading order={order}>
        <View className="flex-row items-center gap-2">
          <MoreButton order={order} onMore={onMore} />
          <Countdown deadline={order.answerBy} totalMs={policy.orders.answerWithinMs} />
        </View>
      </OrderHeading>
      <SoldOutWarning order={order} />
      <OrderContents order={order} />
      <PreparationChips
        label={t('partner.board.preparation')}
        value={preparationMinutes}
        around={usual}
        onChange={setMinutes}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="danger"
          label={t('partner.board.reject')}
          onPress={() => setRejecting(true)}
          className="grow"
        />
        <Button
          label={t('partner.board.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate({ params: { id: order.id }, body: { preparationMinutes } })}
          className="grow-[4]"
        />
      </View>
      {rejecting && <ReasonSheet order={order} onClose={() => setRejecting(false)} />}
    </Card>
  );
}

export function CancelledOrder({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const acknowledge = useAcknowledgeCancellation();
  return (
    <Card tone="trouble" testID={`order-${order.code}`} className="gap-2.5">
      <OrderHeading order={order}>
        <StatusChip tone="danger" icon="close-circle" label={t('food.statuses.cancelled')} />
      </OrderHeading>
      <Banner tone="danger" title={t('partner.board.stop')} body={t(`partner.reasons.${order.endReason ?? 'other'}`)} />
      <OrderContents order={order} />
      <Button
        variant="dark"
        label={t('partner.board.acknowledge')}
        busy={acknowledge.isPending}
        onPress={() => acknowledge.mutate({ params: { id: order.id } })}
      />
    </Card>
  );
}
