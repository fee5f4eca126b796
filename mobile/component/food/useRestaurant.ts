import type { RestaurantPage } from '@moto/contract/restaurants';
import { MINUTE } from '@moto/contract/policy';
import { useDeliveryAddress } from '@/component/addresses/useDeliveryAddress';
import { useApiQuery, type ApiQuery } from '@/services/queries';

/** A restaurant with today's menu. It stays on screen while a new address changes its ETA. */
export function useRestaurant(id: string): ApiQuery<RestaurantPage> {
  const { spot } = useDeliveryAddress();
  return useApiQuery(
    'GET /restaurants/:id',
    { params: { id }, query: spot ?? {} },
    { placeholderData: (previous) => (previous?.id === id ? previous : undefined), refetchInterval: MINUTE },
  );
}
