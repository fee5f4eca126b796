import { expect, it } from 'vitest';
import { inTraffic } from './travel-time';

it.each([
  ['a weekday night', '2027-01-06T02:00+03:00', 600],
  ['the minute before the morning peak', '2027-01-06T07:59+03:00', 923],
  ['the morning peak', '2027-01-06T08:00+03:00', 1091],
  ['the evening peak, told in UTC', '2027-01-06T15:30Z', 1091],
  ['a Sunday morning', '2027-01-10T08:00+03:00', 600],
])('ten minutes of empty road in %s', (_, departAt, seconds) => {
  expect(inTraffic(600, new Date(departAt))).toBe(seconds);
});
