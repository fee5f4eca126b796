import type { LineRules } from '../accounts/phones/parse';
import type { AccountServices } from '../accounts/services';
import type { Host } from '../platform/host';
import { markFavourite, unmarkFavourite } from './favourites';
import { listRestaurants } from './list';
import { createPageReader } from './page';
import { registerPartner } from './partner/routes';
import { readMenuPhoto } from './photos';

export function registerRestaurants(host: Host, s: AccountServices & LineRules): void {
  const { api } = host;
  const readPage = createPageReader(s);

  api.route('GET /restaurants', ({ caller, query }) => listRestaurants(s, caller.id, query));
  api.route('GET /restaurants/:id', async ({ caller, params, query: { lat, lng }, reply }) => {
    const to = lat === undefined || lng === undefined ? undefined : { lat, lng };
    const { page, json } = await readPage(params.id, caller.id, to);
    // The reader has passed it through the view already. A serializer may give bytes, though its type says text.
    reply.type('application/json; charset=utf-8').serializer(() => json as unknown as string);
    return page;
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
  registerPartner(host, s);
}
