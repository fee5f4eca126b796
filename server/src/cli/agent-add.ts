import { addAgent } from '../desk/accounts';
import { createCipher } from '../platform/cipher';
import { openPostgres } from '../platform/database/postgres';
import { readEnvironment } from '../platform/environment';
import { checkInstallation } from '../platform/installation';
import { createLog } from '../platform/log';
import { Problem } from '../platform/problem';
import { SetupError } from '../platform/setup-error';
import { restoreStanding } from '../privacy/erase';
import { databaseVariables } from './settings';

export async function agentAddCommand(phone: string): Promise<void> {
  const { DATABASE_URL, MOTO_KEY, MOTO_COUNTRIES } = readEnvironment(process.env, databaseVariables);
  const log = createLog('warn');
  const store = await openPostgres(DATABASE_URL, log);
  const s = { ...store, log, cipher: createCipher(MOTO_KEY) };
  try {
    await checkInstallation(s, false);
    await addAgent({ ...s, countries: MOTO_COUNTRIES, onAccountCreated: restoreStanding }, phone, { manager: true });
    console.log('Done. Signing in with that number now opens the call centre, as a manager.');
  } catch (error) {
    throw error instanceof Problem ? new SetupError(`No agent was added: ${error.body.title}.`) : error;
  } finally {
    await store.close();
  }
}
