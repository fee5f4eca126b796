import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { userById } from '../../accounts/accounts';
import { phoneHash } from '../../accounts/phones/directory';
import { users } from '../../accounts/tables';
import { sessionOf, whoRings } from '../../calls/testing/calling';
import { Cipher, OLD_KEY_LEASE_MS } from '../../platform/cipher';
import { openPostgres } from '../../platform/database/postgres';
import { createKey } from '../../platform/key';
import { beginRotation, rotateKey, withKeyLabel } from '../../platform/rotation/rotate';
import { orderUpTo, placeOrder, rideUpTo } from '../../testing/journeys';
import { startServer, type TestServer } from '../../testing/server';
import { sharedStore } from '../../testing/store';
import { TestUser } from '../../testing/user';
import { dump, openedDump } from '../testing/database';
import { openTown, playDay } from '../testing/day';

const [OLD, NEW, THIRD] = ['the key of the tests', 'the next key', 'the key after that'];

const sealedIn = (text: string) => [...text.matchAll(/\\x([\da-f]+)/g)].map(([, hex]) => hex!);

/** The tables in which a key still opens a value, or in which one of these hashes can still be found. */
async function stillOpenTo(server: TestServer, secret: string, hashes: string[]) {
  const key = createKey(secret);
  const opens = (row: string, pattern: RegExp, encoding: BufferEncoding) =>
    row.match(pattern)?.some((run) => key.open(Buffer.from(run, encoding)));
  const rows = (await dump(server.s))
    .split('\n')
    .filter(
      (row) =>
        opens(row, /[\da-f]{56,}/g, 'hex') ||
        opens(row, /[\w+/-]{38,}/g, 'base64') ||
        hashes.some((hash) => row.includes(hash)),
    );
  return [...new Set(rows.map((row) => row.split(' ')[0]))];
}

/** Runs a rotation in a process of its own, and kills it that long after it has finished its first column. */
async function rotateInProcess(killAfterMs?: number) {
  const script = join(import.meta.dirname, '../testing/rotate-once.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', script, (await sharedStore()).url!, OLD, NEW, '3000'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  child.stdout.once('data', () => killAfterMs !== undefined && setTimeout(() => child.kill('SIGKILL'), killAfterMs));
  const [code, signal] = await once(child, 'close');
  return signal ?? code;
}

test('a rotation that is killed at random under load loses nothing, and leaves the old key nothing', async () => {
  const town = await openTown({ newKey: NEW });
  const { server, cast, watch } = town;
  await playDay(town);
  const hoarder = await server.signIn();
  await server.s.db.execute(sql`insert into addresses (id, user_id, sealed)
    select gen_random_uuid(), ${hoarder.id}, sealed from (select sealed from addresses limit 1) one, generate_series(1, 2500)`);
  const oldHashes = cast.everyone.map(({ phone }) => phoneHash(server.s, phone));
  const before = sealedIn(await openedDump(server.s));
  const exportBefore = await cast.customer.call('GET /me/export');
  expect(await stillOpenTo(server, OLD, oldHashes)).toEqual(
    expect.arrayContaining(['jobs', 'orders', 'users', 'call_holds']),
  );

  let rotating = true;
  const partner = await server.partner();
  const written: { phone: string; id: string; note: string }[] = [];
  async function keepOrdering() {
    while (rotating) {
      const customer = await server.customer();
      const note = `Fıstık alerjisi ${written.length}`;
      const { id } = await placeOrder(customer, partner, { note });
      expect((await server.signIn(hoarder.phone, note)).id).toBe(hoarder.id);
      written.push({ phone: customer.phone, id, note });
      await sleep(50);
    }
  }
  async function rotateThroughKills() {
    for (const ms of fc.sample(fc.noBias(fc.nat(300)), { numRuns: 4, seed: 23 }))
      expect(await rotateInProcess(ms)).toBe('SIGKILL');
    await expect.poll(() => server.s.cipher.awaitsRotation).toBe(false);
    expect(await rotateInProcess()).toBe(0);
  }
  await Promise.all([keepOrdering(), rotateThroughKills().finally(() => (rotating = false))]);

  expect(await stillOpenTo(server, OLD, oldHashes)).toEqual([]);
  expect(await watch.findings()).toEqual([]);
  await expect(startServer({ keepData: true })).rejects.toThrow('encrypted with another key');
  const restarted = await startServer({ keepData: true, key: NEW, clock: server.s.clock });
  const after = new Set(sealedIn(await openedDump(restarted.s)));
  expect(before.filter((value) => !after.has(value))).toEqual([]);
  const asBefore = (user: TestUser) => new TestUser(restarted.url, user.token!, user.id, user.phone);
  expect(await asBefore(cast.customer).call('GET /me/export')).toEqual(exportBefore);
  expect((await asBefore(hoarder).call('GET /me')).firstName).toBe(written.at(-1)!.note);
  for (const { phone, id, note } of written)
    expect((await (await restarted.signIn(phone)).call('GET /orders')).items).toMatchObject([{ id, note }]);
});

test('calls, sign-ins and sanctions hold halfway through a rotation, and through the next', async () => {
  const server = await startServer({ newKey: NEW });
  const { id, customer, driver } = await rideUpTo(server, 'on_trip');
  const session = await sessionOf(customer, id);
  const leaver = await server.signIn();
  await server.s.db.update(users).set({ suspended: true }).where(eq(users.id, leaver.id));
  await leaver.call('DELETE /me');
  async function expectAllToHold(on: TestServer) {
    expect(await whoRings(on, customer.phone, session.proxyNumber)).toBe(driver.phone);
    expect(await sessionOf(await on.signIn(customer.phone), id)).toEqual(session);
    const returning = await on.signIn(leaver.phone);
    expect((await userById(on.s, returning.id)).suspended).toBe(true);
    await returning.call('DELETE /me');
  }

  await beginRotation(server.s);
  await expectAllToHold(server);
  for (const key of [OLD, NEW]) await expect(startServer({ keepData: true, key })).rejects.toThrow('being moved');
  await rotateKey(server.s, OLD, { settleMs: 0 });

  const second = await startServer({ keepData: true, key: NEW, newKey: THIRD });
  const hashes = [customer, leaver].map(({ phone }) => phoneHash(second.s, phone));
  await rotateKey(second.s, NEW, { settleMs: 0 });
  expect(await stillOpenTo(second, NEW, hashes)).toEqual([]);
  await expectAllToHold(await startServer({ keepData: true, key: THIRD }));
});

test('the search catches a sealed value or a hash in a column that a rotation cannot recognise', async () => {
  const server = await startServer({ newKey: NEW });
  const { customer } = await orderUpTo(server, 'placed');
  const hash = phoneHash(server.s, customer.phone);
  await server.s.db.execute(
    sql`update jobs set code = ${server.s.cipher.seal('a door, stored as text').toString('base64')}`,
  );
  await server.s.db.execute(sql`update restaurants set street = ${hash}`);
  await rotateKey(server.s, OLD, { settleMs: 0 });
  expect(await stillOpenTo(server, OLD, [hash])).toEqual(['jobs', 'restaurants']);
});

test('a rotation does not begin while a process lacks the new key', async () => {
  const server = await startServer({ newKey: NEW });
  const unready = await openPostgres(withKeyLabel((await sharedStore()).url!, OLD), server.s.log);
  await expect(rotateKey(server.s, OLD, { settleMs: 0 }).finally(unready.close)).rejects.toThrow(
    'lacks this MOTO_NEW_KEY',
  );
  await startServer({ keepData: true });
});

test('a process that cannot tell whether a rotation has begun seals nothing with the old key', () => {
  const cipher = new Cipher(OLD, NEW);
  cipher.follow(
    { keyCheck: cipher.keyCheck, nextKeyCheck: null, sealedHashingKey: null },
    performance.now() - OLD_KEY_LEASE_MS - 1,
  );
  expect(() => cipher.seal('a door')).toThrow('unavailable');
});

test('no code looks a number’s hash up in only one of its forms', () => {
  const sources = import.meta.glob<string>(['../../**/*.ts', '!**/*.test.ts'], {
    eager: true,
    query: '?raw',
    import: 'default',
  });
  expect(Object.keys(sources).length).toBeGreaterThan(100);
  expect(
    Object.keys(sources).filter((path) => /\beq\(\s*\w+\.\w*[pP]honeHash\b/.test(sources[path]!)),
    'Use hasHash',
  ).toEqual([]);
});

test('names and notes that an earlier release stored in the clear are cleaned and sealed at the start', async () => {
  const server = await startServer();
  const { customer, partner, params } = await orderUpTo(server, 'placed');
  await server.s.db.update(users).set({ plainName: 'Zeynep @zeynep.34', sealedName: null });
  await server.s.db.update(users).set({ plainName: '\u200b' }).where(eq(users.id, partner.id));
  await server.s.db.execute(
    sql`update orders set note = 'Glutensiz', items = jsonb_set(items, '{0,note}', '"Susamsiz"')`,
  );
  await startServer({ keepData: true });
  expect(await dump(server.s)).not.toMatch(/Zeynep|Glutensiz|Susamsiz/);
  expect((await customer.call('GET /me')).firstName).toBe('Zeynep');
  expect((await partner.call('GET /me')).firstName).toBeNull();
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({
    note: 'Glutensiz',
    items: [{ note: 'Susamsiz' }],
  });
});
