import type { FoundAccount } from '@moto/contract/desk';
import { inArray, or, sql } from 'drizzle-orm';
import { accountFor, grantRole, rename, userById } from '../accounts/accounts';
import { setManager } from '../accounts/managers';
import { restaurantsWithLine } from '../accounts/phones/directory';
import { parseMobile } from '../accounts/phones/parse';
import type { AccountServices } from '../accounts/services';
import { isoOrNull } from '../platform/clock';
import { transact, type Platform } from '../platform/platform';
import { restaurantIdsOf } from '../restaurants/members';
import { restaurants } from '../restaurants/tables';
import { listedFor } from '../support/tickets';
import { latestTrips, ticketSummaries } from '../support/views';
import { driverSummary } from './drivers';
import { standingOf } from './standing';

const LATEST_TICKETS = 10;

/** Makes the account of a typed number an agent, and returns its id. The account is made if there is none. */
export async function addAgent(
  s: AccountServices,
  typedPhone: string,
  { manager = false, firstName = '' } = {},
): Promise<string> {
  const { number } = parseMobile(typedPhone, s.countries);
  return transact(s, async (tx) => {
    const { id, sealedName: ownName } = await accountFor(tx, number);
    if (firstName && !ownName) await rename(tx, id, firstName);
    await grantRole(tx, id, 'agent');
    if (manager) await setManager(tx, id, true);
    return id;
  });
}

/** The restaurants that take calls on a number, and those that its account is a member of. */
export async function restaurantsOnNumber(
  s: Platform,
  number: string,
  userId: string | undefined,
): Promise<FoundAccount['restaurants']> {
  const onLine = inArray(restaurants.id, await restaurantsWithLine(s, number));
  const theirs = userId ? sql`${restaurants.id} = any(${restaurantIdsOf(userId)})` : undefined;
  return s.db
    .select({ id: restaurants.id, name: restaurants.name })
    .from(restaurants)
    .where(or(onLine, theirs))
    .orderBy(restaurants.foldedName);
}

export async function accountView(s: Platform, id: string): Promise<FoundAccount['account']> {
  const user = await userById(s, id);
  return {
    firstName: s.cipher.openOrNull(user.sealedName),
    role: user.role,
    createdAt: user.createdAt.toISOString(),
    ...(await standingOf(s, user)),
    numberMovesAt: isoOrNull(user.numberMovesAt),
    driver: await driverSummary(s, id),
    trips: await latestTrips(s, id),
    tickets: await ticketSummaries(s, listedFor(id), LATEST_TICKETS),
  };
}

export async function formerAccountView(s: Platform, id: string): Promise<FoundAccount['former']> {
  const { sealedName, lastSeenAt } = await userById(s, id);
  return { firstName: s.cipher.openOrNull(sealedName), lastSeenAt: lastSeenAt.toISOString() };
}
