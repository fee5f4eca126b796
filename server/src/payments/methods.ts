import { limits } from '@moto/contract/limits';
import type { PaymentKind, PaymentMethod } from '@moto/contract/payments';
import type { SanctionKind } from '@moto/contract/sanctions';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { lockUser } from '../accounts/accounts';
import { sanctionKinds } from '../accounts/sanctions';
import { users, type User } from '../accounts/tables';
import type { Job } from '../jobs/tables';
import { balanceOf } from '../ledger/accounts';
import { onlyRow } from '../platform/database/database';
import { lookUp } from '../platform/database/look-up';
import { schedule } from '../platform/due-work';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { isServicePaused } from '../tariff/pause';
import { currentTariff, type TariffServices } from '../tariff/tariff';
import { askProvider } from './provider';
import type { PaymentServices } from './services';
import { cardsToForget, paymentMethods, type Method } from './tables';

export const FORGET_CARD = 'payments.forget-card';

/** A method with all else that paying needs to know, so that a checkout asks once. */
export type OwnedMethod = Method & {
  sealedName: User['sealedName'];
  creditKurus: number;
  sanctions: SanctionKind[];
  servicePaused: boolean;
};

const rowsOf = lookUp(
  paymentMethods.userId,
  (db, isTheirs) =>
    db
      .select({
        ...getTableColumns(paymentMethods),
        sealedName: users.sealedName,
        creditKurus: sql`-${balanceOf('credit', users.id)}`.mapWith(Number),
        sanctions: sanctionKinds,
        servicePaused: isServicePaused,
      })
      .from(paymentMethods)
      .innerJoin(users, eq(users.id, paymentMethods.userId))
      .where(isTheirs)
      .orderBy(paymentMethods.seq),
  (row) => row.userId,
);

/** Cash first, then the cards in the order they were added, then the card at the door. */
export async function methodsOf(s: PaymentServices & TariffServices, userId: string): Promise<PaymentMethod[]> {
  const [rows, { cardAtDoor }] = await Promise.all([rowsOf(s, userId), currentTariff(s)]);
  const ofKind = (kind: PaymentKind): OwnedMethod[] => rows.filter((row) => row.kind === kind);
  const [cash] = ofKind('cash');
  if (!cash || (cardAtDoor && ofKind('terminal').length === 0)) {
    const kind = cash ? 'terminal' : 'cash';
    await s.db.insert(paymentMethods).values({ userId, kind }).onConflictDoNothing();
    return methodsOf(s, userId);
  }
  const others = [...(s.gateway ? ofKind('card') : []), ...(cardAtDoor ? ofKind('terminal') : [])];
  return [{ ...cash, isDefault: !others.some((other) => other.isDefault) }, ...others];
}

/** What a job records of the method that it is sold with. */
export function collectionOf({ kind }: Method): Pick<Job, 'paysCash' | 'needsTerminal'> {
  return { paysCash: kind !== 'card', needsTerminal: kind === 'terminal' };
}

export async function findMethod(s: Platform, userId: string, id: string): Promise<OwnedMethod | undefined> {
  return (await rowsOf(s, userId)).find((method) => method.id === id);
}

/** Due work tells the provider, so that its outage cannot stop anyone from deleting a card. */
export async function forgetCardLater(tx: Platform, cardToken: Method['cardToken']): Promise<void> {
  if (!cardToken) return;
  const { id } = onlyRow(await tx.db.insert(cardsToForget).values({ cardToken }).returning());
  await schedule(tx, FORGET_CARD, id);
}

export async function forgetCard(s: PaymentServices, id: string): Promise<void> {
  const [card] = await s.db.select().from(cardsToForget).where(eq(cardsToForget.id, id));
  if (card) await s.gateway?.forgetCard(s.cipher.open(card.cardToken));
  await s.db.delete(cardsToForget).where(eq(cardsToForget.id, id));
}

/** A card that the user has saved already is given back as it is. */
export async function addCard(s: PaymentServices, userId: string, token: string, id?: string): Promise<Method> {
  const described = orNotFound(await askProvider(s, (gateway) => gateway.describeCard(token)), 'card_unknown');
  const fingerprint = s.cipher.hash('card', `${userId} ${described.fingerprint ?? token}`);
  return transact(s, async (tx) => {
    await lockUser(tx, userId);
    const cards = (await rowsOf(tx, userId)).filter(({ kind }) => kind === 'card');
    const sameToken = cards.find((card) => tx.cipher.open(orNotFound(card.cardToken)) === token);
    if (sameToken) return sameToken;
    const sameCard = cards.find((card) => card.fingerprint === fingerprint);
    if (sameCard) {
      await forgetCardLater(tx, tx.cipher.seal(token));
      return sameCard;
    }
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
  await transact(s, async (tx) => {
    const [card] = await tx.db
      .delete(paymentMethods)
      .where(and(eq(paymentMethods.userId, userId), eq(paymentMethods.id, id), eq(paymentMethods.kind, 'card')))
      .returning();
    await forgetCardLater(tx, orNotFound(card).cardToken);
  });
}
