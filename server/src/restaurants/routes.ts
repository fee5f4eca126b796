import type { LineRules } from '../accounts/phones/parse';
import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import { Problem } from '../platform/problem';
import { allCategories } from './categories';
import { markFavourite, unmarkFavourite } from './favourites';
import { listRestaurants } from './list';
import { membershipsOf } from './members';
import { createPageReader } from './page';
import { registerPartner } from './partner/routes';
import { readMenuPhoto } from './photos';
import { restaurantById } from './restaurants';
import { registerTeams } from './team/routes';
import type { TeamServices } from './team/team';
import { legalDetailsOf } from './views';

export function registerRestaurants(host: Host, s: TeamServices & LineRules): void {
  const { api } = host;
  const readPage = createPageReader(s);

  api.route('GET /categories', async () => wholeList(await allCategories(s)));
  api.route('GET /restaurants', ({ caller, query }) => listRestaurants(s, caller.id, query));
  api.route('GET /restaurants/:id', ({ caller, params, query: { lat, lng, knownMenu } }) => {
    const to = lat === undefined || lng === undefined ? undefined : { lat, lng };
    return readPage(params.id, caller.id, to, knownMenu);
  });
  api.route('GET /restaurants/:id/about', async ({ params }) => {
    const restaurant = await restaurantById(s, params.id);
    if (!restaurant.published) throw new Problem('not_found');
    return { hours: restaurant.hours, ...legalDetailsOf(s, restaurant) };
  });
  api.route('GET /menu-photos/:id', async ({ params, reply }) => {
    const photo = await readMenuPhoto(s, params.id);
    reply.header('cache-control', 'public, max-age=31536000, immutable');
    return photo;
  });
  api.route('PUT /favourites/:id', async ({ caller, params }) => {
    await markFavourite(s, caller.id, params.id);
    return {};
  });
  api.route('DELETE /favourites/:id', async ({ caller, params }) => {
    await unmarkFavourite(s, caller.id, params.id);
    return {};
  });
  host.sockets.groupsOf = async ({ id, role }) =>
    role === 'partner' ? (await membershipsOf(s, id)).map(({ restaurant }) => restaurant.id) : [];
  registerPartner(host, s);
  registerTeams(host, s);
}
