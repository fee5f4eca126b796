import type { RestaurantOrder } from '@moto/contract/orders';
import { MINUTE, policy, SECOND } from '@moto/contract/policy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/component/calls/CallButton';
import {
  Banner,
  Button,
  Card,
  Countdown,
  Divider,
  IconButton,
  ListRow,
  ProgressBar,
  StatusChip,
} from '@/component/common';
import { useNow } from '@/services/clock';
import { useApiMutation } from '@/services/queries';
import { formatDuration } from '@/utils/format';
import { PreparationChips } from '../PreparationChips';
import { changesBoard, useOwnRestaurant } from '../queries';
import { OrderContents, OrderHeading } from './OrderParts';
import { ReasonSheet } from './ReasonSheet';

const TICK_MS = 5 * SECOND;

interface Props {
  order: RestaurantOrder;
  onMore: () => void;
}

function MoreButton({ order, onMore }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton icon="ellipsis-horizontal" label={t('partner.board.more', { code: order.code })} onPress={onMore} />
  );
}

function NewOrder({ order, onMore }: Props): ReactNode {
  const { t } = useTranslation();
  const usual = useOwnRestaurant().data?.preparationMinutes ?? policy.orders.preparationMinutes;
  const [preparationMinutes = usual, setMinutes] = useState<number>();
  const [rejecting, setRejecting] = useState(false);
  const accept = useApiMutation('POST /orders/:id/accept', changesBoard);
  const lastMinute = Date.parse(order.answerBy) - useNow(TICK_MS) <= MINUTE;
  return (
    <Card tone={lastMinute ? 'trouble' : 'live'} testID={`order-${order.code}`} className="gap-2.5">
      <OrderHeading order={order}>
        <View className="flex-row items-center gap-2">
          <MoreButton order={order} onMore={onMore} />
          <Countdown deadline={order.answerBy} totalMs={policy.orders.answerWithinMs} />
        </View>
      </OrderHeading>
      <OrderContents order={order} />
      <PreparationChips
        label={t('partner.board.preparation')}
        value={preparationMinutes}
        around={usual}
        onChange={setMinutes}
      />
      <View className="flex-row gap-2">
        <Button variant="danger" label={t('partner.board.reject')} onPress={() => setRejecting(true)} />
        <Button
          label={t('partner.board.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate({ params: { id: order.id }, body: { preparationMinutes } })}
          className="flex-1"
        />
      </View>
      {rejecting && <ReasonSheet order={order} onClose={() => setRejecting(false)} />}
    </Card>
  );
}

function CancelledOrder({ order }: Props): ReactNode {
  const { t } = useTranslation();
  const acknowledge = useApiMutation('POST /orders/:id/acknowledge', changesBoard);
  return (
    <Card tone="trouble" testID={`order-${order.code}`} className="gap-2.5">
      <OrderHeading order={order}>
        <StatusChip tone="danger" icon="close-circle" label={t('partner.status.cancelled')} />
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

function Courier({ order }: Pick<Props, 'order'>): ReactNode {
  const { t } = useTranslation();
  const minutes = order.courierMinutes;
  if (minutes === null) return order.readyAt && <ListRow icon="search" title={t('partner.courier.searching')} />;
  return (
    <ListRow
      icon="scooter"
      iconTone={minutes === 0 ? 'success' : 'soft'}
      title={t(minutes === 0 ? 'partner.courier.here' : 'partner.courier.coming')}
      subtitle={minutes === 0 ? t('partner.courier.checkCode') : t('partner.courier.away', { minutes })}
      trailing={<CallButton job={order} to="driver" variant="icon" />}
    />
  );
}

function CookingOrder({ order, onMore }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow(TICK_MS);
  const ready = useApiMutation('POST /orders/:id/ready', changesBoard);
  const from = Date.parse(order.acceptedAt ?? order.createdAt);
  const due = Date.parse(order.foodDueAt ?? order.createdAt);
  const late = now > due;
  const time = formatDuration(Math.abs(due - now) / SECOND);
  return (
    <Card tone={late ? 'trouble' : 'quiet'} testID={`order-${order.code}`} className="gap-2.5">
      <OrderHeading order={order}>
        <StatusChip
          tone={late ? 'danger' : 'brand'}
          icon="time-outline"
          label={t(late ? 'partner.board.late' : 'partner.board.left', { time })}
        />
      </OrderHeading>
      <ProgressBar share={(now - from) / (due - from)} />
      <OrderContents order={order} />
      <Courier order={order} />
      <View className="flex-row items-center gap-2">
        <Button
          variant="dark"
          icon="checkmark-sharp"
          label={t('partner.board.ready')}
          busy={ready.isPending}
          onPress={() => ready.mutate({ params: { id: order.id } })}
          className="flex-1"
        />
        <MoreButton order={order} onMore={onMore} />
      </View>
    </Card>
  );
}

function ReadyOrder({ order, onMore, since }: Props & { since: string }): ReactNode {
  const time = formatDuration((useNow(TICK_MS) - Date.parse(since)) / SECOND);
  return (
    <Card testID={`order-${order.code}`} className="gap-2.5">
      <OrderHeading order={order}>
        <View className="flex-row items-center gap-1">
          <StatusChip tone="success" icon="hourglass-outline" label={time} />
          <MoreButton order={order} onMore={onMore} />
        </View>
      </OrderHeading>
      <OrderContents order={order} />
      <Divider />
      <Courier order={order} />
    </Card>
  );
}

export function OrderCard(props: Props): ReactNode {
  const { status, needsAcknowledgement, readyAt } = props.order;
  if (needsAcknowledgement) return <CancelledOrder {...props} />;
  if (status === 'placed') return <NewOrder {...props} />;
  return readyAt ? <ReadyOrder {...props} since={readyAt} /> : <CookingOrder {...props} />;
}
