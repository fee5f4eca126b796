import { and, eq } from 'drizzle-orm';
import { refreshDesks } from '../accounts/agents';
import { onlyRow } from '../platform/database/database';
import { publish } from '../platform/events';
import type { Platform } from '../platform/platform';
import { tickets } from './tables';

/** Opens a ticket for a caller whom no agent answered, unless one of theirs still waits for an agent. */
export async function requestCallBack(tx: Platform, userId: string, jobId: string | undefined): Promise<void> {
  const waiting = and(eq(tickets.userId, userId), eq(tickets.category, 'call_back'), eq(tickets.status, 'open'));
  if ((await tx.db.$count(tickets, waiting)) > 0) return;
  const ticket = { userId, jobId, category: 'call_back', createdAt: tx.clock.now() } as const;
  const { id, status } = onlyRow(await tx.db.insert(tickets).values(ticket).returning());
  publish(tx, userId, 'ticket.changed', { id, status });
  await refreshDesks(tx);
}
