import { policy, SECOND } from '@moto/contract/policy';
import { expect, type Page } from '@playwright/test';
import { applicationUpTo } from '../../server/src/testing/applicants';
import { door, orderUpTo, placeOrder, rideUpTo } from '../../server/src/testing/journeys';
import { join } from '../../server/src/testing/members';
import { near, type TestServer } from '../../server/src/testing/server';
import type { TestUser } from '../../server/src/testing/user';
import { watchDialling } from '../support/browser';
import { button } from '../support/ordering';

/** Turns a button's English name into the language on show. */
export type Say = (name: string | RegExp) => string | RegExp;

export interface Stop {
  /** Its name in the feature's `screens.ts`. */
  screen: string;
  params?: Record<string, string>;
  /** Something that only its full state shows. */
  shows: string;
  /** Runs once the screen is open, to reach a state that no link names. */
  act?: (page: Page, say: Say) => Promise<unknown>;
  /** Buttons that each open a sheet or a dialog, which is checked too. Each gets a double tap. */
  opens?: (string | RegExp)[];
  /** The native tour runs no `act`, so it skips a stop that needs an earlier one's. */
  browserOnly?: boolean;
}

export const roles = ['customer', 'driver', 'partner', 'agent', 'applicant'] as const;
export type Role = (typeof roles)[number];
type Tours = Record<Role, { user: TestUser; stops: Stop[] }>;

const restaurantName = 'Tarihi Kadıköy Çarşısı Közde Dürüm ve Kebap Salonu';
const dish = 'Közlenmiş Patlıcanlı Acılı Adana Dürüm (bol yeşillikli)';
const message = 'Zil bozuk, bahçe kapısından girip resepsiyona bırakabilir misiniz?';
const cook = 'Muhammed Mustafa Usta';
const question = 'Atkımı sepette unuttum';

async function aBusyDay(server: TestServer) {
  const customer = await server.customer({ firstName: 'Gülşah Nurbanu' });
  const partner = await server.partner({
    name: restaurantName,
    menu: [
      { section: 'Dürümler', name: dish, priceKurus: 124_550, art: 'burrito', allergens: ['gluten'] },
      { section: 'Çorbalar', name: 'Mercimek Çorbası', priceKurus: 8550, art: 'pot-of-food' },
    ],
  });
  const driver = await server.driver({ at: near(900), firstName: 'Abdurrahman' });
  const agent = await server.agent();
  const branch = await server.partner({ name: `${restaurantName} Yeldeğirmeni`, ...near(6000) });
  await join(branch, partner, 'owner');
  await join(partner, await server.signIn(), 'staff', cook);
  await partner.call('POST /partner/invitations', {
    query: { restaurantId: partner.restaurant.id },
    body: { phone: customer.phone, name: 'Akşam vardiyası', role: 'staff' },
  });
  const address = await customer.call('POST /addresses', { body: { ...door, label: 'Anneannemin evi' } });

  const blocked = await server.driver({ at: near(10) });
  const pastRide = await rideUpTo(server, 'completed', { customer, driver: blocked });
  await customer.call('POST /ratings', { body: { jobId: pastRide.id, stars: 1, blockDriver: true } });
  await blocked.call('POST /driver/online', { body: { online: false } });
  const ticket = await customer.call('POST /tickets', {
    body: { category: 'lost_item', jobId: pastRide.id, text: question },
  });

  await agent.call('POST /desk/tariff', { body: { commissionPercent: 12.5, cardAtDoor: true } });
  const items = partner.menu.map(({ id }) => ({ menuItemId: id, qty: 2 }));
  const faultyOrder = await orderUpTo(server, 'delivered', {
    customer,
    partner,
    driver,
    cash: true,
    checkout: { items },
  });
  const lines = [{ index: 1, qty: 1, fault: 'missing' as const }];
  const complaint = await customer.call('POST /orders/:id/complaint', { params: faultyOrder.params, body: { lines } });
  const pastOrder = await orderUpTo(server, 'delivered', { customer, partner, driver });
  const order = await orderUpTo(server, 'picked_up', { customer, partner, driver, cash: true });
  await driver.moveTo(near(20));
  await server.advance(policy.jobs.doorWaitMs);
  await driver.moveTo(near(20));
  await driver.call('POST /orders/:id/unreachable', { params: order.params });
  const { params } = order;
  await driver.call('POST /jobs/:id/messages', { params, body: { reply: 'im_downstairs' } });
  for (const to of ['driver', 'restaurant'] as const)
    await customer.call('POST /jobs/:id/messages', { params, body: { text: message, to } });
  await agent.call('GET /desk/jobs/:id/door', { params });
  await server.signIn(customer.phone);
  const ride = await rideUpTo(server, 'assigned', { customer });
  // A silent driver loses the ride, and a slow machine would get to its screen too late.
  const riding = setInterval(() => void ride.driver.moveTo(near(1000)).catch(() => undefined), 20 * SECOND);
  server.app.http.server.once('close', () => clearInterval(riding));
  await placeOrder(await server.customer(), partner);
  const slots = await customer.call('GET /restaurants/:id/slots', { params: partner.restaurant, query: near(0) });
  const forLater = await placeOrder(customer, partner, { deliverAt: slots.items.at(-1)!.deliverAt, tipKurus: 2000 });
  const refund = { remedy: 'refund', lines, borneBy: 'restaurant' } as const;
  await agent.call('POST /desk/jobs/:id/remedy', { params: faultyOrder.params, body: refund });
  const [account] = (await agent.call('GET /desk/ledger/accounts', { query: { kind: 'driver' } })).items;
  const money = { faultyOrder, complaint: { id: complaint.id }, account: { id: account!.id } };
  const application = await applicationUpTo(server, 'submitted', { agent });
  return {
    customer,
    partner,
    driver,
    agent,
    address,
    pastRide,
    ticket,
    pastOrder,
    order,
    forLater,
    ride,
    application,
    money,
  };
}

/** Fills the server with one of everything, under long names, and lists where each role goes to see it. */
export async function prepareTours(server: TestServer): Promise<Tours> {
  const day = await aBusyDay(server);
  const { partner, order, pastOrder, pastRide, ticket, application, money } = day;
  const restaurant = { id: partner.restaurant.id };
  const addDish = (page: Page) => page.getByTestId('dish').first().getByRole('button').last().click();
  const tickFirstLine = (page: Page) => page.getByRole('checkbox').first().click();
  const openDrawer = async (page: Page, say: Say) => {
    await button(page, say('Open menu')).click();
    await button(page, say('Sign out')).click({ trial: true });
  };
  const getAnOffer = async (page: Page, say: Say) => {
    await day.driver.call('POST /orders/:id/deliver', { params: order.params });
    await day.driver.call('POST /jobs/:id/cash-collected', { params: order.params });
    await rideUpTo(server, 'searching', { driver: day.driver });
    await expect(button(page, say('Decline'))).toBeVisible();
  };
  return {
    // First, while its new order still waits for an answer.
    partner: {
      user: partner,
      stops: [
        { screen: 'PartnerHome', shows: dish, opens: [/^More for #/, /^For later: /, /^Switch restaurant/] },
        { screen: 'PartnerMenu', shows: dish, opens: ['Copy the menu from…'] },
        { screen: 'PartnerDish', params: { id: partner.menu[0]!.id }, shows: 'Price', opens: ['Delete dish'] },
        { screen: 'PartnerNewDish', shows: 'Price' },
        { screen: 'PartnerImport', shows: 'CSV' },
        { screen: 'PartnerHistory', shows: pastOrder.code },
        { screen: 'PartnerOrder', params: money.faultyOrder.params, shows: 'Commission given back' },
        { screen: 'PartnerStatement', shows: pastOrder.code, opens: ['Export'] },
        { screen: 'Chat', params: order.params, shows: message, opens: ['We’re out of…'] },
        { screen: 'PartnerSettings', shows: '3.0 km', opens: ['Leave this restaurant'] },
        { screen: 'PartnerTeam', shows: cook, opens: ['Invite someone'] },
        { screen: 'PartnerHours', shows: 'Save' },
      ],
    },
    customer: {
      user: day.customer,
      stops: [
        { screen: 'FoodTab', shows: restaurantName },
        { screen: 'DeliverHere', shows: 'Moda Caddesi', opens: ['Search for an address'] },
        {
          screen: 'Restaurant',
          params: { id: partner.restaurant.id },
          shows: dish,
          act: addDish,
          opens: ['Address and hours', 'My allergens'],
        },
        {
          screen: 'Checkout',
          shows: dish,
          opens: [/1 × ₺/, 'Change address', 'Delivery time', /^Payment: /, 'Other tip', 'Empty the basket'],
        },
        { screen: 'OrderTracking', params: { id: day.forLater.id }, shows: 'Goes to the kitchen' },
        {
          screen: 'OrderTracking',
          params: order.params,
          shows: 'at the door and can’t reach you',
          opens: [/^Show order code/, 'Edit door details'],
        },
        { screen: 'Chat', params: order.params, shows: message },
        { screen: 'CourierView', params: order.params, shows: door.note },
        { screen: 'OrderTracking', params: pastOrder.params, shows: pastOrder.code },
        { screen: 'Feedback', params: { kind: 'order', jobId: pastOrder.id }, shows: pastOrder.code },
        { screen: 'OrderReceipt', params: pastOrder.params, shows: dish, act: watchDialling, opens: ['Call courier'] },
        {
          screen: 'OrderReceipt',
          params: money.faultyOrder.params,
          shows: 'added to your credit',
          opens: ['Pre-contract information'],
        },
        { screen: 'Complaint', params: pastOrder.params, shows: dish, act: tickFirstLine },
        { screen: 'Ticket', params: money.complaint, shows: 'added to your credit' },
        { screen: 'History', shows: pastOrder.code },
        { screen: 'Privacy', shows: 'The call centre', opens: ['Delete my account', 'Privacy notice'] },
        { screen: 'Looks', shows: 'An agent saw your address' },
        { screen: 'Blocks', shows: 'Emre', opens: ['Unblock'] },
        { screen: 'Addresses', shows: day.address.label, opens: ['Delete'] },
        { screen: 'AddressForm', params: { id: day.address.id }, shows: 'Save address' },
        { screen: 'PaymentMethods', shows: '4242', opens: ['Delete'] },
        { screen: 'RideTab', shows: 'Ride in progress' },
        { screen: 'RideRequest', params: { again: pastRide.id }, shows: '₺' },
        { screen: 'RideTracking', params: day.ride.params, shows: 'Emre', opens: ['Cancel ride'] },
        { screen: 'RideReceipt', params: pastRide.params, shows: pastRide.code },
        { screen: 'Support', shows: pastRide.code },
        { screen: 'NewTicket', shows: 'Lost item' },
        { screen: 'Ticket', params: { id: ticket.id }, shows: question },
        { screen: 'Profile', shows: 'First name', opens: ['Sign out on all devices'] },
        { screen: 'Devices', shows: 'This device', opens: ['Sign out the others'] },
        { screen: 'ChangeNumber', shows: 'Lost your old number?' },
        { screen: 'Invitations', shows: 'Staff work the Orders board' },
        { screen: 'DemoPosition', shows: 'Moda Caddesi' },
      ],
    },
    agent: {
      user: day.agent,
      stops: [
        { screen: 'AgentHome', shows: 'Escalations' },
        { screen: 'City', shows: 'Couriers busy', opens: ['Pause the service'] },
        { screen: 'Escalations', params: { id: ticket.id }, shows: question },
        {
          screen: 'StuckJobs',
          params: order.params,
          shows: order.code,
          opens: ['Show messages', 'Cancel job', 'Suspend driver'],
        },
        { screen: 'Applications', params: application.params, shows: 'Baran' },
        { screen: 'Escalations', params: money.complaint, shows: '₺85.50 refunded' },
        { screen: 'StuckJobs', params: money.faultyOrder.params, shows: money.faultyOrder.code, opens: ['Refund'] },
        { screen: 'Books', shows: 'Sales by day', opens: ['Export'] },
        { screen: 'Balances', shows: restaurantName },
        { screen: 'LedgerAccount', params: money.account, shows: pastOrder.code, opens: ['Record a hand-in'] },
        { screen: 'Tariff', shows: 'Earlier changes' },
        { screen: 'LegalTexts', shows: 'An outline that needs a lawyer', opens: ['Terms of use'] },
        { screen: 'FindAccount', shows: 'Caller’s number' },
        { screen: 'DeskRestaurants', shows: restaurantName },
        {
          screen: 'DeskRestaurants',
          params: restaurant,
          shows: cook,
          opens: ['Transfer to a new owner', 'Close down'],
        },
        { screen: 'AddRestaurant', shows: 'Restaurant name' },
        { screen: 'EditRestaurant', params: restaurant, shows: 'Restaurant name' },
        { screen: 'LoadMenu', params: restaurant, shows: 'CSV' },
        { screen: 'Categories', shows: 'Ev yemeği', opens: ['Add a category'] },
        { screen: 'Agents', shows: 'Their mobile number' },
        { screen: 'AgentRecord', shows: 'Opened a job' },
        { screen: 'AgentHome', shows: 'Escalations', act: openDrawer },
      ],
    },
    // After the agent, whose queue holds the order that this driver goes on to finish.
    driver: {
      user: day.driver,
      stops: [
        { screen: 'ActiveJob', params: { kind: 'order', id: order.id }, shows: door.note },
        { screen: 'Chat', params: order.params, shows: message },
        { screen: 'DriverHome', shows: '₺' },
        { screen: 'DriverStatement', shows: pastOrder.code },
        { screen: 'PastJobs', shows: pastOrder.code, act: getAnOffer },
      ],
    },
    applicant: { user: application.applicant, stops: [{ screen: 'Application', shows: 'Submitted' }] },
  };
}
