import { sumsToPayWith } from '@moto/contract/banknotes';
import { wishesThatApply } from './checkout/cash';

test('the sums offered for cash are round and above the total', () => {
  expect(sumsToPayWith(13_500)).toEqual([15_000, 20_000]);
  expect(sumsToPayWith(30_000)).toEqual([40_000]);
  expect(sumsToPayWith(40_000)).toEqual([]);
});

test('a wish that the server would refuse is left out of the order', () => {
  const wishes = { dontRing: true, noCutlery: false, leaveAtDoor: true, payingWithKurus: 20_000 };
  expect(wishesThatApply(wishes, 'card', 13_500)).toEqual({ ...wishes, payingWithKurus: null });
  expect(wishesThatApply(wishes, 'cash', 13_500)).toEqual({ ...wishes, leaveAtDoor: false });
  expect(wishesThatApply(wishes, 'cash', 20_001).payingWithKurus).toBeNull();
});
