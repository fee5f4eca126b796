import { expect, test } from 'vitest';
import { FairShare } from './fair-share';

test("a user's requests wait behind their own and nobody else's, and too many are refused at once", async () => {
  const share = new FairShare();
  let started = 0;
  let open = () => {};
  const gate = new Promise<void>((resolve) => (open = resolve));
  const upload = () =>
    share.run('greedy', 'upload', () => {
      started++;
      return gate;
    });
  const taken = Array.from({ length: 22 }, upload);

  await expect(upload()).rejects.toMatchObject({ code: 'too_many_requests' });
  expect(await share.run('neighbour', 'upload', async () => 'served')).toBe('served');
  expect(await share.run('greedy', 'ordinary', async () => 'served')).toBe('served');
  expect(started).toBe(2);
  open();
  await Promise.all(taken);
  expect(started).toBe(22);
});
