import { limits } from '@moto/contract/limits';
import type { PaymentMethod } from '@moto/contract/payments';
import { and, eq } from 'drizzle-orm';
import { lockUser } from '../accounts/accounts';
import { onlyRow } from '../platform/database/database';
import { rowsBy } from '../platform/database/look-up';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { askProvider } from './provider';
import type { PaymentServices } from './services';
import { paymentMethods, type Method } from './tables';

const rowsOf = rowsBy(paymentMethods, 'userId', paymentMethods.seq);

/** Cash first, then the cards in the order they were added. */
export async function methodsOf(s: PaymentServices, userId: string): Promise<PaymentMethod[]> {
  const rows = await rowsOf(s, userId);
  const cash = rows.find((row) => row.kind === 'cash');
  if (!cash) {
    await s.db.insert(paymentMethods).values({ userId, kind: 'cash' }).onConflictDoNothing();
    return methodsOf(s, userId);
  }
  const cards = s.gateway ? rows.filter((row) => row.kind === 'card') : [];
  return [{ ...cash, isDefault: !cards.some((card) => card.isDefault) }, ...cards];
}

export async function findMethod(s: Platform, userId: string, id: string): Promise<Method | undefined> {
  return (await rowsOf(s, userId)).find((method) => method.id === id);
}

/** A card that the user has saved already is given back as it is. */
export async function addCard(s: PaymentServices, userId: string, token: string, id?: string): Promise<Method> {
  const described = orNotFound(await askProvider(s, (gateway) => gateway.describeCard(token)), 'card_unknown');
  const fingerprint = s.cipher.hash('card', `${userId} ${described.fingerprint ?? token}`);
  return transact(s, async (tx) => {
    await lockUser(tx, userId);
    const cards = (await rowsOf(tx, userId)).filter(({ kind }) => kind === 'card');
    const saved = cards.find(
      (card) => card.fingerprint === fingerprint || tx.cipher.open(orNotFound(card.cardToken)) === token,
    );
    if (saved) return saved;
    if (cards.length >= limits.savedCards) throw new Problem('too_many_cards');
    const card = { id, userId, cardToken: tx.cipher.seal(token), last4: described.last4, fingerprint };
    return onlyRow(
      await tx.db
        .insert(paymentMethods)
        .values({ kind: 'card', ...card })
        .returning(),
    );
  });
}

export async function makeDefault(s: Platform, userId: string, id: string): Promise<void> {
  orNotFound(await findMethod(s, userId, id));
  await s.db
    .update(paymentMethods)
    .set({ isDefault: eq(paymentMethods.id, id) })
    .where(eq(paymentMethods.userId, userId));
}

export async function deleteCard(s: Platform, userId: string, id: string): Promise<void> {
  const [card] = await s.db
    .delete(paymentMethods)
    .where(and(eq(paymentMethods.userId, userId), eq(paymentMethods.id, id), eq(paymentMethods.kind, 'card')))
    .returning();
  orNotFound(card);
}
