import { expect, test } from 'vitest';
import { lockUser } from '../accounts/accounts';
import { startServer } from '../testing/server';
import { afterCommit, transact } from './platform';

test('the loser of a deadlock runs again, and its follow-ups happen once', async () => {
  const server = await startServer();
  const ids = [(await server.signIn()).id, (await server.signIn()).id];
  const committed: string[] = [];
  let firstLocks = 0;
  const lockBoth = ([first, second]: string[]) =>
    transact(server.s, async (tx) => {
      afterCommit(tx, () => committed.push(first));
      await lockUser(tx, first);
      firstLocks++;
      await expect.poll(() => firstLocks).toBeGreaterThan(1);
      await lockUser(tx, second);
    });
  await Promise.all([lockBoth(ids), lockBoth(ids.toReversed())]);
  expect(firstLocks).toBe(3);
  expect(committed.sort()).toEqual(ids.sort());
});
