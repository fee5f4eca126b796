import type { ListedRestaurant } from '@moto/contract/restaurants';
import { memo, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Cover, Icon, StatusChip, Text, Touchable } from '@/component/common';
import { lazyPart } from '@/component/feature';
import { Average } from '@/component/restaurants/Average';
import { useCategoryName } from '@/component/restaurants/useCategoryName';
import { goTo } from '@/services/navigation';
import { useTariff } from '@/services/service';
import { formatDateTime, formatDistance, formatMoney } from '@/utils/format';
import { FavouriteButton } from '../FavouriteButton';
import { etaRange } from '../wording';
import type Matches from './MatchedDishes';

/** Only a search needs it, so it stays out of the first download. */
const MatchedDishes = lazyPart(() => import('./MatchedDishes')) as unknown as typeof Matches;

function DeliveryTerms(): ReactNode {
  const { t } = useTranslation();
  const tariff = useTariff();
  if (!tariff) return null;
  const { deliveryFeeKurus, freeDeliveryFromKurus } = tariff;
  if (deliveryFeeKurus === 0) return <Text variant="smallStrong">{formatMoney(0)}</Text>;
  return (
    <>
      <Text variant="smallStrong">{formatMoney(deliveryFeeKurus)} ·</Text>
      <Text variant="small">{t('food.list.freeFrom', { amount: formatMoney(freeDeliveryFromKurus) })}</Text>
    </>
  );
}

interface Props {
  restaurant: ListedRestaurant;
  /** The finger is down, and a tap may follow. */
  onPressIn: (id: string) => void;
}

export const RestaurantCard = memo(function RestaurantCard({ restaurant, onPressIn }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, name, category, coverArt, distanceM, matches, open, opensAt, ratingAvg } = restaurant;
  const categoryName = useCategoryName()(category);
  const closed = opensAt ? t('food.opensAt', { when: formatDateTime(opensAt) }) : t('food.closed');
  const when = open ? etaRange(restaurant) : closed;
  return (
    <View testID="restaurant">
      <Card bare>
        <Touchable
          role="button"
          onPressIn={() => onPressIn(id)}
          onPress={() => goTo('Restaurant', { id })}
          className="active:opacity-70"
        >
          <Cover picture={restaurant} around={coverArt} height={112} align="end">
            {when && (
              <StatusChip
                tone={open ? 'white' : 'danger'}
                icon={open ? 'time-outline' : 'moon'}
                label={when}
                className="absolute left-2.5 top-2.5"
              />
            )}
          </Cover>
          <View className="gap-0.5 px-3.5 py-2.5">
            <View className="flex-row items-center gap-2">
              <Text variant="strong" className="flex-1">
                {name}
              </Text>
              {distanceM !== null && <Text variant="small">{formatDistance(distanceM)}</Text>}
              <Average ratingAvg={ratingAvg} />
            </View>
            <View className="flex-row flex-wrap items-center gap-x-1">
              {categoryName ? <Text variant="small">{categoryName} ·</Text> : null}
              <Icon name="scooter" size={16} />
              <DeliveryTerms />
            </View>
          </View>
        </Touchable>
        {matches && (
          <Suspense>
            <MatchedDishes id={id} matches={matches} />
          </Suspense>
        )}
      </Card>
      <View className="absolute right-2 top-2">
        <FavouriteButton restaurant={restaurant} />
      </View>
    </View>
  );
});
