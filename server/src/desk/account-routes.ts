import type { FoundAccount } from '@moto/contract/desk';
import { handBackAccount } from '../accounts/accounts';
import { ownerOfNumber } from '../accounts/phones/directory';
import { parseMobile } from '../accounts/phones/parse';
import type { AccountServices } from '../accounts/services';
import type { Host } from '../platform/host';
import type { ApiRequest } from '../platform/http/api';
import { transact, type Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { accountView, allowCash, formerAccountView } from './accounts';
import { requireOutsider } from './impartiality';
import { record } from './record';

async function holdersOf(s: Platform, number: string): Promise<(string | undefined)[]> {
  return [await ownerOfNumber(s, number, 'account'), await ownerOfNumber(s, number, 'retired')];
}

export function registerAccountTools({ api }: Host, s: AccountServices): void {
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
}
