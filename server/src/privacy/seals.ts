import type { SealedDriver } from '@moto/contract/privacy';
import { withoutContactDetails } from '@moto/contract/text-filter';
import { eq, max, sql, type SQL } from 'drizzle-orm';
import type { User } from '../accounts/tables';
import { agentActions } from '../desk/tables';
import { findFile } from '../drivers/application/file';
import { alerts, jobs } from '../jobs/tables';
import { after } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { KEPT_AFTER_LEAVING_MS } from '../platform/personal-data';
import { asDataUrl, readPicture } from '../platform/pictures';
import type { Platform } from '../platform/platform';
import { driverSeals, sealedJobs } from './tables';

/** Their own jobs, and those that were taken from them with an alert. */
function drivenBy(driverId: string): SQL {
  return sql`(select id from ${jobs} where driver_id = ${driverId} union select job_id from ${alerts} where driver_id = ${driverId}) driven`;
}

export async function hasDriven(s: Platform, driverId: string): Promise<boolean> {
  return (await s.db.$count(drivenBy(driverId))) > 0;
}

/** Every driver who has done a job gets a seal, so that having one reveals no case. */
export async function sealIdentity(tx: Platform, user: User): Promise<void> {
  const file = await findFile(tx, user.id);
  if (!file || !(await hasDriven(tx, user.id))) return;
  const cards = file.documents.filter(({ type, pictureId }) => type === 'identity' && pictureId);
  // An unreviewed replacement could be a picture of anything.
  const pictureId = (cards.findLast(({ status }) => status === 'ok') ?? cards[0])?.pictureId;
  const seal = {
    identity: tx.cipher.seal({ firstName: tx.cipher.openOrNull(user.sealedName), plate: file.driver.plate }),
    identityDocument: pictureId ? tx.cipher.sealBytes(await readPicture(tx, pictureId)) : null,
    leftAt: user.lastSeenAt,
  };
  const { id } = onlyRow(await tx.db.insert(driverSeals).values(seal).returning({ id: driverSeals.id }));
  await tx.db.insert(sealedJobs).select(sql`select id, ${id}::uuid from ${drivenBy(user.id)}`);
}

/** When the last of a job's sealed drivers left, or null if it has none. */
export async function sealedAt(s: Platform, jobId: string): Promise<Date | null> {
  const rows = await s.db
    .select({ leftAt: max(driverSeals.leftAt) })
    .from(sealedJobs)
    .innerJoin(driverSeals, eq(driverSeals.id, sealedJobs.sealId))
    .where(eq(sealedJobs.jobId, jobId));
  return onlyRow(rows).leftAt;
}

export async function openSeals(s: Platform, agentId: string, jobId: string, reason: string): Promise<SealedDriver[]> {
  const sealReason = s.cipher.seal(withoutContactDetails(reason, 'call_centre'));
  await s.db
    .insert(agentActions)
    .values({ agentId, action: 'job.unseal', subjectId: jobId, sealReason, at: s.clock.now() });
  const rows = await s.db
    .select({ seal: driverSeals })
    .from(sealedJobs)
    .innerJoin(driverSeals, eq(driverSeals.id, sealedJobs.sealId))
    .where(eq(sealedJobs.jobId, jobId));
  return rows.map(({ seal: { identity, identityDocument, leftAt } }) => ({
    ...s.cipher.open(identity),
    identityDocumentUrl: identityDocument && asDataUrl(s.cipher.openBytes(identityDocument)),
    keptUntil: after(leftAt, KEPT_AFTER_LEAVING_MS).toISOString(),
  }));
}
