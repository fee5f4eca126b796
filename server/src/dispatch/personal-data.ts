import { DAY } from '@moto/contract/policy';
import { and, eq, exists, gt, or } from 'drizzle-orm';
import { onPersonalSide } from '../jobs/jobs';
import { assertNoJob } from '../jobs/personal-data';
import { jobs } from '../jobs/tables';
import { after } from '../platform/clock';
import { allPages } from '../platform/paging';
import type { PersonalData } from '../platform/personal-data';
import { pastJobs } from './driver-home';
import { withdrawOfferTo } from './offers';
import type { DispatchServices } from './services';
import { engagements, handBacks, runs, searches } from './tables';

export const dispatchData: PersonalData<DispatchServices> = {
  tables: [
    {
      table: searches,
      exported: { never: 'No screen shows it.' },
      erased: { never: 'It holds only drivers’ ids, and goes when its search ends.' },
      aged: 'kept',
    },
    {
      table: engagements,
      exported: { never: 'It lasts only as long as an offer or a job.' },
      erased: 'cascade',
      aged: 'kept',
    },
    {
      table: runs,
      exported: { never: 'It holds only the order of the latest stops.' },
      erased: 'cascade',
      aged: 'kept',
    },
    { table: handBacks, exported: { never: 'No screen shows it.' }, erased: 'cascade', aged: 'kept' },
  ],
  export: async (s, userId, { driving }) =>
    driving ? { driving: { ...driving, pastJobs: await allPages((page) => pastJobs(s, userId, page)) } } : {},
  /** Leaving just before the driver says "not paid" would shed the debt. A customer waits for a day at most. */
  assertErasable(tx, userId) {
    const cashToConfirm = tx.db.select().from(engagements).where(eq(engagements.jobId, jobs.id));
    return assertNoJob(
      tx,
      and(
        onPersonalSide(userId),
        exists(cashToConfirm),
        or(eq(jobs.driverId, userId), gt(jobs.endedAt, after(tx.clock.now(), -DAY))),
      ),
      'cash_not_confirmed',
    );
  },
  erase: (tx, { userId }) => withdrawOfferTo(tx, userId),
};
