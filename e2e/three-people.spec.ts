import { sandboxHolds } from '../server/src/payments/sandbox/tables';
import { near } from '../server/src/testing/server';
import { moveDevice } from './support/browser';
import { button, customerAtHome, payWith, shown, trackedOrder } from './support/ordering';
import { expect, test } from './support/test';

test('customer, restaurant and courier carry a card order and a cash order to Delivered', async ({ server, open }) => {
  const [customer, partner, driver] = [await customerAtHome(server), await server.partner(), await server.driver()];
  const board = await open(partner, { viewport: { width: 1180, height: 820 } });
  const courier = await open(driver, { at: near(620) });
  const page = await open(customer);
  await courier.getByRole('switch', { name: /You’re offline/ }).click();
  await expect(shown(courier, 'Looking for jobs near you')).toBeVisible();

  const step = (name: string) => expect(page.getByRole('progressbar', { name: `of 6: ${name}` })).toBeVisible();

  async function carryToTheDoor() {
    await button(page, 'Place order ₺135.00').click();
    const params = await trackedOrder(page);
    const { code } = await customer.call('GET /orders/:id', { params });
    await step('Placed');

    const card = board.getByTestId(`order-${code}`);
    await expect(card).toContainText('Tavuk Dürüm');
    await card.getByRole('button', { name: 'Accept' }).click();
    await courier.getByRole('dialog', { name: 'Job offer' }).getByRole('button', { name: 'Accept' }).click();
    await expect(page.getByRole('img', { name: 'Plate 34 MTO 218' })).toBeVisible();
    await card.getByRole('button', { name: 'Ready' }).click();
    await step('Preparing');

    await expect.poll(() => partner.call('GET /orders/:id', { params })).toMatchObject({ courierMinutes: 0 });
    await button(courier, 'I have the order').click();
    await step('Picked up');
    await expect(page.getByRole('img', { name: /^Emre/ })).toBeVisible();
    await moveDevice(courier, near(100));
    await step('Arriving');
    await button(courier, 'Mark as delivered').click();
    await expect(page.getByRole('heading', { name: 'How was your delivery?' })).toBeVisible();
    return params;
  }

  await test.step('by card', async () => {
    await page.getByTestId('restaurant').click();
    await button(page, 'Add Tavuk Dürüm').click();
    await button(page, 'View basket').click();
    await payWith(page, 'Card •••• 4242');
    await carryToTheDoor();
    await button(page, 'Skip').click();
    await button(courier, 'Back to driver home').click();
  });

  await test.step('in cash, ordered again from Home', async () => {
    await moveDevice(courier, near(620));
    await button(page, 'Order again from Deneme Dürüm').click();
    await expect(button(page, 'Payment: Cash')).toBeVisible();
    const { id } = await carryToTheDoor();
    await page.goto(`orders/${id}`);
    await expect(shown(page, 'To pay in cash')).toBeVisible();
    await button(courier, 'Cash collected').click();
    await expect(shown(page, 'Paid in cash')).toBeVisible();
    await button(page, 'Rate this delivery').click();
    await expect(page).toHaveURL(/feedback\/order/);
  });

  expect((await customer.call('GET /orders', { query: {} })).items).toMatchObject([
    { status: 'delivered', paymentStatus: 'paid', payment: { kind: 'cash' } },
    { status: 'delivered', paymentStatus: 'paid', payment: { kind: 'card' } },
  ]);
  expect(await server.s.db.select().from(sandboxHolds)).toMatchObject([{ capturedKurus: 13_500, refunded: false }]);
});
