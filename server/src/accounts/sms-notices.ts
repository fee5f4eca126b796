import { DAY, HOUR } from '@moto/contract/policy';
import { and, eq, gt, lt } from 'drizzle-orm';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { currentTariff } from '../tariff/tariff';
import type { Phone } from './phones/parse';
import type { NoticeServices } from './services';
import { signInCodes, smsNotices } from './tables';

/** Notices stop at this share of the hourly ceiling, so that a busy evening never keeps anyone from signing in. */
const SHARE_OF_CEILING = 0.75;

interface Notice {
  /** A notice is sent once for each key. */
  key: string;
  text: string;
  validMs: number;
}

/** The codes and notices of the last hour, which share one ceiling. */
export async function smsSentInLastHour(s: Platform, country: string): Promise<number> {
  const countOf = (table: typeof signInCodes | typeof smsNotices): Promise<number> =>
    s.db.$count(table, and(eq(table.country, country), gt(table.createdAt, after(s.clock.now(), -HOUR))));
  return (await countOf(signInCodes)) + (await countOf(smsNotices));
}

/** Throws if the gateway refuses it, and may then be called again. One that may have gone is never repeated. */
export async function sendNotice(
  s: NoticeServices,
  { number, country }: Phone,
  { key, text, validMs }: Notice,
): Promise<void> {
  if ((await smsSentInLastHour(s, country)) >= s.codesPerCountryAndHour * SHARE_OF_CEILING) {
    s.log.warn({ country }, 'the hourly ceiling on SMS notices is reached');
    return;
  }
  const { serviceName } = await currentTariff(s);
  const row = { key, country, createdAt: s.clock.now() };
  const [claimed] = await s.db.insert(smsNotices).values(row).onConflictDoNothing().returning();
  if (!claimed || (await s.smsGateway?.(number, `${serviceName}: ${text}`, validMs)) !== 'refused') return;
  await s.db.delete(smsNotices).where(eq(smsNotices.key, key));
  throw new Error('The SMS gateway refused a notice');
}

export async function forgetOldNotices(s: Platform): Promise<void> {
  await s.db.delete(smsNotices).where(lt(smsNotices.createdAt, after(s.clock.now(), -DAY)));
}
