import type { List } from '@moto/contract/common';
import type { DeskApplication, DeskDriver, DriverFilter } from '@moto/contract/desk-drivers';
import { foldWithoutSpaces } from '@moto/contract/folding';
import { and, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import { sanctionsOf } from '../accounts/sanctions';
import { users } from '../accounts/tables';
import { applicationView, findFile, missingToApprove, portraitVersionOf } from '../drivers/application/file';
import { underReview } from '../drivers/application/review';
import { applications, driverDocuments } from '../drivers/application/tables';
import { barOnDriver } from '../drivers/eligibility';
import { drivers } from '../drivers/tables';
import { isoOrNull } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import type { Page } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { requireOutsider } from './impartiality';
import { queueOrder, queuePage } from './queue';

const pendingDocuments = sql<number>`(
  select count(*)::int from ${driverDocuments}
  where ${driverDocuments.driverId} = ${drivers.userId} and ${driverDocuments.status} = 'pending'
)`;

const hasPendingDocument = sql`${drivers.userId} in (
  select driver_id from ${driverDocuments} where status = 'pending'
  union all select driver_id from ${applications} where pending_portrait_id is not null
)`;

const approved = eq(drivers.status, 'approved');

const filters: Record<DriverFilter, SQL | undefined> = {
  waiting: or(inArray(drivers.status, underReview), and(approved, hasPendingDocument)),
  approved,
  suspended: eq(users.suspended, true),
  rejected: eq(drivers.status, 'rejected'),
};

/** A draft is its writer's own: agents see nothing of it. */
const submitted = ne(drivers.status, 'draft');

export function driversFor(agentId: string, filter: DriverFilter): SQL | undefined {
  return and(filters[filter], ne(drivers.userId, agentId));
}

/** Narrows a list of drivers by name or plate. Names are sealed, so a city's few thousand are searched here. */
export async function searchDrivers(s: Platform, among: SQL | undefined, typed = ''): Promise<SQL | undefined> {
  if (!typed) return among;
  const wanted = foldWithoutSpaces(typed);
  const rows = await s.db
    .select({ id: drivers.userId, plate: drivers.plate, name: users.sealedName })
    .from(drivers)
    .innerJoin(users, eq(users.id, drivers.userId))
    .where(among);
  const ids = rows
    .filter(
      ({ plate, name }) =>
        wanted && [plate, s.cipher.openOrNull(name)].some((text) => foldWithoutSpaces(text ?? '').includes(wanted)),
    )
    .map(({ id }) => id);
  return sql`${drivers.userId} = any(${sql.param(ids)})`;
}

async function driverSummaries(s: Platform, which: SQL): Promise<DeskDriver[]> {
  const rows = await s.db
    .select({
      application: applications,
      driver: drivers,
      user: users,
      barredBy: barOnDriver(s.clock.now()),
      pendingDocuments,
    })
    .from(applications)
    .innerJoin(drivers, eq(drivers.userId, applications.driverId))
    .innerJoin(users, eq(users.id, drivers.userId))
    .where(and(submitted, which));
  return Promise.all(
    rows.map(async ({ application, driver, user, barredBy, pendingDocuments }) => {
      const portraitVersion = portraitVersionOf({ driver, application });
      const sanctions = user.suspended ? await sanctionsOf(s, user.id) : [];
      return {
        id: application.id,
        firstName: s.cipher.openOrNull(user.sealedName),
        plate: driver.plate,
        status: driver.status,
        ratingAvg: driver.ratingAvg,
        suspended: user.suspended,
        suspension: sanctions.find(({ kind }) => kind === 'driving') ?? null,
        barredBy,
        pendingDocuments: pendingDocuments + (application.pendingPortraitId ? 1 : 0),
        hasTerminal: driver.hasTerminal,
        hasPortrait: portraitVersion !== null,
        portraitVersion,
        submittedAt: isoOrNull(application.submittedAt),
      };
    }),
  );
}

/** With an interview or a test ahead and no document to review, nobody is waiting for an agent. */
const waitingSince = sql`case
  when ${filters.waiting} and (${drivers.status} = 'submitted' or ${hasPendingDocument}) then ${applications.submittedAt}
end`;

export async function driverQueue(s: Platform, which: SQL | undefined, page: Page): Promise<List<DeskDriver>> {
  const { fields, afterCursor, order } = queueOrder(applications, waitingSince, page);
  const places = await s.db
    .select(fields)
    .from(applications)
    .innerJoin(drivers, eq(drivers.userId, applications.driverId))
    .innerJoin(users, eq(users.id, drivers.userId))
    .where(and(submitted, which, afterCursor))
    .orderBy(order)
    .limit(page.limit + 1);
  const ids = places.map(({ id }) => id);
  return queuePage(places, await driverSummaries(s, inArray(applications.id, ids)), page);
}

export async function driverSummary(s: Platform, userId: string | null | undefined): Promise<DeskDriver | null> {
  return (userId ? (await driverSummaries(s, eq(drivers.userId, userId)))[0] : null) ?? null;
}

/** The user behind an application, or behind one of its documents, if this agent may handle it. */
export async function admitToFile(
  s: Platform,
  agentId: string,
  table: typeof applications | typeof driverDocuments,
  id: string,
): Promise<string> {
  const [row] = await s.db
    .select({ userId: drivers.userId })
    .from(drivers)
    .innerJoin(table, eq(table.driverId, drivers.userId))
    .where(and(eq(table.id, id), submitted));
  const { userId } = orNotFound(row);
  requireOutsider(agentId, userId);
  return userId;
}

export async function fileView(s: Platform, userId: string): Promise<DeskApplication> {
  const file = orNotFound(await findFile(s, userId));
  const summary = onlyRow(await driverSummaries(s, eq(drivers.userId, userId)));
  return { ...applicationView(s, file), ...summary, missing: missingToApprove(s, file) };
}
