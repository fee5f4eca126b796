import { orderUpTo, placeOrder, rideUpTo } from '../server/src/testing/journeys';
import { near } from '../server/src/testing/server';
import { follow } from './screens/links';
import { doubleTap, tapTwice } from './support/double-tap';
import { button, customerAtHome, shown, trackedOrder } from './support/ordering';
import { expect, test } from './support/test';

test('no double tap orders, requests or cancels for a customer', async ({ server, open }) => {
  const [customer, partner] = [await customerAtHome(server), await server.partner()];
  const past = await orderUpTo(server, 'delivered', { customer, partner });
  const page = await open(customer, { path: `orders/${past.id}/receipt` });
  const orders = async () => (await customer.call('GET /orders', { query: {} })).items;
  const dialog = page.getByRole('dialog');

  await doubleTap(button(page, /^Order again$/));
  await doubleTap(button(page, 'Empty the basket'));
  await doubleTap(dialog.getByRole('button', { name: 'Empty' }));
  await follow(page, `restaurants/${partner.restaurant.id}`);
  await button(page, 'Add Tavuk Dürüm').click();
  await doubleTap(button(page, 'View basket'), 150);

  await test.step('a stepper counts both taps', async () => {
    await tapTwice(button(page, 'One more: Tavuk Dürüm'), 150);
    await expect(shown(page, '3 × ₺120.00')).toBeVisible();
  });

  await doubleTap(button(page, /3 × ₺/));
  await doubleTap(button(page, /^Update ₺/));
  await doubleTap(button(page, /^Payment: /));
  await doubleTap(page.getByRole('radio', { name: 'Card •••• 4242' }));
  await doubleTap(button(page, 'Change address'));
  await doubleTap(button(page, 'Deliver to my location'));
  await doubleTap(button(page, /^Deliver here$/));
  await expect(button(page, 'Place order')).toBeEnabled();
  expect(await orders()).toHaveLength(1);

  await doubleTap(button(page, 'Place order'));
  await trackedOrder(page);
  await doubleTap(button(page, 'Cancel order'));
  expect(await orders()).toMatchObject([{ status: 'placed' }, { status: 'delivered' }]);

  await test.step('the keyboard never waits', async () => {
    await button(page, 'Yes, cancel it').press('Enter');
    await expect(shown(page, 'You cancelled this order.')).toBeVisible();
  });

  await follow(page, 'ride');
  await doubleTap(button(page, 'Where to?'));
  await dialog.getByLabel('Street, place or neighbourhood').fill('caddebostan');
  await doubleTap(dialog.getByRole('button', { name: /Caddebostan/ }).first());
  await doubleTap(button(page, /^Request$/));
  await doubleTap(button(page, 'Cancel ride'));
  expect((await customer.call('GET /rides')).items).toMatchObject([{ status: 'searching' }]);
});

test('a double tap on the board answers one order, and a card that moves by itself takes no tap', async ({
  server,
  open,
}) => {
  const [customer, partner] = [await server.customer(), await server.partner()];
  const cancelled = await placeOrder(customer, partner);
  await customer.call('POST /orders/:id/cancel', { params: { id: cancelled.id } });
  for (let count = 0; count < 4; count++) await placeOrder(await server.customer(), partner);
  const page = await open(partner, { viewport: { width: 1180, height: 820 } });
  const board = async () => (await partner.call('GET /partner/board')).orders;
  const cardsIn = (lane: string) => page.getByRole('region', { name: lane }).getByTestId(/^order-/);

  await doubleTap(button(page, 'Got it'), 450);
  await expect(cardsIn('New')).toHaveCount(4);
  await doubleTap(button(page, /^Accept$/).first(), 450);
  await expect(cardsIn('New')).toHaveCount(3);

  await test.step('another tablet accepts the first order', async () => {
    const code = (await cardsIn('New').first().getAttribute('data-testid'))!.replace('order-', '');
    const watch = await button(page, /^Accept$/)
      .first()
      .evaluateHandle((accept) => {
        const { x, y, width, height } = accept.getBoundingClientRect();
        const exposed = new Promise((resolve) => {
          new MutationObserver(() => {
            if (accept.isConnected) return;
            resolve(document.elementFromPoint(x + width / 2, y + height / 2)!.closest('button') !== null);
          }).observe(document, { childList: true, subtree: true });
        });
        return { exposed };
      });
    await button(page, /^Accept$/)
      .first()
      .click({ trial: true });
    const { id } = (await board()).find((order) => order.code === code)!;
    await partner.call('POST /orders/:id/accept', { params: { id } });
    expect(await watch.evaluate(({ exposed }) => exposed)).toBe(false);
  });

  await expect(cardsIn('Preparing')).toHaveCount(2);
  await doubleTap(button(page, /^Ready$/).first(), 450);
  await expect(cardsIn('Ready')).toHaveCount(1);
  await doubleTap(button(page, /^Reject$/).first(), 450);
  await page.getByRole('radio', { name: 'Too busy' }).click();
  await doubleTap(button(page, 'Reject order'), 450);
  await expect(cardsIn('New')).toHaveCount(1);
  await doubleTap(button(page, 'Pause orders'));
  expect((await board()).filter(({ readyAt }) => readyAt)).toHaveLength(1);
  expect(await partner.call('GET /partner/restaurant')).toMatchObject({ open: true });
});

test('a driver’s double tap takes one step', async ({ server, open }) => {
  const driver = await server.driver({ at: near(0) });
  const page = await open(driver, { at: near(0) });
  await expect(shown(page, 'Looking for jobs near you')).toBeVisible();
  const { customer, params } = await rideUpTo(server, 'searching', { driver, cash: true });

  await doubleTap(button(page, /^Accept$/));
  await doubleTap(button(page, 'I’m at the pickup'));
  await doubleTap(button(page, 'Start the trip'));
  await doubleTap(button(page, 'Finish the trip'));
  await doubleTap(page.getByRole('dialog').getByRole('button', { name: /finish/i }));
  await expect(button(page, 'Cash collected')).toBeVisible();
  await expect
    .poll(() => customer.call('GET /rides/:id', { params }))
    .toMatchObject({ status: 'completed', paymentStatus: 'cash_due' });
});
