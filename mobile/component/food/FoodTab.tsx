import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AddressWarning } from '@/component/addresses/AddressWarning';
import { DeliverToChip } from '@/component/addresses/DeliverToChip';
import { DeliveryPicker } from '@/component/addresses/DeliveryPicker';
import { useDeliveryAddress } from '@/component/addresses/useDeliveryAddress';
import { EmptyState, PagedList, Skeleton, type EmptyProps } from '@/component/common';
import { ListSheet } from '@/component/home/ListSheet';
import { LocationBanner } from '@/component/home/LocationBanner';
import { PauseBanner } from '@/component/home/PauseBanner';
import { useGreeting } from '@/component/home/useGreeting';
import { InvitationBanner } from '@/component/restaurants/InvitationBanner';
import { goTo } from '@/services/navigation';
import { useObservable } from '@/utils/observable';
import { useCramped } from '@/utils/useCramped';
import { BasketButton } from './basket/BasketButton';
import { ordersPlaced } from './checkout/finishCheckout';
import { ListFilters } from './list/ListFilters';
import { ListTitle } from './list/ListTitle';
import { NearbyMap } from './list/NearbyMap';
import { OrderAgain } from './list/OrderAgain';
import { RestaurantCard } from './list/RestaurantCard';
import { UnderWay } from './list/UnderWay';
import { useRestaurantList, type RestaurantList } from './list/useRestaurantList';

const chooseAddress = (): void => goTo('DeliverHere', { start: 'search' });

function useEmptyList({ filters, narrowed, change }: RestaurantList): EmptyProps {
  const { t } = useTranslation();
  const showAll = { label: t('food.list.showAll'), onPress: () => change({ text: '', shelf: 'all' }) };
  if (filters.shelf === 'favourites' && !filters.text) {
    return { art: 'heart', title: t('food.list.noFavourites'), body: t('food.list.noFavouritesBody'), action: showAll };
  }
  if (filters.shelf === 'later' && !filters.text) {
    return {
      art: 'stopwatch',
      title: t('food.later.noneClosed'),
      body: t('food.later.noneClosedBody'),
      action: showAll,
    };
  }
  const title = t('food.list.empty');
  const search = filters.text.trim();
  if (search) {
    const action = { ...showAll, label: t('food.list.clearSearch') };
    return { art: 'search', title, body: t('food.list.noMatchFor', { search }), action };
  }
  return narrowed
    ? { art: 'search', title, body: t('food.list.noMatch'), action: showAll }
    : {
        art: 'map',
        title,
        body: t('food.list.emptyBody'),
        action: { label: t('food.list.elsewhere'), onPress: chooseAddress },
      };
}

/** What scrolls above the list, so that on a short phone it never crowds the list out. */
function Notices(): ReactNode {
  const delivery = useDeliveryAddress();
  return (
    <>
      <PauseBanner />
      {!delivery.byHand && <LocationBanner onSearch={chooseAddress} />}
      <UnderWay />
      <InvitationBanner />
      <AddressWarning delivery={delivery} />
    </>
  );
}

function Nowhere(): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const action = { label: t('addresses.choose'), onPress: () => setPicking(true) };
  return (
    <ScrollView contentContainerClassName="grow gap-2 px-5 pb-20 pt-2">
      <Notices />
      <EmptyState art="pin" title={t('food.list.nowhere')} body={t('food.list.nowhereBody')} action={action} />
      {picking && <DeliveryPicker onClose={() => setPicking(false)} />}
    </ScrollView>
  );
}

export default function FoodTab(): ReactNode {
  const list = useRestaurantList();
  const empty = useEmptyList(list);
  const greeting = useGreeting();
  const cramped = useCramped();
  const placed = useObservable(ordersPlaced);
  const header = (
    <View className="-mb-2 gap-2">
      <Notices />
      <ListFilters filters={list.filters} change={list.change} />
      {!list.narrowed && <OrderAgain />}
      <ListTitle {...list} />
    </View>
  );
  return (
    <ListSheet
      left="menu"
      // On a short phone the address takes the greeting's place, and leaves its own to the map.
      title={cramped ? undefined : greeting}
      overlay={<DeliverToChip />}
      map={<NearbyMap restaurants={list.restaurants.data} />}
    >
      {list.nowhere ? (
        <Nowhere />
      ) : (
        <PagedList
          // Starts at its top again, where the new order shows.
          key={placed}
          query={list.restaurants}
          meanwhile={list.fromLastVisit}
          screenful={3}
          header={header}
          empty={empty}
          skeleton={<Skeleton rows={2} height={164} />}
          renderItem={(restaurant) => <RestaurantCard restaurant={restaurant} onPressIn={list.prefetchPage} />}
        />
      )}
      <View pointerEvents="box-none" className="absolute inset-x-5 bottom-3">
        <BasketButton />
      </View>
    </ListSheet>
  );
}
