import { randomUUID } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { after } from '../platform/clock';
import { advisoryLock } from '../platform/database/advisory-lock';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { callRules } from './rules';
import { isLive } from './sessions';
import { callLeases, callPins, callSessions, wrongPins, type Seat } from './tables';

const hashOf = (s: Platform, proxyNumber: string, pin: string): string => s.cipher.hash('pin', `${proxyNumber} ${pin}`);

/** Guesses at a number take turns, or a burst of them would all be tried before the tenth was counted. */
const lockPins = (tx: Platform, proxyNumber: string): Promise<void> => advisoryLock(tx, `pins of ${proxyNumber}`);

interface Pin {
  pin: string;
  expiresAt: Date;
}

/**
 * Only its hash is stored, so a PIN follows from its request and its end, under the installation's key: the same
 * request can then be told it again. It never starts with 0, which in the same menu asks for the call centre.
 */
function pinOf(s: Platform, request: string, expiresAt: Date): Pin {
  const secret = Buffer.from(s.cipher.hash('pin-digits', `${request} ${expiresAt.getTime()}`), 'base64url');
  return { pin: String(100_000 + (secret.readUIntBE(0, 6) % 900_000)), expiresAt };
}

/** Replaces that side's PIN, unless it came from a request with this key and still works. */
export function issuePin(s: Platform, userId: string, sessionId: string, key: string = randomUUID()): Promise<Pin> {
  return transact(s, async (tx) => {
    const now = tx.clock.now();
    const [row] = await tx.db
      .select({ side: callLeases.side, proxyNumber: callLeases.proxyNumber, live: isLive(now) })
      .from(callLeases)
      .innerJoin(callSessions, eq(callSessions.id, callLeases.sessionId))
      .where(and(eq(callLeases.sessionId, sessionId), eq(callLeases.userId, userId)));
    const { side, proxyNumber, live } = orNotFound(row);
    if (!live) throw new Problem('call_not_allowed');

    await lockPins(tx, proxyNumber);
    const request = `${sessionId} ${side} ${key}`;
    const ofThisSide = and(eq(callPins.sessionId, sessionId), eq(callPins.side, side));
    const [earlier] = await tx.db.select().from(callPins).where(ofThisSide);
    if (earlier && earlier.expiresAt > now) {
      const again = pinOf(tx, request, earlier.expiresAt);
      if (hashOf(tx, proxyNumber, again.pin) === earlier.pinHash) return again;
    }

    await tx.db.delete(callPins).where(ofThisSide);
    // When someone else on this number has the same digits, an end one millisecond later gives others.
    for (let lifeMs = callRules.pinLifeMs; ; lifeMs++) {
      const { pin, expiresAt } = pinOf(tx, request, after(now, lifeMs));
      const stored = await tx.db
        .insert(callPins)
        .values({ proxyNumber, pinHash: hashOf(tx, proxyNumber, pin), sessionId, side, expiresAt })
        .onConflictDoNothing()
        .returning();
      if (stored.length > 0) return { pin, expiresAt };
    }
  });
}

/** Spends a PIN and says whose it was, or counts a wrong guess against the number. */
export function redeemPin(s: Platform, proxyNumber: string, pin: string): Promise<Seat | undefined> {
  return transact(s, async (tx) => {
    await lockPins(tx, proxyNumber);
    const now = tx.clock.now();
    const onThisNumber = eq(callPins.proxyNumber, proxyNumber);
    const [right] = await tx.db
      .delete(callPins)
      .where(and(onThisNumber, eq(callPins.pinHash, hashOf(tx, proxyNumber, pin)), gt(callPins.expiresAt, now)))
      .returning();
    if (right) return right;

    await tx.db.insert(wrongPins).values({ proxyNumber, at: now });
    const lately = and(eq(wrongPins.proxyNumber, proxyNumber), gt(wrongPins.at, after(now, -callRules.pinLifeMs)));
    const wrong = await tx.db.$count(wrongPins, lately);
    if (wrong >= callRules.wrongPinsToVoid) await tx.db.delete(callPins).where(onThisNumber);
    return undefined;
  });
}
