// What a phone does to an app and a browser does not: sleep, system prompts, one modal at a time.
import { focusManager } from '@tanstack/react-query';
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { Marker as GoogleMarker } from 'react-native-maps';
import { Layer } from '@/component/common/Layer';
import { Marker } from '@/component/map/Marker';
import { server } from '@/testing/network';
import { KADIKOY, phone, speaker } from '@/testing/phone';
import { useAlarm } from './alarm';
import { deviceLocation, useDeviceLocation } from './location';
import { connectSocket, serverFrames } from './socket';

const comeBack = () =>
  act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

afterEach(() => jest.useRealTimers());

test.each([
  ['denied', 'denied'],
  ['off', 'not_found'],
] as const)('with location %s it asks once, and notices a change made in the settings', async (location, status) => {
  Object.assign(phone, { location, locationPrompts: 0 });
  deviceLocation.set({ status: 'locating', fix: null, byHand: false });
  const { result } = renderHook(useDeviceLocation);
  await waitFor(() => expect(result.current.status).toBe(status));
  await comeBack();
  expect(phone.locationPrompts).toBe(1);

  phone.location = { ...KADIKOY, accuracyM: 20 };
  await comeBack();
  expect(result.current.status).toBe('found');
});

test('the socket hears frames, outlasts a glance at another app, and is replaced after sleep', async () => {
  jest.useFakeTimers();
  const heard = jest.fn();
  const stops = [connectSocket('token'), serverFrames.subscribe(heard)];
  await jest.advanceTimersByTimeAsync(1);
  server.emit('pong', {});
  expect(heard).toHaveBeenCalledTimes(1);

  for (const [awayMs, sockets] of [
    [5_000, 1],
    [60_000, 2],
  ] as const) {
    jest.setSystemTime(Date.now() + awayMs);
    await comeBack();
    await jest.advanceTimersByTimeAsync(1);
    expect(server.socketsOpened).toBe(sockets);
  }
  stops.forEach((stop) => stop());
});

test('an alarm that ended while the app was away stays silent on return', async () => {
  const { rerender } = renderHook(useAlarm, { initialProps: true });
  expect(speaker.playing).toBe(true);
  rerender(false);
  // As expo-audio does when the app comes to the front.
  speaker.play();
  await comeBack();
  expect(speaker.playing).toBe(false);
});

test('an urgent layer needs no second modal on iOS', () => {
  render(
    [false, true].map((urgent) => (
      <Layer key={String(urgent)} name="Layer" urgent={urgent} onBack={jest.fn()}>
        <Text>{urgent ? 'Offer' : 'Sheet'}</Text>
      </Layer>
    )) as never,
  );
  expect(screen.getByText('Offer')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

test('on Android a marker is drawn again when its words change', () => {
  const redraw = jest.spyOn(GoogleMarker.prototype, 'redraw');
  const marker = (label: string) => (
    <Marker at={KADIKOY} label={label}>
      {null}
    </Marker>
  );
  render(marker('6 min'));
  redraw.mockClear();
  for (const label of ['6 min', '5 min']) screen.rerender(marker(label));
  expect(redraw).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
