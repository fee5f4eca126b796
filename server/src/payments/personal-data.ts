import { DAY } from '@moto/contract/policy';
import {
  and,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  not,
  notExists,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { assertNoJob, jobIdsWhere } from '../jobs/personal-data';
import { jobs } from '../jobs/tables';
import type { PersonalData } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { methodsOf } from './methods';
import { sandboxHolds } from './sandbox/tables';
import type { PaymentServices } from './services';
import { cardsToForget, paymentMethods, payments, refunds } from './tables';

/** Whether a settled job may still be charged for more. Only its kind knows. */
type MayChargeMore = (s: Platform, jobId: SQLWrapper) => SQL;

/** A payment holds a copy of its card's token, which must not stay chargeable after its owner has deleted the card. */
async function forgetDeletedCards(s: Platform, mayChargeMore: MayChargeMore): Promise<void> {
  const itsCard = s.db.select().from(paymentMethods).where(eq(paymentMethods.id, payments.methodId));
  const settled = inArray(payments.state, ['captured', 'declined', 'released']);
  await s.db
    .update(payments)
    .set({ cardToken: null })
    .where(and(isNotNull(payments.cardToken), settled, notExists(itsCard), not(mayChargeMore(s, payments.jobId))));
}

/** A payment that never became a job is on nobody's receipt, so nothing needs its card. */
async function forgetUnusedCards({ db }: Platform): Promise<void> {
  const itsJob = db.select().from(jobs).where(eq(jobs.id, payments.jobId));
  await db
    .update(payments)
    .set({ cardToken: null, last4: null })
    .where(and(isNotNull(payments.last4), inArray(payments.state, ['declined', 'released']), notExists(itsJob)));
}

export const paymentsData = (mayChargeMore: MayChargeMore): PersonalData<PaymentServices> => ({
  tables: [
    { table: paymentMethods, exported: 'paymentMethods', erased: 'cascade', aged: 'kept' },
    { table: payments, exported: 'orders', erased: 'erase', aged: 'expire' },
    { table: refunds, personal: false },
    {
      table: cardsToForget,
      exported: { never: 'It holds only the tokens of deleted cards, and names no owner.' },
      erased: { never: 'A row goes as soon as the provider has forgotten its card.' },
      aged: 'kept',
    },
    { table: sandboxHolds, personal: false },
  ],
  export: async (s, userId) => ({ paymentMethods: await methodsOf(s, userId) }),
  assertErasable(tx, userId) {
    const releaseNeedsCard = and(eq(payments.state, 'releasing'), isNull(payments.holdId));
    const cardToCharge = tx.db
      .select()
      .from(payments)
      .where(and(eq(payments.jobId, jobs.id), or(eq(payments.state, 'capturing'), releaseNeedsCard)));
    return assertNoJob(tx, and(eq(jobs.customerId, userId), exists(cardToCharge)));
  },
  /** An attempt that is still open needs its card to be released; `expire` takes that one afterwards. */
  async erase(tx, { userId }) {
    const methods = tx.db
      .select({ id: paymentMethods.id })
      .from(paymentMethods)
      .where(eq(paymentMethods.userId, userId));
    const ofTheirJobs = inArray(payments.jobId, jobIdsWhere(tx, eq(jobs.customerId, userId)));
    const declined = and(inArray(payments.methodId, methods), eq(payments.state, 'declined'));
    const noCard = { cardToken: null, last4: null, methodId: sql`gen_random_uuid()` };
    // Joined by `or`, the two would read every payment ever made.
    for (const theirs of [ofTheirJobs, declined]) await tx.db.update(payments).set(noCard).where(theirs);
  },
  expire: {
    everyMs: DAY,
    async run(s) {
      await forgetUnusedCards(s);
      await forgetDeletedCards(s, mayChargeMore);
    },
  },
});
