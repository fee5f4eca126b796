import type { FoundAccount } from '@moto/contract/desk';
import { eq } from 'drizzle-orm';
import { accountFor, grantRole, userById } from '../accounts/accounts';
import { setManager } from '../accounts/managers';
import { parseMobile } from '../accounts/phones/parse';
import type { AccountServices } from '../accounts/services';
import { users } from '../accounts/tables';
import { transact, type Platform } from '../platform/platform';
import { tickets } from '../support/tables';
import { latestTrips, ticketSummaries } from '../support/views';
import { driverSummary } from './drivers';

const LATEST_TICKETS = 10;

/** Makes the account of a typed number an agent, and returns its id. The account is made if there is none. */
export async function addAgent(s: AccountServices, typedPhone: string, { manager = false } = {}): Promise<string> {
  const { number } = parseMobile(typedPhone, s.countries);
  return transact(s, async (tx) => {
    const { id } = await accountFor(tx, number);
    await grantRole(tx, id, 'agent');
    if (manager) await setManager(tx, id, true);
    return id;
  });
}

export async function allowCash(s: Platform, userId: string): Promise<void> {
  await s.db.update(users).set({ cashBarred: false }).where(eq(users.id, userId));
}

export async function accountView(s: Platform, id: string): Promise<FoundAccount['account']> {
  const { firstName, role, cashBarred, createdAt } = await userById(s, id);
  return {
    ...{ firstName, role, cashBarred, createdAt: createdAt.toISOString() },
    driver: await driverSummary(s, id),
    trips: await latestTrips(s, id),
    tickets: await ticketSummaries(s, eq(tickets.userId, id), LATEST_TICKETS),
  };
}

export async function formerAccountView(s: Platform, id: string): Promise<FoundAccount['former']> {
  const { firstName, lastSeenAt } = await userById(s, id);
  return { firstName, lastSeenAt: lastSeenAt.toISOString() };
}
