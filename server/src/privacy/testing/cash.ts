import { findAccount } from '../../ledger/accounts';
import type { TestServer } from '../../testing/server';
import type { TestUser } from '../../testing/user';

/** Records that a driver has handed in all the cash that they hold. */
export async function handInCash({ s }: TestServer, agent: TestUser, driver: TestUser) {
  const { id, balanceKurus } = (await findAccount(s, 'driver', driver.id))!;
  await agent.call('POST /desk/ledger/accounts/:id/transfers', {
    params: { id },
    body: { kind: 'hand_in', amountKurus: balanceKurus },
  });
}
