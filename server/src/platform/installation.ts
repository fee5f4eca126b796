import { onlyRow } from './database/database';
import { refuseNewerDatabase } from './database/migrations';
import type { Platform } from './platform';
import { SetupError } from './setup-error';
import { installation } from './tables';

/** Stops the start when the database belongs to another key, another release, or the other of demo and service. */
export async function checkInstallation(s: Platform, demo: boolean): Promise<void> {
  await refuseNewerDatabase(s.db);
  const keyCheck = s.cipher.hash('key', 'check');
  await s.db.insert(installation).values({ keyCheck, demo }).onConflictDoNothing();
  const stored = onlyRow(await s.db.select().from(installation));
  if (stored.demo !== demo) {
    throw new SetupError(
      stored.demo
        ? "This database holds a demo's data. Point DATABASE_URL at one of its own."
        : 'This database belongs to a real service, and the demo would let anyone sign in to it. Unset DATABASE_URL.',
    );
  }
  if (stored.keyCheck !== keyCheck) {
    throw new SetupError('This database was encrypted with another key. Set MOTO_KEY to the key it was made with.');
  }
}
