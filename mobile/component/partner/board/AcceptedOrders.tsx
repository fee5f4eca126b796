import { SECOND } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CallButton } from '@/component/calls/CallButton';
import { Button, Card, Divider, ListRow, ProgressBar, StatusChip } from '@/component/common';
import { useNow } from '@/services/clock';
import { formatDuration } from '@/utils/format';
import { useMarkReady, useUndoReady } from '../queries';
import { FoodLeftQuestion } from './FoodLeftQuestion';
import { MoreButton, OrderContents, OrderHeading, TICK_MS, type OrderProps } from './OrderParts';
import { PrintButton } from './PrintButton';

function Courier({ order, children }: Pick<OrderProps, 'order'> & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const minutes = order.courierMinutes;
  const here = minutes === 0;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="shrink grow" style={{ flexBasis: order.askedIfLeft ? '100%' : 140 * fontScale }}>
        {order.askedIfLeft ? (
          <FoodLeftQuestion order={order} />
        ) : minutes === null ? (
          <ListRow icon="search" title={t('partner.courier.searching')} />
        ) : (
          <ListRow
            icon="scooter"
            iconTone={here ? 'success' : 'soft'}
            title={t(here ? 'partner.courier.here' : 'partner.courier.coming')}
            subtitle={here ? t('partner.courier.checkCode') : t('partner.courier.away', { minutes })}
          />
        )}
      </View>
      <CallButton job={order} to="driver" variant="icon" label={t('partner.courier.call')} />
      {children}
    </View>
  );
}

export function CookingOrder({ order, onMore }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow(TICK_MS);
  const ready = useMarkReady();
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
      {order.courierMinutes !== null && <Courier order={order} />}
      <View className="flex-row items-center gap-2">
        <Button
          variant="dark"
          icon="checkmark-sharp"
          label={t('partner.board.ready')}
          busy={ready.isPending}
          onPress={() => ready.mutate({ params: { id: order.id } })}
          className="flex-1"
        />
        <PrintButton order={order} />
        <MoreButton order={order} onMore={onMore} />
      </View>
    </Card>
  );
}

export function ReadyOrder({ order, onMore, since }: OrderProps & { since: string }): ReactNode {
  const { t } = useTranslation();
  const time = formatDuration((useNow(TICK_MS) - Date.parse(since)) / SECOND);
  const undo = useUndoReady();
  return (
    <Card testID={`order-${order.code}`} className="gap-2.5">
      <OrderHeading order={order}>
        {order.courierMinutes === 0 ? (
          <StatusChip tone="success" icon="checkmark-circle" label={t('partner.courier.handOver')} />
        ) : (
          <StatusChip tone="neutral" label={t('partner.board.readyFor', { time })} />
        )}
      </OrderHeading>
      <OrderContents order={order} />
      <Divider />
      <Courier order={order}>
        <MoreButton order={order} onMore={onMore} />
      </Courier>
      <Button
        small
        variant="secondary"
        icon="arrow-undo"
        label={t('partner.board.undoReady')}
        busy={undo.isPending}
        onPress={() => undo.mutate({ params: { id: order.id } })}
      />
    </Card>
  );
}
