import { policy } from '@moto/contract/policy';
import type { Page } from '@playwright/test';
import { applicationUpTo } from '../../server/src/testing/applicants';
import { door, orderUpTo, placeOrder, rideUpTo } from '../../server/src/testing/journeys';
import { near, type TestServer } from '../../server/src/testing/server';
import type { TestUser } from '../../server/src/testing/user';

export interface Stop {
  /** Its name in the feature's `screens.ts`. */
  screen: string;
  params?: Record<string, string>;
  /** Something that only its full state shows. */
  shows?: string;
  /** Runs once the screen is open, to reach a state that no link names. */
  act?: (page: Page) => Promise<unknown>;
}

export type Tours = Record<'customer' | 'driver' | 'partner' | 'agent' | 'applicant', { user: TestUser; stops: Stop[] }>;

const restaurantName = 'Tarihi Kadıköy Çarşısı Közde Dürüm ve Kebap Salonu';
const dish = 'Közlenmiş Patlıcanlı Acılı Adana Dürüm (bol yeşillikli)';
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
  const address = await customer.call('POST /addresses', { body: { ...door, label: 'Anneannemin evi' } });

  const blocked = await server.driver({ at: near(10) });
  const pastRide = await rideUpTo(server, 'completed', { customer, driver: blocked });
  await customer.call('POST /ratings', { body: { jobId: pastRide.id, stars: 1, blockDriver: true } });
  await blocked.call('POST /driver/online', { body: { online: false } });
  const ticket = await customer.call('POST /tickets', {
    body: { category: 'lost_item', jobId: pastRide.id, text: question },
  });

  const pastOrder = await orderUpTo(server, 'delivered', { customer, partner, driver });
  const order = await orderUpTo(server, 'picked_up', { customer, partner, driver, cash: true });
  await driver.moveTo(near(20));
  await server.advance(policy.jobs.doorWaitMs);
  await driver.moveTo(near(20));
  await driver.call('POST /orders/:id/unreachable', { params: order.params });
  const ride = await rideUpTo(server, 'assigned', { customer });
  await placeOrder(await server.customer(), partner);
  const application = await applicationUpTo(server, 'submitted', { agent });
  return { customer, partner, driver, agent, address, pastRide, ticket, pastOrder, order, ride, application };
}

/** Fills the server with one of everything, under long names, and lists where each role goes to see it. */
export async function prepareTours(server: TestServer): Promise<Tours> {
  const day = await aBusyDay(server);
  const { partner, order, pastOrder, pastRide, ticket, application } = day;
  const addDish = (page: Page) => page.getByTestId('dish').first().getByRole('button').last().click();
  return {
    customer: {
      user: day.customer,
      stops: [
        { screen: 'FoodTab', shows: restaurantName },
        { screen: 'DeliverHere' },
        { screen: 'Restaurant', params: { id: partner.restaurant.id }, shows: dish, act: addDish },
        { screen: 'Checkout', shows: dish },
        { screen: 'OrderTracking', params: order.params, shows: order.code },
        { screen: 'CourierView', params: order.params, shows: door.note },
        { screen: 'OrderTracking', params: pastOrder.params, shows: pastOrder.code },
        { screen: 'Feedback', params: { kind: 'order', jobId: pastOrder.id }, shows: pastOrder.code },
        { screen: 'OrderReceipt', params: pastOrder.params, shows: dish },
        { screen: 'History', shows: pastOrder.code },
        { screen: 'Privacy' },
        { screen: 'Blocks', shows: 'Emre' },
        { screen: 'Addresses', shows: day.address.label },
        { screen: 'AddressForm', params: { id: day.address.id } },
        { screen: 'PaymentMethods', shows: '4242' },
        { screen: 'RideTab' },
        { screen: 'RideRequest', params: { again: pastRide.id }, shows: '₺' },
        { screen: 'RideTracking', params: day.ride.params, shows: 'Emre' },
        { screen: 'RideReceipt', params: pastRide.params, shows: pastRide.code },
        { screen: 'Support', shows: pastRide.code },
        { screen: 'NewTicket' },
        { screen: 'Ticket', params: { id: ticket.id }, shows: question },
        { screen: 'Profile' },
        { screen: 'DemoPosition' },
      ],
    },
    driver: {
      user: day.driver,
      stops: [
        { screen: 'ActiveJob', params: { kind: 'order', id: order.id }, shows: door.note },
        { screen: 'DriverHome', shows: '₺' },
        { screen: 'PastJobs', shows: pastOrder.code },
      ],
    },
    partner: {
      user: partner,
      stops: [
        { screen: 'PartnerHome', shows: dish },
        { screen: 'PartnerMenu', shows: dish },
        { screen: 'PartnerDish', params: { id: partner.menu[0]!.id } },
        { screen: 'PartnerNewDish' },
        { screen: 'PartnerImport' },
        { screen: 'PartnerHistory', shows: pastOrder.code },
        { screen: 'PartnerSettings' },
        { screen: 'PartnerHours' },
      ],
    },
    agent: {
      user: day.agent,
      stops: [
        { screen: 'AgentHome' },
        { screen: 'Escalations', params: { id: ticket.id }, shows: question },
        { screen: 'StuckJobs', params: order.params, shows: order.code },
        { screen: 'Applications', params: application.params, shows: 'Baran' },
        { screen: 'FindAccount' },
        { screen: 'AddRestaurant' },
        { screen: 'AddAgent' },
      ],
    },
    applicant: { user: application.applicant, stops: [{ screen: 'Application' }] },
  };
}
