import type { OwnMenu } from '@moto/contract/partner';
import { screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { boardOf, placed as order, restaurant } from '@/testing/kitchen';
import { server } from '@/testing/network';
import { speaker } from '@/testing/phone';
import { listOf, renderApp, tap, uuid } from '@/testing/renderApp';
import { readWeek } from './settings/hours';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));

const now = new Date().toISOString();
const picture = { art: 'burrito', photoUrl: null } as const;
const dish = { ...picture, id: uuid(11), section: '', name: 'Tavuk Dürüm', description: '', priceKurus: 12_000 };
const menu: OwnMenu = {
  ...listOf({ ...dish, available: true, soldOutToday: false, allergens: [], optionGroups: [] }),
  version: 1,
};
const memberships = listOf({ ...restaurant, role: 'owner' as const });
const answers = {
  'GET /partner/restaurants': memberships,
  'GET /partner/restaurant': restaurant,
  'GET /partner/menu': menu,
  'GET /partner/board': boardOf(),
};

test('the board keeps the screen awake, and rings until the order is accepted', async () => {
  const accepted = { ...order, status: 'accepted', version: 2, acceptedAt: now, foodDueAt: now } as const;
  await renderApp({
    as: 'partner',
    at: 'kitchen',
    answers: { ...answers, 'GET /partner/board': boardOf(order), 'POST /orders/:id/accept': accepted },
  });
  await screen.findByText('Deneme Dürüm');
  await waitFor(() => expect(speaker).toMatchObject({ playing: true, loop: true }));
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  expect(screen.getAllByRole('radio')).toHaveLength(5);
  server.answers['GET /partner/board'] = boardOf(accepted);
  await tap('Accept');
  await screen.findByRole('button', { name: 'Ready' });
  expect(speaker.playing).toBe(false);
  expect(server.requestsTo('POST /orders/:id/accept')).toMatchObject([{ body: { preparationMinutes: 15 } }]);
});

test('the food that is due first leads its lane, and a switched-off kitchen opens from the board', async () => {
  const due = (n: number, code: string) =>
    ({
      ...order,
      id: uuid(n),
      code,
      status: 'accepted',
      foodDueAt: new Date(Date.now() + n * 60_000).toISOString(),
    }) as const;
  await renderApp({
    as: 'partner',
    at: 'kitchen',
    answers: {
      'GET /partner/restaurant': { ...restaurant, open: false, switchedOn: false },
      'GET /partner/board': boardOf(due(45, 'B2B2'), due(20, 'C3C3'), {
        ...due(21, 'D4D4'),
        readyAt: now,
        courierMinutes: 0,
      }),
      'GET /partner/restaurants': memberships,
      'PATCH /partner/restaurant': restaurant,
    },
  });
  expect((await screen.findAllByTestId(/^order-/)).map(({ props }) => props.testID)).toEqual([
    'order-C3C3',
    'order-B2B2',
  ]);
  await tap('Take orders');
  await waitFor(() =>
    expect(server.requestsTo('PATCH /partner/restaurant')).toMatchObject([{ body: { switchedOn: true } }]),
  );

  await tap(/^Ready/, 'tab');
  expect(await screen.findByText('Hand it over')).toBeVisible();
  expect(screen.getByTestId('order-D4D4').children.filter((child) => typeof child === 'string')).toEqual([]);
});

test('the menu leads to the editor, which tells of a waiting order and names what a choice lacks', async () => {
  await renderApp({ as: 'partner', at: 'kitchen/menu', answers: { ...answers, 'GET /partner/board': boardOf(order) } });
  await tap(/^Tavuk Dürüm/);
  await screen.findByText('Edit dish');
  expect(screen.getByText('1 order needs an answer')).toBeVisible();
  await tap('Add a choice');
  await tap('Save');
  expect(await screen.findAllByText('Please fill this in')).toHaveLength(2);
});

test('a time is read with any separator or none, and must be on the clock', () => {
  const read = (to: string) => readWeek([[{ from: '0', to }]])[0]!.to;
  expect(['9:30', '09.30', '9,30', ' 930', '9', '24:00'].map(read)).toEqual([570, 570, 570, 570, 540, 0]);
  expect(['24:01', '9:75', '9:3', ''].map(read)).toEqual(Array(4).fill(NaN));
});

test.each([
  ['kitchen/settings', /Monday 10:00–02:00/],
  ['kitchen/hours', 'Closes on the next day'],
  ['kitchen/import', 'Choose a file'],
  ['kitchen/history', 'No orders yet'],
])('%s renders', async (at, text) => {
  await renderApp({ as: 'partner', at, answers });
  expect(await screen.findByText(text)).toBeTruthy();
});
