import type { Picture } from '@moto/contract/art';
import type { PricedLine } from '@moto/contract/basket';
import { limits } from '@moto/contract/limits';
import type { Wishes } from '@moto/contract/orders';
import type { Restaurant } from '@moto/contract/restaurants';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Attempt } from '@/services/attempts';
import { signedOut } from './session';

/** A line as the customer was shown it, so that the basket reads offline and a change of the menu can be named. */
export type ShownLine = PricedLine & { picture: Picture };

export type BasketRestaurant = Pick<Restaurant, 'id' | 'name' | 'lat' | 'lng' | 'radiusKm'>;

export interface Basket {
  /** Null exactly when there are no lines. */
  restaurant: BasketRestaurant | null;
  lines: ShownLine[];
  note: string;
  wishes: Wishes;
  /** Null for as soon as possible. */
  deliverAt: string | null;
  tipKurus: number;
  paymentMethodId: string | null;
  attempt: Attempt | null;
}

const empty: Basket = {
  restaurant: null,
  lines: [],
  note: '',
  wishes: { dontRing: false, leaveAtDoor: false, noCutlery: false, payingWithKurus: null },
  deliverAt: null,
  tipKurus: 0,
  paymentMethodId: null,
  attempt: null,
};

/** Lines with the same key are the same dish, made the same way, at the same price. */
export function lineKey({ menuItemId, options, note, unitPriceKurus }: PricedLine): string {
  return JSON.stringify([menuItemId, options.map(({ id }) => id).sort(), note, unitPriceKurus]);
}

function withLines(basket: Basket, lines: ShownLine[]): Basket {
  const merged = new Map<string, ShownLine>();
  for (const line of lines.filter(({ qty }) => qty > 0)) {
    const qty = Math.min(line.qty + (merged.get(lineKey(line))?.qty ?? 0), limits.lineQuantity);
    merged.set(lineKey(line), { ...line, qty });
  }
  return merged.size === 0 ? empty : { ...basket, lines: [...merged.values()] };
}

export const basketSlice = createSlice({
  name: 'basket',
  initialState: empty,
  reducers: {
    basketRestored: (_, { payload }: PayloadAction<Basket>) => payload,
    basketEmptied: () => empty,
    /** Lines from another restaurant start a new basket. */
    linesAdded: (basket, { payload }: PayloadAction<{ restaurant: BasketRestaurant; lines: ShownLine[] }>) => {
      const { id, name, lat, lng, radiusKm } = payload.restaurant;
      const kept = basket.restaurant?.id === id ? basket : empty;
      return withLines({ ...kept, restaurant: { id, name, lat, lng, radiusKm } }, [...kept.lines, ...payload.lines]);
    },
    /** A quantity of 0 removes the line. */
    lineChanged: (basket, { payload }: PayloadAction<{ from: ShownLine; to: ShownLine }>) =>
      withLines(
        basket,
        basket.lines.map((line) => (lineKey(line) === lineKey(payload.from) ? payload.to : line)),
      ),
    linesRepriced: (basket, { payload }: PayloadAction<ShownLine[]>) => withLines(basket, payload),
    wishesChanged: (basket, { payload }: PayloadAction<Partial<Wishes>>) => {
      Object.assign(basket.wishes, payload);
    },
    checkoutChanged: (
      basket,
      {
        payload,
      }: PayloadAction<Partial<Pick<Basket, 'note' | 'deliverAt' | 'tipKurus' | 'paymentMethodId' | 'attempt'>>>,
    ) => {
      Object.assign(basket, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => empty),
});

export const { basketRestored, basketEmptied, linesAdded, lineChanged, linesRepriced, wishesChanged, checkoutChanged } =
  basketSlice.actions;
