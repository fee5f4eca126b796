import { routes, type Route } from '@moto/contract/routes';
import type { Client } from '../../demo/client';
import { jobs } from '../../jobs/tables';
import { members } from '../../restaurants/tables';
import type { TestServer } from '../../testing/server';
import type { TestSocket } from '../../testing/user';
import type { Cast, Person } from './cast';
import { dump } from './database';
import type { Field, Marker } from './markers';
import { markersIn } from './search';
import { mayBeLogged, readableInADump, whoMayKnow } from './who-may-know';

export const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

interface Delivery {
  to: Person | undefined;
  channel: string;
  bytes: Buffer;
}

/** From now on, takes down all that reaches each person, and holds it against the table of who may know what. */
export async function watchEverything(server: TestServer, cast: Cast) {
  const findings = new Set<string>();
  /** What rightly reached someone other than its owner: proof that the search finds what is there. */
  const shared = new Set<string>();
  const answered = new Set<Route>();
  const sockets = new Map<Person, TestSocket>();
  const searched = new Map<string, Marker[]>();
  const idsKnown = new Set<string>();
  let deliveries: Delivery[] = [];

  function tap(client: Client, to?: Person) {
    const send = client.send.bind(client);
    client.send = async (route, request) => {
      const response = await send(route, request);
      const bytes = Buffer.from(await response.arrayBuffer());
      const headers = [...response.headers].filter(([name]) => name !== 'date');
      deliveries.push({ to, channel: route, bytes }, { to, channel: route, bytes: Buffer.from(headers.join('\n')) });
      if (response.ok) answered.add(route);
      for (const id of bytes.toString().match(UUID) ?? []) idsKnown.add(`${to?.name} ${id}`);
      if (response.status >= 500) findings.add(`${route} answered ${response.status}`);
      return new Response(bytes, response);
    };
  }

  /** Signing out closes a socket, so one that has closed is opened again. */
  async function collectFrames(to: Person) {
    const socket = sockets.get(to);
    if (socket?.raw.readyState === 1) await Promise.race([socket.heard('pong'), socket.closed]);
    for (const frame of socket?.frames.splice(0) ?? [])
      deliveries.push({ to, channel: `socket ${frame.event}`, bytes: Buffer.from(JSON.stringify(frame)) });
    if (socket?.raw.readyState !== 1) sockets.set(to, await to.connect());
  }

  /** Judges what has arrived since the last call by the jobs as they now stand, so call it after every change. */
  async function judge() {
    await Promise.all(cast.everyone.map(collectFrames));
    const state = {
      jobs: await server.s.db.select().from(jobs),
      members: await server.s.db.select().from(members),
      now: server.s.clock.now(),
    };
    const arrived = deliveries;
    deliveries = [];
    for (const { to, channel, bytes } of arrived) {
      const key = bytes.toString('latin1');
      if (!searched.has(key)) searched.set(key, await markersIn(bytes, cast.markers));
      for (const { owner, field } of searched.get(key)!) {
        const ownerId = cast.everyone.find(({ name }) => name === owner)!.id;
        const sighting = {
          ...state,
          viewerId: to?.id,
          ownerId,
          byAgent: to === cast.agent || to === cast.otherAgent,
          channel,
        };
        const what = `${owner}'s ${field} reached ${to?.name ?? 'the public'}`;
        if (!whoMayKnow[field](sighting)) findings.add(`${what} by ${channel}`);
        else if (ownerId !== to?.id) shared.add(what);
      }
    }
  }

  async function searchRecord(name: string, text: string, allowed: Field[]) {
    for (const { owner, field } of await markersIn(text, cast.markers))
      if (!allowed.includes(field)) findings.add(`${owner}'s ${field} is readable in ${name}`);
  }

  for (const person of cast.everyone) tap(person, person);
  tap(server.anonymous);
  await judge();

  return {
    judge,
    shared,
    hasReached: (person: Person, id: string) => idsKnown.has(`${person.name} ${id}`),
    report: (finding: string) => findings.add(finding),
    /** Those routes whose view nobody has been shown, by that route or another. */
    unseenViews(among: Route[]) {
      const viewOf = (route: Route) => (typeof routes[route].response === 'string' ? route : routes[route].response);
      const seen = new Set([...answered].map(viewOf));
      return among.filter((route) => !seen.has(viewOf(route)));
    },
    async findings() {
      await judge();
      await searchRecord('the log', server.logLines.join(''), mayBeLogged);
      await searchRecord('a database dump', await dump(server.s), readableInADump);
      return [...findings];
    },
  };
}
