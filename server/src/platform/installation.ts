import { SECOND } from '@moto/contract/policy';
import { onlyRow } from './database/database';
import { refuseNewerDatabase } from './database/migrations';
import type { Platform } from './platform';
import { SetupError } from './setup-error';
import { installation } from './tables';

/** Stops the start when the database belongs to another key, another release, or the other of demo and service. */
export async function checkInstallation(s: Platform, demo: boolean): Promise<void> {
  await refuseNewerDatabase(s.db);
  await s.db.insert(installation).values({ keyCheck: s.cipher.keyCheck, demo }).onConflictDoNothing();
  const stored = onlyRow(await s.db.select().from(installation));
  if (stored.demo !== demo) {
    throw new SetupError(
      stored.demo
        ? "This database holds a demo's data. Point DATABASE_URL at one of its own."
        : 'This database belongs to a real service, and the demo would let anyone sign in to it. Unset DATABASE_URL.',
    );
  }
  await followKeys(s);
}

export async function followKeys(s: Platform): Promise<void> {
  const readAt = performance.now();
  s.cipher.follow(onlyRow(await s.db.select().from(installation)), readAt);
}

/** A process that was given a new key watches for the rotation to begin. Returns the way to stop. */
export function watchForRotation(s: Platform): () => void {
  let reading: Promise<void> | undefined;
  const timer = setInterval(() => {
    if (!s.cipher.awaitsRotation) return clearInterval(timer);
    reading ??= followKeys(s)
      .catch((err: unknown) => s.log.warn({ err }, 'the state of the keys could not be read'))
      .finally(() => (reading = undefined));
  }, SECOND).unref();
  return () => clearInterval(timer);
}
