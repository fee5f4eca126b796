import { meView, userById } from '../../accounts/accounts';
import { parseMobile } from '../../accounts/phones/parse';
import type { SignInServices } from '../../accounts/services';
import type { Host } from '../../platform/host';
import type { PrivacyServices } from '../features';
import { changeNumber, clearNumberMove } from './change';
import { completeMove, MOVE_NUMBER, requestMove, stopMove, warnOldNumber } from './move';

export function registerNumberChanges({ api, due }: Host, s: PrivacyServices & SignInServices): void {
  const numberOf = (typed: string): string => parseMobile(typed, s.countries).number;

  api.route('POST /me/number', async ({ caller, body }) => {
    await changeNumber(s, caller.id, body);
    return meView(s, await userById(s, caller.id));
  });
  api.route('DELETE /me/number-move', async ({ caller }) => {
    await clearNumberMove(s, caller.id);
    return meView(s, await userById(s, caller.id));
  });
  api.route('POST /desk/accounts/move', async ({ caller, body }) => {
    const lost = parseMobile(body.phone, s.countries);
    if (await requestMove(s, caller, lost.number, numberOf(body.newPhone))) await warnOldNumber(s, lost);
    return {};
  });
  api.route('POST /desk/accounts/stop-move', async ({ caller, body }) => {
    await stopMove(s, caller.id, numberOf(body.phone));
    return {};
  });

  due.on(MOVE_NUMBER, (userId) => completeMove(s, userId));
}
