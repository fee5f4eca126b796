import type { Me } from '@moto/contract/accounts';
import { defaultTariff } from '@moto/contract/default-tariff';
import type { Role } from '@moto/contract/route';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/app/App';
import { deviceLocation } from '@/services/location';
import { queryClient } from '@/services/queryClient';
import { endSession, startSession } from '@/services/session';
import { server, type Answers } from './network';
import { KADIKOY, phone } from './phone';

export const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
export const listOf = <Item,>(...items: Item[]) => ({ items, nextCursor: null });

// Each test has its own account, so that a delayed save of the last test's cache is dropped.
let account = 900_000;
export const userAs = (role: Role): Me => ({ id: uuid(account), role, manager: role === 'agent', firstName: 'Defne' });

interface Options {
  /** Null starts signed out. */
  as?: Role | null;
  /** A link under /app/. */
  at?: string;
  location?: typeof phone.location;
  /** Any other route answers 404. */
  answers?: Answers;
}

/** Starts the whole app, as on a phone, against a faked server. */
export async function renderApp({ as = 'customer', at = '', location, answers }: Options = {}) {
  const user = userAs(as ?? 'customer');
  phone.location = location ?? { ...KADIKOY, accuracyM: 20 };
  server.received = [];
  server.answers = {
    'GET /service': { now: new Date().toISOString(), demo: null, sentryDsn: null },
    'GET /geo/map': { centre: KADIKOY, tiles: null, places: [] },
    'GET /service/pause': { pause: null },
    'GET /tariff': defaultTariff,
    'GET /me': user,
    'GET /restaurants/:id/delivery': { noCourier: false },
    'GET /me/credit': { creditKurus: 0 },
    'GET /addresses': listOf(),
    'GET /restaurants': listOf(),
    'GET /orders': listOf(),
    'GET /rides': listOf(),
    ...answers,
  };
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(at ? `moto://app/${at}` : null);
  if (as) await startSession({ token: 'token', user });
  render(<App />);
}

export async function tap(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

afterEach(async () => {
  await endSession();
  account++;
  await AsyncStorage.clear();
  queryClient.clear();
  phone.setOnline(true);
  deviceLocation.set({ status: 'locating', fix: null, byHand: false });
});
