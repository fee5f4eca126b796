import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../testing/server';

test('a wrong key stops the start, and so does mixing a demo with a real service', async () => {
  await startServer();
  await expect(startServer({ keepData: true, key: 'another key' })).rejects.toThrow('encrypted with another key');
  await expect(startServer({ keepData: true, demo: null })).rejects.toThrow("holds a demo's data");
  await startServer({ demo: null });
  await expect(startServer({ keepData: true })).rejects.toThrow('belongs to a real service');
});

test('a database from a newer release is refused', async () => {
  const { db } = (await startServer()).s;
  await db.execute(sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('newer', 9999999999999)`);
  onTestFinished(
    async () => void (await db.execute(sql`delete from drizzle.__drizzle_migrations where hash = 'newer'`)),
  );
  await expect(startServer({ keepData: true })).rejects.toThrow('newer release');
});
