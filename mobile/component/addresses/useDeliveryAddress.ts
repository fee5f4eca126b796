import type { Address, DoorInput } from '@moto/contract/addresses';
import type { List, Point } from '@moto/contract/common';
import { autoSelectedAddress, deliversTo, type DeliveryArea } from '@moto/contract/delivery-area';
import { metresBetween, nearestOf } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { useEffect } from 'react';
import { useDeliveryChoice } from '@/services/deliveryChoice';
import { useDeviceLocation } from '@/services/location';
import type { ApiQuery } from '@/services/queries';
import { checkoutDeliverySet, type DeliveryChoice } from '@/store/session';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { useDeliveryAreasAround, useLastOrder, useSavedAddresses } from './queries';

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
  /** Set when the address is far from the device. */
  farM: number | null;
  /** The app picked the address without knowing well where the device is. */
  guessed: boolean;
  /** The chosen address was deleted on another device. No other address takes its place unasked. */
  deleted: boolean;
  /** The address is outside the restaurant's radius. */
  outOfReach: boolean;
  /** Spread it into the body of `POST /orders`. Null until there is an address in reach. */
  forOrder: { addressId: string } | { address: DoorInput } | null;
}

const { farAddressM } = policy.orders;

function addressOf(choice: DeliveryChoice, saved: Address[]): DeliveryAddress | undefined {
  return 'pin' in choice ? { ...choice.pin, id: null, label: null } : saved.find(({ id }) => id === choice.addressId);
}

function choiceOf({ id, label, ...pin }: DeliveryAddress): DeliveryChoice {
  return id ? { addressId: id } : { pin };
}

function orderFields(address: DeliveryAddress): Delivery['forOrder'] {
  const choice = choiceOf(address);
  return 'pin' in choice ? { address: choice.pin } : choice;
}

const rounded = ({ lat, lng }: Point): Point => ({ lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) });

/** Home has no radius of its own, so it names the address that the restaurants around the device would select. */
function useNearestAddress(saved: Address[], fix: Point | null, restaurant?: DeliveryArea): Address | undefined {
  const close = fix && nearestOf(saved, fix, farAddressM);
  const around = useDeliveryAreasAround(fix && !restaurant && !close && saved.length > 0 ? rounded(fix) : null);
  if (!fix) return undefined;
  if (restaurant) return autoSelectedAddress(saved, restaurant, fix);
  const selected = around.flatMap((area) => autoSelectedAddress(saved, area, fix) ?? []);
  return close ?? nearestOf(selected, fix);
}

function useLastUsedAddress(saved: Address[], enabled: boolean): DeliveryAddress | undefined {
  const order = useLastOrder(enabled);
  if (!order) return undefined;
  const { addressId, address } = order;
  return addressOf(addressId ? { addressId } : { pin: { ...address, placeId: '' } }, saved);
}

/**
 * Where the food goes: the address that Checkout shows, or else the one chosen by hand, or else the nearest saved one.
 * A device that cannot be located gets the last one used.
 */
export function useDeliveryAddress(restaurant?: DeliveryArea): Delivery {
  const { fix, status } = useDeviceLocation();
  // Parts come and go with `loading`. If each new one retried a failure, they would do so without end.
  const saved = useSavedAddresses({ retryOnMount: false });
  const items = saved.data?.items ?? [];
  const chosenByHand = useDeliveryChoice();
  const choice = useAppSelector((state) => state.session.checkoutDelivery) ?? chosenByHand;
  const nearest = useNearestAddress(items, choice ? null : fix, restaurant);
  const lastUsed = useLastUsedAddress(items, !choice && !fix && status !== 'locating');

  const address = (choice ? addressOf(choice, items) : (nearest ?? lastUsed)) ?? null;
  const awayM = address && fix ? metresBetween(address, fix) : 0;
  const accuracyM = fix?.accuracyM ?? Infinity;
  const outOfReach = Boolean(restaurant && address && !deliversTo(restaurant, address));
  return {
    address,
    byHand: Boolean(chosenByHand && address),
    spot: address ? { lat: address.lat, lng: address.lng } : fix && rounded(fix),
    loading: !address && (saved.isPending || status === 'locating'),
    saved,
    farM: awayM > Math.max(farAddressM, accuracyM) ? awayM : null,
    guessed: address !== null && !chosenByHand && accuracyM > farAddressM,
    deleted: Boolean(choice && saved.data && !address),
    outOfReach,
    forOrder: address && !outOfReach ? orderFields(address) : null,
  };
}

/** The first address that Checkout shows stays until Checkout closes or the customer chooses another. */
export function useCheckoutAddress(restaurant: DeliveryArea): Delivery {
  const dispatch = useAppDispatch();
  const delivery = useDeliveryAddress(restaurant);
  const { address } = delivery;
  const settled = useAppSelector((state) => state.session.checkoutDelivery !== null);
  useEffect(() => {
    if (address && !settled) dispatch(checkoutDeliverySet(choiceOf(address)));
  }, [address, settled, dispatch]);
  useEffect(() => () => void dispatch(checkoutDeliverySet(null)), [dispatch]);
  return delivery;
}
