import { expect, test } from 'vitest';
import { ALL_PAGES_LIMIT } from '../platform/paging';
import { uploadDocument } from '../testing/applicants';
import { door, orderUpTo, placeOrder, rideUpTo } from '../testing/journeys';
import { startServer } from '../testing/server';

test('each side of a job exports what they gave and what their own screens show', async () => {
  const server = await startServer();
  const { id, customer, driver, partner } = await orderUpTo(server, 'delivered');
  await customer.call('POST /addresses', { body: { ...door, label: 'Ev' } });
  await customer.call('PUT /favourites/:id', { params: { id: partner.restaurant.id } });
  await customer.call('POST /tickets', { body: { category: 'other', text: 'Merhaba' } });
  await uploadDocument(server, driver, 'licence');
  const ride = await rideUpTo(server, 'on_trip', { customer, driver });
  await customer.call('POST /ratings', { body: { jobId: id, stars: 3, comment: 'Soğuktu', blockDriver: true } });

  const customers = await customer.call('GET /me/export');
  expect(customers).toMatchObject({
    account: { id: customer.id, firstName: 'Defne' },
    addresses: [{ label: 'Ev', note: door.note }],
    paymentMethods: [{ kind: 'cash' }, { last4: '4242' }, { last4: '0002' }],
    favouriteRestaurants: [partner.restaurant.name],
    orders: [{ id, address: { flat: door.flat } }],
    ratingsGiven: [{ stars: 3, comment: 'Soğuktu' }],
    blocks: [{ id }],
    tickets: [{ messages: [{ text: 'Merhaba' }] }],
    driving: null,
    restaurant: null,
  });
  expect(customers.rides.map((each) => [each.id, each.driver])).toEqual([[ride.id, { firstName: 'Emre' }]]);

  expect(await driver.call('GET /me/export')).toMatchObject({
    orders: [],
    ratingsGiven: [],
    blocks: [],
    driving: {
      application: { plate: '34 MTO 218' },
      photos: [{ of: 'portrait' }, { dataUrl: expect.stringMatching(/^data:image\/webp;base64,UklGR/) }],
      pastJobs: [{ id, door: null }],
    },
  });
  expect((await partner.call('GET /me/export')).restaurant).toMatchObject({
    menu: partner.menu.map(({ name }) => ({ name })),
    orders: [{ id, audience: 'restaurant' }],
  });
});

test('a history longer than a page is exported whole', async () => {
  const server = await startServer();
  const [customer, partner] = [await server.customer(), await server.partner()];
  const placed: string[] = [];
  while (placed.length <= ALL_PAGES_LIMIT) {
    const { id } = await placeOrder(customer, partner);
    await customer.call('POST /orders/:id/cancel', { params: { id } });
    placed.unshift(id);
  }
  expect((await customer.call('GET /me/export')).orders.map(({ id }) => id)).toEqual(placed);
});
