import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { DeliveryPicker } from '@/component/addresses/DeliveryPicker';
import { EmptyState, PagedList, SectionTitle, Skeleton, type EmptyProps } from '@/component/common';
import { HomeFrame } from '@/component/home/HomeFrame';
import { goTo } from '@/services/navigation';
import { BasketButton } from './basket/BasketButton';
import { ListFilters, SortButton } from './list/ListFilters';
import { OrderAgain } from './list/OrderAgain';
import { RestaurantCard } from './list/RestaurantCard';
import { UnderWay } from './list/UnderWay';
import { useRestaurantList, type RestaurantList } from './list/useRestaurantList';
import { RestaurantMarker } from './RestaurantMarker';

const MARKERS = 8;

const chooseAddress = (): void => goTo('DeliverHere', { start: 'search' });

function useEmptyList({ filters, narrowed, change }: RestaurantList): EmptyProps {
  const { t } = useTranslation();
  const showAll = { label: t('food.list.showAll'), onPress: () => change({ text: '', shelf: 'all' }) };
  if (filters.shelf === 'favourites' && !filters.text) {
    return { art: 'heart', title: t('food.list.noFavourites'), body: t('food.list.noFavouritesBody'), action: showAll };
  }
  const title = t('food.list.empty');
  return narrowed
    ? { art: 'search', title, body: t('food.list.noMatch'), action: showAll }
    : {
        art: 'map',
        title,
        body: t('food.list.emptyBody'),
        action: { label: t('food.list.elsewhere'), onPress: chooseAddress },
      };
}

function Nowhere(): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const action = { label: t('addresses.choose'), onPress: () => setPicking(true) };
  return (
    <ScrollView contentContainerClassName="grow px-5 pb-20 pt-2">
      <EmptyState art="pin" title={t('food.list.nowhere')} body={t('food.list.nowhereBody')} action={action} />
      {picking && <DeliveryPicker onClose={() => setPicking(false)} />}
    </ScrollView>
  );
}

export default function FoodTab(): ReactNode {
  const { t } = useTranslation();
  const list = useRestaurantList();
  const empty = useEmptyList(list);
  const markers = list.restaurants.data
    ?.slice(0, MARKERS)
    .map((each) => <RestaurantMarker key={each.id} restaurant={each} />);
  const header = (
    <View className="-mb-2 gap-2">
      <ListFilters filters={list.filters} change={list.change} />
      {!list.narrowed && <OrderAgain />}
      <SectionTitle title={t('food.list.open')} trailing={<SortButton {...list} />} />
    </View>
  );
  return (
    <HomeFrame list deliverTo markers={markers}>
      <UnderWay />
      {list.nowhere ? (
        <Nowhere />
      ) : (
        <PagedList
          query={list.restaurants}
          screenful={3}
          header={header}
          empty={empty}
          skeleton={<Skeleton rows={2} height={164} />}
          renderItem={(restaurant) => <RestaurantCard restaurant={restaurant} />}
        />
      )}
      <View pointerEvents="box-none" className="absolute inset-x-5 bottom-3">
        <BasketButton />
      </View>
    </HomeFrame>
  );
}
