import { addressOf } from '@moto/contract/address-of';
import { routes, type Route } from '@moto/contract/routes';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPortrait } from '../../server/src/demo/portraits';
import { testCards } from '../../server/src/payments/sandbox/gateway';
import { orderUpTo, rideUpTo } from '../../server/src/testing/journeys';
import { near, spot, startServer, type TestServer } from '../../server/src/testing/server';
import { damaged, valuesOf, type Known } from './arbitrary';

const REQUESTS = process.env.FAULTS === 'long' ? 100_000 : 4000;
/** Requests change the world, and some end accounts, so it is made afresh now and then. */
const PER_WORLD = 2000;

async function makeWorld() {
  const server = await startServer();
  const [customer, partner, agent] = [await server.customer(), await server.partner(), await server.agent()];
  const { driver, id: jobId } = await rideUpTo(server, 'completed', { customer });
  await customer.call('POST /ratings', { body: { jobId, stars: 1 } });
  await orderUpTo(server, 'assigned', { customer, partner, driver });
  await orderUpTo(server, 'placed', { customer, partner, driver });
  await customer.call('POST /addresses', { body: { label: 'Ev', text: 'Moda', ...spot } });

  const tables = [
    'jobs',
    'restaurants',
    'menu_items',
    'payment_methods',
    'addresses',
    'tickets',
    'applications',
    'driver_documents',
  ];
  const everyId = sql.raw(`(${tables.map((table) => `(select id from ${table} limit 3)`).join(' union all ')}) ids`);
  const ids = (await server.s.db.select({ id: sql<string>`id` }).from(everyId)).map(({ id }) => id);
  const [lats, lngs] = [
    [spot.lat, near(200).lat],
    [spot.lng, near(0, 900).lng],
  ];
  const byName = {
    ...{ lat: lats, pickupLat: lats, dropLat: lats, lng: lngs, pickupLng: lngs, dropLng: lngs },
    ...{ from: [`${spot.lat},${spot.lng}`], phone: ['0532 000 00 09'], partnerPhone: ['0532 000 00 08'] },
    ...{ restaurantId: [partner.restaurant.id], menuItemId: partner.menu.map(({ id }) => id), totalKurus: [13_500] },
    ...{
      paymentMethodId: [customer.cardId, customer.cashId],
      cardToken: [testCards.working.token],
      limit: ['1', '100'],
    },
  };
  return { server, people: { customer, partner, agent, driver }, known: { ids, byName } satisfies Known };
}

async function sampleFiles(partner: Awaited<ReturnType<TestServer['partner']>>) {
  const webp = await drawPortrait(1);
  const exported = (format: string) => partner.send('GET /partner/menu/export' as Route, { query: { format } });
  const menus = await Promise.all(
    ['xlsx', 'csv'].map(async (format) => Buffer.from(await (await exported(format)).arrayBuffer())),
  );
  return [webp, await sharp(webp).jpeg().toBuffer(), await sharp(webp).png().toBuffer(), ...menus];
}

function requestsFrom(paths: any, known: Known, files: Buffer[]) {
  const operations = Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([method, operation]) => ({
      ...operation,
      key: `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    })),
  );
  const arbitraries = operations.flatMap(({ key, parameters = [], requestBody }) =>
    [false, true].map((broken) => {
      const part = (place: string) => {
        const here = parameters.filter((parameter: any) => parameter.in === place);
        const properties = Object.fromEntries(here.map(({ name, schema }: any) => [name, schema]));
        const required = here.filter((parameter: any) => parameter.required).map(({ name }: any) => name);
        return valuesOf({ type: 'object', properties, required }, known, broken);
      };
      const json = requestBody?.content['application/json']?.schema;
      return fc.record({
        key: fc.constant(key as Route),
        params: part('path'),
        query: part('query'),
        body: json ? valuesOf(json, known, broken) : fc.constant(undefined),
        file: 'uploadBytes' in routes[key as Route] ? damaged(files) : fc.constant(undefined),
        pick: fc.nat(),
      });
    }),
  );
  return fc.oneof(...arbitraries);
}

/** Whatever was generated, as something that an address can carry. */
const asStrings = (values: unknown) =>
  Object.fromEntries(
    Object.entries(values ?? {}).map(([name, value]) => [
      name,
      Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString(),
    ]),
  );

test(`${REQUESTS} requests made from the OpenAPI document, valid and broken, never get a 500 or hang`, async () => {
  const failures: unknown[] = [];
  const answered = new Set<Route>();
  for (let seed = 0; seed < REQUESTS / PER_WORLD; seed++) {
    const { server, people, known } = await makeWorld();
    const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as any;
    const requests = fc.sample(requestsFrom(paths, known, await sampleFiles(people.partner)), {
      seed,
      numRuns: PER_WORLD,
    });
    const endsSession = ({ key }: { key: Route }) => Number(key === 'POST /auth/sign-out' || key === 'DELETE /me');
    const queue = requests.sort((a, b) => endsSession(b) - endsSession(a));

    async function sendUntilEmpty() {
      for (let next = queue.pop(); next; next = queue.pop()) {
        const { key, params, query, body, file, pick } = next;
        const { roles } = routes[key];
        const user = people[roles === 'public' ? 'customer' : roles[pick % roles.length]];
        const request = {
          params: asStrings(params),
          query: asStrings(query),
          body,
          file: file && new File([file], 'upload'),
        };
        const answer = await user.send(key, request);
        await answer.arrayBuffer();
        if (answer.ok) answered.add(key);
        if (answer.status === 500) failures.push({ ...addressOf(key, request.params), query, body });
      }
    }
    await Promise.all([1, 2, 3, 4].map(sendUntilEmpty));
    await server.advance(3_600_000);
    failures.push(...server.logLines.filter((line) => JSON.parse(line).level >= 50));
    await server.close();
  }
  expect(failures).toEqual([]);
  expect(answered.size, 'routes that the valid requests got through').toBeGreaterThan(Object.keys(routes).length / 2);
});

test('broken socket frames close their own socket and nothing else', async () => {
  const { server, people, known } = await makeWorld();
  const bystander = await people.customer.connect();
  const event = fc.constantFrom('driver.location', 'offer.accept', 'offer.decline', 'ping', 'order.status');
  const shape = {
    type: 'object',
    properties: { id: { format: 'uuid' }, lat: { type: 'number' }, lng: { type: 'number' } },
  };
  const json = fc.record({ event, data: valuesOf(shape, known, true) }).map((frame) => JSON.stringify(frame));
  const frames = fc.oneof(json, json, fc.uint8Array({ maxLength: 5000, size: 'max' }), fc.string());

  for (const frame of fc.sample(frames, REQUESTS / 20)) {
    const socket = await people.driver.connect();
    socket.raw.on('error', () => undefined).send(frame);
    socket.raw.close();
    await socket.closed;
  }
  await people.driver.moveTo(spot);
  bystander.send('ping');
  expect(await bystander.heard('pong')).toHaveLength(1);
  expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});
