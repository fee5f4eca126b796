import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '@/component/common';
import type { ScreenProps } from '@/services/navigation';
import { useAppSelector } from '@/store/store';
import { BasketButton } from './basket/BasketButton';
import { Menu } from './menu/Menu';
import { MenuSkeleton } from './menu/MenuSkeleton';
import { useRestaurant } from './queries';

export default function RestaurantScreen({ route }: ScreenProps<'Restaurant'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const { data: restaurant, error, refetch } = useRestaurant(id);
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
      {restaurant ? <Menu key={id} restaurant={restaurant} /> : <MenuSkeleton />}
    </Screen>
  );
}
