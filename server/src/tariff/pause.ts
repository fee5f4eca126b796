import type { PauseState } from '@moto/contract/service';
import { withoutContactDetails } from '@moto/contract/text-filter';
import { sql } from 'drizzle-orm';
import { EVERYONE, publish } from '../platform/events';
import type { Platform } from '../platform/platform';
import { servicePause } from './tables';

/** A field for a statement that checkout makes anyway, so that the pause costs it no round trip. */
export const isServicePaused = sql<boolean>`exists (select from service_pause)`;

export async function pauseState(s: Platform): Promise<PauseState> {
  const [row] = await s.db.select().from(servicePause);
  return { pause: row ? { message: row.message, since: row.since.toISOString() } : null };
}

/** Pausing again only changes the message. */
export async function pauseService(tx: Platform, typedMessage: string): Promise<void> {
  const message = withoutContactDetails(typedMessage, 'public');
  await tx.db
    .insert(servicePause)
    .values({ message, since: tx.clock.now() })
    .onConflictDoUpdate({ target: servicePause.id, set: { message } });
  publish(tx, EVERYONE, 'pause.changed', {});
}

export async function resumeService(tx: Platform): Promise<void> {
  await tx.db.delete(servicePause);
  publish(tx, EVERYONE, 'pause.changed', {});
}
