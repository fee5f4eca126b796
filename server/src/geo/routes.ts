import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { found } from '../platform/problem';
import type { GeoServices } from './geo';

export function registerGeo({ api }: Host, { geo, clock }: Platform & GeoServices): void {
  api.route('GET /geo/search', ({ query: { q, lat, lng } }) =>
    wholeList(geo.search(q, lat === undefined || lng === undefined ? undefined : { lat, lng })),
  );
  api.route('GET /geo/reverse', ({ query }) => found(geo.reverse(query), 'off_map'));
  api.route('GET /geo/route', async ({ query }) =>
    found(await geo.route(query.from, query.to, clock.now()), 'no_route'),
  );
  api.route('GET /geo/map', () => geo.info);
}
