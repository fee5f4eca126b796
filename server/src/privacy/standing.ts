import { and, eq, inArray, ne } from 'drizzle-orm';
import type { AccountServices } from '../accounts/services';
import { users, type User } from '../accounts/tables';
import { noteDeparture, noteReturn } from '../feedback/departed';
import type { Platform } from '../platform/platform';
import { tickets } from '../support/tables';
import { standings } from './tables';

const unpaid = and(inArray(tickets.category, ['not_paid', 'payment_failed']), ne(tickets.status, 'closed'));

/** Call it before the account goes. Someone in good standing leaves nothing behind. */
export async function keepStanding(
  tx: Platform,
  { id, suspended, cashBarred }: User,
  phoneHash: string,
): Promise<void> {
  await noteDeparture(tx, id, phoneHash);
  const cases = await tx.db
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(eq(tickets.userId, id), unpaid));
  if (!suspended && !cashBarred && cases.length === 0) return;
  await tx.db.insert(standings).values({ phoneHash, suspended, cashBarred, unpaidCaseIds: cases.map(({ id }) => id) });
}

export const restoreStanding: AccountServices['onAccountCreated'] = async (tx, userId, phoneHash) => {
  await noteReturn(tx, userId, phoneHash);
  const kept = await tx.db.delete(standings).where(eq(standings.phoneHash, phoneHash)).returning();
  if (kept.length === 0) return;
  await tx.db
    .update(users)
    .set({ suspended: kept.some((each) => each.suspended), cashBarred: kept.some((each) => each.cashBarred) })
    .where(eq(users.id, userId));
  const caseIds = kept.flatMap((each) => each.unpaidCaseIds);
  await tx.db
    .update(tickets)
    .set({ userId })
    .where(and(inArray(tickets.id, caseIds), unpaid));
};
