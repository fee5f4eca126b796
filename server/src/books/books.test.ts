import { HOUR, MINUTE } from '@moto/contract/policy';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { accountOf } from '../ledger/accounts';
import { post } from '../ledger/post';
import { ledgerEntries, ledgerPostings } from '../ledger/tables';
import { transact } from '../platform/platform';
import { restaurants } from '../restaurants/tables';
import { expectBooksToBalance, totalsBy } from '../testing/books';
import { orderUpTo, placeOrder } from '../testing/journeys';
import { spot, startServer } from '../testing/server';
import { refusal } from '../testing/user';

const tuesday = { from: '2027-03-02', to: '2027-03-02' };
const week = { from: '2027-03-01', to: '2027-03-07' };
const amounts = ({ lines }: any) => Object.fromEntries(lines.map((each: any) => [each.line, each.amountKurus]));

/** Three orders of 240 + 15 TRY at 12.5%: in cash on Tuesday at noon, and by card just before and at 05:00 on Wednesday. */
async function twoDays() {
  const server = await startServer();
  const [manager, partner] = [await server.agent(), await server.partner({ name: '=1+1; "Dürüm"' })];
  await manager.call('POST /desk/tariff', { body: { commissionPercent: 30 } });
  await server.s.db.update(restaurants).set({ commissionPercent: 12.5 });
  const first = await orderUpTo(server, 'delivered', { partner, cash: true });
  const { customer, driver } = first;
  const codes = [first.code];
  for (const waitMs of [17 * HOUR - 1, 1]) {
    await server.advance(waitMs);
    await driver.call('POST /driver/online', { body: { online: true, ...spot } });
    codes.push((await orderUpTo(server, 'delivered', { partner, customer, driver })).code);
  }
  const accountOfKind = async (kind: 'driver' | 'restaurant') =>
    (await manager.call('GET /desk/ledger/accounts', { query: { kind } })).items[0]!;
  return { server, manager, partner, customer, driver, first, codes, accountOfKind };
}

test('statements, the board, Driver home and History count days from 05:00, with each deduction on its own line', async () => {
  const { server, manager, partner, customer, driver, codes } = await twoDays();
  expect(await partner.call('GET /partner/statement', { query: tuesday })).toEqual({
    ...tuesday,
    openingKurus: 0,
    lines: [
      { line: 'food', amountKurus: 48_000, count: 2 },
      { line: 'commission', amountKurus: -6000, count: 2 },
    ],
    closingKurus: 42_000,
    balanceKurus: 63_000,
  });
  expect(await partner.call('GET /partner/statement')).toMatchObject({
    from: '2027-03-03',
    openingKurus: 42_000,
    closingKurus: 63_000,
  });
  expect((await partner.call('GET /partner/board')).today).toMatchObject({ delivered: 1, salesKurus: 24_000 });
  expect((await driver.call('GET /driver/me')).today).toMatchObject({ deliveries: 1, earningsKurus: 1500 });
  const drivers = await driver.call('GET /driver/statement', { query: week });
  expect([amounts(drivers), drivers.balanceKurus]).toEqual([{ courier_pay: 4500, cash: -25_500 }, -21_000]);

  const summary = await manager.call('GET /desk/ledger/summary', { query: week });
  expect(amounts(summary)).toEqual({ order_sales: 76_500, food: -72_000, commission: 9000, courier_pay: -4500 });
  expect(summary.lines[0]!.count).toBe(3);
  expect(summary.days).toEqual([
    { day: '2027-03-02', salesKurus: 51_000, incomeKurus: 6000 },
    { day: '2027-03-03', salesKurus: 25_500, incomeKurus: 3000 },
  ]);
  expect((await refusal(driver.call('GET /driver/statement', { query: { from: week.to, to: week.from } }))).code).toBe(
    'period_reversed',
  );

  const page = await partner.call('GET /partner/statement/entries', { query: { ...week, limit: 2 } });
  const rest = await partner.call('GET /partner/statement/entries', { query: { ...week, cursor: page.nextCursor! } });
  expect([...page.items, ...rest.items].map(({ job }) => job!.code)).toEqual(codes.toReversed());

  const running = await placeOrder(customer, partner);
  const found = async (query: object) => (await partner.call('GET /orders', { query })).items.map(({ code }) => code);
  expect(await found(tuesday)).toEqual([codes[1], codes[0]]);
  expect(await found({ from: '2027-03-03' })).toEqual([running.code, codes[2]]);
  expect(await found({ status: 'placed' })).toEqual([running.code]);
  expect(await found({ q: `#${codes[0]!.toLowerCase()}`, ...tuesday })).toContain(codes[0]);
  const arabicDigits = codes[0]!.replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)));
  expect(await found({ q: arabicDigits })).toContain(codes[0]);
  expect(await found({ q: 'AAAA' })).toEqual([]);
  await expectBooksToBalance(server.s);
});

test('a week is settled by a hand-in and a payout; a repeat adds nothing, and a mistake is undone by another entry', async () => {
  const { server, manager, partner, driver, accountOfKind } = await twoDays();
  const [restaurant, courier] = [await accountOfKind('restaurant'), await accountOfKind('driver')];
  const record = (params: { id: string }, kind: 'hand_in' | 'payout', amountKurus: number, idempotencyKey?: string) =>
    manager.call('POST /desk/ledger/accounts/:id/transfers', { params, body: { kind, amountKurus }, idempotencyKey });
  const mistake = await record(restaurant, 'payout', 630_000);
  for (let taps = 0; taps < 2; taps++)
    await manager.call('POST /desk/ledger/transfers/:id/reverse', { params: mistake });
  await record(restaurant, 'payout', 63_000);
  await manager.call('POST /desk/ledger/transfers/:id/reverse', { params: await record(courier, 'hand_in', 500) });
  for (const kurus of [500, 10_000]) await record(courier, 'hand_in', kurus);
  await Promise.all([1, 2].map(() => record(courier, 'hand_in', 10_500, 'one tap')));
  expect((await refusal(record(courier, 'hand_in', 10_000))).code).toBe('transfer_repeated');

  const { items } = await partner.call('GET /partner/statement/entries');
  expect(items.map(({ reversible }) => reversible)).toEqual([true, false, false, false]);
  expect((await manager.send('POST /desk/ledger/transfers/:id/reverse', { params: items[3]! })).status).toBe(404);
  const balances = (await manager.call('GET /desk/ledger/balances')).items;
  expect(totalsBy(balances.map((each) => [each.kind, each.heldKurus - each.owedKurus]))).toEqual({
    provider: 51_000,
    till: -42_000,
    operator: -9000,
  });
  await expectBooksToBalance(server.s, {
    transfers: [
      [`restaurant ${partner.restaurant.id}`, -63_000],
      [`driver ${driver.id}`, 21_000],
    ],
  });
});

test('exports hold amounts as numbers, and no name becomes a formula or another column', async () => {
  const { manager, partner, codes } = await twoDays();
  const file = (format: 'csv' | 'xlsx') =>
    partner.send('GET /partner/statement/export', { query: { ...week, format } });
  const csv = Papa.parse<string[]>(await (await file('csv')).text(), { delimiter: ';', skipEmptyLines: true }).data;
  expect(csv[2]).toEqual([
    '2027-03-02 12:00',
    codes[0],
    '240,00',
    '0,00',
    '-30,00',
    ...Array(5).fill('0,00'),
    '210,00',
  ]);
  const sheet = await readSheet(Buffer.from(await (await file('xlsx')).arrayBuffer()));
  expect(sheet.at(-1)).toEqual([week.to, 'Dönem sonu bakiyesi', 720, 0, -90, ...Array(5).fill(0), 630]);

  const ledger = await (await manager.send('GET /desk/ledger/export', { query: week })).text();
  const { data, errors } = Papa.parse<any>(ledger, { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  expect(totalsBy(data.map((row) => [row.entry, Number(row.amountKurus)]))).toEqual({});
  expect(data).toContainEqual(
    expect.objectContaining({
      account: expect.stringMatching(/^restaurant:1 1 Dürüm \w{8}$/),
      jobCode: codes[0],
      amountKurus: '-24000',
    }),
  );
  const workbook = await manager.send('GET /desk/ledger/export', { query: { ...week, format: 'xlsx' } });
  expect(await readSheet(Buffer.from(await workbook.arrayBuffer()))).toHaveLength(data.length + 1);
  const balances = (format: 'csv' | 'xlsx') =>
    manager.send('GET /desk/ledger/balances/export', { query: { format, language: 'en' } });
  expect(await (await balances('csv')).text()).toContain(`Restaurant,"'=1+1; ""Dürüm""",Osmanağa,630.00,0.00`);
  expect((await readSheet(Buffer.from(await (await balances('xlsx')).arrayBuffer()))).slice(1)).toEqual([
    ['Restaurant', partner.restaurant.name, 'Osmanağa', 630, 0],
    ['Driver', 'Emre', '34 MTO 218', 0, 210],
  ]);
  const search = async (q: string) => (await manager.call('GET /desk/ledger/accounts', { query: { q } })).items.length;
  expect([await search('DURUM'), await search('pide')]).toEqual([1, 0]);
});

test('accounts outlive their owners, and a later refund finds them', async () => {
  const server = await startServer();
  const manager = await server.agent();
  const { params, customer, driver } = await orderUpTo(server, 'delivered');
  for (const user of [customer, driver]) await user.call('DELETE /me');
  await manager.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'refund', amountKurus: 100 } });
  await server.advance();
  expect((await manager.call('GET /desk/ledger/accounts', { query: { kind: 'driver' } })).items).toMatchObject([
    { name: null, detail: null, balanceKurus: 1500 },
  ]);
  await expectBooksToBalance(server.s);
});

test('food cooked in vain is owed without commission, and a courier is paid for a door where nobody came', async () => {
  const server = await startServer();
  const manager = await server.agent();
  await manager.call('POST /desk/tariff', { body: { commissionPercent: 10 } });
  const { params, partner, driver, customer } = await orderUpTo(server, 'picked_up');
  await driver.moveTo(spot);
  await driver.call('POST /orders/:id/arriving', { params });
  await server.advance(5 * MINUTE);
  await driver.call('POST /orders/:id/unreachable', { params });
  await manager.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'cancel' } });
  expect((await driver.call('POST /driver/online', { body: { online: false } })).today.earningsKurus).toBe(1500);

  const byKitchen = await orderUpTo(server, 'accepted', { partner, driver, customer });
  for (const step of ['ready', 'cancel'] as const)
    await partner.call(`POST /orders/:id/${step}`, { params: byKitchen.params });
  await orderUpTo(server, 'accepted', { partner, driver, customer });
  for (const waitMs of [0, 31 * MINUTE]) await server.advance(waitMs);
  expect(amounts(await partner.call('GET /partner/statement'))).toEqual({ cancelled_food: 48_000 });
  expect(amounts(await driver.call('GET /driver/statement'))).toEqual({ courier_pay: 1500 });
  await expectBooksToBalance(server.s);
});

test('the database refuses an entry that does not sum to zero, and any change to one', async () => {
  const server = await startServer();
  const { id, driver } = await orderUpTo(server, 'delivered');
  const { db } = server.s;
  const cause = (attempt: Promise<unknown>) => attempt.catch((error) => error.cause.message);
  const lopsided = [{ account: accountOf('driver', driver.id), line: 'cash' as const, amountKurus: 1 }];
  expect(await cause(transact(server.s, (tx) => post(tx, { jobId: id }, lopsided)))).toMatch('sum to zero');
  expect(await cause(db.update(ledgerPostings).set({ amountKurus: 0 }))).toMatch('append only');
  expect(await cause(db.delete(ledgerEntries))).toMatch('append only');
  await expectBooksToBalance(server.s);
});
