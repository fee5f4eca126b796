import { MINUTE } from '@moto/contract/policy';
import type { LineRules } from '../../accounts/phones/parse';
import type { AccountServices } from '../../accounts/services';
import { after } from '../../platform/clock';
import type { Host } from '../../platform/host';
import type { Api, ApiRequest } from '../../platform/http/api';
import type { Caller } from '../../platform/http/caller';
import { wholeList } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import { menuRows } from '../menu';
import { cleanMenuPhoto } from '../photos';
import { importMenu } from '../sheets/import';
import { exportMenuInWorker } from '../sheets/pool';
import type { DishRow, RestaurantRow } from '../tables';
import { ownDishView, ownRestaurantView } from '../views';
import { renameSection, reorderMenu } from './arranging';
import { addDish, changeDish, deleteDish, findDish, setDishPhoto } from './dishes';
import { findRepricing, reprice } from './repricing';
import { changeSettings, pauseUntil, restaurantOf, setCoverPhoto, setLine } from './settings';

type RestaurantRoute = 'PATCH /partner/restaurant' | `${'PUT' | 'DELETE'} /partner/${'pause' | 'line' | 'photo'}`;
type DishRoute = 'PATCH /partner/menu/items/:id' | `${'PUT' | 'DELETE'} /partner/menu/items/:id/photo`;

function registerSettings(api: Api, s: AccountServices & LineRules): void {
  function route<Key extends RestaurantRoute>(
    key: Key,
    change: (id: string, request: ApiRequest<Key>) => Promise<RestaurantRow>,
  ): void {
    api.route<RestaurantRoute>(key, async (request) => {
      const { id } = await restaurantOf(s, request.caller.id);
      return ownRestaurantView(await change(id, request as ApiRequest<Key>), s.clock.now());
    });
  }

  api.route('GET /partner/restaurant', async ({ caller }) =>
    ownRestaurantView(await restaurantOf(s, caller.id), s.clock.now()),
  );
  route('PATCH /partner/restaurant', (id, { body }) => changeSettings(s, id, body));
  route('PUT /partner/pause', (id, { body }) => pauseUntil(s, id, after(s.clock.now(), body.minutes * MINUTE)));
  route('DELETE /partner/pause', (id) => pauseUntil(s, id, null));
  route('PUT /partner/line', (id, { caller, body }) => setLine(s, caller.id, id, body.phone));
  route('DELETE /partner/line', (id, { caller }) => setLine(s, caller.id, id, null));
  route('PUT /partner/photo', async (id, { file }) => setCoverPhoto(s, id, await cleanMenuPhoto(file.bytes)));
  route('DELETE /partner/photo', (id) => setCoverPhoto(s, id, null));
}

function registerMenu(api: Api, s: Platform): void {
  const mine = async (caller: Caller): Promise<string> => (await restaurantOf(s, caller.id)).id;
  const done = (): Record<string, never> => ({});

  function dishRoute<Key extends DishRoute>(
    key: Key,
    change: (restaurantId: string, id: string, request: ApiRequest<Key>) => Promise<DishRow>,
  ): void {
    api.route<DishRoute>(key, async (request) =>
      ownDishView(
        await change(await mine(request.caller), request.params.id, request as ApiRequest<Key>),
        s.clock.now(),
      ),
    );
  }

  api.route('GET /partner/menu', async ({ caller }) => {
    const { id, menuVersion } = await restaurantOf(s, caller.id);
    const dishes = (await menuRows(s, id)).map((dish) => ownDishView(dish, s.clock.now()));
    return { ...wholeList(dishes), version: menuVersion };
  });
  api.creates('POST /partner/menu/items', {
    create: async ({ caller, body }, id) => ownDishView(await addDish(s, await mine(caller), id, body), s.clock.now()),
    replay: async ({ caller }, id) => {
      const dish = await findDish(s, await mine(caller), id);
      return dish && ownDishView(dish, s.clock.now());
    },
  });
  dishRoute('PATCH /partner/menu/items/:id', (restaurantId, id, { body }) => changeDish(s, restaurantId, id, body));
  dishRoute('PUT /partner/menu/items/:id/photo', async (restaurantId, id, { file }) =>
    setDishPhoto(s, restaurantId, id, await cleanMenuPhoto(file.bytes)),
  );
  dishRoute('DELETE /partner/menu/items/:id/photo', (restaurantId, id) => setDishPhoto(s, restaurantId, id, null));
  api.route('DELETE /partner/menu/items/:id', async ({ caller, params }) =>
    deleteDish(s, await mine(caller), params.id).then(done),
  );
  api.route('PUT /partner/menu/order', async ({ caller, body }) => reorderMenu(s, await mine(caller), body).then(done));
  api.route('POST /partner/menu/rename-section', async ({ caller, body }) =>
    renameSection(s, await mine(caller), body).then(done),
  );
  api.creates('POST /partner/menu/reprice', {
    create: async ({ caller, body }, id) => reprice(s, await mine(caller), id, body),
    replay: (_request, id) => findRepricing(s, id),
  });
  api.route('POST /partner/menu/import', async ({ caller, file, query }) =>
    importMenu(s, await mine(caller), file.bytes, query),
  );
  api.route('GET /partner/menu/export', async ({ caller, query, reply }) => {
    const file = await exportMenuInWorker(await menuRows(s, await mine(caller)), query);
    reply.header('content-disposition', `attachment; filename="menu.${query.format}"`);
    return file;
  });
}

export function registerPartner({ api }: Host, s: AccountServices & LineRules): void {
  registerSettings(api, s);
  registerMenu(api, s);
}
