import type { MemberRole } from '@moto/contract/members';
import { MINUTE } from '@moto/contract/policy';
import type { LineRules } from '../../accounts/phones/parse';
import type { AccountServices } from '../../accounts/services';
import { after } from '../../platform/clock';
import type { Host } from '../../platform/host';
import type { Api, ApiRequest } from '../../platform/http/api';
import { wholeList } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import { memberRestaurant, membershipFor, membershipsOf, type MemberRequest } from '../members';
import { menuRows } from '../menu';
import { cleanMenuPhoto } from '../photos';
import { importMenu } from '../sheets/import';
import { exportMenuInWorker } from '../sheets/in-worker';
import type { DishRow, RestaurantRow } from '../tables';
import { legalDetailsOf, membershipView, ownDishView, ownRestaurantView } from '../views';
import { renameSection, reorderMenu } from './arranging';
import { copyMenu } from './copying';
import { addDish, changeDish, deleteDish, findDish, setDishPhoto } from './dishes';
import { findRepricing, reprice } from './repricing';
import { changeSettings, pauseUntil, setCoverPhoto, setLine } from './settings';

type RestaurantRoute = 'PATCH /partner/restaurant' | `${'PUT' | 'DELETE'} /partner/${'pause' | 'line' | 'photo'}`;
type PhotoRoute = `${'PUT' | 'DELETE'} /partner/menu/items/:id/photo`;

function registerSettings(api: Api, s: AccountServices & LineRules): void {
  function route<Key extends RestaurantRoute>(
    key: Key,
    change: (id: string, request: ApiRequest<Key>) => Promise<RestaurantRow>,
    needs: MemberRole = 'owner',
  ): void {
    api.route<RestaurantRoute>(key, async (request) => {
      const { id } = await memberRestaurant(s, request, needs);
      return ownRestaurantView(await change(id, request as ApiRequest<Key>), s.clock.now());
    });
  }

  api.route('GET /partner/restaurants', async ({ caller }) =>
    wholeList((await membershipsOf(s, caller.id)).map(membershipView)),
  );
  api.route('GET /partner/restaurant', async (request) => {
    const { member, restaurant } = await membershipFor(s, request, 'staff');
    const legal = member.role === 'owner' ? legalDetailsOf(s, restaurant) : undefined;
    return { ...ownRestaurantView(restaurant, s.clock.now()), legal };
  });
  route('PATCH /partner/restaurant', (id, { body }) => changeSettings(s, id, body));
  route(
    'PUT /partner/pause',
    (id, { body }) => pauseUntil(s, id, after(s.clock.now(), body.minutes * MINUTE)),
    'staff',
  );
  route('DELETE /partner/pause', (id) => pauseUntil(s, id, null), 'staff');
  route('PUT /partner/line', (id, { caller, body }) => setLine(s, caller.id, id, body.phone));
  route('DELETE /partner/line', (id, { caller }) => setLine(s, caller.id, id, null));
  route('PUT /partner/photo', async (id, { file }) => setCoverPhoto(s, id, await cleanMenuPhoto(file.bytes)));
  route('DELETE /partner/photo', (id) => setCoverPhoto(s, id, null));
}

function registerMenu(api: Api, s: Platform): void {
  const owned = async (request: MemberRequest): Promise<string> => (await memberRestaurant(s, request, 'owner')).id;
  const done = (): Record<string, never> => ({});

  function photoRoute<Key extends PhotoRoute>(
    key: Key,
    change: (restaurantId: string, id: string, request: ApiRequest<Key>) => Promise<DishRow>,
  ): void {
    api.route<PhotoRoute>(key, async (request) =>
      ownDishView(await change(await owned(request), request.params.id, request as ApiRequest<Key>), s.clock.now()),
    );
  }

  api.route('GET /partner/menu', async (request) => {
    const { id, menuVersion } = await memberRestaurant(s, request, 'staff');
    const dishes = (await menuRows(s, id)).map((dish) => ownDishView(dish, s.clock.now()));
    return { ...wholeList(dishes), version: menuVersion };
  });
  api.creates('POST /partner/menu/items', {
    create: async (request, id) => ownDishView(await addDish(s, await owned(request), id, request.body), s.clock.now()),
    replay: async (request, id) => {
      const dish = await findDish(s, await owned(request), id);
      return dish && ownDishView(dish, s.clock.now());
    },
  });
  api.route('PATCH /partner/menu/items/:id', async (request) => {
    const onlySoldOut = Object.keys(request.body).every((field) => field === 'soldOutToday');
    const { id } = await memberRestaurant(s, request, onlySoldOut ? 'staff' : 'owner');
    return ownDishView(await changeDish(s, id, request.params.id, request.body), s.clock.now());
  });
  photoRoute('PUT /partner/menu/items/:id/photo', async (restaurantId, id, { file }) =>
    setDishPhoto(s, restaurantId, id, await cleanMenuPhoto(file.bytes)),
  );
  photoRoute('DELETE /partner/menu/items/:id/photo', (restaurantId, id) => setDishPhoto(s, restaurantId, id, null));
  api.route('DELETE /partner/menu/items/:id', async (request) =>
    deleteDish(s, await owned(request), request.params.id).then(done),
  );
  api.route('PUT /partner/menu/order', async (request) =>
    reorderMenu(s, await owned(request), request.body).then(done),
  );
  api.route('POST /partner/menu/rename-section', async (request) =>
    renameSection(s, await owned(request), request.body).then(done),
  );
  api.creates('POST /partner/menu/reprice', {
    create: async (request, id) => reprice(s, await owned(request), id, request.body),
    replay: (_request, id) => findRepricing(s, id),
  });
  api.route('POST /partner/menu/import', async (request) =>
    importMenu(s, await owned(request), request.file.bytes, request.query),
  );
  api.route('POST /partner/menu/copy', async (request) => {
    const to = await owned(request);
    const from = await owned({ caller: request.caller, query: { restaurantId: request.body.fromRestaurantId } });
    return copyMenu(s, from, to);
  });
  api.route('GET /partner/menu/export', async (request) => {
    const file = await exportMenuInWorker(await menuRows(s, await owned(request)), request.query);
    request.reply.header('content-disposition', `attachment; filename="menu.${request.query.format}"`);
    return file;
  });
}

export function registerPartner({ api }: Host, s: AccountServices & LineRules): void {
  registerSettings(api, s);
  registerMenu(api, s);
}
