import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/queryClient';
import { placeNamed, savedAddress } from '@/testing/fixtures';
import { server } from '@/testing/network';
import { KADIKOY, phone } from '@/testing/phone';
import { fill, listOf, renderApp, tap, userAs, uuid } from '@/testing/renderApp';

const greeting = /, Defne$/;

describe('Sign-in', () => {
  test('names a bad number and a wrong code, asks for a first name, and keeps the token in the keychain', async () => {
    const user = userAs('customer');
    await renderApp({
      as: null,
      answers: {
        'POST /auth/otp': ({ body }) => (body.phone === '532' ? 'phone_too_short' : {}),
        'POST /auth/verify': ({ body }) =>
          body.code === '123456' ? { token: 'secret', user: { ...user, firstName: null } } : 'code_wrong',
        'PATCH /me': user,
      },
    });
    await fill('Phone number', '532');
    await tap('Send code');
    await screen.findByText(/too short/);
    await fill('Phone number', '0532 000 00 01');
    await tap('Send code');
    await fill('Six-digit code', '000000');
    await tap('Sign in');
    await screen.findByText(/code isn’t right/);
    await fill('Six-digit code', '123456');
    await tap('Sign in');
    await fill('First name', 'Defne');
    await tap('Continue');

    await screen.findByText(greeting);
    expect(server.requestsTo('PATCH /me')[0]?.headers.Authorization).toBe('Bearer secret');
    expect(phone.keychain.get('session')).toContain('secret');
  });

  test('a 401 returns to it and leaves nothing of the account on the phone', async () => {
    await renderApp({ at: 'addresses', answers: { 'GET /addresses': listOf(savedAddress('Gym', 100)) } });
    await waitFor(async () =>
      expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain('Gym'),
    );

    server.answers['DELETE /addresses/:id'] = 'not_signed_in';
    await tap('Delete Gym');
    await screen.findByRole('button', { name: 'Cancel' });
    await userEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);
    await screen.findByText('Welcome');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(phone.keychain.size).toBe(0);
  });
});

describe('Home', () => {
  test('centres on the device, selects the address close by, and says when it is offline', async () => {
    await renderApp({ answers: { 'GET /addresses': listOf(savedAddress('Work', 2000), savedAddress('Gym', 300)) } });
    await screen.findByText('Gym · Gym Sokağı');
    expect((await screen.findByTestId('circle')).props).toMatchObject({
      center: { latitude: KADIKOY.lat },
      radius: 20,
    });

    act(() => phone.setOnline(false));
    await screen.findByText(/offline/);
  });

  test.each([
    ['denied', 'Location permission is off'],
    ['off', 'Location not found'],
  ] as const)('with location %s, offers a search and a retry', async (location, message) => {
    await renderApp({ location });
    await screen.findByText(message);
    screen.getByRole('button', { name: 'Search address' });

    phone.location = { ...KADIKOY, accuracyM: 20 };
    await tap('Try again');
    await screen.findByText('Where I am');
    expect(screen.queryByText(message)).toBeNull();
  });
});

test('a link to nothing leads Home', async () => {
  await renderApp({ at: `restaurants/${uuid(99)}` });
  await tap('Go to Home');
  await screen.findByRole('heading', { name: greeting });
});

describe('Addresses', () => {
  test('a search moves the pin and leaves what was typed, and a save with no verdict is repeated under one key', async () => {
    const found = placeNamed('Moda Caddesi', 400);
    await renderApp({
      at: 'addresses',
      answers: {
        'GET /geo/reverse': placeNamed('Şair Nefi Sokağı'),
        'GET /geo/search': listOf({ ...found, isArea: false, building: '', floor: '', flat: '' }),
        'POST /addresses': 'network',
      },
    });
    await tap('Add address');
    await screen.findByText('Şair Nefi Sokağı');
    await fill('Building', '14');
    await tap('Search for an address');
    await fill('Street, place or neighbourhood', 'moda');
    await tap(/Moda Caddesi/);
    await tap('Save address');
    await screen.findByText('Please fill this in');
    await tap('Home', 'radio');
    await tap('Save address');
    await screen.findByText(/Can’t reach the server/);
    expect(server.requestsTo('POST /addresses')).toHaveLength(3);

    server.answers['POST /addresses'] = () =>
      server.requestsTo('POST /addresses').length > 4 ? 'server_error' : 'proxy';
    await tap('Save address');
    await screen.findByText(/wrong on our side/);

    const saved = savedAddress('Home', 400);
    Object.assign(server.answers, { 'POST /addresses': saved, 'GET /addresses': listOf(saved) });
    await tap('Save address');
    await screen.findByRole('button', { name: 'Edit Home' });
    const requests = server.requestsTo('POST /addresses');
    expect(requests[3]?.body).toMatchObject({ label: 'Home', building: '14', text: found.text, lat: found.lat });
    expect(new Set(requests.map(({ headers }) => headers['Idempotency-Key'])).size).toBe(1);
  });
});

test('the restaurant list is requested once, before Home is drawn', async () => {
  const homeWasDrawn: boolean[] = [];
  const answer = () => {
    homeWasDrawn.push(screen.queryByText('Food') !== null);
    return listOf();
  };
  await renderApp({ answers: { 'GET /restaurants': answer } });
  await screen.findByText('Food');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(homeWasDrawn).toEqual([false]);
});
