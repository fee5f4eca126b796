import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { presentNotice } from '@/services/notifications';
import { queryClient } from '@/services/queryClient';
import { endSession, startSession } from '@/services/session';
import { server } from '@/testing/network';
import { startBackgroundPositions } from './background';
import { outbox, takeStep } from './outbox';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('@/services/notifications', () => ({ presentNotice: jest.fn(), forgetNotifications: jest.fn() }));
jest.mock('@/services/toast', () => ({ showError: jest.fn() }));

// Defined by the import alone, as a start in the background needs.
const [[taskName, task]] = jest.mocked(defineTask).mock.calls as [[string, (body: unknown) => Promise<void>]];
const words = { sharing: { title: 'On duty', body: 'Sharing' }, silent: { title: 'Not getting through' } };
const jobId = '00000000-0000-4000-8000-000000000007';

/** The system wakes the task with fixes at these latitudes, oldest first. */
function wake(latitudes: number[], timestamp = 0) {
  return task({
    data: { locations: latitudes.map((latitude) => ({ coords: { latitude, longitude: 29 }, timestamp })) },
  });
}
const routesAsked = () => [...new Set(server.received.map(({ route }) => route))];

let sessions = 0;
beforeEach(async () => {
  AppState.currentState = 'background';
  server.received = [];
  server.answers = { 'POST /driver/location': {} };
  await startSession({ token: `token-${++sessions}`, user: { id: 'driver', role: 'driver', firstName: 'Emre' } });
});
afterEach(async () => {
  await endSession();
  await AsyncStorage.clear();
  queryClient.clear();
});

test('behind another app it sends the newest fix as the driver, and in front it leaves that to the screens', async () => {
  await wake([40.1, 40.2]);
  await task({ data: null, error: { code: 1, message: 'No fix' } });
  AppState.currentState = 'active';
  await wake([40.3]);
  expect(server.received).toMatchObject([
    { body: { lat: 40.2, lng: 29 }, headers: { Authorization: `Bearer token-${sessions}` } },
  ]);
});

test('it asks for a fix every five seconds, also while standing still', async () => {
  await startBackgroundPositions(words);
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      timeInterval: 5000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'On duty' }),
    }),
  );
});

test('the driver is told once when nothing has got through for a minute', async () => {
  await startBackgroundPositions(words);
  server.answers['POST /driver/location'] = 'server_error';
  for (const at of [0, 59_000]) await wake([40], at);
  expect(presentNotice).not.toHaveBeenCalled();
  for (const at of [60_000, 65_000]) await wake([40], at);
  expect(jest.mocked(presentNotice).mock.calls).toEqual([[words.silent]]);
});

test('no fix overtakes a waiting step, and a refused step voids the later ones of its job', async () => {
  server.answers['POST /rides/:id/complete'] = 'server_error';
  await takeStep({ route: 'POST /rides/:id/complete', jobId });
  await takeStep({ route: 'POST /jobs/:id/cash-collected', jobId });
  await wake([40]);
  expect(routesAsked()).toEqual(['POST /rides/:id/complete']);
  expect(outbox.get().steps).toHaveLength(2);

  server.answers['POST /rides/:id/complete'] = 'wrong_step';
  await wake([40]);
  expect(routesAsked()).toEqual(['POST /rides/:id/complete', 'POST /driver/location']);
  expect(outbox.get().steps).toEqual([]);
});

test('after sign-out it sends nothing, and stops itself', async () => {
  await endSession();
  await wake([40]);
  expect(server.received).toEqual([]);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});
