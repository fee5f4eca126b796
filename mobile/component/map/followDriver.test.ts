import type { Point } from '@moto/contract/common';
import { metresBetween, shifted } from '@moto/contract/geometry';
import { followDriver } from './followDriver';

const start = { lat: 40.985, lng: 29.026 };
const at = (northM: number, eastM: number) => shifted(start, northM, eastM);
const door = at(200, 800);

/** The road runs north, then east. */
async function setOff() {
  const findRoute = jest.fn(async (from: Point, to: Point) => ({
    distanceM: 1000,
    durationS: 200,
    points: [from, at(200, 0), to],
  }));
  const driver = followDriver(findRoute);
  const fix = async (point: Point, thenMs = 5000) => {
    driver.moveTo({ ...point, at: new Date().toISOString() });
    await jest.advanceTimersByTimeAsync(thenMs);
  };
  driver.headFor(door);
  await fix(start);
  return { driver, findRoute, fix, offBy: (point: Point) => metresBetween(driver.drawing.get().marker!, point) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the marker goes round the corner between fixes, and the ETA follows with no new route', async () => {
  const { driver, findRoute, fix, offBy } = await setOff();
  expect(driver.progress.get().etaS).toBe(200);
  expect(driver.progress.get().way).toContainEqual(at(200, 0));

  await fix(at(200, 200), 2500);
  expect(offBy(at(200, 0))).toBeLessThan(5);
  await jest.advanceTimersByTimeAsync(2500);
  expect(offBy(at(200, 200))).toBeLessThan(1);
  expect(driver.progress.get()).toMatchObject({ distanceM: 600, etaS: 120, way: { length: 2 } });
  expect(driver.drawing.get().ahead).toHaveLength(2);
  expect(findRoute).toHaveBeenCalledTimes(1);
});

test('leaving the route finds a new one, but not with every fix', async () => {
  const { findRoute, fix } = await setOff();
  for (const eastM of [-100, -200, -300]) await fix(at(0, eastM));
  expect(findRoute.mock.calls.map(([from]) => Math.round(metresBetween(from, start)))).toEqual([0, 200]);
});

test('a fix older than the last is dropped', async () => {
  const { driver, fix, offBy } = await setOff();
  await fix(at(100, 0));
  driver.moveTo({ ...start, at: new Date(Date.now() - 60_000).toISOString() });
  await jest.advanceTimersByTimeAsync(5000);
  expect(offBy(at(100, 0))).toBeLessThan(1);
});

test('when no route is found the marker still moves, with no ETA, until one is', async () => {
  const { driver, findRoute, fix, offBy } = await setOff();
  findRoute.mockRejectedValueOnce(new Error('no_route'));
  driver.headFor(at(200, 900));
  await fix(at(100, 0), 10_000);
  expect([driver.progress.get().etaS, Math.round(offBy(at(100, 0)))]).toEqual([null, 0]);
  await fix(at(150, 0));
  expect(driver.progress.get().etaS).toBe(200);
});
