import { policy } from '@moto/contract/policy';
import type { ListedRestaurant } from '@moto/contract/restaurants';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Cover, Icon, StatusChip, Text } from '@/component/common';
import { goTo } from '@/services/navigation';
import { formatDistance, formatMoney } from '@/utils/format';
import { FavouriteButton } from '../FavouriteButton';
import { etaRange } from '../wording';

export const RestaurantCard = memo(function RestaurantCard({
  restaurant,
}: {
  restaurant: ListedRestaurant;
}): ReactNode {
  const { t } = useTranslation();
  const { id, name, category, coverArt, distanceM, matchedDishes } = restaurant;
  const eta = etaRange(restaurant);
  return (
    <View testID="restaurant">
      <Card bare onPress={() => goTo('Restaurant', { id })}>
        <Cover picture={restaurant} around={coverArt} height={112} align="end">
          {eta && <StatusChip tone="white" icon="time-outline" label={eta} className="absolute left-2.5 top-2.5" />}
        </Cover>
        <View className="gap-0.5 px-3.5 py-2.5">
          <View className="flex-row items-baseline gap-2">
            <Text variant="strong" className="flex-1">
              {name}
            </Text>
            {distanceM !== null && <Text variant="small">{formatDistance(distanceM)}</Text>}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-1">
            <Text variant="small">{t(`food.categories.${category}`)} ·</Text>
            <Icon name="scooter" size={16} />
            <Text variant="smallStrong">{formatMoney(policy.orders.deliveryFeeKurus)} ·</Text>
            <Text variant="small">
              {t('food.list.freeFrom', { amount: formatMoney(policy.orders.freeDeliveryFromKurus) })}
            </Text>
          </View>
          {matchedDishes.length > 0 && (
            <Text variant="label" numberOfLines={2}>
              {matchedDishes.join(' · ')}
            </Text>
          )}
        </View>
      </Card>
      <View className="absolute right-2 top-2">
        <FavouriteButton restaurant={restaurant} />
      </View>
    </View>
  );
});
