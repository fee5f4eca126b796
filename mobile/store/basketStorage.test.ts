import AsyncStorage from '@react-native-async-storage/async-storage';
import { endSession, startSession } from '@/services/session';
import { basketEmptied, checkoutChanged } from './basket';
import { basketSaved } from './basketStorage';
import { signedOut } from './session';
import { store } from './store';

const basketOf030 = {
  restaurant: { id: 'restaurant-1', name: 'Moda Dürüm', lat: 40.98, lng: 29.02, radiusKm: 3 },
  lines: [
    {
      menuItemId: 'dish-1',
      nameSnapshot: 'Ayran',
      qty: 2,
      options: [],
      note: '',
      unitPriceKurus: 3500,
      picture: { art: 'pie', photoUrl: null },
    },
  ],
  note: 'Acısız olsun',
  wishes: { dontRing: true, leaveAtDoor: false, noCutlery: true, payingWithKurus: 20_000 },
  paymentMethodId: 'cash-1',
  attempt: { idempotencyKey: 'key-1', request: '[{}]' },
};

/** Forgets what is in memory, keeps the storage, and signs in. */
async function restart(id = 'user-1') {
  await basketSaved();
  store.dispatch(signedOut());
  await startSession({ token: id, user: { id, role: 'customer', firstName: 'Defne', manager: false } });
  return store.getState().basket;
}

const storeAs030 = (basket: object) =>
  AsyncStorage.setItem('account:user-1:basket', JSON.stringify({ version: 2, basket }));

afterEach(endSession);

test('a basket stored by 0.3.0 opens whole, keeps later changes, and stays empty once ordered', async () => {
  await storeAs030(basketOf030);
  expect(await restart()).toMatchObject(basketOf030);
  store.dispatch(checkoutChanged({ note: 'Bol soğan' }));
  expect(await restart()).toMatchObject({ ...basketOf030, note: 'Bol soğan' });
  store.dispatch(basketEmptied());
  expect((await restart()).lines).toEqual([]);
});

test('a basket of an older version keeps its lines and gains the fields that it lacks', async () => {
  const fields = { lines: basketOf030.lines, wishes: { dontRing: true }, _persist: { version: 1 } };
  const stored = Object.fromEntries(Object.entries(fields).map(([key, value]) => [key, JSON.stringify(value)]));
  await AsyncStorage.setItem('account:user-1:persist:basket', JSON.stringify(stored));
  expect(await restart()).toMatchObject({
    lines: basketOf030.lines,
    note: '',
    wishes: { dontRing: true, noCutlery: false },
  });
});

test('a damaged basket opens empty', async () => {
  await AsyncStorage.setItem('account:user-1:persist:basket', '{"lines":"[{');
  expect((await restart()).lines).toEqual([]);
});

test('another account never sees the basket, and sign-out wipes it', async () => {
  await restart();
  store.dispatch(checkoutChanged({ note: 'Bol soğan' }));
  expect((await restart('user-2')).note).toBe('');
  expect((await restart()).note).toBe('Bol soğan');
  await endSession();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
