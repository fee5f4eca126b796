import { findFile } from '../drivers/application/file';
import type { TestServer } from './server';
import type { TestUser } from './user';

/** Gives the parameters that name the driver's file. */
export async function giveTerminal(server: TestServer, agent: TestUser, driver: TestUser) {
  const params = { id: (await findFile(server.s, driver.id))!.application.id };
  await agent.call('POST /desk/drivers/:id/terminal', { params, body: { hasTerminal: true } });
  return params;
}

/** The tariff must allow cards at the door. */
export async function terminalIdOf(customer: TestUser) {
  return (await customer.call('GET /payment-methods')).items.find(({ kind }) => kind === 'terminal')!.id;
}
