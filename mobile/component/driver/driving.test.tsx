import type { Application, DriverDocument } from '@moto/contract/applications';
import type { DriverHome, Offer } from '@moto/contract/driving';
import { shifted } from '@moto/contract/geometry';
import type { DriverRide } from '@moto/contract/rides';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Vibration } from 'react-native';
import Toast from 'react-native-toast-message';
import { http } from '@/services/api';
import { serverNow } from '@/services/clock';
import { currentFix } from '@/services/location';
import { server } from '@/testing/network';
import { KADIKOY, phone } from '@/testing/phone';
import { renderApp, tap, uuid } from '@/testing/renderApp';
import { sendSteps } from './outbox';
import { sharingSince } from './positions';

http.defaults['axios-retry'] = { retryDelay: () => 0 };

const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
const area = { street: 'Moda Caddesi', neighbourhood: 'Caferağa', ...shifted(KADIKOY, 900, 0) };

const home: DriverHome = {
  status: 'approved',
  online: true,
  barredBy: null,
  ratingAvg: null,
  // Still fresh, however slowly the test runs.
  lastFixAt: inMinutes(60),
  today: { earningsKurus: 68_450, rides: 4, deliveries: 1 },
  offer: null,
  job: null,
};

const offer: Offer = {
  id: uuid(2),
  jobId: uuid(3),
  kind: 'ride',
  expiresAt: inMinutes(10),
  restaurant: null,
  pickup: area,
  drop: area,
  toPickupM: 900,
  distanceM: 3000,
  earningsKurus: 8010,
  cashToCollectKurus: 0,
};

const ride: DriverRide = {
  id: offer.jobId,
  kind: 'ride',
  audience: 'driver',
  code: 'K7M4',
  version: 3,
  status: 'arrived',
  createdAt: inMinutes(-10),
  endedAt: null,
  calls: [],
  neighbourhood: area.neighbourhood,
  earningsKurus: 8010,
  cashToCollectKurus: 0,
  waitEndsAt: inMinutes(-1),
  withAgent: false,
  unpaid: false,
  paidAfterAll: null,
  pickup: { lat: 40.99, lng: 29.03, text: 'Şair Nefi Sokağı 14' },
  pickupArea: area,
  dropArea: area,
  drop: null,
};

const insurance: DriverDocument = {
  id: uuid(4),
  type: 'insurance',
  status: 'ok',
  expiresOn: inMinutes(3 * 24 * 60).slice(0, 10),
  expired: false,
  hasPhoto: true,
  note: '',
};

const otherDocuments = (['licence', 'registration', 'identity', 'criminal_record'] as const).map(
  (type, index): DriverDocument => ({ ...insurance, id: uuid(6 + index), type, expiresOn: null }),
);

const holding = (...documents: DriverDocument[]): Application => ({
  status: 'approved',
  plate: '34 MTO 218',
  portraitVersion: null,
  documents: [...otherDocuments, ...documents],
  missing: [],
  interview: null,
  testPassed: true,
  notes: '',
});

test('a document is named before it expires, then keeps the switch off until its replacement is approved', async () => {
  await renderApp({ as: 'driver', answers: { 'GET /driver/me': home, 'GET /application': holding(insurance) } });
  expect(await screen.findByText('Time to renew: Traffic insurance')).toBeOnTheScreen();
  expect(screen.getByText('4 rides · 1 delivery')).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();

  const expired = { ...insurance, expired: true };
  server.answers['GET /driver/me'] = { ...home, online: false, barredBy: 'documents' };
  server.answers['GET /application'] = holding(expired);
  act(() => server.emit('driver.changed', {}));
  expect(await screen.findByText('Replace it, and you can go online once it is approved.')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();

  server.answers['GET /application'] = holding(expired, { ...insurance, id: uuid(5), status: 'pending' });
  act(() => server.emit('driver.changed', {}));
  expect(await screen.findByText('We’re checking your new document')).toBeOnTheScreen();
});

test('a driver is warned while their position is not getting through, but not of a silence before the app opened', async () => {
  const warning = 'Your position isn’t getting through';
  const openedAt = serverNow();
  await renderApp({ as: 'driver', answers: { 'GET /driver/me': { ...home, lastFixAt: inMinutes(-2) } } });
  await screen.findByText('4 rides · 1 delivery');
  await waitFor(() => expect(sharingSince.get()).not.toBeNull());
  expect(sharingSince.get()).toBeGreaterThanOrEqual(openedAt);
  // A slow start must not count as silence.
  act(() => sharingSince.set(serverNow()));
  expect(screen.getByText('Looking for jobs near you')).toBeOnTheScreen();
  expect(screen.queryByText(warning)).toBeNull();

  act(() => sharingSince.set(Date.parse(inMinutes(-3))));
  expect(screen.getByText(warning)).toBeOnTheScreen();
  expect(screen.getByText('Jobs need your location')).toBeOnTheScreen();

  server.answers['GET /driver/me'] = home;
  act(() => server.emit('driver.changed', {}));
  expect(await screen.findByText('Looking for jobs near you')).toBeOnTheScreen();
  expect(screen.queryByText(warning)).toBeNull();
});

test('going online, accepting and handing back show no error when only their answers are lost', async () => {
  const lostOnceHomeIs = (now: DriverHome) => () => {
    server.answers['GET /driver/me'] = now;
    return 'network' as const;
  };
  await renderApp({
    as: 'driver',
    answers: {
      'GET /driver/me': { ...home, online: false },
      'GET /rides/:id': ride,
      'POST /driver/online': lostOnceHomeIs({ ...home, offer }),
      'POST /driver/offers/:id/accept': lostOnceHomeIs({ ...home, job: ride }),
      'POST /jobs/:id/hand-back': 'network',
    },
  });
  const showToast = jest.spyOn(Toast, 'show');
  await tap(/You’re offline/, 'switch');
  await tap('Accept');
  await tap('Hand back');
  await tap('Hand it back');
  expect(await screen.findByText('1 step is waiting for a signal')).toBeOnTheScreen();
  expect(screen.queryByText('Tap to go back to it')).toBeNull();

  // The job was taken away during the silence.
  Object.assign(server.answers, { 'GET /driver/me': home, 'POST /jobs/:id/hand-back': 'not_found' });
  await act(sendSteps);
  act(() => server.emit('ride.status', { ...ride, status: 'searching', action: 'unassign' }));
  expect(await screen.findByText('Looking for jobs near you')).toBeOnTheScreen();
  expect(screen.queryByText(/waiting for a signal/)).toBeNull();
  expect(showToast).not.toHaveBeenCalled();
});

test('a trip that is finished with no signal says that no cash was shown, so that none falls due later', async () => {
  const onTrip: DriverRide = { ...ride, status: 'on_trip', drop: { ...KADIKOY, text: 'İskele' } };
  const finish = 'POST /rides/:id/complete';
  await renderApp({
    as: 'driver',
    answers: { 'GET /driver/me': { ...home, job: onTrip }, 'GET /rides/:id': onTrip, [finish]: 'network' },
  });
  await tap('Finish the trip');
  expect(await screen.findByText('1 step is waiting for a signal')).toBeOnTheScreen();
  server.answers[finish] = { ...onTrip, version: 5, status: 'completed', endedAt: inMinutes(0) };
  await act(sendSteps);
  expect(server.requestsTo(finish).at(-1)?.body).toMatchObject({ amountKurus: 0 });
});

test('a job that was not paid says so when its link is opened', async () => {
  const unpaid: DriverRide = { ...ride, status: 'completed', endedAt: inMinutes(0), unpaid: true };
  const answers = { 'GET /driver/me': home, 'GET /rides/:id': unpaid };
  await renderApp({ as: 'driver', at: `driver/jobs/ride/${ride.id}`, answers });
  expect(await screen.findByText('Reported as not paid')).toBeOnTheScreen();
});

test('an offer vibrates, is accepted over HTTP when the socket stays silent, and ends in a no-show', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const become = (job: DriverRide) => {
    Object.assign(server.answers, {
      'GET /rides/:id': job,
      'GET /driver/me': { ...home, job: job.endedAt ? null : job },
    });
    return job;
  };
  await renderApp({
    as: 'driver',
    answers: {
      'GET /driver/me': { ...home, offer },
      'POST /driver/offers/:id/accept': () => ({ ...home, job: become(ride) }),
      'POST /rides/:id/cancel': () => become({ ...ride, version: 4, status: 'cancelled', endedAt: inMinutes(0) }),
    },
  });
  await tap('Accept');
  expect(vibrate).toHaveBeenCalled();
  expect(await screen.findByText('Collect nothing')).toBeOnTheScreen();

  await tap('Navigate');
  const opened = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=40.99,29.03' : 'geo:40.99,29.03';
  await waitFor(() => expect(openURL).toHaveBeenCalledWith(expect.stringContaining(opened)));

  await tap('Passenger didn’t come');
  await tap('Cancel the ride');
  expect(await screen.findByText('This job was cancelled')).toBeOnTheScreen();
  await act(sendSteps);
  expect(server.received.filter(({ route }) => route.startsWith('POST')).at(-1)).toMatchObject({
    route: 'POST /rides/:id/cancel',
    body: { fix: KADIKOY },
  });

  await tap('Back to driver home');
  expect(await screen.findByText('Looking for jobs near you')).toBeOnTheScreen();
  act(() => phone.setOnline(false));
  expect(await screen.findByText('No signal')).toBeOnTheScreen();
  act(() => phone.setOnline(true));
});

test('with location switched off no fix is sent, and the watch comes back with it', async () => {
  await renderApp({ as: 'driver', answers: { 'GET /driver/me': home } });
  await screen.findByText('Looking for jobs near you');
  act(() => phone.moveTo(KADIKOY, Date.now() - 40_000));
  expect(currentFix()).toBeUndefined();

  act(() => phone.moveTo(KADIKOY));
  act(() => phone.switchLocationOff());
  await screen.findByText('Jobs need your location');
  expect(currentFix()).toBeUndefined();

  act(() => phone.moveTo(area));
  await screen.findByText('Looking for jobs near you');
  expect(currentFix()).toMatchObject({ lat: area.lat, accuracyM: 20 });
});

test('going online needs precise location, and Android is asked for unrestricted battery', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Object.assign(phone, { approximate: true, batteryOptimised: true });
  await renderApp({ as: 'driver', answers: { 'GET /driver/me': { ...home, online: false } } });
  await screen.findByText('Jobs need your precise location');
  expect(screen.getByRole('switch')).toBeDisabled();
  await waitFor(() =>
    expect(screen.queryByText(/set Battery to Unrestricted/) !== null).toBe(Platform.OS === 'android'),
  );

  await tap('Try again');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  await screen.findByText('Jobs need your precise location');
  act(() => focusManager.setFocused(false));
  Object.assign(phone, { approximate: false, batteryOptimised: false });
  act(() => focusManager.setFocused(true));
  await screen.findByText('Go online to get jobs');
  expect(screen.getByRole('switch')).toBeEnabled();
  await waitFor(() => expect(screen.queryByText(/set Battery/) === null).toBe(true));
});
