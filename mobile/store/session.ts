import type { Me } from '@moto/contract/accounts';
import type { Address } from '@moto/contract/addresses';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  token: string;
  user: Me;
}

/** Where the customer has said the food should go: a saved address, or a pin with its door details. */
export type DeliveryChoice = { addressId: string } | { pin: Omit<Address, 'id' | 'label'> };

export interface ChosenDelivery {
  choice: DeliveryChoice;
  /** When the choice lapses, by the device's clock. */
  until: number;
}

interface Session {
  /** False until the device's storage has been read. */
  restored: boolean;
  token: string | null;
  user: Me | null;
  delivery: ChosenDelivery | null;
  /** The address that Checkout shows, while it is open. */
  checkoutDelivery: DeliveryChoice | null;
}

const initialState: Session = { restored: false, token: null, user: null, delivery: null, checkoutDelivery: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (session, { payload }: PayloadAction<Credentials>) => ({ ...session, restored: true, ...payload }),
    profileChanged: (session, { payload }: PayloadAction<Me>) => {
      session.user = payload;
    },
    deliveryChosen: (session, { payload }: PayloadAction<ChosenDelivery>) => {
      session.delivery = payload;
      session.checkoutDelivery &&= payload.choice;
    },
    deliveryForgotten: (session) => {
      session.delivery = null;
    },
    checkoutDeliverySet: (session, { payload }: PayloadAction<DeliveryChoice | null>) => {
      session.checkoutDelivery = payload;
    },
    signedOut: () => ({ ...initialState, restored: true }),
  },
});

export const { signedIn, profileChanged, deliveryChosen, deliveryForgotten, checkoutDeliverySet, signedOut } =
  sessionSlice.actions;
