import { MINUTE } from '@moto/contract/policy';
import type { Route } from '@moto/contract/routes';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { transact } from '../../platform/platform';
import { eraseAccount } from '../erase';
import type { Person } from '../testing/cast';
import { checkpoint, rowCounts } from '../testing/database';
import { openTown, playDay, type Town } from '../testing/day';
import { routeTable } from '../testing/route-table';
import { sweep } from '../testing/sweep';

/** For each route that writes, the first request of the sweep that it accepted. */
async function acceptedWrites(town: Town) {
  const writes = new Map<Route, { caller: Person; send: () => Promise<Response> }>();
  const plainSends = town.cast.parties.map((caller) => {
    const send = caller.send.bind(caller);
    caller.send = async (route, request) => {
      const response = await send(route, request);
      if (response.ok && !route.startsWith('GET') && !writes.has(route))
        writes.set(route, { caller, send: () => send(route, request) });
      return response;
    };
    return () => (caller.send = send);
  });
  const routes = routeTable(town.server.app.http).filter((route) => !route.startsWith('GET'));
  await sweep(town, routes, []);
  for (const restore of plainSends) restore();
  return writes;
}

test('no write that races a deletion fails the server or leaves a row behind', { timeout: 10 * MINUTE }, async () => {
  let onceAdmitted: (() => Promise<void>) | undefined;
  const town = await openTown({ prepare: ({ http }) => void http.addHook('preHandler', async () => onceAdmitted?.()) });
  const { cast } = town;
  const { s } = town.server;
  await playDay(town);
  // The last manager could not leave.
  await town.server.agent();
  const writes = await acceptedWrites(town);
  const putBack = await checkpoint(s);
  expect([...writes.keys()]).toEqual(expect.arrayContaining(['PATCH /me', 'POST /desk/cases/:id/reply']));

  const waitsForALock = async () =>
    (await s.db.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event_type = 'Lock'`)) > 0;

  const races = {
    async 'just after it was admitted'(leaver: Person, send: () => Promise<Response>) {
      onceAdmitted = () => eraseAccount(s, leaver.id);
      return send().finally(() => (onceAdmitted = undefined));
    },
    // The request still reads the account, and then either meets the deletion's locks or slips past them.
    async 'while it ran'(leaver: Person, send: () => Promise<Response>) {
      const { answer } = await transact(s, async (tx) => {
        await eraseAccount(tx, leaver.id);
        let answered = false;
        const answer = send().finally(() => (answered = true));
        while (!answered && !(await waitsForALock()));
        return { answer };
      });
      return answer;
    },
  };

  const rowsAfter = (work: Promise<unknown>) => work.then(() => rowCounts(s)).finally(putBack);
  const deletedAlone = new Map<Person, Record<string, number>>();
  for (const leaver of cast.parties) deletedAlone.set(leaver, await rowsAfter(leaver.send('DELETE /me')));

  const faults = [];
  for (const [route, { caller, send }] of writes) {
    // An agent's writes are about other people, who can leave too.
    for (const leaver of caller === cast.agent ? [caller, cast.customer, cast.courier] : [caller]) {
      const inTurn = await rowsAfter(send().then(() => leaver.send('DELETE /me')));
      for (const [when, race] of Object.entries(races).slice(leaver === caller ? 0 : 1)) {
        const what = `${route}, with ${leaver.name} deleted ${when},`;
        const answer = race(leaver, send);
        for (const [table, count] of Object.entries(await rowsAfter(answer)))
          if (count > Math.max(inTurn[table]!, deletedAlone.get(leaver)![table]!)) faults.push(`${what} left ${table}`);
        if ((await answer).status >= 500) faults.push(`${what} failed`);
      }
    }
  }
  expect(faults).toEqual([]);
});
