import type { PersonalData } from '../platform/personal-data';
import { addressesOf } from './addresses';
import { addresses } from './tables';

export const addressesData: PersonalData = {
  tables: [{ table: addresses, exported: 'addresses', erased: 'cascade', aged: 'kept' }],
  export: async (s, userId) => ({ addresses: await addressesOf(s, userId) }),
};
