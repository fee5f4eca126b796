import type { CustomerStanding, StandingChange } from '@moto/contract/sanctions';
import { eq } from 'drizzle-orm';
import { imposeSanction, liftSanction, sanctionsOf } from '../accounts/sanctions';
import { users, type User } from '../accounts/tables';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { recordChange } from './record';

/** What an account may not do as a customer. A driver's suspension is part of their file. */
export async function standingOf(s: Platform, user: User): Promise<CustomerStanding> {
  const sanctions = (await sanctionsOf(s, user.id)).filter(({ kind }) => kind !== 'driving');
  return { cashBarred: user.cashBarred || sanctions.some(({ kind }) => kind === 'cash'), sanctions };
}

/** Lifts both an agent's bar and the one that follows an unpaid job. */
export async function allowCash(tx: Platform, userId: string): Promise<void> {
  await tx.db.update(users).set({ cashBarred: false }).where(eq(users.id, userId));
  await liftSanction(tx, userId, 'cash');
}

/** The customer's jobs under way go on. */
export async function changeStanding(
  tx: Platform,
  agentId: string,
  userId: string,
  { change, reason }: StandingChange,
): Promise<void> {
  if (change === 'allow_cash') await allowCash(tx, userId);
  else if (change === 'lift') await liftSanction(tx, userId, 'ordering');
  else if (reason) await imposeSanction(tx, userId, change === 'bar_cash' ? 'cash' : 'ordering', reason);
  else throw new Problem('reason_needed');
  await recordChange(tx, agentId, `account.${change}`, userId);
}
