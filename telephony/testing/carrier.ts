import { createHash } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { Phone } from './phone';
import { openLink, userIn, type LinkOptions, type SipMessage } from './sip';

export interface Account {
  username: string;
  password: string;
}

const CHALLENGE = 'WWW-Authenticate: Digest realm="carrier", nonce="once", algorithm=MD5';
const md5 = (...parts: string[]) => createHash('md5').update(parts.join(':')).digest('hex');

function signedBy({ username, password }: Account, request: SipMessage) {
  const answer = md5(md5(username, 'carrier', password), 'once', md5(request.method!, request.uri));
  return request.header('Authorization').includes(`response="${answer}"`);
}

/** The last ten digits, which every form of a Turkish number shares. */
export const subscriberPart = (number: string) => number.slice(-10);

export type Carrier = Awaited<ReturnType<typeof startCarrier>>;

/** The far end of the trunk, and every phone behind it. With an account, the bridge must sign in. */
export async function startCarrier(options: LinkOptions, account?: Account) {
  const phones = new Map<string, Phone>();
  const events = new EventEmitter().setMaxListeners(0);
  /** Every number that the bridge has dialled, as it wrote it. */
  const dialled: string[] = [];
  let registered = false;

  function receive(message: SipMessage) {
    const phone = phones.get(message.header('Call-ID'));
    if (phone) return phone.receive(message);
    if (message.method !== 'INVITE' && message.method !== 'REGISTER') return;
    if (account && !signedBy(account, message)) return message.respond('401 Who', { headers: [CHALLENGE] });
    if (message.method === 'REGISTER') {
      registered = true;
      return message.respond('200 OK', { headers: [`Contact: ${message.header('Contact')};expires=600`] });
    }
    const number = userIn(message.uri);
    const ringing = new Phone(`+90${subscriberPart(number)}`, options, message.send);
    phones.set(message.header('Call-ID'), ringing);
    dialled.push(number);
    ringing.receive(message);
    events.emit(subscriberPart(number), ringing);
  }
  const link = await openLink(options, receive);

  return {
    dialled,
    isRegistered: () => registered,
    timesRung: (number: string) => dialled.filter((each) => subscriberPart(each) === subscriberPart(number)).length,

    dial(from: string, to: string, { shown = from } = {}) {
      const phone = new Phone(from, options, link.send);
      phones.set(phone.dial(to, { shown, account: account?.username }), phone);
      return phone;
    },

    /** The next time that this number rings. Ask before it can. */
    async rings(number: string) {
      const [phone] = await once(events, subscriberPart(number), { signal: AbortSignal.timeout(45_000) });
      return phone as Phone;
    },

    /** Drops what a long run no longer needs. */
    forget(phone: Phone) {
      phone.media.close();
      phones.delete(phone.invite.header('Call-ID'));
    },

    close() {
      for (const phone of phones.values()) phone.media.close();
      link.close();
    },
  };
}
