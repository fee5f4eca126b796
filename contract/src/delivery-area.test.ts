import { expect, test } from 'vitest';
import { autoSelectedAddress } from './delivery-area';
import { shifted } from './geometry';

const restaurant = { lat: 41, lng: 29, radiusKm: 3 };
const north = (metres: number) => shifted(restaurant, metres, 0);

test('the address chosen is the nearest to the device among those in reach of both it and the restaurant', () => {
  const [nearestButOutside, home, work] = [north(3100), north(2500), north(1000)];
  expect(autoSelectedAddress([work, nearestButOutside, home], restaurant, north(2900))).toBe(home);
  expect(autoSelectedAddress([north(-500), nearestButOutside], restaurant, north(2900))).toBeUndefined();
});
