import type { RestaurantOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppearanceShield, Art, CountBadge, Text } from '@/component/common';
import { whenTouched } from '@/utils/whenTouched';
import type { Lane } from './lanes';
import { OrderCard } from './OrderCard';

const emptyArt = { new: 'bell', preparing: 'cook', ready: 'scooter' } as const;

interface Props {
  lane: Lane;
  orders: RestaurantOrder[];
  /** Its tab names it, so it needs no heading or ground of its own. */
  asTab: boolean;
  /** Scrolls with the orders. */
  foot: ReactNode;
  onTouch: () => void;
  onMore: (order: RestaurantOrder) => void;
}

export function LaneView({ lane, orders, asTab, foot, onTouch, onMore }: Props): ReactNode {
  const { t } = useTranslation();
  const name = t(`partner.board.lanes.${lane}`);
  return (
    <View
      role="region"
      aria-label={name}
      className={`flex-1 ${asTab ? '' : 'overflow-hidden rounded-card bg-field'}`}
      {...whenTouched(onTouch)}
    >
      {!asTab && (
        <View className="flex-row items-center gap-2 px-4 py-3">
          <Text role="heading" aria-level={2} variant="heading">
            {name}
          </Text>
          <CountBadge count={orders.length} />
          {lane === 'new' && (
            <Text variant="caption" className="flex-1 text-right">
              {t('partner.board.answerWithin')}
            </Text>
          )}
        </View>
      )}
      <ScrollView contentContainerClassName={`grow gap-2.5 ${asTab ? 'py-3' : 'px-2.5 pb-2.5'}`}>
        {orders.map((order, index) => (
          <View key={order.id}>
            <OrderCard order={order} onMore={() => onMore(order)} />
            {/* A card moves when another tablet answers the one above it. */}
            <AppearanceShield key={index} />
          </View>
        ))}
        {orders.length === 0 && (
          <View className="grow items-center justify-center gap-3 p-6">
            <Art name={emptyArt[lane]} size={64} />
            <Text color="body" className="text-center">
              {t(`partner.board.empty.${lane}`)}
            </Text>
          </View>
        )}
        {foot}
      </ScrollView>
    </View>
  );
}
