import type { StatementFile } from '@moto/contract/ledger';
import { MINUTE } from '@moto/contract/policy';
import { currentLanguage } from '@/i18n/language';
import { download } from '@/services/api';
import { useApiQuery, usePagedQuery, type PagesOf, type QueryOf } from '@/services/queries';
import type { Days } from './periods';

/** Whose statement: the user's own as a restaurant or driver, or for a manager any account's. */
export type Holder = 'driver' | { restaurantId: string } | { accountId: string };

type StatementRoute = 'GET /partner/statement' | 'GET /driver/statement' | 'GET /desk/ledger/accounts/:id/statement';

function requestFor<Query>(holder: Holder, query: Query): [StatementRoute, { params?: { id: string }; query: Query }] {
  if (holder === 'driver') return ['GET /driver/statement', { query }];
  if ('restaurantId' in holder) return ['GET /partner/statement', { query: { ...query, ...holder } }];
  return ['GET /desk/ledger/accounts/:id/statement', { params: { id: holder.accountId }, query }];
}

/** No event announces a posting, so an open statement is fetched on a timer. */
const polling = { staleTime: 0, refetchInterval: MINUTE };

/** With no days, today's. */
export function useStatement(holder: Holder, query?: Days): QueryOf<'GET /driver/statement'> {
  const [route, request] = requestFor(holder, query);
  return useApiQuery(route, request, polling);
}

export function useStatementEntries(holder: Holder, query: Days): PagesOf<'GET /driver/statement/entries'> {
  const [route, request] = requestFor(holder, query);
  return usePagedQuery(`${route}/entries`, request, polling);
}

export function downloadStatement(holder: Holder, days: Days, format: StatementFile['format']): Promise<void> {
  const [route, request] = requestFor(holder, { ...days, format, language: currentLanguage() });
  return download(`statement-${days.from}-${days.to}.${format}`, `${route}/export`, request);
}
