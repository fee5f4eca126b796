import type { Candidate } from '@moto/contract/desk-city';
import { metresBetween, snappedToGrid } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { eq, inArray } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { couriersAbleToTake, offerToDriver, type OfferServices } from '../../dispatch/offering';
import { searchOf } from '../../dispatch/search';
import { applications } from '../../drivers/application/tables';
import { drivers } from '../../drivers/tables';
import { lockJob } from '../../jobs/jobs';
import { wrongStep } from '../../jobs/steps';
import type { Job } from '../../jobs/tables';
import { transact } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { admitToFile } from '../drivers';
import { partiesOf, requireOutsider } from '../impartiality';
import { recordChange } from '../record';

const MOST_CANDIDATES = 15;

/** Nearest first. Distances start at the coarse grid, since exact ones to a few pickups would give a position away. */
export async function candidatesFor(s: OfferServices, job: Job): Promise<Candidate[]> {
  const nearest = (await couriersAbleToTake(s, job))
    .map(({ id, position, stops }) => ({
      userId: id,
      busy: stops.length > 0,
      distanceM: Math.round(metresBetween(snappedToGrid(position, policy.jobs.coarseGridM), job.pickupArea)),
    }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, MOST_CANDIDATES);
  const files = await s.db
    .select({ id: applications.id, userId: users.id, sealedName: users.sealedName, plate: drivers.plate })
    .from(applications)
    .innerJoin(drivers, eq(drivers.userId, applications.driverId))
    .innerJoin(users, eq(users.id, drivers.userId))
    .where(
      inArray(
        users.id,
        nearest.map(({ userId }) => userId),
      ),
    );
  return nearest.flatMap(({ userId, ...whereabouts }) =>
    files
      .filter((file) => file.userId === userId)
      .map(({ id, plate, sealedName }) => ({ id, plate, firstName: s.cipher.openOrNull(sealedName), ...whereabouts })),
  );
}

/** `courierId` is the id of the courier's application. A block is refused like any other obstacle. */
export function offerJob(s: OfferServices, agentId: string, jobId: string, courierId: string): Promise<void> {
  return transact(s, async (tx) => {
    const job = await lockJob(tx, jobId);
    requireOutsider(agentId, ...partiesOf(job));
    const driverId = await admitToFile(tx, agentId, applications, courierId);
    if (!(await searchOf(tx, job.id))) throw wrongStep(job);
    if (!(await offerToDriver(tx, job, driverId))) throw new Problem('courier_unavailable');
    await recordChange(tx, agentId, 'job.offer', job.id);
  });
}
