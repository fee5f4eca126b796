import { DAY, SECOND } from '@moto/contract/policy';
import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import type { GeoServices } from './geo';
import { slowdownAt } from './road-speeds';

const TILE_LIFE_MS = 30 * DAY;

export function registerGeo({ api }: Host, s: Platform & GeoServices): void {
  const { geo, clock } = s;
  api.route('GET /geo/search', ({ query: { q, lat, lng } }) =>
    wholeList(geo.search(q, lat === undefined || lng === undefined ? undefined : { lat, lng })),
  );
  api.route('GET /geo/reverse', ({ query }) => orNotFound(geo.reverse(query), 'off_map'));
  api.route('GET /geo/route', async ({ query: { from, to } }) => {
    for (const end of [from, to]) orNotFound(geo.locality(end), 'off_map');
    const route = orNotFound(await geo.route(from, to, clock.now()), 'no_route');
    return { ...route, durationS: Math.round(route.durationS * (await slowdownAt(s, clock.now()))) };
  });
  api.route('GET /geo/map', () => geo.info);
  api.route('GET /geo/tiles/:z/:x/:y', ({ params: { z, x, y }, reply }) => {
    reply.header('cache-control', `public, max-age=${TILE_LIFE_MS / SECOND}, immutable`);
    const tile = geo.tile(z, x, y);
    if (tile) reply.header('content-encoding', 'gzip');
    return tile ?? new Uint8Array();
  });
}
