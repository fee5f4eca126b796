import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeliveryAddress } from '@/component/addresses/useDeliveryAddress';
import { prefetchRestaurants } from '../queries';
import { defaultFilters } from './useRestaurantList';

const WAIT_FOR_POSITION_MS = 50;

/**
 * Requests Home's restaurant list, and calls `onDone` once the request has left or no position has come in time.
 * Drawing Home is slow on a cheap phone, so the root waits for this first and the answer travels meanwhile.
 */
export function PrefetchRestaurants({ onDone }: { onDone: () => void }): null {
  const { lat, lng } = useDeliveryAddress().spot ?? {};
  // The saved addresses decide where to look, and they are still being read from the device.
  const restoring = useIsRestoring();

  useEffect(() => {
    const located = !restoring && lat !== undefined && lng !== undefined;
    if (located) void prefetchRestaurants({ lat, lng, sort: defaultFilters.sort });
    const timer = setTimeout(onDone, located ? 0 : WAIT_FOR_POSITION_MS);
    return () => clearTimeout(timer);
  }, [restoring, lat, lng, onDone]);
  return null;
}
