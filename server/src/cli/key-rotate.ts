import { like } from 'drizzle-orm';
import { callTallies } from '../calls/tables';
import { readEnvironment } from '../platform/environment';
import { rotateKey } from '../platform/rotation/rotate';
import { withDatabase } from './database';
import { databaseVariables } from './settings';

export async function keyRotateCommand(): Promise<void> {
  const settings = readEnvironment(process.env, databaseVariables);
  await withDatabase(settings, async (s) => {
    await rotateKey(s, settings.MOTO_KEY, { report: console.log });
    // These hourly counts hold a number's hash inside their key, where a rotation cannot renew it.
    await s.db.delete(callTallies).where(like(callTallies.key, 'caller:%'));
  });
  console.log('Done. Set MOTO_KEY to the new key and remove MOTO_NEW_KEY. Older backups still need the old key.');
}
