import { addressOf } from '@moto/contract/address-of';
import { limits } from '@moto/contract/limits';
import { DAY, HOUR } from '@moto/contract/policy';
import { routes, type Route } from '@moto/contract/routes';
import { expect, test } from 'vitest';
import { door } from '../../testing/journeys';
import { startServer } from '../../testing/server';
import { refusal } from '../../testing/user';

const address = { label: 'Ev', ...door };

test('every route of the contract is served, and is in the OpenAPI document', async () => {
  const server = await startServer();
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as any;
  const documented = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(documented.sort()).toEqual(Object.keys(routes).sort());
  expect(paths['/orders'].post.requestBody.content['application/json'].schema.required).toContain('totalKurus');
});

test('a route that declares no roles and no view stops the start', async () => {
  const start = startServer({ prepare: ({ http }) => void http.get('/users', () => []) });
  await expect(start).rejects.toThrow('GET /users declares no roles');
});

test('bad input is an RFC 9457 problem that names the field and repeats nothing', async () => {
  const server = await startServer();
  const user = await server.signIn();
  const post = (key: Route, body: string, type = 'application/json') =>
    fetch(server.url + addressOf(key).path, {
      method: 'POST',
      body,
      headers: { authorization: `Bearer ${user.token}`, 'content-type': type },
    });

  const invalid = await post('POST /addresses', JSON.stringify({ ...address, lat: 'secret' }));
  expect(invalid.headers.get('content-type')).toContain('application/problem+json');
  const problem = await invalid.text();
  expect(JSON.parse(problem)).toMatchObject({ status: 400, code: 'invalid_request', fields: [{ path: 'lat' }] });
  expect(problem).not.toContain('secret');

  expect((await post('POST /addresses', '{"label":')).status).toBe(400);
  expect((await post('POST /addresses', '<a/>', 'text/xml')).status).toBe(400);
  expect((await post('POST /addresses', JSON.stringify({ note: 'x'.repeat(limits.jsonBytes) }))).status).toBe(413);
  expect((await fetch(`${server.url}/orders/%E0%A4%A`)).status).toBe(400);
  expect((await user.call('GET /addresses')).items).toEqual([]);
  expect((await post('POST /auth/sign-out', '')).status).toBe(200);
});

test('a blank query field counts as left out', async () => {
  const server = await startServer();
  const [user, { restaurant }] = [await server.signIn(), await server.partner()];
  const list = await user.send('GET /restaurants', {
    query: { lat: `${door.lat}`, lng: `${door.lng}`, q: '', category: '' },
  });
  expect(await list.json()).toMatchObject({ items: [{ id: restaurant.id }] });
  expect((await user.send('GET /geo/search', { query: { q: 'moda', lat: '', lng: '' } })).status).toBe(200);
  expect((await user.send('GET /geo/reverse', { query: { lat: '', lng: '' } })).status).toBe(400);
});

test('an upload one byte over its limit is refused, not cut short', async () => {
  const partner = await (await startServer()).partner();
  const upload = (bytes: number) => {
    const file = new File(['name,price\nAyran,30\n'.padEnd(bytes, ' ')], 'menu.csv');
    return partner.send('POST /partner/menu/import', { file, query: { preview: 'true' } });
  };
  expect((await upload(limits.menuFileBytes)).status).not.toBe(413);
  expect((await upload(limits.menuFileBytes + 1)).status).toBe(413);
  expect((await partner.send('POST /partner/menu/import', { body: {} })).status).toBe(400);
});

test('an idempotency key gives one result, is scoped to its user, and lasts 90 days', async () => {
  const server = await startServer();
  const [user, other] = [await server.signIn(), await server.signIn()];
  const request = { body: address, idempotencyKey: 'one' };
  const saved = await Promise.all([1, 2, 3, 4].map(() => user.call('POST /addresses', request)));
  const { id } = saved[0];
  expect(saved.map((each) => each.id)).toEqual([id, id, id, id]);

  await user.call('PUT /addresses/:id', { params: { id }, body: { ...address, label: 'İş' } });
  expect(await user.call('POST /addresses', request)).toMatchObject({ id, label: 'İş' });
  const changed = user.call('POST /addresses', { ...request, body: { ...address, flat: '9' } });
  expect((await refusal(changed)).code).toBe('idempotency_key_reused');
  expect((await other.call('POST /addresses', request)).id).not.toBe(id);

  await server.advance(89 * DAY);
  expect((await user.call('POST /addresses', request)).id).toBe(id);
  await server.advance(DAY + HOUR);
  expect((await user.call('POST /addresses', request)).id).not.toBe(id);
});

test('every answer carries the safety headers, a refusal too', async () => {
  const { url } = await startServer();
  for (const path of ['/health', '/me', '/nowhere']) {
    const { headers } = await fetch(url + path);
    expect(headers.get('content-security-policy'), path).toContain("script-src 'self'");
  }
});
