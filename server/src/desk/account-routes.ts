import type { FoundAccount } from '@moto/contract/desk';
import { restoreAccount } from '../accounts/accounts';
import { ownerOfNumber } from '../accounts/phones/directory';
import { parseLine, type LineRules } from '../accounts/phones/parse';
import type { AccountServices } from '../accounts/services';
import type { Host } from '../platform/host';
import type { ApiRequest } from '../platform/http/api';
import { transact, type Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { accountView, formerAccountView, restaurantsOnNumber } from './accounts';
import { requireOutsider } from './impartiality';
import { record } from './record';
import { allowCash, changeStanding } from './standing';

async function holdersOf(s: Platform, number: string): Promise<(string | undefined)[]> {
  return [await ownerOfNumber(s, number, 'account'), await ownerOfNumber(s, number, 'retired')];
}

async function foundOn(s: Platform, number: string): Promise<FoundAccount> {
  const [ownerId, formerId] = await holdersOf(s, number);
  return {
    account: ownerId ? await accountView(s, ownerId) : null,
    former: formerId ? await formerAccountView(s, formerId) : null,
    restaurants: await restaurantsOnNumber(s, number, ownerId),
  };
}

export function registerAccountTools({ api }: Host, s: AccountServices & LineRules): void {
  /** The record names the account or restaurant that the number leads to, never the number. */
  function onNumber(
    { caller, body }: ApiRequest<'POST /desk/accounts/find'>,
    action: 'find' | 'hand_back' | 'allow_cash',
    work?: (tx: Platform, number: string) => Promise<unknown>,
  ): Promise<FoundAccount> {
    const { number } = parseLine(body.phone, s);
    return transact(s, async (tx) => {
      requireOutsider(caller.id, ...(await holdersOf(tx, number)));
      await work?.(tx, number);
      const [ownerId, formerId] = await holdersOf(tx, number);
      const found = await foundOn(tx, number);
      await record(tx, caller.id, `account.${action}`, ownerId ?? formerId ?? found.restaurants[0]?.id ?? null);
      return found;
    });
  }

  api.route('POST /desk/accounts/find', (request) => onNumber(request, 'find'));
  api.route('POST /desk/accounts/hand-back', (request) => onNumber(request, 'hand_back', restoreAccount));
  api.route('POST /desk/accounts/standing', async ({ caller, body }) => {
    const { number } = parseLine(body.phone, s);
    const userId = orNotFound(await ownerOfNumber(s, number, 'account'));
    requireOutsider(caller.id, userId);
    await transact(s, (tx) => changeStanding(tx, caller.id, userId, body));
    return foundOn(s, number);
  });
  api.route('POST /desk/accounts/allow-cash', (request) =>
    onNumber(request, 'allow_cash', async (tx, number) =>
      allowCash(tx, orNotFound(await ownerOfNumber(tx, number, 'account'))),
    ),
  );
}
