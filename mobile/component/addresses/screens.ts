import { screen, type Feature } from '@/component/feature';

export type AddressesScreens = {
  Addresses: undefined;
  /** Without an id, a new address. */
  AddressForm: { id?: string } | undefined;
  /** With a restaurant, the pin is checked against its radius. */
  DeliverHere: { restaurantId?: string; start?: 'search' | 'chosen' } | undefined;
  DemoPosition: undefined;
};

export const addresses: Feature<AddressesScreens> = {
  screens: {
    Addresses: screen('addresses', () => import('./AddressesScreen')),
    AddressForm: screen('address/:id?', () => import('./AddressFormScreen')),
    DeliverHere: screen('deliver-here', () => import('./DeliverHereScreen')),
    DemoPosition: screen('my-position', () => import('./DemoPositionScreen')),
  },
  drawer: [{ screen: 'Addresses', icon: 'location-outline', label: 'addresses.title' }],
};
