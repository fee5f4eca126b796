import type { Seller } from '@moto/contract/legal';
import { and, eq } from 'drizzle-orm';
import { jobs } from '../../jobs/tables';
import { orders } from '../../orders/tables';
import type { Host } from '../../platform/host';
import type { Platform } from '../../platform/platform';
import { orNotFound, Problem } from '../../platform/problem';
import { statusOf } from '../../restaurants/opening';
import { restaurantById } from '../../restaurants/restaurants';
import type { RestaurantRow } from '../../restaurants/tables';
import { legalDetailsOf } from '../../restaurants/views';
import { legalText, publishText, versionsInForce } from './texts';

const COMPANY_TAX_NUMBER_DIGITS = 10;

function sellerView(s: Platform, restaurant: RestaurantRow): Seller {
  const { legalName, taxNumber, address } = legalDetailsOf(s, restaurant);
  return {
    name: restaurant.name,
    legalName,
    address,
    taxNumber: taxNumber.length === COMPANY_TAX_NUMBER_DIGITS ? taxNumber : '',
  };
}

export function registerLegal({ api }: Host, s: Platform): void {
  api.route('GET /legal', () => versionsInForce(s));
  api.route('GET /legal/:kind', ({ params, query }) => legalText(s, params.kind, query.version));
  api.route('POST /desk/legal/:kind', ({ caller, params, body }) => publishText(s, caller.id, params.kind, body));

  api.route('GET /restaurants/:id/seller', async ({ params }) => {
    const restaurant = await restaurantById(s, params.id);
    if (statusOf(restaurant) !== 'listed') throw new Problem('not_found');
    return sellerView(s, restaurant);
  });
  api.route('GET /orders/:id/precontract', async ({ caller, params }) => {
    const [row] = await s.db
      .select({ order: orders, placedAt: jobs.createdAt })
      .from(orders)
      .innerJoin(jobs, eq(jobs.id, orders.id))
      .where(and(eq(jobs.id, params.id), eq(jobs.customerId, caller.id)));
    const { order, placedAt } = orNotFound(row);
    // Checkout stores the version unchecked, to save a round trip, so one that did not exist yet is capped here.
    const { precontract } = await versionsInForce(s, placedAt);
    return {
      version: Math.min(order.precontractVersion ?? precontract, precontract),
      seller: sellerView(s, { ...(await restaurantById(s, order.restaurantId)), legalDetails: order.seller }),
    };
  });
}
