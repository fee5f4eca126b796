import { printedDate, typedDate } from './typed';

test.each(['1.3.2031', '01/03/2031', ' 01032031 ', '1,3,2031', '01 03 2031', '2031-03-01', printedDate('2031-03-01')])(
  '%j is the first of March',
  (typed) => expect(typedDate.parse(typed)).toBe('2031-03-01'),
);

test.each(['', '30.02.2031', '03/13/2031', '1.3.31', '1132031'])('%j is no date', (typed) => {
  expect(typedDate.safeParse(typed).success).toBe(false);
});
