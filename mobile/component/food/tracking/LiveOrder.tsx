import { orderSteps } from '@moto/contract/order-steps';
import type { CustomerOrder } from '@moto/contract/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/component/calls/CallButton';
import { ChatButton } from '@/component/chat/ChatButton';
import { ActionDisc, Banner, Footnote, IconButton, LinkButton, MapScreen, StepBar } from '@/component/common';
import { DriverCard } from '@/component/jobs/DriverCard';
import { EarlierStop } from '@/component/jobs/EarlierStop';
import { toPayOf } from '@/component/jobs/ownJobs';
import { useFollowedDriver } from '@/component/map';
import { goTo } from '@/services/navigation';
import { formatDateTime, formatMoney, formatTime } from '@/utils/format';
import { useNarrow } from '@/utils/useNarrow';
import { useCramped } from '@/utils/useCramped';
import { CancelOrder } from './CancelOrder';
import { MovePin } from './MovePin';
import { OrderCode } from './OrderCode';
import { DoorRow, EditDoorSheet } from './OrderDoor';
import { OrderMap } from './OrderMap';
import { OrderWarnings, Unreachable } from './OrderWarnings';
import { stepIndex } from './progress';
import { Status } from './Status';

const FIVE_DISCS_WIDTH = 350;
const stepIcons = ['receipt', 'checkmark', 'flame', 'scooter', 'location'] as const;

function Steps({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  if (order.status === 'scheduled' && order.kitchenAt) {
    const title = t('food.later.toKitchen', { when: formatDateTime(order.kitchenAt) });
    return <Banner icon="calendar-outline" title={title} body={t('food.later.untilThen')} />;
  }
  const steps = orderSteps.map((step) => {
    const at = order.steps.find(({ status }) => status === step)?.at;
    return [t(`food.steps.${step}`), ...(at ? [formatTime(at)] : [])].join('\n');
  });
  return <StepBar steps={steps} current={stepIndex(order)} icon={stepIcons[stepIndex(order)]} />;
}

/** An order under way, on the map. */
export function LiveOrder({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const { id, restaurant, address, driver } = order;
  const courier = useFollowedDriver({ jobId: id, position: driver?.position, to: address });
  const [editingDoor, setEditingDoor] = useState(false);
  const editDoor = (): void => setEditingDoor(true);
  const narrow = useNarrow(FIVE_DISCS_WIDTH);
  // In a short sheet, Call comes before the courier's card.
  const cramped = useCramped();
  const onTheRoad = order.status === 'picked_up' || order.status === 'arriving';
  const courierLabel =
    onTheRoad && order.payment.kind !== 'card'
      ? t(`food.tracking.collects.${order.payment.kind}`, { total: formatMoney(toPayOf(order)) })
      : t('food.tracking.yourCourier');
  const courierCard = driver && <DriverCard driver={driver} label={courierLabel} />;
  const receipt = (
    <IconButton
      icon="receipt-outline"
      tone="white"
      label={t('history.details')}
      onPress={() => goTo('OrderReceipt', { id })}
    />
  );
  return (
    <MapScreen
      title={restaurant.name}
      right={receipt}
      sheetKey={order.status}
      footer={order.unreachable && <Unreachable order={order} />}
      map={<OrderMap order={order} courier={courier} />}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Status order={order} courier={courier} />
        <OrderCode code={order.code} />
      </View>
      {!onTheRoad && <OrderWarnings order={order} />}
      {!cramped && <EarlierStop driver={driver} />}
      <Steps order={order} />
      {!cramped && courierCard}
      <View className={`-mx-2 flex-row items-start justify-evenly gap-x-2 gap-y-3 ${narrow ? 'flex-wrap' : ''}`}>
        {!order.unreachable && <CallButton job={order} to="driver" label={t('calls.callTo.courier')} />}
        <CallButton job={order} to="restaurant" label={t('calls.callTo.restaurant')} />
        <ChatButton job={order} />
        <MovePin order={order} onEditDoor={editDoor} />
        <ActionDisc icon="help-buoy" label={t('food.help')} onPress={() => goTo('NewTicket', { jobId: id })} />
      </View>
      {order.calls.length > 0 && <Footnote icon="shield-checkmark" text={t('calls.hidden')} />}
      {cramped && <EarlierStop driver={driver} />}
      {cramped && courierCard}
      <DoorRow order={order} onEdit={editDoor} />
      {editingDoor && <EditDoorSheet order={order} onClose={() => setEditingDoor(false)} />}
      <View className="-my-3 flex-row flex-wrap justify-evenly gap-x-3">
        <LinkButton
          icon="eye-outline"
          label={t('food.tracking.courierView')}
          onPress={() => goTo('CourierView', { id })}
        />
        <CancelOrder order={order} />
      </View>
      {/* Old news by now, which must not push Call out of sight. */}
      {onTheRoad && <OrderWarnings order={order} />}
    </MapScreen>
  );
}
