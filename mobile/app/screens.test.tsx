import '@/testing/nativeStyles';
import type { Role } from '@moto/contract/route';
import { getStateFromPath } from '@react-navigation/native';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { navigationRef } from '@/services/navigation';
import { endSession, startSession } from '@/services/session';
import { tap } from '@/testing/renderApp';
import { startTourServer, type Stop } from '@/testing/tourServer';
import { App } from './App';
import { workspaces, everyonesScreens } from './features';
import { linkingFor } from './linking';

const MINUTE = 60_000;

/** What a later stop needs to have been done on a screen. The browser does it in the stop's `act`. */
const acts: Record<string, () => Promise<void>> = { Restaurant: () => tap(/^Add Közlenmiş/) };

/** Matches as Playwright does: any part of the name, in either case. */
const containing = (name: string | RegExp) =>
  typeof name === 'string' ? new RegExp(name.replace(/[^\p{L}\p{N}\s]/gu, '\\$&'), 'i') : new RegExp(name);

async function openAndClose(opener: string | RegExp) {
  const [button] = await screen.findAllByRole('button', { name: containing(opener), disabled: false });
  await userEvent.press(button!);
  await waitFor(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
}

async function visit(stop: Stop, role: Role) {
  act(() => navigationRef.resetRoot(getStateFromPath(`/app/${stop.link}`, linkingFor(role).config)));
  const shows = containing(stop.shows);
  await waitFor(() => {
    const found = [...screen.queryAllByText(shows), ...screen.queryAllByLabelText(shows)];
    if (found.length === 0) throw new Error(`Nothing shows "${stop.shows}"`);
  });
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(screen.queryAllByText('Try again').length).toBe(0);
  expect(navigationRef.getCurrentRoute()?.name).toBe(stop.screen);
  await acts[stop.screen]?.();
  if (!stop.acts) for (const opener of stop.opens ?? []) await openAndClose(opener);
}

let server: Awaited<ReturnType<typeof startTourServer>>;
beforeAll(async () => void (server = await startTourServer()));
afterAll(() => server.stop());

// NativeWind only logs that a class which came after the first render made it remount a view.
let log: jest.SpyInstance;
beforeEach(() => void (log = jest.spyOn(console, 'log')));
afterEach(() => expect(log).not.toHaveBeenCalled());

test('Sign-in is drawn with the styles that a phone compiles', async () => {
  render(<App />);
  expect(await screen.findByText('Send code')).toHaveStyle({ fontSize: 16, textAlign: 'center' });
});

test(
  'every screen of every role renders with its data, and its sheets open and close',
  async () => {
    const visited = new Set<string>();
    for (const { session, stops } of server.tours) {
      await startSession(session);
      render(<App />);
      await screen.findAllByRole('button');
      for (const stop of stops.filter(({ browserOnly }) => !browserOnly)) {
        await visit(stop, session.user.role).catch((error: Error) => {
          throw new Error(`${session.user.role} at ${stop.screen}: ${error.message}`);
        });
        visited.add(stop.screen);
      }
      screen.unmount();
      await endSession();
    }
    const registered = [everyonesScreens, ...Object.values(workspaces).map(({ feature }) => feature.screens)];
    expect(registered.flatMap(Object.keys).filter((name) => !visited.has(name))).toEqual([]);
  },
  15 * MINUTE,
);
