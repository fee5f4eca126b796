import { MINUTE } from '@moto/contract/policy';
import { after } from '../platform/clock';
import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import { accountFor, meView, rename, userById } from './accounts';
import { redeemCodes, sendCode } from './codes';
import { deviceKindOf, devicesOf, endOtherSessions } from './devices';
import { parseMobile } from './phones/parse';
import type { SignInServices } from './services';
import { endSessions, startSession } from './sessions';

/** Loose, because a carrier puts thousands of phones behind one address. */
const PER_ADDRESS = { max: 300, timeWindow: MINUTE };

export function registerAccounts({ api }: Host, s: SignInServices): void {
  const limited = s.codeSender === 'on-screen' ? {} : { rateLimit: PER_ADDRESS };

  api.route('POST /auth/otp', ({ body }) => sendCode(s, parseMobile(body.phone, s.countries)), limited);
  api.route(
    'POST /auth/verify',
    async ({ body, reply }) => {
      const phone = parseMobile(body.phone, s.countries);
      await redeemCodes(s, { phone, typed: body.code });
      const user = await accountFor(s, phone.number);
      if (body.legalShown) await s.onLegalShown(s, user.id, body.legalShown);
      const device = deviceKindOf(reply.request.headers['user-agent']);
      return { token: await startSession(s, user.id, device), user: meView(s, user) };
    },
    limited,
  );
  api.route('POST /auth/sign-out', async ({ caller, body }) => {
    // The session goes last, so that a request which fails halfway can be repeated.
    for (const listener of s.signOutListeners) await listener(s, caller, after(s.clock.now(), -body.ageMs));
    await endSessions(s, caller.id, body.everywhere ? undefined : caller.sessionHash);
    return {};
  });
  api.route('GET /me', async ({ caller }) => meView(s, await userById(s, caller.id)));
  api.route('PATCH /me', async ({ caller, body }) => meView(s, await rename(s, caller.id, body.firstName)));
  api.route('GET /me/devices', async ({ caller }) => wholeList(await devicesOf(s, caller)));
  api.route('DELETE /me/devices', async ({ caller }) => {
    await endOtherSessions(s, caller);
    return {};
  });
}
