import type { Point } from '@moto/contract/common';
import { beforeAll, describe, expect, it } from 'vitest';
import { startServer } from '../testing/server';
import { refusal } from '../testing/user';
import type { Geo } from './geo';
import { at, madeUpTown } from './testing/made-up-town';
import { scratchFolder } from './testing/scratch';

const { fileOf, mapOf } = scratchFolder();
const trip = (from: Point, to: Point) => ({ query: { from: `${from.lat},${from.lng}`, to: `${to.lat},${to.lng}` } });

let geo: Geo;
beforeAll(async () => {
  geo = await mapOf(fileOf(madeUpTown()));
});

describe('the map over HTTP', () => {
  it('searches, names and routes for someone signed in', async () => {
    const server = await startServer({ geo });
    const user = await server.signIn();
    const { items } = await user.call('GET /geo/search', { query: { q: 'LALE SK', ...at(0, 1900) } });
    expect(items.map(({ area }) => area)).toEqual(['19 Mayıs, Örnekkent', 'Yalı, Örnekkent']);
    expect(await user.call('GET /geo/reverse', { query: at(900, 1000) })).toMatchObject({ title: 'Huzur Parkı' });
    expect((await user.call('GET /geo/route', trip(at(0, 0), at(400, 500)))).distanceM).toBeCloseTo(900, -1);
    expect((await refusal(server.anonymous.call('GET /geo/search', { query: { q: 'lale' } }))).status).toBe(401);
  });

  it('tells a point at sea from one that no road reaches', async () => {
    const user = await (await startServer({ geo })).signIn();
    const [sea, island] = [at(-300, 500), at(-3000, 950)];
    expect((await refusal(user.call('GET /geo/reverse', { query: sea }))).code).toBe('off_map');
    expect((await refusal(user.call('GET /geo/route', trip(at(0, 0), sea)))).code).toBe('off_map');
    expect((await refusal(user.call('GET /geo/route', trip(at(0, 0), island)))).code).toBe('no_route');
  });

  it('never finds a saved address', async () => {
    const user = await (await startServer({ geo })).signIn();
    await user.call('POST /addresses', { body: { label: 'Zümrüt', text: 'Zümrüt Konağı', ...at(210, 300) } });
    expect((await user.call('GET /geo/search', { query: { q: 'zumrut' } })).items).toEqual([]);
  });

  it('serves tiles to anyone, compressed and cacheable', async () => {
    const { url, anonymous } = await startServer({ geo });
    const { tiles } = await anonymous.call('GET /geo/map');
    const tile = (position: string) => fetch(url + tiles!.path.replace('{z}/{x}/{y}', position));

    const town = await tile('14/9580/6172');
    expect(town.headers.get('content-encoding')).toBe('gzip');
    expect(town.headers.get('cache-control')).toMatch(/^public, max-age=\d+/);
    expect(await town.text()).toContain('Çınar Sk.');
    const sea = await tile('14/9580/6177');
    expect([sea.status, await sea.text()]).toEqual([200, expect.stringContaining('sea')]);
    expect((await tile('14/x/-1')).ok).toBe(false);
  });
});
