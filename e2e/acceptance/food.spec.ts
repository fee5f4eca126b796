import { amount, button, customerAtHome, goOffline, payWith, shown, trackedOrder } from '../support/ordering';
import { expect, test } from '../support/test';

test('Acceptance 8: two of a 120 TRY dish make a subtotal of 240 TRY and a fee of 15 TRY', async ({ server, open }) => {
  const { restaurant } = await server.partner();
  const page = await open(await customerAtHome(server), { path: `restaurants/${restaurant.id}` });
  await expect(page.getByTestId('dish').filter({ hasText: 'Tavuk Dürüm' })).toContainText('₺120.00');
  await button(page, 'Add Tavuk Dürüm').click();
  await button(page, 'Add Tavuk Dürüm').click();
  await button(page, 'View basket').click();
  await expect(amount(page, 'Subtotal ₺240.00')).toBeVisible();
  await expect(amount(page, 'Delivery fee ₺15.00')).toBeVisible();
  await expect(amount(page, 'Total ₺255.00')).toBeVisible();

  await test.step('the basket outlives a reload, and cannot be ordered offline', async () => {
    await page.reload();
    await expect(shown(page, '₺10.00 more for free delivery')).toBeVisible();
    await expect(button(page, 'Place order')).toBeEnabled();
    await goOffline(page);
    await expect(button(page, 'Place order')).toBeDisabled();
    await button(page, 'One more: Tavuk Dürüm').click();
    await expect(amount(page, 'Delivery fee ₺0.00')).toBeVisible();
    await page.context().setOffline(false);
    await expect(button(page, 'Place order ₺360.00')).toBeEnabled();
  });
});

test('Acceptance 9: a declined card shows "Card declined" and creates no order', async ({ server, open }) => {
  const [customer, { restaurant }] = [await customerAtHome(server), await server.partner()];
  await customer.call('DELETE /payment-methods/:id', { params: { id: customer.cardId } });
  const page = await open(customer, { path: `restaurants/${restaurant.id}` });
  await button(page, 'Add Tavuk Dürüm').click();
  await button(page, 'View basket').click();
  await payWith(page, 'Card •••• 0002');
  await button(page, 'Place order').click();
  await expect(page.getByText('Card declined', { exact: true })).toBeVisible();
  expect((await customer.call('GET /orders', { query: {} })).items).toEqual([]);

  await test.step("a card added in the gateway's form pays for the same basket", async () => {
    await button(page, /^Payment: /).click();
    const [form] = await Promise.all([page.waitForEvent('popup'), button(page, 'Add a card').click()]);
    await form.getByRole('link', { name: 'Always pays' }).click({ noWaitAfter: true });
    await expect(button(page, 'Payment: Card •••• 4242')).toBeVisible();
    await expect(page.getByText('Card declined')).toBeHidden();
    await button(page, 'Place order').click();
    const order = await customer.call('GET /orders/:id', { params: await trackedOrder(page) });
    expect(order).toMatchObject({ totalKurus: 13_500, payment: { last4: '4242' } });
  });

  await test.step('it can be made the default, and the other deleted', async () => {
    await page.goto('payment-methods');
    await button(page, 'Make default: Card •••• 4242').click();
    await button(page, 'Delete Card •••• 0002').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByTestId('payment-method')).toHaveText([/Cash.*Make default/, /4242.*Default/]);
  });
});
