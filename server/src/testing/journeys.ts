import { defaultTariff } from '@moto/contract/default-tariff';
import { priceBasket } from '@moto/contract/pricing';
import type { RequestOf } from '@moto/contract/routes';
import { near, spot, type Courier, type Customer, type Partner, type TestServer } from './server';

type Checkout = RequestOf<'POST /orders'>['body'];

export const door = {
  text: 'Moda Caddesi, Caferağa',
  ...spot,
  building: '14',
  floor: '3',
  flat: '7',
  note: 'Yeşil kapı',
};

/** Two of the first dish, by card, to a pin on the spot, with the right total. */
export function checkoutBody(customer: Customer, partner: Partner, changes: Partial<Checkout> = {}): Checkout {
  const items = changes.items ?? [{ menuItemId: partner.menu[0]!.id, qty: 2 }];
  const { totalKurus } = priceBasket(
    partner.menu,
    items.map((line) => ({ optionIds: [], note: '', ...line })),
    defaultTariff,
  );
  const where = changes.addressId ? {} : { address: door };
  return {
    restaurantId: partner.restaurant.id,
    paymentMethodId: customer.cardId,
    ...where,
    items,
    totalKurus: totalKurus + (changes.tipKurus ?? 0),
    ...changes,
  };
}

export function placeOrder(customer: Customer, partner: Partner, changes: Partial<Checkout> = {}) {
  return customer.call('POST /orders', { body: checkoutBody(customer, partner, changes) });
}

export async function offerTo(driver: Courier) {
  return (await driver.call('GET /driver/me')).offer;
}

export async function takeOffer(server: TestServer, driver: Courier) {
  await server.advance();
  // On a live server, the worker may have the offer in hand a moment longer.
  for (let tries = 0; tries < 200; tries++) {
    const offer = await offerTo(driver);
    if (offer) return driver.call('POST /driver/offers/:id/accept', { params: { id: offer.id } });
    await server.advance();
  }
  throw new Error('The driver was offered nothing');
}

const orderStages = ['placed', 'accepted', 'assigned', 'picked_up', 'delivered'] as const;

/** Plays an order up to a stage, making whichever of the three people are not given. */
export async function orderUpTo(
  server: TestServer,
  stage: (typeof orderStages)[number],
  given: {
    customer?: Customer;
    partner?: Partner;
    driver?: Courier;
    cash?: boolean;
    checkout?: Partial<Checkout>;
  } = {},
) {
  const customer = given.customer ?? (await server.customer());
  const partner = given.partner ?? (await server.partner());
  const driver = given.driver ?? (await server.driver({ at: near(900) }));
  const paymentMethodId = given.cash ? customer.cashId : customer.cardId;
  const { id, code, address } = await placeOrder(customer, partner, { paymentMethodId, ...given.checkout });
  const params = { id };
  const steps = [
    () => partner.call('POST /orders/:id/accept', { params }),
    () => takeOffer(server, driver),
    () => driver.call('POST /orders/:id/pickup', { params }),
    async () => {
      await driver.moveTo({ lat: address.lat, lng: address.lng });
      await driver.call('POST /orders/:id/deliver', { params });
      if (given.cash) await driver.call('POST /jobs/:id/cash-collected', { params });
      await server.advance();
    },
  ];
  for (const step of steps.slice(0, orderStages.indexOf(stage))) await step();
  return { id, code, params, customer, partner, driver };
}

/** One courier accepts three orders from one kitchen, whose doors lie 900 m apart on a line. The second pays cash. */
export async function runOfThree(server: TestServer, given: { partner?: Partner; driver?: Courier } = {}) {
  const partner = given.partner ?? (await server.partner());
  const driver = given.driver ?? (await server.driver({ at: near(1000) }));
  const orders = [];
  for (const [index, northM] of [-300, -1200, -2100].entries()) {
    const address = { ...door, ...near(northM), flat: String(index + 1) };
    const order = await orderUpTo(server, 'assigned', { partner, driver, cash: index === 1, checkout: { address } });
    orders.push({ ...order, at: near(northM) });
  }
  return { partner, driver, orders };
}

export const destination = near(500, 3000);
export const rideEnds = {
  pickupLat: spot.lat,
  pickupLng: spot.lng,
  dropLat: destination.lat,
  dropLng: destination.lng,
};

const rideStages = ['searching', 'assigned', 'arrived', 'on_trip', 'completed'] as const;

/** Plays a ride from the spot up to a stage. */
export async function rideUpTo(
  server: TestServer,
  stage: (typeof rideStages)[number],
  given: { customer?: Customer; driver?: Courier; cash?: boolean } = {},
) {
  const customer = given.customer ?? (await server.customer());
  const driver = given.driver ?? (await server.driver({ at: near(1000) }));
  const paymentMethodId = given.cash ? customer.cashId : customer.cardId;
  const { id, code, fareKurus } = await customer.call('POST /rides', { body: { ...rideEnds, paymentMethodId } });
  const params = { id };
  const steps = [
    () => takeOffer(server, driver),
    async () => {
      await driver.moveTo(spot);
      await driver.call('POST /rides/:id/arrive', { params });
    },
    () => driver.call('POST /rides/:id/start', { params }),
    async () => {
      await driver.moveTo(destination);
      await driver.call('POST /rides/:id/complete', { params });
      if (given.cash) await driver.call('POST /jobs/:id/cash-collected', { params });
      await server.advance();
    },
  ];
  for (const step of steps.slice(0, rideStages.indexOf(stage))) await step();
  return { id, code, fareKurus, params, customer, driver };
}
