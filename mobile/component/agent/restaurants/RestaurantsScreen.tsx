import { restaurantFilter, type DeskRestaurantSummary } from '@moto/contract/desk-restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card } from '@/component/common';
import { goTo } from '@/services/navigation';
import { QueueScreen, type QueueCardProps } from '../QueueScreen';
import { useQueueFilters } from '../useQueueFilters';
import { useDeskRestaurants } from './queries';
import { RestaurantDetail, RestaurantHeading } from './RestaurantDetail';

function RestaurantCard({ item, selected, onPress }: QueueCardProps<DeskRestaurantSummary>): ReactNode {
  return (
    <Card tone={selected ? 'live' : 'quiet'} onPress={onPress}>
      <RestaurantHeading restaurant={item} />
    </Card>
  );
}

export default function RestaurantsScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, controls, noMatch } = useQueueFilters(
    t('agent.restaurants.search'),
    restaurantFilter.options,
    (filter) => t(`agent.restaurants.status.${filter}`),
  );
  const header = (
    <View className="gap-2">
      <Button small icon="add" label={t('agent.section.AddRestaurant')} onPress={() => goTo('AddRestaurant')} />
      {controls}
    </View>
  );
  return (
    <QueueScreen
      query={useDeskRestaurants(query)}
      filters={header}
      empty={noMatch ?? { art: 'cook', title: t('agent.restaurants.empty'), body: t('agent.restaurants.emptyBody') }}
      itemTitle={t('agent.restaurants.one')}
      ItemCard={RestaurantCard}
      Detail={RestaurantDetail}
    />
  );
}
