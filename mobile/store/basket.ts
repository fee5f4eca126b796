import type { BasketLine } from '@moto/contract/basket';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

export interface Basket {
  restaurantId: string | null;
  lines: BasketLine[];
}

const initialState: Basket = { restaurantId: null, lines: [] };

export const basketSlice = createSlice({
  name: 'basket',
  initialState,
  reducers: {
    basketRestored: (_, { payload }: PayloadAction<Basket>) => payload,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { basketRestored } = basketSlice.actions;
