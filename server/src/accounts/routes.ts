import { MINUTE } from '@moto/contract/policy';
import { after } from '../platform/clock';
import type { Host } from '../platform/host';
import { accountFor, rename, userById } from './accounts';
import { redeemCode, sendCode } from './codes';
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
    async ({ body }) => {
      const phone = parseMobile(body.phone, s.countries);
      await redeemCode(s, phone, body.code);
      const user = await accountFor(s, phone.number);
      return { token: await startSession(s, user.id), user };
    },
    limited,
  );
  api.route('POST /auth/sign-out', async ({ caller, body }) => {
    // The session goes last, so that a request which fails halfway can be repeated.
    for (const listener of s.signOutListeners) await listener(s, caller, after(s.clock.now(), -body.ageMs));
    await endSessions(s, caller.id, body.everywhere ? undefined : caller.sessionHash);
    return {};
  });
  api.route('GET /me', ({ caller }) => userById(s, caller.id));
  api.route('PATCH /me', ({ caller, body }) => rename(s, caller.id, body.firstName));
}
