import { useDeferredValue, type ReactNode } from 'react';
import { ErrorState, Screen, Skeleton } from '@/component/common';
import type { ScreenProps } from '@/services/navigation';
import { useAppSelector } from '@/store/store';
import { BasketButton } from './basket/BasketButton';
import { Menu } from './menu/Menu';
import { useRestaurant } from './useRestaurant';

export default function RestaurantScreen({ route }: ScreenProps<'Restaurant'>): ReactNode {
  const { id } = route.params;
  const { data: restaurant, error, refetch } = useRestaurant(id);
  // The tapped dish shows its count first. The bar follows, since it resizes the whole list.
  const inBasket = useDeferredValue(useAppSelector((state) => state.basket.restaurant?.id === id));
  if (!restaurant)
    return <Screen>{error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={6} />}</Screen>;
  return (
    <Screen header={null} scroll={false} footer={inBasket && <BasketButton withGoal />}>
      <Menu key={id} restaurant={restaurant} />
    </Screen>
  );
}
