import { expect, vi } from 'vitest';
import { rideUpTo } from '../../server/src/testing/journeys';
import type { TestServer } from '../../server/src/testing/server';
import { subscriberPart, type Carrier } from './carrier';
import type { Phone } from './phone';
import { soundOf } from './prompts';

export const cannotCall = process.env.TEST_SKIP_CALLS === 'true';

let voices = 0;
let setUps: Promise<unknown> = Promise.resolve();

/** A customer and their driver, with the number that joins them. Made one at a time, so each gets their own driver. */
export function pairOn(server: TestServer) {
  const pair = setUps.then(async () => {
    const ride = await rideUpTo(server, 'assigned');
    const session = await ride.customer.call('POST /calls', { body: { jobId: ride.id } });
    return { ...ride, session, proxy: session.proxyNumber };
  });
  setUps = pair.catch(() => undefined);
  return pair;
}

/** Dials, and waits until the other phone rings. */
export async function ring(carrier: Carrier, from: { phone: string }, proxy: string, to: { phone: string }) {
  const ringing = carrier.rings(to.phone);
  const caller = carrier.dial(from.phone, proxy);
  return { caller, callee: await ringing };
}

/** Each says something new, and hears the other say it. */
export async function talk(one: Phone, other: Phone) {
  const [first, second] = [0x10 + (voices++ % 32), 0x10 + (voices++ % 32)];
  one.media.say(first);
  other.media.say(second);
  await Promise.all([one.hears(second), other.hears(first)]);
}

/** The callee picks up, hears the prompt and presses 1, and the two talk. */
export async function takeCall(caller: Phone, callee: Phone, prompt: 'accept' | 'accept-centre' = 'accept') {
  callee.respond(200);
  await callee.hears(soundOf(prompt), 0);
  callee.media.press('1');
  expect(await caller.outcome()).toBe(200);
  await talk(caller, callee);
}

export async function hangUp(first: Phone, other: Phone) {
  await first.hangUp();
  await other.gets('BYE');
}

/** Whatever either phone received that holds the other's number: the lines of SIP and SDP, and the packets. */
export function leaks(one: Phone, other: Phone) {
  const toldOf = (phone: Phone, { number }: Phone) =>
    phone.everythingReceived
      .flatMap((each) => each.split('\r\n'))
      .filter((line) => line.includes(subscriberPart(number)));
  return [...toldOf(one, other), ...toldOf(other, one)];
}

type Flow = (caller: Phone, callee: Phone) => Promise<void>;

/** Gives audio the time to get through, if it can. */
const untilSent = (phone: Phone, frames: number) => vi.waitUntil(() => phone.media.framesSent > frames, 60_000);

/** What can happen once a phone rings. Every flow runs to the end of both legs. */
export const flows = {
  async 'the caller hangs up'(caller, callee) {
    callee.respond(180);
    await takeCall(caller, callee);
    await hangUp(caller, callee);
  },
  async 'the callee hangs up'(caller, callee) {
    await takeCall(caller, callee);
    await hangUp(callee, caller);
  },
  async 'each puts the other on hold'(caller, callee) {
    await takeCall(caller, callee);
    for (const phone of [caller, callee]) {
      expect(await phone.hold(true)).toBe(200);
      expect(await phone.hold(false)).toBe(200);
      await talk(caller, callee);
    }
    await hangUp(caller, callee);
  },
  async 'each sends a text, an update and a transfer'(caller, callee) {
    await takeCall(caller, callee);
    for (const phone of [caller, callee]) {
      // Asterisk drops these two without an answer.
      phone.request('MESSAGE', `Ring me on ${phone.number}`, ['Content-Type: text/plain']);
      phone.request('INFO', phone.number, ['Content-Type: text/plain']);
      await phone.ask('UPDATE');
      expect(await phone.ask('REFER', '', [`Refer-To: <sip:${phone.number}@127.0.0.1>`])).toBeGreaterThanOrEqual(400);
    }
    await talk(caller, callee);
    await hangUp(caller, callee);
  },
  async 'the callee is busy'(caller, callee) {
    callee.respond(486);
    expect(await caller.outcome()).toBe(486);
  },
  async 'the callee is out of reach'(caller, callee) {
    callee.respond(480);
    expect(await caller.outcome()).toBe(480);
  },
  async 'the carrier redirects the call'(caller, callee) {
    callee.respond(302);
    expect(await caller.outcome()).toBeGreaterThanOrEqual(400);
  },
  async 'the caller gives up'(caller, callee) {
    callee.respond(180);
    await caller.until('ringing', () => caller.messages.some(({ status }) => status === 180));
    caller.cancel();
    await callee.gets('CANCEL');
    expect(await caller.outcome()).toBe(487);
  },
  async 'an announcement reads the number aloud'(caller, callee) {
    callee.media.say(callee.number);
    callee.respond(183, { audio: true });
    await untilSent(callee, 100);
    callee.respond(480);
    expect(await caller.outcome()).toBe(480);
  },
  async 'a voicemail reads the number aloud'(caller, callee) {
    callee.media.say(callee.number);
    callee.respond(200);
    if ((await caller.outcome()) === 200) await untilSent(caller, 50).then(() => caller.hangUp());
    await callee.gets('BYE');
  },
  async 'the callee picks up and puts down'(caller, callee) {
    callee.media.say(callee.number);
    callee.respond(200);
    await callee.hears(soundOf('accept'), 0);
    await callee.hangUp();
    expect(await caller.outcome()).toBe(480);
  },
} satisfies Record<string, Flow>;

export type FlowName = keyof typeof flows;

/** Plays a flow from a new customer to their driver. */
export async function play(server: TestServer, carrier: Carrier, flow: FlowName) {
  const pair = await pairOn(server);
  const { caller, callee } = await ring(carrier, pair.customer, pair.proxy, pair.driver);
  await flows[flow](caller, callee);
  return { ...pair, caller, callee };
}
