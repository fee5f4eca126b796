import { updateRestaurant } from '../server/src/restaurants/restaurants';
import { popularDishes } from '../server/src/restaurants/tables';
import { near } from '../server/src/testing/server';
import { button, customerAtHome, shown } from './support/ordering';
import { expect, test } from './support/test';
import { languages, textsIn } from './support/wording';

for (const language of languages) {
  test(`a customer sorts by rating, opens a dish from a search, reads the hours and hides their allergens (${language})`, async ({
    server,
    open,
  }) => {
    const t = textsIn(language);
    await server.partner({ name: 'Yakın Büfe', ...near(200) });
    const { restaurant, menu } = await server.partner({
      name: 'Şükrü Usta',
      hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, from: 300, to: 300 })),
      menu: [
        { section: 'Börekler', name: 'Su Böreği', priceKurus: 9000, allergens: ['gluten', 'milk'] },
        { section: 'Çorbalar', name: 'Günün Çorbası', priceKurus: 7000 },
        { section: 'Tatlılar', name: 'Sütlaç', priceKurus: 8000, allergens: ['milk'] },
      ],
    });
    const legalDetails = server.s.cipher.seal({ legalName: 'Şükrü Gıda Ltd.', taxNumber: '', address: 'Çarşı Sk. 3' });
    await updateRestaurant(server.s, restaurant.id, { ratingAvg: 4.7, legalDetails });
    await server.s.db
      .insert(popularDishes)
      .values({ restaurantId: restaurant.id, menuItemIds: [menu[2]!.id, menu[0]!.id] });
    const page = await open(await customerAtHome(server), { language });
    const first = page.getByTestId('restaurant').first();
    await expect(first).toContainText('Yakın Büfe');
    await button(page, t('food.list.sortBy')).click();
    await page.getByRole('radio', { name: t('food.list.sorts.rating') }).click();
    await expect(first).toContainText(/Şükrü Usta.*4[.,]7/);

    await page.getByPlaceholder(t('food.list.search')).fill('sutlac');
    await button(page, /Sütlaç ₺80/).click();
    await expect(page.getByRole('heading', { name: 'Sütlaç' })).toBeVisible();
    await button(page, t('common.close')).last().click();
    const [dishes, popular] = [page.getByTestId('dish'), page.getByTestId('most-ordered')];
    await expect(popular).toContainText(/Sütlaç.*Su Böreği/);

    await button(page, t('food.about.title')).click();
    await expect(
      page.getByRole('group', { name: `${t('partner.days.sunday')} 05:00–05:00`, exact: true }),
    ).toBeVisible();
    for (const text of ['Şükrü Gıda Ltd.', 'Çarşı Sk. 3']) await expect(shown(page, text)).toBeVisible();
    await button(page, t('common.close')).last().click();

    const sent: string[] = [];
    page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
    await button(page, t('food.avoid.title')).click();
    await page.getByRole('checkbox', { name: 'Gluten' }).click();
    await button(page, t('common.done')).click();
    await page.goto(`restaurants/${restaurant.id}`);
    await expect(dishes).toHaveText([/Sütlaç/]);
    await expect(popular).not.toContainText('Su Böreği');
    await page.getByRole('button', { name: t('food.avoid.showThem'), exact: true }).click();
    await expect(dishes.filter({ hasText: 'Su Böreği' })).toContainText(t('food.avoid.contains', { names: 'Gluten' }));
    await expect(dishes.filter({ hasText: 'Günün Çorbası' })).toContainText(t('food.avoid.undeclared'));
    await dishes.filter({ hasText: 'Su Böreği' }).getByRole('button').last().click();
    await button(page, t('food.basket.view')).click();
    await expect(page.getByTestId('basket-line')).toContainText(t('food.avoid.contains', { names: 'Gluten' }));
    expect(sent.join()).not.toMatch(/gluten/i);
  });
}
