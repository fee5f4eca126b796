import type { LegalKind, LegalText, LegalVersions, NewLegalText, SignInVersions } from '@moto/contract/legal';
import type { MyData } from '@moto/contract/privacy';
import { and, eq, lte, max } from 'drizzle-orm';
import { record } from '../../desk/record';
import { advisoryLock } from '../../platform/database/advisory-lock';
import { transact, type Platform } from '../../platform/platform';
import { orNotFound, Problem } from '../../platform/problem';
import { legalShowings, legalTexts } from '../tables';
import { outlines } from './outlines';

/** The versions in force now, or at an earlier moment. */
export async function versionsInForce(s: Platform, at?: Date): Promise<LegalVersions> {
  const rows = await s.db
    .select({ kind: legalTexts.kind, version: max(legalTexts.version) })
    .from(legalTexts)
    .where(at && lte(legalTexts.publishedAt, at))
    .groupBy(legalTexts.kind);
  return { privacy: 0, terms: 0, precontract: 0, ...Object.fromEntries(rows.map((row) => [row.kind, row.version])) };
}

export async function legalText(s: Platform, kind: LegalKind, wanted?: number): Promise<LegalText> {
  const version = wanted ?? (await versionsInForce(s))[kind];
  if (version === 0) return { kind, version, ...outlines[kind], publishedAt: null };
  const rows = await s.db
    .select()
    .from(legalTexts)
    .where(and(eq(legalTexts.kind, kind), eq(legalTexts.version, version)));
  const row = orNotFound(rows[0]);
  return { ...row, publishedAt: row.publishedAt.toISOString() };
}

/** Publishing the words that are already in force changes nothing, so a repeated request makes no second version. */
export function publishText(
  s: Platform,
  agentId: string,
  kind: LegalKind,
  { en, tr, replaces }: NewLegalText,
): Promise<LegalText> {
  return transact(s, async (tx) => {
    await advisoryLock(tx, `legal text ${kind}`);
    const current = await legalText(tx, kind);
    if (current.en === en && current.tr === tr) return current;
    if (current.version !== replaces) throw new Problem('legal_text_changed');
    await tx.db.insert(legalTexts).values({ kind, version: replaces + 1, en, tr, publishedAt: tx.clock.now() });
    await record(tx, agentId, `legal.${kind}`, null);
    return legalText(tx, kind);
  });
}

export async function recordShowing(s: Platform, userId: string, shown: SignInVersions): Promise<void> {
  const inForce = await versionsInForce(s);
  const rows = (['privacy', 'terms'] as const).map((kind) => ({
    userId,
    kind,
    version: Math.min(shown[kind], inForce[kind]),
    shownAt: s.clock.now(),
  }));
  await s.db.insert(legalShowings).values(rows).onConflictDoNothing();
}

export async function showingsOf(s: Platform, userId: string): Promise<MyData['legalTextsShown']> {
  const rows = await s.db
    .select()
    .from(legalShowings)
    .where(eq(legalShowings.userId, userId))
    .orderBy(legalShowings.kind, legalShowings.version);
  return rows.map(({ kind, version, shownAt }) => ({ kind, version, shownAt: shownAt.toISOString() }));
}
