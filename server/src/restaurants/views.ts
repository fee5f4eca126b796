import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import type { OwnDish } from '@moto/contract/menu-editing';
import type { LegalDetails, Membership, OwnRestaurant } from '@moto/contract/partner';
import { policy, SECOND } from '@moto/contract/policy';
import type { MenuItem, Restaurant } from '@moto/contract/restaurants';
import { estimatedRideS } from '../geo/travel-time';
import { isoOrNull } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { closingMoment } from './hours';
import type { MembershipRow } from './members';
import { isAway, opensAt, statusOf } from './opening';
import { promisedMinutes } from './promise';
import type { DishRow, RestaurantRow } from './tables';

/** Where the food would go, and how many times longer than the map says a ride takes at this hour. */
export type Destination = Point & { slowdown: number };

export function photoUrlOf({ photoId }: { photoId: string | null }): string | null {
  return photoId && `/menu-photos/${photoId}`;
}

/** What an order shows of its restaurant. */
export function restaurantSummary(
  row: RestaurantRow,
): Pick<Restaurant, 'name' | 'art' | 'photoUrl' | 'area' | 'lat' | 'lng' | 'radiusKm'> {
  const { name, art, lat, lng, radiusKm } = row;
  const area = [row.street, row.neighbourhood].filter(Boolean).join(', ');
  return { name, art, lat, lng, radiusKm, area, photoUrl: photoUrlOf(row) };
}

export function etaMinutes(row: RestaurantRow, to: Destination, now: Date): NonNullable<Restaurant['etaMinutes']> {
  return promisedMinutes(row, estimatedRideS(row, to, now) * to.slowdown * SECOND + policy.orders.visitMs);
}

export function restaurantView(
  row: RestaurantRow,
  favourite: boolean,
  now: Date,
  to: Destination | undefined,
): Restaurant {
  const opening = opensAt(row, now);
  return {
    id: row.id,
    ...restaurantSummary(row),
    category: row.category,
    coverArt: row.coverArt,
    open: opening === now,
    opensAt: opening === now ? null : isoOrNull(opening),
    closesAt: opening === now ? closingMoment(row.hours, now)?.toISOString() : undefined,
    distanceM: to ? Math.round(metresBetween(row, to)) : null,
    etaMinutes: to ? etaMinutes(row, to, now) : null,
    favourite,
    ratingAvg: row.ratingAvg ?? undefined,
  };
}

export function ownRestaurantView(row: RestaurantRow, now: Date): OwnRestaurant {
  const { switchedOn, hours, preparationMinutes, hasLine, pausedUntil } = row;
  return {
    ...restaurantView(row, false, now, undefined),
    switchedOn,
    hours,
    preparationMinutes,
    hasLine,
    pausedUntil: pausedUntil && pausedUntil > now ? pausedUntil.toISOString() : null,
    away: isAway(row),
    status: statusOf(row),
  };
}

export function legalDetailsOf({ cipher }: Platform, { legalDetails }: RestaurantRow): LegalDetails {
  return legalDetails ? cipher.open(legalDetails) : { legalName: '', taxNumber: '', address: '' };
}

export function membershipView({ member, restaurant }: MembershipRow): Membership {
  return { id: restaurant.id, ...restaurantSummary(restaurant), role: member.role };
}

export function isSoldOut({ soldOutUntil }: DishRow, now: Date): boolean {
  return soldOutUntil !== null && soldOutUntil > now;
}

export function menuItemView(row: DishRow, now: Date): MenuItem {
  const { id, section, name, description, priceKurus, art, allergens, optionGroups } = row;
  const available = row.available && !isSoldOut(row, now);
  return {
    id,
    section,
    name,
    description,
    priceKurus,
    available,
    art,
    photoUrl: photoUrlOf(row),
    allergens,
    optionGroups,
  };
}

export function ownDishView(row: DishRow, now: Date): OwnDish {
  return { ...menuItemView(row, now), available: row.available, soldOutToday: isSoldOut(row, now) };
}
