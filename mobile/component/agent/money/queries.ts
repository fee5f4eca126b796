import type { Days } from '@/component/books/periods';
import { currentLanguage } from '@/i18n/language';
import { download } from '@/services/api';
import {
  defineMutation,
  useApiQuery,
  usePagedQuery,
  type FiltersOf,
  type PagesOf,
  type QueryOf,
} from '@/services/queries';
import { refresh } from '@/services/queryClient';

const fresh = { staleTime: 0 };

export function useCurrentTariff(): QueryOf<'GET /tariff'> {
  return useApiQuery('GET /tariff', {}, fresh);
}

export function useTariffVersions(): QueryOf<'GET /desk/tariff'> {
  return useApiQuery('GET /desk/tariff', {}, fresh);
}

const refreshTariff = (): Promise<unknown> => Promise.all([refresh('GET /tariff'), refresh('GET /desk/tariff')]);

export const useChangeTariff = defineMutation('POST /desk/tariff', { refresh: refreshTariff });
export const useWithdrawTariff = defineMutation('DELETE /desk/tariff/:id', { refresh: refreshTariff });

export function useBooksSummary(query: Days): QueryOf<'GET /desk/ledger/summary'> {
  return useApiQuery('GET /desk/ledger/summary', { query }, fresh);
}

export function useBalances(): QueryOf<'GET /desk/ledger/balances'> {
  return useApiQuery('GET /desk/ledger/balances', {}, fresh);
}

export function useLedgerAccounts(query: FiltersOf<'GET /desk/ledger/accounts'>): PagesOf<'GET /desk/ledger/accounts'> {
  return usePagedQuery('GET /desk/ledger/accounts', { query }, { ...fresh, keepPrevious: true });
}

export function useLedgerAccount(id: string): QueryOf<'GET /desk/ledger/accounts/:id'> {
  return useApiQuery('GET /desk/ledger/accounts/:id', { params: { id } });
}

const changedByTransfers = [
  'GET /desk/ledger/balances',
  'GET /desk/ledger/accounts',
  'GET /desk/ledger/accounts/:id/statement',
  'GET /desk/ledger/accounts/:id/statement/entries',
] as const;
const refreshBalances = (): Promise<unknown> => Promise.all(changedByTransfers.map((route) => refresh(route)));

export const useRecordTransfer = defineMutation('POST /desk/ledger/accounts/:id/transfers', {
  refresh: refreshBalances,
});
export const useReverseTransfer = defineMutation('POST /desk/ledger/transfers/:id/reverse', {
  refresh: refreshBalances,
});

export function downloadLedger(days: Days, format: 'xlsx' | 'csv' | 'journal'): Promise<void> {
  return download(`ledger-${days.from}-${days.to}.${format}`, 'GET /desk/ledger/export', {
    query: { ...days, format },
  });
}

export function downloadBalances(format: 'xlsx' | 'csv'): Promise<void> {
  return download(`balances.${format}`, 'GET /desk/ledger/balances/export', {
    query: { format, language: currentLanguage() },
  });
}
