import { fold } from '@moto/contract/folding';
import { parsePrice } from '@moto/contract/menu-prices';
import { expect, test } from 'vitest';
import { parsePlate } from './drivers/application/plate';
import { door, placeOrder } from './testing/journeys';
import { startServer } from './testing/server';

const inScript = (zero: number) => (text: string) =>
  text.replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit)));

const keyboards = Object.entries({
  Arabic: inScript(0x660),
  Persian: inScript(0x6f0),
  Devanagari: inScript(0x966),
  'full-width': inScript(0xff10),
  pasted: (text: string) => `\u200f\u202a${text.replace(/\d/, '$&\u200b')}\u202c`,
});

test.each(keyboards)('prices, plates and searches are read in %s digits', (_, typed) => {
  expect(parsePrice(typed('1.250,50 TL'))).toBe(125_050);
  expect(parsePrice(typed('-30'))).toBe('price_negative');
  expect(parsePlate(typed('34 mto 218'))).toBe('34 MTO 218');
  expect(fold(typed('1453. Sokak'))).toBe('1453. sokak');
});

test.each([
  ['+30', 3000],
  ['+ 30 TL', 3000],
  ['+₺7,50', 750],
  ['₺+30', 3000],
  ['٨٥٫٥٠', 8550],
  ['١٬٢٥٠', 125_000],
  ['+-30', 'price_negative'],
  ['30+5', 'price_unreadable'],
])('the price %s is %s', (typed, price) => expect(parsePrice(typed)).toBe(price));

test('a number, its code, a door and a job’s code are read in any digits', async () => {
  const server = await startServer();
  const [customer, agent] = [await server.customer(), await server.agent()];
  const order = await placeOrder(customer, await server.partner());
  await customer.call('POST /tickets', { body: { category: 'lost_item', jobId: order.id, text: 'Atkım' } });

  for (const [index, [keyboard, typed]] of keyboards.entries()) {
    const phone = typed(`0532 000 07 0${index}`);
    const { demoCode } = await server.anonymous.call('POST /auth/otp', { body: { phone } });
    const { user } = await server.anonymous.call('POST /auth/verify', { body: { phone, code: typed(demoCode!) } });
    expect((await server.signIn(`+90532000070${index}`)).id, keyboard).toBe(user.id);

    const details = { building: typed('12/A'), floor: typed('2'), flat: typed('14') };
    const address = await customer.call('POST /addresses', { body: { ...door, ...details, label: keyboard } });
    expect(address, keyboard).toMatchObject({ building: '12/A', floor: '2', flat: '14' });

    const cases = await agent.call('GET /desk/cases', { query: { q: typed(order.code) } });
    expect(cases.items, keyboard).toHaveLength(1);
  }
});
