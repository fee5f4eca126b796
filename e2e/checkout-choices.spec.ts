import { everyDay, MINUTES_A_DAY } from '@moto/contract/hours';
import type { Page } from '@playwright/test';
import { findFile } from '../server/src/drivers/application/file';
import { minuteOfWeek } from '../server/src/restaurants/hours';
import { expectBooksToBalance } from '../server/src/testing/books';
import { placeOrder } from '../server/src/testing/journeys';
import { near } from '../server/src/testing/server';
import { amount, button, customerAtHome, shown, trackedOrder } from './support/ordering';
import { expect, test } from './support/test';
import { deskTexts, languages, resources } from './support/wording';

for (const language of languages) {
  const words = resources[language].translation;
  const { later, tip } = words.food;
  const lira = (sum: string) => `₺${language === 'tr' ? sum.replace('.', ',') : sum}`;
  const withAmount = (text: string, sum: string) => text.replace('{{amount}}', lira(sum));
  const startOf = (text: string) => text.split('{{')[0];
  const inDialog = (page: Page, name: string) =>
    page.locator('[role$=dialog]').getByRole('button', { name, exact: true });

  test(`${language}: a closed restaurant takes an order for later, with a tip, to pay by card at the door`, async ({
    server,
    open,
  }) => {
    const opensAt = (minuteOfWeek(new Date()) + 120) % MINUTES_A_DAY;
    const partner = await server.partner({ hours: everyDay(opensAt, (opensAt + 600) % MINUTES_A_DAY) });
    const [customer, driver] = [await customerAtHome(server), await server.driver()];

    await test.step('a manager switches it on, and gives a courier a terminal', async () => {
      const desk = await open(await server.agent(), { language, path: 'desk/tariff' });
      await desk.getByRole('switch', { name: words.tariff.figure.cardAtDoor }).click();
      await button(desk, words.common.save).click();
      await inDialog(desk, words.tariff.change).click();
      await expect(shown(desk, words.tariff.saved)).toBeVisible();
      await desk.goto(`desk/applications?id=${(await findFile(server.s, driver.id))!.application.id}`);
      const carries = desk.getByRole('switch', { name: deskTexts[language].agent.drivers.terminal });
      await carries.click();
      await expect(carries).toBeChecked();
    });

    const page = await open(customer, { language });
    await expect(shown(page, words.food.list.empty)).toBeVisible();
    await button(page, later.shelf).click();
    await page.getByTestId('restaurant').click();
    await page.getByTestId('dish').first().getByRole('button').last().click();
    await button(page, words.food.basket.view).click();
    await expect(button(page, words.food.checkout.place)).toBeDisabled();
    await button(page, words.food.checkout.obstacles.opensLater).click();
    await page
      .getByRole('radio', { name: /^\d\d:\d\d$/ })
      .first()
      .click();

    await button(page, tip.otherNamed).click();
    await page.getByLabel(tip.amount, { exact: true }).fill('121');
    await button(page, tip.add).click();
    await expect(shown(page, withAmount(tip.atMost, '120.00'))).toBeVisible();
    await page.getByLabel(tip.amount, { exact: true }).fill('12,5 TL');
    await button(page, tip.add).click();
    await button(page, startOf(words.payments.chip)).click();
    await page.getByRole('radio', { name: words.payments.terminal }).click();
    await expect(amount(page, `${tip.title} ${lira('12.50')}`)).toBeVisible();
    await button(page, `${later.place} ${lira('147.50')}`).click();
    const params = await trackedOrder(page);
    await expect(shown(page, startOf(later.toKitchen))).toBeVisible();
    await expect(button(page, words.food.tracking.cancel)).toBeVisible();
    const [{ code, deliverAt, kitchenAt }] = (await partner.call('GET /partner/board')).coming;

    const board = await open(partner, { language });
    await test.step('the kitchen sees what is coming, and gets it in time; a dish that is gone cancels another', async () => {
      const soup = partner.menu[1];
      const doomed = await placeOrder(customer, partner, { deliverAt, items: [{ menuItemId: soup.id, qty: 1 }] });
      await partner.call('PATCH /partner/menu/items/:id', { params: soup, body: { available: false } });
      await button(board, `${startOf(words.partner.board.coming.bar)}2`).click();
      await expect(board.getByTestId(`coming-${code}`)).toContainText('Tavuk Dürüm');
      await server.advance(Date.parse(kitchenAt!) - +server.s.clock.now());
      await expect(board.getByTestId(`order-${code}`)).toContainText(startOf(later.for));
      await expect(shown(page, words.food.tracking.headlines.placed)).toBeVisible();
      await shown(page, `#${doomed.code}`).click();
      await expect(shown(page, words.food.endReasons.sold_out)).toBeVisible();
      await expect(shown(page, startOf(words.payments.outcome.released))).toBeVisible();
    });

    await driver.call('POST /driver/online', { body: { online: true, ...near(450) } });
    const phone = await open(driver, { language, at: near(450) });
    await board.getByRole('button', { name: words.partner.board.accept, exact: true }).click();
    await expect(shown(phone, withAmount(words.driver.terminal.collect, '135.00'))).toBeVisible();
    await button(phone, words.driver.offer.accept).click();
    await expect(shown(phone, lira('135.00'))).toHaveText([lira('135.00')]);
    await button(phone, words.driver.step.toRestaurant).click();
    await expect(shown(phone, withAmount(words.driver.tip.included, '12.50'))).toBeVisible();
    for (const step of [words.driver.step.toDoor, words.driver.step.atDoor]) await button(phone, step).click();
    await expect(shown(phone, words.driver.terminal.body)).toBeVisible();
    await expect(shown(phone, lira('147.50'))).toBeVisible();

    // The card pays in one language, and is refused in the other.
    if (language === 'en') await button(phone, words.driver.terminal.paid).click();
    else {
      await button(phone, words.driver.terminal.cashInstead).click();
      await inDialog(phone, words.driver.step.cash).click();
    }
    await expect(shown(phone, withAmount(words.driver.end.earned, '27.50'))).toBeVisible();
    await expect
      .poll(() => customer.call('GET /orders/:id', { params }))
      .toMatchObject({ paymentStatus: 'paid', payment: { kind: language === 'en' ? 'terminal' : 'cash' } });
    await expectBooksToBalance(server.s);
    await phone.goto('driver/statement');
    await expect(phone.getByText(words.books.earned, { exact: true }).locator('..')).toContainText(lira('27.50'));
  });
}
