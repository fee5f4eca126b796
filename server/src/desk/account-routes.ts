import type { FoundAccount } from '@moto/contract/desk';
import { hasContactDetails } from '@moto/contract/text-filter';
import { eq } from 'drizzle-orm';
import { accountFor, handBackAccount } from '../accounts/accounts';
import { ownerOfNumber } from '../accounts/phones/directory';
import { parseMobile } from '../accounts/phones/parse';
import type { AccountServices } from '../accounts/services';
import type { GeoServices } from '../geo/geo';
import type { Host } from '../platform/host';
import type { ApiRequest } from '../platform/http/api';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { addMember } from '../restaurants/members';
import { addRestaurant } from '../restaurants/restaurants';
import { restaurants } from '../restaurants/tables';
import { accountView, allowCash, formerAccountView } from './accounts';
import { requireOutsider } from './impartiality';
import { record, recordChange } from './record';

async function holdersOf(s: Platform, number: string): Promise<(string | undefined)[]> {
  return [await ownerOfNumber(s, number, 'account'), await ownerOfNumber(s, number, 'retired')];
}

export function registerAccountTools({ api }: Host, s: AccountServices & GeoServices): void {
  /** The record names the account that the number leads to, never the number. */
  function onNumber(
    { caller, body }: ApiRequest<'POST /desk/accounts/find'>,
    action: 'find' | 'hand_back' | 'allow_cash',
    work?: (tx: Platform, number: string) => Promise<unknown>,
  ): Promise<FoundAccount> {
    const { number } = parseMobile(body.phone, s.countries);
    return transact(s, async (tx) => {
      requireOutsider(caller.id, ...(await holdersOf(tx, number)));
      await work?.(tx, number);
      const [ownerId, formerId] = await holdersOf(tx, number);
      await record(tx, caller.id, `account.${action}`, ownerId ?? formerId ?? null);
      return {
        account: ownerId ? await accountView(tx, ownerId) : null,
        former: formerId ? await formerAccountView(tx, formerId) : null,
      };
    });
  }

  api.route('POST /desk/accounts/find', (request) => onNumber(request, 'find'));
  api.route('POST /desk/accounts/hand-back', (request) => onNumber(request, 'hand_back', handBackAccount));
  api.route('POST /desk/accounts/allow-cash', (request) =>
    onNumber(request, 'allow_cash', async (tx, number) =>
      allowCash(tx, orNotFound(await ownerOfNumber(tx, number, 'account'))),
    ),
  );

  api.creates('POST /desk/restaurants', {
    create({ caller, body: { partnerPhone, ...fields } }, id) {
      if (hasContactDetails(fields.name, 'public')) throw new Problem('name_has_contact_details');
      const { number } = parseMobile(partnerPhone, s.countries);
      return transact(s, async (tx) => {
        const partner = await accountFor(tx, number);
        if (partner.role !== 'customer') throw new Problem('role_taken');
        await recordChange(tx, caller.id, 'restaurant.add', id);
        const restaurant = await addRestaurant(tx, { ...fields, id });
        await addMember(tx, { restaurantId: id, userId: partner.id, role: 'owner', name: '' });
        return restaurant;
      });
    },
    replay: async (_request, id) => (await s.db.select().from(restaurants).where(eq(restaurants.id, id)))[0],
  });
}
