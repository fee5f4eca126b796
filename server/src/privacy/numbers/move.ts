import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@moto/contract/policy';
import { eq } from 'drizzle-orm';
import { retire, userById } from '../../accounts/accounts';
import { hashesOf, ownerOfNumber, takeOverNumber } from '../../accounts/phones/directory';
import type { Phone } from '../../accounts/phones/parse';
import type { NoticeServices } from '../../accounts/services';
import { endSessions } from '../../accounts/sessions';
import { sendNotice } from '../../accounts/sms-notices';
import { users } from '../../accounts/tables';
import { requireOutsider } from '../../desk/impartiality';
import { recordChange } from '../../desk/record';
import { findFile } from '../../drivers/application/file';
import { jobs } from '../../jobs/tables';
import { after } from '../../platform/clock';
import { advisoryLock } from '../../platform/database/advisory-lock';
import { schedule } from '../../platform/due-work';
import { publish } from '../../platform/events';
import type { Caller } from '../../platform/http/caller';
import { transact, type Platform } from '../../platform/platform';
import { orNotFound, Problem } from '../../platform/problem';
import { eraseAccount } from '../erase';
import type { PrivacyServices } from '../features';
import { afterNumberChange, clearNumberMove, isOnJob } from './change';

// Someone who has lost their number signs in with the new one, which proves that they hold it and makes a placeholder
// account. A day after an agent's request, their real account takes the placeholder's number.

export const MOVE_NUMBER = 'privacy.move-number';
const WAIT_MS = DAY;
const RETRY_MS = 10 * MINUTE;

/** An account with a role or a history is somebody's real one, so a mistyped number cannot hand it another's. */
async function isPlaceholder(tx: Platform, userId: string): Promise<boolean> {
  const [user] = await tx.db.select().from(users).where(eq(users.id, userId)).for('update');
  const hasApplied = ((await findFile(tx, userId))?.driver.status ?? 'draft') !== 'draft';
  if (user?.role !== 'customer' || !user.hasSignedIn || hasApplied) return false;
  return (await tx.db.$count(jobs, eq(jobs.customerId, userId))) === 0;
}

/** The caller has just used the app, which a stranger who once signed up and never ordered has not. */
async function wasSeenToday(s: Platform, userId: string): Promise<boolean> {
  return after((await userById(s, userId)).lastSeenAt, DAY) > s.clock.now();
}

/** Gives false when that move was already waiting, and then leaves its time alone. */
export function requestMove(s: Platform, agent: Caller, lostNumber: string, newNumber: string): Promise<boolean> {
  return transact(s, async (tx) => {
    const userId = orNotFound(await ownerOfNumber(tx, lostNumber, 'account'));
    const placeholderId = await ownerOfNumber(tx, newNumber, 'account');
    requireOutsider(agent.id, userId, placeholderId);
    const user = await userById(tx, userId);
    if (user.role === 'agent' && !agent.manager) throw new Problem('forbidden');
    if (user.numberMovesFromId === placeholderId) return false;
    if (
      !placeholderId ||
      placeholderId === userId ||
      !(await isPlaceholder(tx, placeholderId)) ||
      !(await wasSeenToday(tx, placeholderId))
    )
      throw new Problem('new_number_not_ready');

    const numberMovesAt = after(tx.clock.now(), WAIT_MS);
    await tx.db.update(users).set({ numberMovesAt, numberMovesFromId: placeholderId }).where(eq(users.id, userId));
    await schedule(tx, MOVE_NUMBER, userId, numberMovesAt);
    await recordChange(tx, agent.id, 'account.move', userId);
    publish(tx, userId, 'account.changed', {});
    return true;
  });
}

/** If the number is not lost after all, its owner hears of the move without opening the app. */
export async function warnOldNumber(s: NoticeServices, phone: Phone): Promise<void> {
  const text =
    'Hesabiniz yarin baska numaraya tasinacak. Durdurmak icin uygulamayi acin. / Your account moves to another number tomorrow. Open the app to stop it.';
  await sendNotice(s, phone, { key: randomUUID(), text, validMs: WAIT_MS }).catch((err: unknown) =>
    s.log.warn({ err }, 'the old number was not told of its move'),
  );
}

export function stopMove(s: Platform, agentId: string, number: string): Promise<void> {
  return transact(s, async (tx) => {
    const userId = orNotFound(await ownerOfNumber(tx, number, 'account'));
    requireOutsider(agentId, userId);
    await clearNumberMove(tx, userId);
    await recordChange(tx, agentId, 'account.stop_move', userId);
  });
}

export function completeMove(s: PrivacyServices, userId: string): Promise<void> {
  return transact(s, async (tx) => {
    const [user] = await tx.db.select().from(users).where(eq(users.id, userId)).for('no key update');
    const now = tx.clock.now();
    if (!user?.numberMovesFromId || !user.numberMovesAt || user.numberMovesAt > now) return;
    if (await isOnJob(tx, userId)) return schedule(tx, MOVE_NUMBER, userId, after(now, RETRY_MS));

    const placeholderId = user.numberMovesFromId;
    const newHash = (await hashesOf(tx, [placeholderId])).get(placeholderId);
    if (newHash) await advisoryLock(tx, tx.cipher.unmask(newHash));
    // The placeholder has gone, or has gained a history that erasing it would destroy.
    if (!newHash || !(await isPlaceholder(tx, placeholderId))) return clearNumberMove(tx, userId);

    await retire(tx, placeholderId);
    await takeOverNumber(tx, userId, placeholderId);
    await eraseAccount(tx, placeholderId);
    await endSessions(tx, userId);
    await tx.db.update(users).set({ lastSeenAt: now }).where(eq(users.id, userId));
    await afterNumberChange(tx, userId, newHash);
  });
}
