import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AddressWarning } from '@/component/addresses/AddressWarning';
import { DeliverToChip } from '@/component/addresses/DeliverToChip';
import { DeliveryPicker } from '@/component/addresses/DeliveryPicker';
import { useDeliveryAddress } from '@/component/addresses/useDeliveryAddress';
import { EmptyState, LinkButton, PagedList, SectionTitle, Skeleton, type EmptyProps } from '@/component/common';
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
import { NearbyMap } from './list/NearbyMap';
import { OrderAgain } from './list/OrderAgain';
import { RestaurantCard } from './list/RestaurantCard';
import { SortButton } from './list/SortButton';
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
  const { t } = useTranslation();
  const list = useRestaurantList();
  const empty = useEmptyList(list);
  const greeting = useGreeting();
  const cramped = useCramped();
  const placed = useObservable(ordersPlaced);
  const shelfTitle = list.filters.shelf === 'later' ? 'food.later.shelfTitle' : 'food.list.open';
  const noneOpen = !list.narrowed && list.restaurants.data?.length === 0;
  const header = (
    <View className="-mb-2 gap-2">
      <Notices />
      <ListFilters filters={list.filters} change={list.change} />
      {!list.narrowed && <OrderAgain />}
      <SectionTitle
        title={t(list.filters.text.trim() ? 'food.list.results' : shelfTitle)}
        trailing={
          noneOpen ? (
            <LinkButton label={t('food.later.shelf')} onPress={() => list.change({ shelf: 'later' })} />
          ) : (
            <SortButton {...list} />
          )
        }
      />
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
    </ListSheet>
  );
}
