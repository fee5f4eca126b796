import { randomUUID } from 'node:crypto';
import type { RouteSpec } from '@moto/contract/route';
import { routes, type Route } from '@moto/contract/routes';
import type { Person } from './cast';
import { checkpoint, dump, idsByTable } from './database';
import type { Town } from './day';
import { requestsTo, routeSamples, type Request } from './requests';

/** Whose a row of these tables is decides the answer, so each of their rows is tried. Of the others, the first. */
const triedWhole = ['jobs', 'engagements', 'tickets', 'call_sessions', 'call_records'];
/** Their ids name what is on show to everyone. */
const publicRoutes: Route[] = [
  'GET /restaurants',
  'GET /restaurants/:id',
  'GET /restaurants/:id/delivery',
  'GET /restaurants/:id/seller',
  'GET /restaurants/:id/slots',
  'GET /restaurants/:id/about',
  'PUT /favourites/:id',
  'GET /menu-photos/:id',
];

/** No more than one user's uploads may queue. */
const AT_ONCE = 20;

type Caller = Person | undefined;
const nameOf = (caller: Caller) => caller?.name ?? 'the public';

/** The ids of what the parties own, each with its table. */
async function partiesIds({ server, cast }: Town) {
  const tableOf = new Map<string, string>();
  // These have something in every field: the other drivers' documents, for one, have no photos.
  const owners = [cast.customer.id, cast.courier.id, cast.partner.id];
  for (const [table, all] of await idsByTable(server.s, owners)) {
    const theirs = all.filter((id) => !cast.strangersIds.has(id) && !tableOf.has(id));
    for (const id of triedWhole.includes(table) ? theirs : theirs.slice(0, 1)) tableOf.set(id, table);
  }
  return tableOf;
}

/**
 * Asks each route as every person, and undoes whatever a request changes. The watch judges each answer. Beyond that,
 * a role that is not listed must be refused, and to a stranger someone else's id must answer exactly like one that
 * does not exist, and change nothing. The outsiders are the public and one stranger of each role.
 */
export async function sweep(
  town: Town,
  table: Route[],
  outsiders = [undefined, ...town.cast.strangers],
  parties = town.cast.parties,
) {
  const { server, cast, watch } = town;
  const tableOf = await partiesIds(town);
  const ids = [...tableOf.keys()];
  const putBack = await checkpoint(server.s);
  const roleOf = new Map<Caller, string>();
  for (const person of cast.everyone) {
    // These also show each party the ids that are theirs to use.
    roleOf.set(person, (await person.call('GET /me/export')).account.role);
    for (const route of ['GET /driver/me', 'GET /calls/missed'] as const) await person.send(route);
  }

  async function ask(caller: Caller, route: Route, request: Request) {
    const response = await (caller ?? server.anonymous).send(route, request);
    const changed = response.ok && !route.startsWith('GET');
    return { status: response.status, changed, text: await response.text() };
  }

  async function askAndUndo(caller: Caller, route: Route, request: Request) {
    const answer = await ask(caller, route, request);
    if (answer.changed) await watch.judge().then(putBack);
    return answer;
  }

  /** Returns the tables whose ids mean something to the route. */
  async function askAsParty(caller: Person, route: Route, withId: (id: string) => Request, tried: string[]) {
    const absent = await askAndUndo(caller, route, withId(randomUUID()));
    const meant = [];
    for (const id of tried) {
      if ((await askAndUndo(caller, route, withId(id))).text !== absent.text) meant.push(tableOf.get(id));
    }
    return meant;
  }

  async function askAsStranger(caller: Caller, route: Route, withId: (id: string) => Request, tried: string[]) {
    const absent = await ask(caller, route, withId(randomUUID()));
    const rows = async () => (absent.changed ? (await dump(server.s)).split('\n') : []);
    const theirRows = async () => (await rows()).filter((row) => tried.some((id) => row.includes(id))).sort();
    const before = await theirRows();
    const answers = [];
    for (let at = 0; at < tried.length; at += AT_ONCE) {
      answers.push(...(await Promise.all(tried.slice(at, at + AT_ONCE).map((id) => ask(caller, route, withId(id))))));
    }
    for (const [at, { status, text }] of answers.entries()) {
      const what = `that an id of ${tableOf.get(tried[at]!)} exists (${status}, not ${absent.status})`;
      if (status !== absent.status || text !== absent.text) watch.report(`${route} tells ${nameOf(caller)} ${what}`);
    }
    if (String(await theirRows()) !== String(before))
      watch.report(`${route} lets ${nameOf(caller)} change what is someone else's`);
    if ([absent, ...answers].some(({ changed }) => changed)) await putBack();
  }

  async function sweepRoute(route: Route) {
    const { roles, managersOnly }: RouteSpec = routes[route];
    const { sample, slots } = requestsTo(route);
    const requestOf = (caller: Caller) => sample(routeSamples(cast, caller)[route]);
    const hasRole = (caller: Caller) => roles === 'public' || roles.some((role) => role === roleOf.get(caller));
    const admitted = (caller: Caller) => hasRole(caller) && (!managersOnly || caller === cast.agent);
    const callers = [...outsiders, ...parties];

    const turnedAway = outsiders
      .filter((caller) => !admitted(caller))
      .map(async (caller) => {
        const { status } = await ask(caller, route, slots[0]?.fill(requestOf(caller), ids[0]!) ?? requestOf(caller));
        if (status !== (caller ? 403 : 401)) watch.report(`${route} answers ${status} to ${nameOf(caller)}`);
      });
    await Promise.all(turnedAway);
    if (slots.every(({ required }) => !required))
      for (const caller of callers.filter(admitted)) await askAndUndo(caller, route, requestOf(caller));

    // On the desk's own routes, every case is an agent's business.
    const open = publicRoutes.includes(route) || (roles.length === 1 && roles[0] === 'agent');
    for (const { name, fill } of slots) {
      const fitting = name === 'restaurantId' ? [cast.partner.restaurant.id] : ids;
      const meant: (string | undefined)[] = [];
      for (const party of parties.filter(admitted)) {
        const known = open ? ids : fitting.filter((id) => watch.hasReached(party, id));
        meant.push(...(await askAsParty(party, route, (id) => fill(requestOf(party), id), known)));
      }
      if (open) {
        // The agent who is not a manager reads whatever meant something to a party.
        const readable = route.startsWith('GET') ? ids.filter((id) => meant.includes(tableOf.get(id))) : [];
        if (outsiders.includes(cast.otherAgent))
          for (const id of readable) await ask(cast.otherAgent, route, fill(requestOf(cast.otherAgent), id));
        continue;
      }
      // Strangers try the kinds of id that worked for a party; every kind, where none did.
      const kinds = new Set(meant.length > 0 ? [...meant, 'users'] : tableOf.values());
      const tried = fitting.filter((id) => kinds.has(tableOf.get(id)));
      for (const stranger of outsiders.filter(admitted))
        await askAsStranger(stranger, route, (id) => fill(requestOf(stranger), id), tried);
    }
  }

  for (const [at, route] of table.entries()) {
    // What was read is judged by the state that it was read in, before a write changes that.
    if (!route.startsWith('GET') && table[at - 1]?.startsWith('GET')) await watch.judge();
    await sweepRoute(route);
  }
  await watch.judge();
}
