import type { RouteSpec } from '@moto/contract/route';
import { routes, type Route } from '@moto/contract/routes';
import sharp from 'sharp';
import { z } from 'zod';
import { testCards } from '../../payments/sandbox/gateway';
import { checkoutBody, rideEnds } from '../../testing/journeys';
import { spot } from '../../testing/server';
import type { Cast, Person } from './cast';

type Schema = z.core.JSONSchema.JSONSchema;
type Part = 'params' | 'query' | 'body';
export type Request = Partial<Record<Part, any>> & { file?: File };

const parts: Part[] = ['params', 'query', 'body'];
const blank = { width: 8, height: 8, channels: 3, background: 'white' } as const;
const photo = new File([new Uint8Array(await sharp({ create: blank }).png().toBuffer())], 'photo.png');

/** Values by field name, where a schema does not say enough to make a good one. */
const fieldSamples: Record<string, unknown> = {
  ...spot,
  ...rideEnds,
  phone: '0534 000 00 01',
  partnerPhone: '0534 000 00 02',
  from: `${spot.lat},${spot.lng}`,
  to: `${rideEnds.dropLat},${rideEnds.dropLng}`,
  category: 'kebab',
  plate: '34 ABC 123',
  date: '2027-06-01',
  time: '14:30',
  returnUrl: 'http://127.0.0.1/app/',
};

export const asCsv = { query: { format: 'csv' } };

const branchRoutes = (Object.keys(routes) as Route[]).filter((route) => / \/partner\/|^GET \/orders$/.test(route));

/** What a route needs beyond that, to get past its first checks. */
export function routeSamples(cast: Cast, caller?: Person): Partial<Record<Route, Request>> {
  const customer = caller === cast.otherCustomer ? cast.otherCustomer : cast.customer;
  const samples: Partial<Record<Route, Request>> = {
    'POST /orders': { body: checkoutBody(customer, cast.otherPartner, { addressId: customer.address.id }) },
    'POST /payment-methods': { body: { cardToken: testCards.working.token } },
    'POST /jobs/:id/messages': { body: { text: 'Deneme' } },
    'POST /desk/tariff': { body: { commissionPercent: 0 } },
    // A workbook is compressed, which would hide a marker from the search.
    'GET /partner/statement/export': asCsv,
    'GET /driver/statement/export': asCsv,
    'GET /desk/ledger/balances/export': asCsv,
    'GET /desk/ledger/accounts/:id/statement/export': asCsv,
    'POST /ratings': { body: { stars: 1 } },
    'POST /partner/menu/import': { file: new File(['name,price\nAyran,30\n'], 'menu.csv') },
    'POST /desk/accounts/find': { body: { phone: cast.customer.phone } },
    'POST /desk/accounts/allow-cash': { body: { phone: cast.courier.phone } },
  };
  if (caller !== cast.partner) return samples;
  // The partner has two branches, so must name one.
  const restaurantId = cast.partner.restaurant.id;
  for (const route of branchRoutes)
    samples[route] = { ...samples[route], query: { ...samples[route]?.query, restaurantId } };
  return samples;
}

/** Ids that are anyone's to use. */
const publicIds = ['body.restaurantId'];

function sampleOf(schema: Schema, name = ''): unknown {
  if (schema.enum ?? schema.const) return schema.enum?.[0] ?? schema.const;
  if (name in fieldSamples) return fieldSamples[name];
  const choice = (schema.anyOf ?? schema.oneOf)?.at(-1);
  if (choice) return sampleOf(choice);
  if (schema.format === 'uuid') return crypto.randomUUID();
  if (schema.type === 'string') return 'Deneme';
  if (schema.type === 'boolean') return true;
  if (schema.type === 'array')
    return Array.from({ length: schema.minItems ?? 0 }, () => sampleOf(schema.items as Schema));
  if (schema.type !== 'object') return Math.max(1, Math.ceil(schema.minimum ?? 0));
  return Object.fromEntries(
    (schema.required ?? []).map((key) => [key, sampleOf(schema.properties![key] as Schema, key)]),
  );
}

/** A valid request to a route, made from its schemas, and one more for each field of it that takes an id. */
export function requestsTo(route: Route) {
  const spec: RouteSpec = routes[route];
  const schemas = parts.flatMap((part) =>
    spec[part] ? [{ part, schema: z.toJSONSchema(spec[part], { io: 'input', unrepresentable: 'any' }) }] : [],
  );

  function sample(given: Request = {}) {
    const request: Request = { file: given.file ?? (spec.uploadBytes ? photo : undefined) };
    for (const { part, schema } of schemas) {
      request[part] = { ...(sampleOf(schema) as object), ...given[part] };
      const { error } = spec[part]!.safeParse(request[part]);
      if (error) {
        throw new Error(
          `The privacy sweep cannot make a request to ${route}:\n${z.prettifyError(error)}\n` +
            'Add to `fieldSamples` or `routeSamples` in server/src/privacy/testing/requests.ts.',
        );
      }
    }
    return request;
  }

  const slots = schemas.flatMap(({ part, schema }) =>
    (Object.entries(schema.properties ?? {}) as [string, Schema][]).flatMap(([name, field]) => {
      const isList = (field.items as Schema | undefined)?.format === 'uuid';
      if (!(isList || field.format === 'uuid' || name === 'cursor') || publicIds.includes(`${part}.${name}`)) return [];
      const fill = (request: Request, id: string): Request => ({
        ...request,
        [part]: { ...request[part], [name]: isList ? [id] : id },
      });
      return [{ name, fill, required: schema.required?.includes(name) ?? false }];
    }),
  );
  return { sample, slots };
}
