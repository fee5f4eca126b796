import type { Page } from '@playwright/test';
import { seeded } from '../server/src/geo/testing/random';
import { eventsOfJob } from '../server/src/jobs/events';
import { alertsOn } from '../server/src/testing/alerts';
import { expectBooksToBalance } from '../server/src/testing/books';
import { destination, door, orderUpTo, rideUpTo } from '../server/src/testing/journeys';
import { near, spot } from '../server/src/testing/server';
import { onTheStreet } from './support/street';
import { expect, test } from './support/test';

const JOBS = process.env.FAULTS === 'long' ? 16 : 4;
const LONGEST_CUT_MINUTES = 10;

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last();
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
const kurusIn = async (page: Page, text: RegExp) => Number((await shown(page, text).innerText()).replace(/\D/g, ''));

test('through a shift of dead zones and restarts, each job finishes once, for the sum shown', async ({
  server,
  open,
}) => {
  test.setTimeout(JOBS * 120_000);
  const random = seeded(Number(process.env.TEST_SEED ?? 18));
  const chance = (share: number) => random.between(0, 1) < share;
  const [customer, partner, driver] = [await server.customer(), await server.partner(), await server.driver()];
  const stand = near(1500);
  const phone = await open(driver, { at: stand });
  const street = await onTheStreet(server, driver, phone);
  const happened = { cuts: 0, restartsWithNoSignal: 0 };

  for (let count = 0; count < JOBS; count++) {
    const [isRide, cash] = [count % 2 === 1, count % 4 < 2];
    await street.rideTo(stand, 1);
    await driver.call('POST /driver/online', { body: { online: true, ...stand } });
    const { id, code, params } = await (isRide ? rideUpTo : orderUpTo)(server, 'assigned', {
      customer,
      partner,
      driver,
      cash,
    });
    await expect(shown(phone, `#${code}`)).toBeVisible();
    const legs = isRide
      ? [
          { by: [spot], step: 'I’m at the pickup' },
          { by: [spot], step: 'Start the trip' },
          { by: [...(chance(0.7) ? [near(1800, 1500)] : []), destination], step: 'Finish the trip' },
        ]
      : [
          { by: [near(600)], step: 'I have the order' },
          { by: [near(100)], step: 'I’m at the door' },
          { by: [near(90)], step: 'Mark as delivered' },
        ];
    if (cash) legs.push({ by: legs.at(-1)!.by.slice(-1), step: 'Cash collected' });

    let [cutMinutesLeft, cashShown] = [0, 0];
    for (const { by, step } of legs) {
      if (street.hasSignal() && chance(0.6)) {
        await street.cutSignal();
        happened.cuts++;
        cutMinutesLeft = LONGEST_CUT_MINUTES;
      }
      if (chance(0.4)) {
        await phone.reload();
        if (!street.hasSignal()) happened.restartsWithNoSignal++;
      }
      await expect(button(phone, step)).toBeVisible();
      for (const place of by) {
        const minutes = street.hasSignal() ? 2 : Math.min(cutMinutesLeft, random.pick([1, 4, 6]));
        cutMinutesLeft -= minutes;
        await street.rideTo(place, minutes);
      }
      if (step === 'Cash collected') cashShown = await kurusIn(phone, /^₺[\d.,]+$/);
      await button(phone, step).click();
      await expect(button(phone, step)).toBeHidden();
      if (street.hasSignal() || chance(0.25)) await street.restoreSignal();
    }
    await street.restoreSignal();

    const receipt = () => customer.call(isRide ? 'GET /rides/:id' : 'GET /orders/:id', { params });
    const charged = cash ? cashShown : isRide ? await kurusIn(phone, /^You earned/) : 25_500;
    await expect.poll(receipt).toMatchObject({ paymentStatus: 'paid', [isRide ? 'fareKurus' : 'totalKurus']: charged });
    const endings = (await eventsOfJob(server.s, id)).filter(
      ({ action }) => action === 'deliver' || action === 'complete',
    );
    expect(endings).toMatchObject([{ userId: driver.id }]);
    expect(await alertsOn(server, id)).toEqual([]);
    await button(phone, 'Back to driver home').click();
  }
  expect(Math.min(...Object.values(happened)), 'this seed played no trouble').toBeGreaterThan(0);
  await expectBooksToBalance(server.s);
});

test('with no signal a courier waits out the door, and is warned before signing out', async ({ server, open }) => {
  const checkout = { wishes: { payingWithKurus: 100_000 } };
  const { code, params, customer, partner, driver } = await orderUpTo(server, 'assigned', { cash: true, checkout });
  const phone = await open(driver, { at: near(600) });
  const street = await onTheStreet(server, driver, phone);
  await expect(shown(phone, '₺745.00 change from ₺1,000.00')).toBeVisible();
  await street.rideTo(near(600), 1);
  await street.cutSignal();
  await button(phone, 'I have the order').click();
  await street.rideTo(spot, 4);

  const board = await open(partner, { viewport: { width: 1280, height: 800 } });
  await button(board, 'It has left').click();
  await board.getByRole('dialog').getByRole('button', { name: 'It has left' }).click();
  await expect.poll(() => customer.call('GET /orders/:id', { params })).toMatchObject({ status: 'picked_up' });

  await button(phone, 'I’m at the door').click();
  await expect(shown(phone, /You can report it in [45]:/)).toBeVisible();
  await phone.goto('driver');
  for (const text of [`#${code}`, '₺255.00', /You can report it in/]) await expect(shown(phone, text)).toBeVisible();
  await street.rideTo(spot, 5);
  await button(phone, 'Customer unreachable').click();
  await button(phone, 'Tell the call centre').click();
  await expect(shown(phone, 'The call centre is told once you have a signal')).toBeVisible();
  const stored = () => phone.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  for (const secret of [door.note, 'Moda', `${door.lat},`]) expect(await stored()).not.toContain(secret);
  await street.restoreSignal();
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ unreachable: true });

  await street.cutSignal();
  for (const name of ['Mark as delivered', 'Cash collected', 'Back to driver home', 'Open menu', 'Sign out']) {
    await button(phone, name).click();
  }
  await expect(shown(phone, `#${code}: Mark as delivered #${code}: Cash collected`)).toBeVisible();
  await button(phone, 'Sign out anyway').click();
  await expect(button(phone, 'Send code')).toBeVisible();
  await phone.reload();
  expect((await driver.call('GET /driver/me')).online).toBe(true);
  await street.restoreSignal();
  await expect.poll(stored, { timeout: 60_000 }).not.toContain(driver.token);
  expect((await driver.send('GET /me')).status).toBe(401);
  expect((await (await server.signIn(driver.phone)).call('GET /driver/me')).online).toBe(false);
});

test('a driver cannot arrive from afar, a cancelled cash ride is free and repeats as cash, and a far delivery is asked after', async ({
  server,
  open,
}) => {
  const { id, customer, driver } = await rideUpTo(server, 'assigned', { cash: true });
  const phone = await open(driver, { at: near(3000) });
  await button(phone, 'I’m at the pickup').click();
  await expect(shown(phone, /You’re 3(\.0)?\skm from the pickup/)).toBeVisible();
  await phone.close();

  await customer.call('POST /payment-methods/:id/default', { params: { id: customer.cardId } });
  await customer.call('POST /rides/:id/cancel', { params: { id } });
  const page = await open(customer, { path: `rides/${id}/receipt` });
  await expect(shown(page, '₺0.00')).toBeVisible();
  await expect(page.getByText(/₺[1-9]/).filter({ visible: true })).toHaveCount(0);
  await page.goto(`rides/${id}`);
  await button(page, 'Request again').click();
  await button(page, 'Request').click();
  const newest = async () => (await customer.call('GET /rides')).items[0]!;
  await expect.poll(newest).toMatchObject({ status: 'searching', payment: { kind: 'cash' } });
  await customer.call('POST /rides/:id/cancel', { params: await newest() });

  await driver.moveTo(near(3000));
  const order = await orderUpTo(server, 'picked_up', { customer, driver });
  await driver.call('POST /orders/:id/deliver', order);
  await page.goto(`orders/${order.id}`);
  await button(page, 'No, it didn’t').click();
  await expect(shown(page, 'The call centre is looking into your order')).toBeVisible();
});
