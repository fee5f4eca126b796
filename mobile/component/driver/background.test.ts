import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { http } from '@/services/api';
import { cancelNotice, scheduleNotice } from '@/services/scheduledNotices';
import { queryClient } from '@/services/queryClient';
import { endSession, startSession } from '@/services/session';
import { showError } from '@/services/toast';
import { server } from '@/testing/network';
import { startBackgroundPositions, stopBackgroundPositions } from './background';
import { outbox, sendSteps, takeStep } from './outbox';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('@/services/notifications', () => ({ forgetNotifications: jest.fn() }));
jest.mock('@/services/scheduledNotices', () => ({
  scheduleNotice: jest.fn(async () => {}),
  cancelNotice: jest.fn(),
}));
jest.mock('@/services/toast', () => ({ showError: jest.fn() }));

// Defined by the import alone, as a start in the background needs.
const [[taskName, task]] = jest.mocked(defineTask).mock.calls as [[string, (body: unknown) => Promise<void>]];
const words = { sharing: { title: 'On duty', body: 'Sharing' }, silent: { title: 'Not getting through' } };
const jobId = '00000000-0000-4000-8000-000000000007';

/** The system wakes the task with fixes at these latitudes, oldest first. */
function wake(latitudes: number[], timestamp = Date.now()) {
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

test('a warning is scheduled a minute ahead, and only a fix that gets through postpones it', async () => {
  const scheduled = jest.mocked(scheduleNotice).mockClear().mock;
  await startBackgroundPositions(words);
  await wake([40]);
  const [[name]] = scheduled.calls;
  expect(scheduled.calls).toEqual(Array(2).fill([name, words.silent, 60_000]));

  // With location off, Android hands over its last known fix.
  await wake([40], Date.now() - 120_000);
  expect(server.received).toHaveLength(1);
  server.answers['POST /driver/location'] = 'server_error';
  await wake([40]);
  expect(scheduled.calls).toHaveLength(2);
  await stopBackgroundPositions();
  expect(cancelNotice).toHaveBeenCalledWith(name);
});

test('the task ends while its request still hangs, since Android rations the time that it takes', async () => {
  let release = () => {};
  const hanging = new Promise<void>((resolve) => (release = resolve));
  const interceptor = http.interceptors.request.use((request) => hanging.then(() => request));
  await wake([40]);
  await wake([41]);
  expect(server.received).toEqual([]);
  http.interceptors.request.eject(interceptor);
  release();
  await waitFor(() => expect(server.received).toMatchObject([{ body: { lat: 40 } }]));
});

test('no fix overtakes a waiting step, a stuck job holds up no other, and a refusal is shown once', async () => {
  server.answers['POST /rides/:id/complete'] = 'server_error';
  await takeStep({ route: 'POST /rides/:id/complete', jobId });
  await takeStep({ route: 'POST /jobs/:id/cash-collected', jobId });
  await takeStep({ route: 'POST /jobs/:id/hand-back', jobId: jobId.replace(/7$/, '8') });
  await sendSteps();
  await wake([40]);
  expect(routesAsked()).toEqual(['POST /rides/:id/complete', 'POST /jobs/:id/hand-back']);
  expect(outbox.get()).toHaveLength(2);

  server.answers['POST /rides/:id/complete'] = 'wrong_step';
  await wake([40]);
  expect(routesAsked().slice(2)).toEqual(['POST /jobs/:id/cash-collected', 'POST /driver/location']);
  expect(showError).toHaveBeenCalledTimes(1);
  expect(outbox.get()).toEqual([]);
});

test('after sign-out it sends nothing, and stops itself', async () => {
  await endSession();
  await wake([40]);
  expect(server.received).toEqual([]);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});
