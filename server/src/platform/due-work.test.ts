import { SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { startServer } from '../testing/server';
import { after } from './clock';
import { schedule } from './due-work';
import { transact } from './platform';

test('work runs when it is due, once, and not at all if its transaction fails', async () => {
  const { app, s, advance } = await startServer();
  const ran: string[] = [];
  app.due.on('test.note', async (subject) => ran.push(subject));
  await schedule(s, 'test.note', 'kept', after(s.clock.now(), SECOND));
  const failed = transact(s, async (tx) => {
    await schedule(tx, 'test.note', 'rolled back');
    throw new Error('on purpose');
  });
  await expect(failed).rejects.toThrow('on purpose');

  await advance(SECOND - 1);
  expect(ran).toEqual([]);
  await advance(1);
  await advance(60 * SECOND);
  expect(ran).toEqual(['kept']);
});

test('work that fails is tried again, with growing pauses', async () => {
  const { app, s, advance } = await startServer();
  const attempts: number[] = [];
  app.due.on('test.flaky', async (_subject, attempt) => {
    if (attempts.push(attempt) < 3) throw new Error('on purpose');
  });
  await schedule(s, 'test.flaky', '');
  const seen = [];
  for (const seconds of [0, 1, 1, 3, 1, 600]) {
    await advance(seconds * SECOND);
    seen.push(attempts.length);
  }
  expect(seen).toEqual([1, 1, 2, 2, 3, 3]);
});

test('work whose process hangs is taken up by another when its lease ends', async () => {
  const first = await startServer();
  const second = await startServer({ keepData: true });
  const takenBy: string[] = [];
  let release = () => {};
  first.app.due.on('test.hang', () => new Promise<void>((resolve) => (takenBy.push('first'), (release = resolve))));
  second.app.due.on('test.hang', async () => takenBy.push('second'));
  await schedule(first.s, 'test.hang', '');
  const hanging = first.advance();
  await expect.poll(() => takenBy).toEqual(['first']);

  await second.advance(29 * SECOND);
  expect(takenBy).toEqual(['first']);
  await second.advance(SECOND);
  expect(takenBy).toEqual(['first', 'second']);
  release();
  await hanging;
});
