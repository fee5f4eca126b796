import { MINUTE } from '@moto/contract/policy';
import type { Locator, Page } from '@playwright/test';
import { drawDocument } from '../server/src/demo/applicant';
import { applicationUpTo, uploadDocument } from '../server/src/testing/applicants';
import { offerTo, orderUpTo, placeOrder, rideUpTo } from '../server/src/testing/journeys';
import { near } from '../server/src/testing/server';
import { follow } from './screens/links';
import { expect, test } from './support/test';

const button = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name, exact: true });
const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const inSheet = (page: Page, name: string) => button(page.getByRole('dialog'), name);

async function withReason(page: Page, action: string, reason: string, label = 'Reason') {
  await button(page, action).click();
  await inSheet(page, action).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await field(page, label).fill(reason);
  await inSheet(page, action).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

for (const [device, viewport] of Object.entries({
  desktop: { width: 1280, height: 800 },
  phone: { width: 390, height: 844 },
})) {
  test(`on a ${device}, a manager sees the city, finds a job and a restaurant, and pauses the service`, async ({
    server,
    open,
  }) => {
    const { partner, driver, customer, code: earlier } = await orderUpTo(server, 'delivered');
    await partner.call('PUT /partner/line', { body: { phone: '0216 345 67 89' } });
    const unanswered = await placeOrder(customer, partner);
    await server.advance(2 * MINUTE);
    await driver.moveTo(partner.restaurant);
    const carried = await orderUpTo(server, 'picked_up', { partner, driver });

    const desk = await open(await server.agent(), { path: 'desk/city', viewport });
    await expect(desk.getByRole('img', { name: 'Couriers here: 0 free, 1 busy' })).toBeVisible();
    await expect(button(desk, /^Order #/)).toContainText([carried.code, unanswered.code]);
    await button(desk, /^Deneme Dürüm One order is waiting/).click();
    await button(desk, 'Write or call: Restaurant').click();
    await expect(text(desk, /^No case is opened until you write/)).toBeVisible();
    expect((await partner.call('GET /tickets')).items).toEqual([]);

    await follow(desk, 'desk/city');
    await field(desk, 'Job code').fill(earlier.toLowerCase());
    await button(desk, new RegExp(`^Order #${earlier}`)).click();
    await expect(button(desk, /^Write or call/)).toHaveText([/Restaurant/]);

    await follow(desk, 'desk/find');
    await field(desk, 'Caller’s number').fill('216 345 67 89');
    await button(desk, 'Find').click();
    await expect(button(desk, 'Restaurant Deneme Dürüm')).toBeVisible();

    await test.step('a ride is offered to a courier beyond the reach of matching', async () => {
      const far = await server.driver({ at: near(7000), firstName: 'Tolga' });
      const ride = await rideUpTo(server, 'searching', { driver });
      await follow(desk, `desk/city?id=${ride.id}`);
      await button(desk, 'Offer to a courier').click();
      await button(desk, /Tolga Free/).click();
      await expect.poll(() => offerTo(far)).toMatchObject({ jobId: ride.id });
    });

    const home = await open(customer);
    await desk.goto('desk/city');
    await withReason(desk, 'Pause the service', 'Snow. Back at 18:00', 'Message');
    await expect(text(home, 'Snow. Back at 18:00')).toBeVisible();
    await button(desk, 'Resume the service').click();
    await inSheet(desk, 'Resume the service').click();
    await expect(text(home, 'Snow. Back at 18:00')).toBeHidden();

    await test.step('new agents have names, and the last manager stays', async () => {
      await follow(desk, 'desk/agents');
      await field(desk, 'Their first name').fill('Ece');
      await field(desk, 'Their mobile number').fill('0532 000 00 04');
      await button(desk, 'Add agent').click();
      await inSheet(desk, 'Add agent').click();
      await expect(button(desk, 'Remove: Ece')).toBeVisible();
      await button(desk, 'Remove: Nehir').click();
      await inSheet(desk, 'Remove').click();
      await expect(text(desk, /^The last manager can’t leave/)).toBeVisible();
    });
  });

  test(`on a ${device}, a case gets its job, reaches the driver for lost property, and closes with its reply`, async ({
    server,
    open,
  }) => {
    const { code, params: ride, customer, driver } = await rideUpTo(server, 'on_trip', { cash: true });
    await driver.call('POST /rides/:id/complete', { params: ride });
    await driver.call('POST /jobs/:id/not-paid', { params: ride });
    const [unpaid] = (await customer.call('GET /tickets')).items;
    const params = await customer.call('POST /tickets', { body: { category: 'other', text: 'I left my scarf' } });
    const desk = await open(await server.agent({ manager: false }), {
      path: `desk/escalations?id=${params.id}`,
      viewport,
    });
    const showTab = (name: RegExp) => device === 'phone' && desk.getByRole('tab', { name }).click();

    await button(desk, 'Attach a job').click();
    await desk.getByRole('radio', { name: `Ride #${code}` }).click();
    await desk.getByRole('checkbox', { name: 'It is about a lost item' }).click();
    await button(desk, 'Save').click();

    const own = await open(customer, { path: `support/tickets/${unpaid!.id}` });
    await expect(text(own, /^Cash is off/)).toBeVisible();
    await button(desk, 'Allow cash').first().click();
    await expect(button(desk, 'Allow cash')).toHaveCount(0);
    await own.reload();
    await expect(text(own, 'This was reported as unpaid.')).toBeVisible();
    await expect(text(own, /^Cash is off/)).toBeHidden();

    await showTab(/^Ride/);
    await withReason(desk, 'Bar cash', 'A forged note');
    await withReason(desk, 'Suspend customer', 'Threatened the driver');
    await withReason(desk, 'Suspend driver', 'No helmet');
    for (const reason of [/A forged note$/, /Threatened the driver$/, /No helmet$/])
      await expect(text(desk, reason).first()).toBeVisible();

    await button(desk, 'Write or call: Driver').click();
    await expect(text(desk, /Driver Emre$/)).toBeVisible();
    await field(desk, 'Write a reply').fill('Is there a scarf in your box?');
    await button(desk, 'Reply').click();
    await expect.poll(async () => (await driver.call('GET /tickets')).items).toMatchObject([{ category: 'lost_item' }]);

    await desk.goto(`desk/escalations?id=${params.id}`);
    await field(desk, 'Write a reply').fill('Emre has it');
    const writesMeanwhile = () =>
      customer.call('POST /tickets/:id/messages', { params, body: { text: 'And my gloves' } });
    await desk.route('**/desk/cases/*/close', (route) => writesMeanwhile().then(() => route.continue()), { times: 1 });
    await button(desk, 'Reply and close').click();
    await expect(text(desk, /^They have written again/)).toBeVisible();
    await expect(desk.getByRole('log').getByText('And my gloves')).toBeVisible();
    await button(desk, 'Close case').click();
    await expect
      .poll(() => customer.call('GET /tickets/:id', { params }))
      .toMatchObject({
        status: 'closed',
        messages: [{ text: 'I left my scarf' }, { text: 'Emre has it' }, { text: 'And my gloves' }],
      });
  });

  test(`on a ${device}, a renewal and a portrait are reviewed, and a plate is not approved twice`, async ({
    server,
    open,
  }) => {
    const { applicant: driver, agent, params } = await applicationUpTo(server, 'approved');
    await uploadDocument(server, driver, 'licence', 900);
    const desk = await open(agent, { path: `desk/applications?id=${params.id}`, viewport });
    async function reject(reason: string) {
      await field(desk, 'Reason, if rejected').fill(reason);
      await button(desk, 'Reject').click();
      await expect(desk.getByRole('dialog')).toHaveCount(0);
    }

    await button(desk, /^Driving licence/)
      .last()
      .click();
    await field(desk, 'Valid until').fill('1.1.9999');
    await button(desk, 'Approve').click();
    await expect(text(desk, /Check the year/)).toBeVisible();
    await button(desk, 'Reject').click();
    await expect(text(desk, 'Write the reason first.')).toBeVisible();
    await reject('Blurred');
    await button(desk, /^Portrait/).click();
    await button(desk, 'Enlarge').click();
    await expect(button(desk, 'Show it whole')).toBeVisible();
    await reject('Take the helmet off');

    const phone = await open(driver);
    await expect(button(phone, /^Valid Documents/)).toBeVisible();
    await follow(phone, 'apply');
    await expect(button(phone, /^Driving licence Until .*Approved.*Blurred$/)).toBeVisible();
    await expect(phone.getByText(/^Renew/)).toHaveCount(0);
    await button(phone, /^Portrait.*Take the helmet off$/).click();
    const chooser = phone.waitForEvent('filechooser');
    await button(phone, 'Choose photo').click();
    await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await drawDocument('identity') });
    await button(phone, 'Save').click();
    await button(desk, /^Portrait Pending/).click();
    await button(desk, 'Approve').click();
    await expect.poll(async () => (await driver.call('GET /application')).portraitReview).toBeUndefined();

    const second = await applicationUpTo(server, 'test_passed', { agent });
    await follow(desk, `desk/applications?id=${second.params.id}`);
    await button(desk, 'Decide').click();
    await button(desk, 'Approve').click();
    await expect(text(desk, /^Another working driver has this plate/)).toBeVisible();
  });
}
