import type { AgentAction } from '@moto/contract/desk-record';
import type { DeskRestaurant, RestaurantChanges } from '@moto/contract/desk-restaurants';
import { eq } from 'drizzle-orm';
import type { GeoServices } from '../geo/geo';
import type { Host } from '../platform/host';
import { transact, type Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { allCategories, deleteCategory, lockCategory, saveCategory } from '../restaurants/categories';
import { addRestaurant, lockRestaurant, restaurantById } from '../restaurants/restaurants';
import { importMenu } from '../restaurants/sheets/import';
import { restaurants, type RestaurantRow } from '../restaurants/tables';
import { invite, withdrawInvitation } from '../restaurants/team/invitations';
import { memberById, removeMember, type TeamServices } from '../restaurants/team/team';
import { record, recordChange, recordOpening, type AgentRequest } from './record';
import { changeRestaurant, deskRestaurants, deskRestaurantView } from './restaurants';

type Services = TeamServices & GeoServices;

/** One request may do several things, and the record names each. */
function actionsIn({ suspended, closed, commissionPercent, reason, ...details }: RestaurantChanges): AgentAction[] {
  const actions: AgentAction[] = [];
  if (suspended !== undefined) actions.push(suspended ? 'restaurant.suspend' : 'restaurant.lift');
  if (closed !== undefined) actions.push(closed ? 'restaurant.close' : 'restaurant.reopen');
  if (commissionPercent !== undefined) actions.push('restaurant.commission');
  if (Object.keys(details).length > 0 || actions.length === 0) actions.push('restaurant.edit');
  return actions;
}

export function registerRestaurantTools({ api }: Host, s: Services): void {
  function change(
    { caller, params: { id } }: AgentRequest,
    actions: AgentAction[],
    work: (tx: Services, restaurant: RestaurantRow) => Promise<void>,
  ): Promise<DeskRestaurant> {
    return transact(s, async (tx) => {
      await work(tx, await lockRestaurant(tx, id));
      for (const action of actions) await recordChange(tx, caller.id, action, id);
      return deskRestaurantView(tx, id);
    });
  }

  api.route('GET /desk/restaurants', ({ query }) => deskRestaurants(s, query));
  api.creates('POST /desk/restaurants', {
    create: ({ caller, body: { partnerPhone, partnerName = '', ...details } }, id) =>
      transact(s, async (tx) => {
        const { name, category, radiusKm, lat, lng } = details;
        const hidden = { published: false, switchedOn: false };
        await changeRestaurant(
          tx,
          await addRestaurant(tx, { id, name, category, radiusKm, lat, lng, ...hidden }),
          details,
        );
        await invite(tx, {
          restaurantId: id,
          phone: partnerPhone,
          name: partnerName,
          role: 'owner',
          invitedBy: null,
          transfers: false,
        });
        await recordChange(tx, caller.id, 'restaurant.add', id);
        return deskRestaurantView(tx, id);
      }),
    replay: async (_request, id) =>
      (await s.db.$count(restaurants, eq(restaurants.id, id))) > 0 ? deskRestaurantView(s, id) : undefined,
  });
  api.route('GET /desk/restaurants/:id', async ({ caller, params: { id } }) => {
    const view = await deskRestaurantView(s, id);
    await recordOpening(s, caller.id, 'restaurant.open', id);
    return view;
  });
  api.route('PATCH /desk/restaurants/:id', (request) => {
    const { caller, body } = request;
    if (body.commissionPercent !== undefined && !caller.manager) throw new Problem('forbidden');
    return change(request, actionsIn(body), (tx, restaurant) => changeRestaurant(tx, restaurant, body));
  });
  api.route('POST /desk/restaurants/:id/invitations', (request) => {
    const { body } = request;
    return change(request, [body.transfers ? 'restaurant.transfer' : 'restaurant.invite'], (tx, { id }) =>
      invite(tx, { ...body, role: body.transfers ? 'owner' : body.role, restaurantId: id, invitedBy: null }),
    );
  });
  api.route('DELETE /desk/restaurants/:id/invitations/:invitationId', (request) =>
    change(request, ['restaurant.withdraw'], (tx, { id }) =>
      withdrawInvitation(tx, id, request.params.invitationId, 'agent'),
    ),
  );
  api.route('DELETE /desk/restaurants/:id/members/:memberId', (request) =>
    change(request, ['restaurant.remove_member'], async (tx, { id }) =>
      removeMember(tx, await memberById(tx, id, request.params.memberId)),
    ),
  );
  api.route('POST /desk/restaurants/:id/menu/import', async ({ caller, params, file, query }) => {
    const { id } = await restaurantById(s, params.id);
    return importMenu(s, id, file.bytes, query, (tx) => recordChange(tx, caller.id, 'restaurant.import', id));
  });
}

export function registerCategoryTools({ api }: Host, s: Platform): void {
  function recorded<Result>(
    agentId: string,
    action: AgentAction,
    work: (tx: Platform) => Promise<Result>,
  ): Promise<Result> {
    return transact(s, async (tx) => {
      await record(tx, agentId, action, null);
      return work(tx);
    });
  }

  api.creates('POST /desk/categories', {
    create: ({ caller, body }, id) => recorded(caller.id, 'category.add', (tx) => saveCategory(tx, id, body)),
    replay: async (_request, id) => (await allCategories(s)).find((category) => category.id === id),
  });
  api.route('PUT /desk/categories/:id', ({ caller, params, body }) =>
    recorded(caller.id, 'category.change', async (tx) =>
      saveCategory(tx, (await lockCategory(tx, params.id)).id, body),
    ),
  );
  api.route('DELETE /desk/categories/:id', async ({ caller, params }) => {
    await recorded(caller.id, 'category.delete', (tx) => deleteCategory(tx, params.id));
    return {};
  });
}
