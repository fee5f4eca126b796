import type { DriverHome } from '@moto/contract/driving';
import type { DriverOrder } from '@moto/contract/orders';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { isShowing } from '@/services/navigation';
import { pickPhoto } from '@/services/photos';
import { server } from '@/testing/network';
import { KADIKOY } from '@/testing/phone';
import { renderApp, tap, uuid } from '@/testing/renderApp';
import { sendDoorPhotos } from './doorPhotos';
import { refreshHome } from './queries';

jest.mock('@/services/photos');

// An ending stays in front only while the driver is looking at the app.
AppState.currentState = 'active';

const now = new Date().toISOString();

const bag = (n: number, code: string): DriverOrder => ({
  ...{
    id: uuid(n),
    code,
    kind: 'order',
    audience: 'driver',
    status: 'arriving',
    version: 5,
    createdAt: now,
    endedAt: null,
    calls: [],
  },
  ...{ earningsKurus: 1500, cashToCollectKurus: 0, payingWithKurus: null, unpaid: false, paidAfterAll: null },
  ...{ foodDueAt: now, readyAt: now, waitEndsAt: now, withAgent: false, itemCount: 1 },
  ...{ neighbourhood: 'Caferağa', door: null, pinMovedM: 0, doorEdited: false },
  restaurant: { name: 'Deneme Dürüm', art: 'burrito', photoUrl: null, area: 'Osmanağa', ...KADIKOY },
  dropArea: { street: 'Moda Caddesi', neighbourhood: 'Caferağa', ...KADIKOY },
});

const runOf = (jobs: DriverOrder[]): DriverHome => ({
  ...{ status: 'approved', online: true, barredBy: null, ratingAvg: null, lastFixAt: now, offer: null },
  today: { earningsKurus: 0, rides: 0, deliveries: 0 },
  job: jobs[0],
  run: { jobs, stops: jobs.map(({ id }) => ({ jobId: id, kind: 'drop' })) },
});

test('on a run the bag’s code is checked, and a cancellation is read before the next stop opens', async () => {
  const jobs = [bag(3, 'K7M4'), bag(4, 'B3X9')];
  const home = runOf(jobs);
  await renderApp({ as: 'driver', answers: { 'GET /driver/me': home, 'GET /orders/:id': jobs[0] } });
  expect(await screen.findByText('2. Drop off #B3X9')).toBeOnTheScreen();
  await tap('Mark as delivered');
  expect(await screen.findByText('Does the bag say #K7M4?')).toBeOnTheScreen();
  await tap('Let me check');

  const cancelled = { ...jobs[0], status: 'cancelled', version: 6, endedAt: now } as const;
  server.answers['GET /orders/:id'] = cancelled;
  server.answers['GET /driver/me'] = { ...home, job: jobs[1], run: undefined };
  act(() => server.emit('order.status', { ...cancelled, action: 'cancel' }));
  const next = await screen.findByRole('button', { name: 'Next stop: #B3X9' });
  await act(refreshHome);
  expect(next).toBeOnTheScreen();
  expect(isShowing('ActiveJob', cancelled.id)).toBe(true);
});

test('a door photo holds up no stop of the run, and leaves the phone once it is sent or retaken', async () => {
  const jobs = [{ ...bag(5, 'D2F6'), wantsDoorPhoto: true }, bag(6, 'G8H3')];
  const [blurred, sharp] = ['blurred.jpg', 'sharp.jpg'].map((name) => {
    const file = new File(Paths.cache, name);
    file.write(name);
    jest.mocked(pickPhoto).mockResolvedValueOnce({ uri: file.uri, name });
    return file;
  });
  // Node's FormData refuses the description of a file that a phone's takes.
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => undefined);
  const answers = {
    'GET /driver/me': runOf(jobs),
    'GET /orders/:id': jobs[0],
    'PUT /orders/:id/door-photo': 'unavailable',
  } as const;
  await renderApp({ as: 'driver', answers });
  for (const name of ['Mark as delivered', 'Yes, it is #D2F6', 'Take a photo', 'Take it again']) await tap(name);
  await waitFor(() => expect(blurred.exists).toBe(false));
  server.answers['POST /orders/:id/deliver'] = () => {
    server.answers['GET /driver/me'] = { ...runOf(jobs.slice(1)), run: undefined };
    return (server.answers['GET /orders/:id'] = { ...jobs[0], status: 'delivered', version: 6, endedAt: now });
  };
  await tap('Send and finish');
  expect(await screen.findByRole('button', { name: 'Next stop: #G8H3' })).toBeOnTheScreen();
  await act(sendDoorPhotos);
  expect(server.requestsTo('PUT /orders/:id/door-photo')).not.toEqual([]);
  expect(append).toHaveBeenLastCalledWith('file', expect.objectContaining({ uri: sharp.uri }), 'sharp.jpg');
  expect(sharp.exists).toBe(true);

  server.answers['PUT /orders/:id/door-photo'] = {};
  await act(sendDoorPhotos);
  expect(sharp.exists).toBe(false);
});
