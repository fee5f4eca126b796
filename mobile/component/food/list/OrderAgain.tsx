import type { CustomerOrder } from '@moto/contract/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ChipRow, DishPicture, IconDisc, SectionTitle, Text } from '@/component/common';
import { useOwnOrders } from '@/component/jobs/queries';
import { useReorder } from '../basket/useReorder';
import { linesSummary } from '../wording';
import { useSlideWidth } from './useSlideWidth';

const SHOWN = 5;

function PastOrder({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const { onPress, busy } = useReorder(order);
  const width = useSlideWidth();
  const { restaurant, items } = order;
  return (
    <Card
      bare
      name={t('food.reorder.named', { name: restaurant.name })}
      onPress={() => busy || onPress()}
      className={`${width} flex-row items-center gap-2.5 p-2.5 ${busy ? 'opacity-50' : ''}`}
    >
      <DishPicture picture={restaurant} size={44} />
      <View className="flex-1">
        <Text variant="smallStrong" numberOfLines={1}>
          {restaurant.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {linesSummary(items)}
        </Text>
      </View>
      <IconDisc icon="refresh" tone="brand" size={32} />
    </Card>
  );
}

/** The last delivered order from each of a few restaurants. */
export function OrderAgain(): ReactNode {
  const { t } = useTranslation();
  const latest = useOwnOrders('ended')
    .filter(({ status }) => status === 'delivered')
    .filter((order, index, all) => all.findIndex((each) => each.restaurantId === order.restaurantId) === index);
  if (latest.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('food.reorder.label')} />
      <ChipRow>
        {latest.slice(0, SHOWN).map((order) => (
          <PastOrder key={order.id} order={order} />
        ))}
      </ChipRow>
    </>
  );
}
