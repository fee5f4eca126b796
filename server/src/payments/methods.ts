import type { PaymentMethod } from '@moto/contract/payments';
import { and, eq, type Placeholder, type SQL } from 'drizzle-orm';
import { onlyRow } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import type { Platform } from '../platform/platform';
import { found } from '../platform/problem';
import type { PaymentServices } from './services';
import { paymentMethods, type Method } from './tables';

const owned = (userId: string | Placeholder, id: string | Placeholder): SQL | undefined =>
  and(eq(paymentMethods.userId, userId), eq(paymentMethods.id, id));

const ownMethod = prepared((db, $: Slots<{ userId: string; id: string }>) =>
  db.select().from(paymentMethods).where(owned($.userId, $.id)),
);

/** Cash first, then the cards in the order they were added. */
export async function methodsOf(s: PaymentServices, userId: string): Promise<PaymentMethod[]> {
  const rows = await s.db
    .select()
    .from(paymentMethods)
    .where(eq(paymentMethods.userId, userId))
    .orderBy(paymentMethods.seq);
  const cash = rows.find((row) => row.kind === 'cash');
  if (!cash) {
    await s.db.insert(paymentMethods).values({ userId, kind: 'cash' }).onConflictDoNothing();
    return methodsOf(s, userId);
  }
  const cards = s.gateway ? rows.filter((row) => row.kind === 'card') : [];
  return [{ ...cash, isDefault: !cards.some((card) => card.isDefault) }, ...cards];
}

export async function findMethod(s: Platform, userId: string, id: string): Promise<Method | undefined> {
  return (await ownMethod(s, { userId, id }))[0];
}

export async function addCard(s: PaymentServices, userId: string, token: string, id?: string): Promise<Method> {
  const { last4 } = found(await found(s.gateway, 'cards_not_accepted').describeCard(token), 'card_unknown');
  const card = { id, userId, kind: 'card', cardToken: s.cipher.seal(token), last4 } as const;
  return onlyRow(await s.db.insert(paymentMethods).values(card).returning());
}

export async function makeDefault(s: Platform, userId: string, id: string): Promise<void> {
  found(await findMethod(s, userId, id));
  await s.db
    .update(paymentMethods)
    .set({ isDefault: eq(paymentMethods.id, id) })
    .where(eq(paymentMethods.userId, userId));
}

export async function deleteCard(s: Platform, userId: string, id: string): Promise<void> {
  const [card] = await s.db
    .delete(paymentMethods)
    .where(and(owned(userId, id), eq(paymentMethods.kind, 'card')))
    .returning();
  found(card);
}
