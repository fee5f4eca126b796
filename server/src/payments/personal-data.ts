import { DAY } from '@moto/contract/policy';
import { and, eq, exists, inArray, isNotNull, notExists, sql } from 'drizzle-orm';
import { assertNoJob, jobIdsWhere } from '../jobs/personal-data';
import { jobs } from '../jobs/tables';
import type { PersonalData } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import type { TariffServices } from '../tariff/tariff';
import { forgetCardLater, methodsOf } from './methods';
import { sandboxHolds } from './sandbox/tables';
import type { PaymentServices } from './services';
import { cardsToForget, paymentMethods, payments, refunds } from './tables';

/** A payment that never became a job is on nobody's receipt, so nothing needs its card. */
async function forgetUnusedCards({ db }: Platform): Promise<void> {
  const itsJob = db.select().from(jobs).where(eq(jobs.id, payments.jobId));
  await db
    .update(payments)
    .set({ last4: null, challenge: null })
    .where(and(isNotNull(payments.last4), inArray(payments.state, ['declined', 'released']), notExists(itsJob)));
}

export const paymentsData: PersonalData<PaymentServices & TariffServices> = {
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
    const cardToCharge = tx.db
      .select()
      .from(payments)
      .where(and(eq(payments.jobId, jobs.id), eq(payments.state, 'capturing')));
    return assertNoJob(tx, and(eq(jobs.customerId, userId), exists(cardToCharge)), 'card_being_charged');
  },
  /** An attempt that is still open keeps its card's last digits until it is released, and `expire` takes them then. */
  async erase(tx, { userId }) {
    const methods = await tx.db.select().from(paymentMethods).where(eq(paymentMethods.userId, userId));
    for (const { cardToken } of methods) await forgetCardLater(tx, cardToken);
    const methodIds = methods.map(({ id }) => id);
    const ofTheirJobs = inArray(payments.jobId, jobIdsWhere(tx, eq(jobs.customerId, userId)));
    const declined = and(inArray(payments.methodId, methodIds), eq(payments.state, 'declined'));
    const noCard = { last4: null, methodId: sql`gen_random_uuid()` };
    // Joined by `or`, the two would read every payment ever made.
    for (const theirs of [ofTheirJobs, declined]) await tx.db.update(payments).set(noCard).where(theirs);
  },
  expire: { everyMs: DAY, run: forgetUnusedCards },
};
