import { z } from 'zod';
import { instant, note } from './common';

/** What an account is barred from. `ordering` covers rides too. */
export const sanctionKind = z.enum(['cash', 'ordering', 'driving']);
export type SanctionKind = z.infer<typeof sanctionKind>;

/** Only agents read the reason. */
export const sanction = z.object({ kind: sanctionKind, reason: z.string(), imposedAt: instant });
export type Sanction = z.infer<typeof sanction>;

export const customerStanding = z.object({
  /** By an agent, or after a job that was not paid. */
  cashBarred: z.boolean(),
  sanctions: z.array(sanction),
});
export type CustomerStanding = z.infer<typeof customerStanding>;

export const standingChange = z.object({
  change: z.enum(['bar_cash', 'allow_cash', 'suspend', 'lift']),
  /** `bar_cash` and `suspend` need one. */
  reason: note.default(''),
});
export type StandingChange = z.infer<typeof standingChange>;

export const reasonInput = z.object({ reason: note.min(1) });
