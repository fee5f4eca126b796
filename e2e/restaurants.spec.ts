import type { Page } from '@playwright/test';
import { placeOrder } from '../server/src/testing/journeys';
import { near, spot } from '../server/src/testing/server';
import { follow } from './screens/links';
import { button, shown } from './support/ordering';
import { expect, test } from './support/test';

const devices = { desktop: { width: 1280, height: 800 }, phone: { width: 390, height: 844 } };
const exactly = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const inDialog = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true }).first();

async function pickPlace(desk: Page, name: string) {
  await button(desk, /Where couriers collect/).click();
  await desk.getByRole('dialog').getByRole('textbox').fill(name);
  await inDialog(desk, new RegExp(name)).click();
}

async function sendInvitation(page: Page, name: string, phone: string) {
  await field(page, 'Their name in the team').fill(name);
  await field(page, 'Their mobile number').fill(phone);
  await button(page, 'Send invitation').click();
  await expect(button(page, `Withdraw: ${name}`)).toBeVisible();
}

async function acceptInvitation(page: Page) {
  await exactly(page, 'Answer').click();
  await exactly(page, 'Join').click();
  await expect(page.getByRole('tab', { name: 'Orders' })).toBeVisible();
}

for (const [device, viewport] of Object.entries(devices)) {
  test(`on a ${device} an agent adds a restaurant, loads its menu, and edits, suspends, transfers and closes it`, async ({
    server,
    open,
  }) => {
    const [agent, owner, buyer] = [await server.agent(), await server.customer(), await server.customer()];
    const listed = async () => (await buyer.call('GET /restaurants', { query: spot })).items.map(({ name }) => name);
    const desk = await open(agent, { viewport, path: 'desk/categories' });
    await button(desk, 'Add a category').click();
    await field(desk, 'Türkçe').fill('Mantı');
    await field(desk, 'English').fill('Dumplings');
    await exactly(desk, 'Save').click();
    await expect(button(desk, 'Mantı Dumplings')).toBeVisible();

    await desk.goto('desk/restaurants');
    await button(desk, 'Add a restaurant').click();
    await field(desk, 'Restaurant name').fill('Yeni Fırın');
    await pickPlace(desk, 'Moda Caddesi');
    await desk.getByRole('radio', { name: 'Dumplings' }).click();
    await field(desk, 'Tax number').fill('532 000 0001');
    await field(desk, 'Owner’s mobile number').fill(owner.phone);
    await exactly(desk, 'Add restaurant').click();
    await expect(shown(desk, '5320000001')).toBeVisible();
    await button(desk, 'Load a menu').click();
    const [chooser] = await Promise.all([desk.waitForEvent('filechooser'), button(desk, 'Choose a file').click()]);
    await chooser.setFiles('server/src/restaurants/testing/menus/shapes/hidden.xlsx');
    await expect(shown(desk, 'the sheet “Geçen yıl”, 1 row')).toBeVisible();
    await button(desk, 'Import 1 row').click();

    const kitchen = await open(owner, { viewport });
    await acceptInvitation(kitchen);
    expect(await listed()).toEqual([]);
    await button(kitchen, 'Take orders').click();
    await expect.poll(listed).toEqual(['Yeni Fırın']);

    await exactly(desk, 'Suspend').click();
    await field(desk, 'Reason').fill('Zehirlenme şikâyeti');
    await inDialog(desk, 'Suspend').click();
    await expect(shown(kitchen, 'Suspended by the call centre').first()).toBeVisible();
    expect(await listed()).toEqual([]);
    await exactly(desk, 'Lift the suspension').click();
    await inDialog(desk, 'Lift the suspension').click();
    await button(desk, /^Commission/).click();
    await field(desk, 'This restaurant’s rate').fill('12,5');
    await inDialog(desk, 'Save').click();

    await button(desk, 'Edit details').click();
    await field(desk, 'Restaurant name').fill('Sahil Mantı');
    await pickPlace(desk, 'Caddebostan');
    await exactly(desk, 'Save').click();
    await expect(kitchen.getByRole('heading', { name: 'Sahil Mantı' })).toBeVisible();

    await button(desk, 'Transfer to a new owner').click();
    await sendInvitation(desk, 'Alıcı', buyer.phone);
    await buyer.call('POST /me/invitations/:id/accept', {
      params: (await buyer.call('GET /me/invitations')).items[0]!,
    });
    await expect(kitchen.getByLabel('Search restaurants or dishes')).toBeVisible();
    await exactly(desk, 'Close down').click();
    await field(desk, 'Reason').fill('İşi bıraktı');
    await inDialog(desk, 'Close down').click();
    await expect(exactly(desk, 'Reopen')).toBeVisible();
    await follow(desk, 'desk/restaurants');
    await desk.getByLabel('Search by name').last().fill('firin');
    await expect(shown(desk, 'Nothing matches that')).toBeVisible();
    await desk.getByLabel('Search by name').last().fill('MANTI');
    await expect(button(desk, /Sahil Mantı/)).toBeVisible();
    expect((await agent.call('GET /desk/restaurants')).items).toMatchObject([
      { status: 'closed', commissionPercent: 12.5, area: expect.stringContaining('Caddebostan') },
    ]);
  });

  test(`on a ${device} an owner takes on a branch, copies the menu, and invites and removes a cook`, async ({
    server,
    open,
  }) => {
    const [owner, cook, customer] = [await server.partner(), await server.customer(), await server.customer()];
    const body = { name: 'Şube', category: 'kebab', radiusKm: 3, ...near(900), partnerPhone: owner.phone };
    const page = await open(owner, { viewport });
    await expect(page.getByRole('heading', { name: 'Deneme Dürüm' })).toBeVisible();
    await (await server.agent()).call('POST /desk/restaurants', { body });
    await acceptInvitation(page);
    await page.getByRole('tab', { name: 'Menu' }).click();
    await button(page, 'Copy the menu from…').click();
    await inDialog(page, /^Deneme Dürüm/).click();
    await exactly(page, 'Copy').click();
    await button(page, /^Tavuk Dürüm ₺120/).click();
    await field(page, 'Price').fill('135');
    await exactly(page, 'Save').click();
    await expect(button(page, /^Tavuk Dürüm ₺135/)).toBeVisible();
    await page.reload();
    await button(page, 'Switch restaurant: Şube').click();
    await inDialog(page, /^Deneme Dürüm/).click();
    await expect(button(page, /^Tavuk Dürüm ₺120/)).toBeVisible();

    await page.getByRole('tab', { name: 'Settings' }).click();
    await exactly(page, 'Team').click();
    await button(page, 'Invite someone').click();
    await sendInvitation(page, 'Aşçı', cook.phone);

    const board = await open(cook, { viewport });
    await acceptInvitation(board);
    await placeOrder(customer, owner);
    await exactly(board, 'Accept').click();
    await board.getByRole('tab', { name: 'Menu' }).click();
    await button(board, 'Mark sold out: Ayran').click();
    await expect(shown(board, /Sold out today/)).toBeVisible();
    await expect(button(board, /^(Add a dish|Import|Ayran)/)).toHaveCount(0);

    await button(page, 'Remove: Aşçı').click();
    await exactly(page, 'Remove').click();
    await expect(board.getByLabel('Search restaurants or dishes')).toBeVisible();
  });
}
