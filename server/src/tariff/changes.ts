import { DAY, MINUTE } from '@moto/contract/policy';
import type { ParsedRequestOf } from '@moto/contract/routes';
import { eq } from 'drizzle-orm';
import { after } from '../platform/clock';
import { schedule } from '../platform/due-work';
import { afterCommit, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { tariffVersions } from './tables';
import { VERSIONS_CHANGED } from './tariff';

/** Due when a version starts, to tell the open apps. */
export const ANNOUNCE = 'tariff.announce';

/** A start that is this little in the past means now: the request took a moment, or the caller's clock is behind. */
const LATE_BY_MS = MINUTE;
const FURTHEST_START_MS = 366 * DAY;

export async function addVersion(
  tx: Platform,
  id: string,
  { startsAt: asked, ...changes }: ParsedRequestOf<'POST /desk/tariff'>['body'],
): Promise<void> {
  if (Object.keys(changes).length === 0) throw new Problem('tariff_unchanged');
  const now = tx.clock.now();
  const inMs = asked ? Date.parse(asked) - +now : 0;
  if (inMs < -LATE_BY_MS || inMs > FURTHEST_START_MS) throw new Problem('tariff_start_out_of_range');
  const startsAt = after(now, Math.max(0, inMs));
  await tx.db.insert(tariffVersions).values({ id, startsAt, changes });
  afterCommit(tx, () => tx.bus.publish(VERSIONS_CHANGED, ''));
  await schedule(tx, ANNOUNCE, id, startsAt);
}

export async function withdrawVersion(tx: Platform, id: string): Promise<void> {
  const [version] = await tx.db.delete(tariffVersions).where(eq(tariffVersions.id, id)).returning();
  if (orNotFound(version).startsAt <= tx.clock.now()) throw new Problem('tariff_started');
  afterCommit(tx, () => tx.bus.publish(VERSIONS_CHANGED, ''));
}
