import type { Address, DoorInput } from '@moto/contract/addresses';
import type { List, Point } from '@moto/contract/common';
import { autoSelectedAddress, deliversTo, type DeliveryArea } from '@moto/contract/delivery-area';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { useDeviceLocation } from '@/services/location';
import type { ApiQuery } from '@/services/queries';
import type { DeliveryChoice } from '@/store/session';
import { useAppSelector } from '@/store/store';
import { useSavedAddresses } from './queries';

/** A saved address, or a pin, which has no id and no label. */
export type DeliveryAddress = Omit<Address, 'id' | 'label'> & { id: string | null; label: string | null };

export interface Delivery {
  address: DeliveryAddress | null;
  /** The customer chose it, so it stays. */
  byHand: boolean;
  /** Where to look for restaurants: the address, or else the device, to about 100 m so that walking refetches little. */
  spot: Point | null;
  /** The saved addresses or the device's fix are still to come, so `address` and `spot` may yet appear. */
  loading: boolean;
  saved: ApiQuery<List<Address>>;
  /** Set when an auto-selected address is far from the device. */
  farM: number | null;
  /** The chosen address is outside the restaurant's radius. */
  outOfReach: boolean;
  /** Spread it into the body of `POST /orders`. Null until there is an address in reach. */
  forOrder: { addressId: string } | { address: DoorInput } | null;
}

function chosenAddress(choice: DeliveryChoice | null, saved: Address[]): DeliveryAddress | undefined {
  if (!choice) return undefined;
  return 'pin' in choice ? { ...choice.pin, id: null, label: null } : saved.find(({ id }) => id === choice.addressId);
}

function orderFields({ id, label, ...door }: DeliveryAddress): Delivery['forOrder'] {
  return id ? { addressId: id } : { address: door };
}

const rounded = ({ lat, lng }: Point): Point => ({ lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) });

/** Where the food goes. With no restaurant (on Home), only a saved address close to the device is selected. */
export function useDeliveryAddress(restaurant?: DeliveryArea): Delivery {
  const { fix, status } = useDeviceLocation();
  // Parts come and go with `loading`. If each new one retried a failure, they would do so without end.
  const saved = useSavedAddresses({ retryOnMount: false });
  const items = saved.data?.items ?? [];
  const chosen = chosenAddress(
    useAppSelector((state) => state.session.delivery),
    items,
  );

  const nearest =
    fix && autoSelectedAddress(items, restaurant ?? { ...fix, radiusKm: policy.orders.farAddressM / 1000 }, fix);
  const address = chosen ?? nearest ?? null;
  const awayM = !chosen && nearest ? metresBetween(nearest, fix) : 0;
  const outOfReach = Boolean(restaurant && address && !deliversTo(restaurant, address));
  return {
    address,
    byHand: chosen !== undefined,
    spot: address ? { lat: address.lat, lng: address.lng } : fix && rounded(fix),
    loading: !address && (saved.isPending || status === 'locating'),
    saved,
    farM: awayM > policy.orders.farAddressM ? awayM : null,
    outOfReach,
    forOrder: address && !outOfReach ? orderFields(address) : null,
  };
}
