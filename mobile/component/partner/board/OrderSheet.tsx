import type { RestaurantOrder } from '@moto/contract/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/component/calls/CallButton';
import { ContactRow } from '@/component/calls/ContactRow';
import { Button, Footnote, LinkButton, Sheet, Text } from '@/component/common';
import { formatTime } from '@/utils/format';
import { useDelayOrder } from '../queries';
import { itemCount } from '../wording';
import { Line } from './OrderParts';
import { PrintButton } from './PrintButton';
import { ReasonSheet } from './ReasonSheet';
import { RemoveLineSheet } from './RemoveLineSheet';

const DELAY_MINUTES = [5, 10, 20];
const LONGEST_DELAY_MINUTES = 120;

function Delay({ order, due }: { order: RestaurantOrder; due: string }): ReactNode {
  const { t } = useTranslation();
  const delay = useDelayOrder();
  return (
    <>
      <Text variant="label">{t('partner.order.delay', { time: formatTime(due) })}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {DELAY_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            small
            variant="outline"
            label={`+${t('common.minutes', { minutes })}`}
            disabled={delay.isPending || order.delayMinutes + minutes > LONGEST_DELAY_MINUTES}
            onPress={() =>
              delay.mutate({ params: { id: order.id }, body: { delayMinutes: order.delayMinutes + minutes } })
            }
            className="grow"
          />
        ))}
      </View>
    </>
  );
}

function Lines({ order, onRemove }: { order: RestaurantOrder; onRemove: (index: number) => void }): ReactNode {
  const { t } = useTranslation();
  const removable = itemCount(order) > 1;
  return (
    <>
      <Text variant="label">{t(removable ? 'partner.order.ranOut' : 'problems.last_line')}</Text>
      {order.items.map((line, index) => (
        <Line
          key={index}
          line={line}
          trailing={
            removable && (
              <LinkButton
                color="danger"
                label={t('partner.order.remove')}
                name={t('partner.order.removeNamed', { name: line.nameSnapshot })}
                onPress={() => onRemove(index)}
              />
            )
          }
        />
      ))}
    </>
  );
}

/** The rarer steps: a delay, a sold-out line, a call, a cancellation. */
export function OrderSheet({ order, onClose }: { order: RestaurantOrder; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [cancelling, setCancelling] = useState(false);
  const [removing, setRemoving] = useState(-1);
  const cancel = order.status !== 'placed' && (
    <Button variant="danger" label={t('partner.ending.cancel')} onPress={() => setCancelling(true)} />
  );
  const line = order.items[removing];
  if (line) return <RemoveLineSheet order={order} line={line} index={removing} onClose={() => setRemoving(-1)} />;
  if (cancelling) return <ReasonSheet order={order} onClose={() => setCancelling(false)} />;
  return (
    <Sheet title={t('partner.order.title', { code: order.code })} onClose={onClose} footer={cancel}>
      {order.foodDueAt && !order.readyAt && <Delay order={order} due={order.foodDueAt} />}
      <Lines order={order} onRemove={setRemoving} />
      <PrintButton labelled order={order} />
      <ContactRow job={order} to="customer" onOpenChat={onClose} />
      <CallButton job={order} to="driver" variant="pill" tone="secondary" label={t('partner.courier.call')} />
      {order.calls.length > 0 && <Footnote icon="lock-closed" text={t('partner.order.masked')} />}
    </Sheet>
  );
}
