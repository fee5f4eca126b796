import type { DriverHome, Offer } from '@moto/contract/driving';
import { shifted } from '@moto/contract/geometry';
import type { DriverRide } from '@moto/contract/rides';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Vibration } from 'react-native';
import { server } from '@/testing/network';
import { KADIKOY } from '@/testing/phone';
import { renderApp, tap, uuid } from '@/testing/renderApp';

const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
const area = { street: 'Moda Caddesi', neighbourhood: 'Caferağa', ...shifted(KADIKOY, 900, 0) };

const home: DriverHome = {
  status: 'approved',
  online: true,
  barredBy: null,
  ratingAvg: null,
  lastFixAt: null,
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
  pickup: { lat: 40.99, lng: 29.03, text: 'Şair Nefi Sokağı 14' },
  dropArea: area,
  drop: null,
};

test('an expired document keeps the switch off, and says why', async () => {
  await renderApp({ as: 'driver', answers: { 'GET /driver/me': { ...home, online: false, barredBy: 'documents' } } });
  expect(await screen.findByText('A document has expired or isn’t approved')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByText('4 rides · 1 delivery')).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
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
});
