import { addAgent } from '../desk/accounts';
import { readEnvironment } from '../platform/environment';
import { Problem } from '../platform/problem';
import { SetupError } from '../platform/setup-error';
import { restoreStanding } from '../privacy/erase';
import { withDatabase } from './database';
import { databaseVariables } from './settings';

export async function agentAddCommand(phone: string): Promise<void> {
  const settings = readEnvironment(process.env, databaseVariables);
  const services = { countries: settings.MOTO_COUNTRIES, onAccountCreated: restoreStanding };
  try {
    await withDatabase(settings, (s) => addAgent({ ...s, ...services }, phone, { manager: true }));
    console.log('Done. Signing in with that number now opens the call centre, as a manager.');
  } catch (error) {
    throw error instanceof Problem ? new SetupError(`No agent was added: ${error.body.title}.`) : error;
  }
}
