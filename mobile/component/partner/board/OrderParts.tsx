import type { OrderLine, RestaurantOrder } from '@moto/contract/orders';
import { SECOND } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, IconButton, StatusChip, Text } from '@/component/common';
import { optionsByGroup } from '@/component/food/wording';
import { formatSlot } from '@/utils/format';
import { orderSummary } from '../wording';

/** How often a card's minutes are redrawn. */
export const TICK_MS = 5 * SECOND;

export interface OrderProps {
  order: RestaurantOrder;
  onMore: () => void;
}

export function MoreButton({ order, onMore }: OrderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton icon="ellipsis-horizontal" label={t('partner.board.more', { code: order.code })} onPress={onMore} />
  );
}

/** The code stands for the customer, whose name the kitchen never sees. */
export function OrderHeading({ order, children }: { order: RestaurantOrder; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View>
        <Text role="heading" aria-level={3} variant="title">
          #{order.code}
        </Text>
        <Text variant="small">{orderSummary(order)}</Text>
      </View>
      {children}
    </View>
  );
}

export function Line({ line, trailing }: { line: OrderLine; trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const color = line.removed ? 'hint' : 'ink';
  return (
    <View className={`flex-row gap-2 ${trailing ? 'items-center' : 'items-start'}`}>
      <Text variant="strong" color={color} className="min-w-7">
        {line.qty}×
      </Text>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className="shrink grow" style={{ flexBasis: 110 * fontScale }}>
          <Text variant="strong" color={color} className={line.removed ? 'line-through' : ''}>
            {line.nameSnapshot}
          </Text>
          {line.section ? <Text variant="caption">{line.section}</Text> : null}
          {optionsByGroup(line).map((words) => (
            <Text key={words} variant="small" color={color}>
              {words}
            </Text>
          ))}
          {line.note ? (
            <Text variant="smallStrong" color="label">
              “{line.note}”
            </Text>
          ) : null}
        </View>
        {line.removed ? <StatusChip tone="neutral" label={t('partner.board.removed')} /> : trailing}
      </View>
    </View>
  );
}

export function OrderContents({ order }: { order: RestaurantOrder }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {order.deliverAt ? (
        <StatusChip
          icon="calendar-outline"
          label={t('food.later.for', { slot: formatSlot(order.deliverAt) })}
          className="self-start"
        />
      ) : null}
      {order.items.map((line, index) => (
        <Line key={index} line={line} />
      ))}
      {order.note ? (
        <View className="flex-row gap-2 rounded-xl bg-field px-3 py-2">
          <Icon name="create-outline" size={18} />
          <Text variant="small" color="ink" className="flex-1">
            “{order.note}”
          </Text>
        </View>
      ) : null}
      {order.noCutlery && (
        <StatusChip tone="info" icon="restaurant" label={t('partner.board.noCutlery')} className="self-start" />
      )}
    </>
  );
}
