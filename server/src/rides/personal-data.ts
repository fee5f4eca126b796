import { HOUR } from '@moto/contract/policy';
import { and, eq, exists, inArray, lte, or } from 'drizzle-orm';
import { POSITIONS_KEPT_MS } from '../drivers/personal-data';
import { jobsOf } from '../jobs/jobs';
import { jobIdsWhere } from '../jobs/personal-data';
import { jobs } from '../jobs/tables';
import { after } from '../platform/clock';
import { allPages, pageOf } from '../platform/paging';
import type { PersonalData } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { isUndisputed } from '../support/disputes';
import { loadRides } from './queries';
import { rides, trackPoints } from './tables';
import { passengerView } from './views';

async function forgetOldTracks(s: Platform): Promise<void> {
  const longAgo = after(s.clock.now(), -POSITIONS_KEPT_MS);
  const overWith = s.db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, trackPoints.jobId), lte(jobs.endedAt, longAgo), isUndisputed(s)));
  await s.db.delete(trackPoints).where(exists(overWith));
}

export const ridesData: PersonalData = {
  tables: [
    { table: rides, exported: 'rides', erased: 'erase', aged: 'kept' },
    {
      table: trackPoints,
      exported: { never: 'A track shows the driver a customer’s door, and no screen has it.' },
      erased: 'erase',
      aged: 'expire',
    },
  ],
  export: async (s, userId) => ({
    rides: await allPages(async (page) => {
      const rows = await loadRides(s, jobsOf(userId, 'customer', page), page.limit + 1);
      const views = rows.map((row) => passengerView(s, row));
      return pageOf(views, page);
    }),
  }),
  async erase(tx, { userId }) {
    const booked = eq(jobs.customerId, userId);
    const driven = and(eq(jobs.driverId, userId), isUndisputed(tx));
    await tx.db.delete(trackPoints).where(inArray(trackPoints.jobId, jobIdsWhere(tx, or(booked, driven))));
    // The card goes with the account, so a fare that waits for approval can no longer be charged.
    await tx.db
      .update(rides)
      .set({ meteredKurus: null })
      .where(inArray(rides.id, jobIdsWhere(tx, booked)));
  },
  expire: { everyMs: HOUR, run: forgetOldTracks },
};
