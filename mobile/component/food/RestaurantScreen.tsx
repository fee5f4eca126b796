import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState, Header, HEADER_HEIGHT, Screen, Skeleton } from '@/component/common';
import type { AppScreens, ScreenProps } from '@/services/navigation';
import { useAppSelector } from '@/store/store';
import { useMyAllergens } from './allergens/myAllergens';
import { BasketButton } from './basket/BasketButton';
import { Menu } from './menu/Menu';
import { useCoverHeight } from './menu/useMenuScroll';
import { useRestaurant } from './queries';

/** The page's own shape, so that nothing jumps when the menu comes. */
function MenuSkeleton(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden">
      <View className="bg-brand-wash" style={{ paddingTop: top, height: top + HEADER_HEIGHT + useCoverHeight() }}>
        <Header over />
      </View>
      <View className="-mt-3 gap-3 rounded-t-card bg-white px-5 pt-5">
        <View className="h-6 w-3/5 rounded-full bg-field" />
        <View className="mb-2 h-4 w-4/5 rounded-full bg-field" />
        <Skeleton rows={5} />
      </View>
    </View>
  );
}

function RestaurantPage({ id, dish }: AppScreens['Restaurant']): ReactNode {
  const { t } = useTranslation();
  const { data: restaurant, error, refetch } = useRestaurant(id);
  // They are read while the menu is on its way, so that no hidden dish shows for a moment.
  const allergens = useMyAllergens();
  // The tapped dish shows its count first. The bar follows, since it resizes the whole list.
  const inBasket = useDeferredValue(useAppSelector((state) => state.basket.restaurant?.id === id));
  if (!restaurant && error) {
    return (
      <Screen title={t('food.menu.title')}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen header={null} scroll={false} footer={inBasket && <BasketButton withGoal />}>
      {restaurant ? (
        <Menu key={`${id} ${dish ?? ''}`} restaurant={restaurant} soughtId={dish} allergens={allergens} />
      ) : (
        <MenuSkeleton />
      )}
    </Screen>
  );
}

/** The skeleton answers the tap, and the page follows it. A menu that is here already would hold that frame up. */
export default function RestaurantScreen({ route }: ScreenProps<'Restaurant'>): ReactNode {
  const opened = useDeferredValue(true, false);
  if (opened) return <RestaurantPage {...route.params} />;
  return (
    <Screen header={null} scroll={false}>
      <MenuSkeleton />
    </Screen>
  );
}
