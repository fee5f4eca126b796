import { Cipher } from '../platform/cipher';
import { openPostgres } from '../platform/database/postgres';
import { checkInstallation } from '../platform/installation';
import { createLog } from '../platform/log';
import type { Platform } from '../platform/platform';

interface Settings {
  DATABASE_URL: string;
  MOTO_KEY: string;
  MOTO_NEW_KEY?: string | undefined;
}

/** Opens a real service's database for the length of one command. */
export async function withDatabase(settings: Settings, work: (s: Platform) => Promise<unknown>): Promise<void> {
  const log = createLog('warn');
  const store = await openPostgres(settings.DATABASE_URL, log);
  const s = { ...store, log, cipher: new Cipher(settings.MOTO_KEY, settings.MOTO_NEW_KEY) };
  try {
    await checkInstallation(s, false);
    await work(s);
  } finally {
    await store.close();
  }
}
