import type { RestaurantOrder } from '@moto/contract/orders';
import type { OwnRestaurant } from '@moto/contract/partner';
import { KADIKOY } from './phone';
import { uuid } from './renderApp';

export const restaurant: OwnRestaurant = {
  ...{ id: uuid(10), name: 'Deneme Dürüm', category: 'kebab', area: 'Caferağa', ...KADIKOY, radiusKm: 3 },
  ...{ art: 'burrito', photoUrl: null, coverArt: [], preparationMinutes: 15, hasLine: false, status: 'listed' },
  ...{ open: true, opensAt: null, switchedOn: true, pausedUntil: null, away: false },
  hours: [{ day: 0, from: 600, to: 120 }],
};

const line = { menuItemId: uuid(11), nameSnapshot: 'Tavuk Dürüm', unitPriceKurus: 12_000, qty: 1 };

export const placed: RestaurantOrder = {
  ...{ id: uuid(12), code: 'K7M4', version: 1, kind: 'order', audience: 'restaurant', status: 'placed', calls: [] },
  ...{ createdAt: new Date().toISOString(), answerBy: new Date(Date.now() + 300_000).toISOString() },
  ...{ acceptedAt: null, foodDueAt: null, readyAt: null, endedAt: null, endReason: null, delayMinutes: 0 },
  ...{ subtotalKurus: 12_000, deliveryFeeKurus: 1500, totalKurus: 13_500, note: '', noCutlery: true },
  ...{ restaurantId: restaurant.id, courierMinutes: null, needsAcknowledgement: false, refunds: [] },
  items: [{ ...line, options: [], note: '', removed: false }],
};

export const boardOf = (...orders: RestaurantOrder[]) => ({
  orders,
  coming: [],
  noCourier: false,
  today: { delivered: 0, salesKurus: 0, lost: 0 },
});
