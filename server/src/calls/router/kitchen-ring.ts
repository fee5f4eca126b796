import { and, eq, gt, isNull, lt, notExists } from 'drizzle-orm';
import type { Phone } from '../../accounts/phones/parse';
import { placedBy } from '../../jobs/jobs';
import { jobs } from '../../jobs/tables';
import { after } from '../../platform/clock';
import { advisoryLock } from '../../platform/database/advisory-lock';
import { transact, type Platform } from '../../platform/platform';
import { contactUserOf } from '../../restaurants/members';
import { callRules } from '../rules';
import type { CallServices } from '../services';
import { kitchenRings } from '../tables';
import { callIdFor, diallableNumber, mayDial, type Dial } from './dialling';

const { afterMs, perOrder, longestMs } = callRules.kitchenRing;

/** The orders that have waited too long and have a ring left, where the restaurant was not rung just now. */
function ordersToRingAbout({ db, clock }: Platform): Promise<{ jobId: string; restaurantId: string | null }[]> {
  const cutoff = after(clock.now(), -afterMs);
  const ofRestaurant = eq(kitchenRings.restaurantId, jobs.restaurantId);
  const rungLately = db
    .select()
    .from(kitchenRings)
    .where(and(ofRestaurant, gt(kitchenRings.at, cutoff)));
  const rings = db.$count(kitchenRings, and(ofRestaurant, eq(kitchenRings.jobId, jobs.id)));
  const overdue = and(isNull(jobs.endedAt), eq(jobs.status, 'placed'), placedBy(cutoff));
  return db
    .select({ jobId: jobs.id, restaurantId: jobs.restaurantId })
    .from(jobs)
    .where(and(overdue, notExists(rungLately), lt(rings, perOrder)))
    .orderBy(jobs.createdAt);
}

async function phoneOfRestaurant(s: CallServices, restaurantId: string): Promise<Phone | undefined> {
  const line = await diallableNumber(s, restaurantId);
  if (line) return line;
  const userId = await contactUserOf(s, restaurantId);
  return userId ? diallableNumber(s, userId) : undefined;
}

/** The next restaurant to ring. One call counts for all of its orders that are overdue. */
export function nextKitchenRing(s: CallServices, key: string | undefined): Promise<Dial | 'none'> {
  const callId = callIdFor(s, key, 'kitchen');
  const dial = ({ number }: Phone): Dial => ({ callId, number, shown: s.calls.centreNumber, longestMs });
  return transact(s, async (tx) => {
    await advisoryLock(tx, 'kitchen rings');
    // A router whose answer came too late may have chosen a restaurant already.
    const [chosen] = await tx.db.select().from(kitchenRings).where(eq(kitchenRings.callId, callId));
    const chosenPhone = chosen && (await phoneOfRestaurant(tx, chosen.restaurantId));
    if (chosenPhone) return dial(chosenPhone);

    const orders = await ordersToRingAbout(tx);
    for (const restaurantId of new Set(orders.flatMap((order) => order.restaurantId ?? []))) {
      const phone = await phoneOfRestaurant(tx, restaurantId);
      if (!phone || !(await mayDial(tx, phone, 'session'))) continue;
      const theirs = orders.filter((order) => order.restaurantId === restaurantId);
      await tx.db
        .insert(kitchenRings)
        .values(theirs.map(({ jobId }) => ({ callId, jobId, restaurantId, at: tx.clock.now() })));
      return dial(phone);
    }
    return 'none';
  });
}
