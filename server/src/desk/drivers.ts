import type { DeskApplication, DeskDriver, DriverFilter } from '@moto/contract/desk';
import { and, desc, eq, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { canReassign, reassignJob } from '../dispatch/hand-backs';
import { withdrawOfferTo } from '../dispatch/offers';
import type { DispatchServices } from '../dispatch/services';
import { applicationView, findFile, missingToApprove } from '../drivers/application/file';
import { underReview } from '../drivers/application/review';
import { applications, driverDocuments } from '../drivers/application/tables';
import { barOnDriver } from '../drivers/eligibility';
import { goOffline } from '../drivers/presence';
import { drivers } from '../drivers/tables';
import { flagJob } from '../jobs/changes';
import { jobs } from '../jobs/tables';
import { isoOrNull } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { found } from '../platform/problem';
import { requireOutsider } from './impartiality';

const pendingDocuments = sql<number>`(
  select count(*)::int from ${driverDocuments}
  where ${driverDocuments.driverId} = ${drivers.userId} and ${driverDocuments.status} = 'pending'
)`;

const hasPendingDocument = sql`${drivers.userId} in (select driver_id from ${driverDocuments} where status = 'pending')`;

const approved = eq(drivers.status, 'approved');

const filters: Record<DriverFilter, SQL | undefined> = {
  waiting: or(inArray(drivers.status, underReview), and(approved, hasPendingDocument)),
  approved,
  suspended: eq(users.suspended, true),
  rejected: eq(drivers.status, 'rejected'),
};

/** A draft is its writer's own: agents see nothing of it. */
const submitted = ne(drivers.status, 'draft');

const PLAIN = { c: 'Çç', g: 'Ğğ', i: 'İIı', o: 'Öö', s: 'Şş', u: 'Üü', '': ' ' };

/** Blind to case, spaces and Turkish letters, whatever the database's locale. `translate` would depend on its encoding. */
function folded(text: unknown): SQL {
  let plain = sql`${text}`;
  for (const [to, letters] of Object.entries(PLAIN))
    for (const letter of letters) plain = sql`replace(${plain}, ${letter}, ${to})`;
  return sql`lower(${plain})`;
}

export function driversFor(agentId: string, filter: DriverFilter, typed = ''): SQL | undefined {
  const matches = [users.firstName, drivers.plate].map(
    (column) => sql`strpos(${folded(column)}, ${folded(typed)}) > 0`,
  );
  return and(filters[filter], ne(drivers.userId, agentId), typed ? or(...matches) : undefined);
}

export async function driverSummaries(s: Platform, which: SQL | undefined, limit: number): Promise<DeskDriver[]> {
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
    .where(and(submitted, which))
    .orderBy(desc(applications.seq))
    .limit(limit);
  return rows.map(({ application, driver: { plate, status, ratingAvg, portraitId }, user, ...worked }) => ({
    ...{ id: application.id, firstName: user.firstName, suspended: user.suspended, plate, status, ratingAvg },
    ...{ ...worked, hasPortrait: portraitId !== null, submittedAt: isoOrNull(application.submittedAt) },
  }));
}

export async function driverSummary(s: Platform, userId: string | null | undefined): Promise<DeskDriver | null> {
  return (userId ? (await driverSummaries(s, eq(drivers.userId, userId), 1))[0] : null) ?? null;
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
  const { userId } = found(row);
  requireOutsider(agentId, userId);
  return userId;
}

export async function fileView(s: Platform, userId: string): Promise<DeskApplication> {
  const file = found(await findFile(s, userId));
  const summary = onlyRow(await driverSummaries(s, eq(drivers.userId, userId), 1));
  return { ...applicationView(s, file), ...summary, missing: missingToApprove(s, file) };
}

export async function setSuspended(tx: Platform, userId: string, suspended: boolean): Promise<void> {
  await tx.db.update(users).set({ suspended }).where(eq(users.id, userId));
}

/**
 * A job that has not started leaves the driver at once, before its door is theirs to know. The offer goes first: one
 * accepted at this very moment is then found as a running job.
 */
export async function suspend(tx: DispatchServices, userId: string, agentId: string): Promise<void> {
  await setSuspended(tx, userId, true);
  await withdrawOfferTo(tx, userId);
  const running = and(eq(jobs.driverId, userId), isNull(jobs.endedAt));
  const [job] = await tx.db.select().from(jobs).where(running).for('no key update');
  if (job) {
    const author = { by: 'agent', userId: agentId } as const;
    const held = canReassign(job) ? await reassignJob(tx, job, author) : job;
    if (held.attention !== 'driver_suspended') await flagJob(tx, held, 'driver_suspended', author);
  }
  await goOffline(tx, userId);
}
