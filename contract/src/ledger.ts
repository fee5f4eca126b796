import { z } from 'zod';
import { byId, id, instant, kurus, listOf, nothing, paging, text } from './common';
import { limits } from './limits';
import { whichRestaurant } from './members';
import { asManager, type RouteTable } from './route';
import { trip } from './support';

/** `credit` is a customer's, `provider` the card provider's, and `till` the operator's own cash and bank. */
export const accountKind = z.enum(['restaurant', 'driver', 'credit', 'provider', 'operator', 'till']);
export type AccountKind = z.infer<typeof accountKind>;

/** What a posting is for. A statement lists its lines in this order. */
export const ledgerLine = z.enum([
  'order_sales',
  'ride_sales',
  'food',
  'cancelled_food',
  'commission',
  'courier_pay',
  'tips',
  'fares',
  'fare_share',
  'refund',
  'commission_returned',
  'unpaid',
  'pending',
  'cash',
  'card_payment',
  'terminal_payment',
  'card_refund',
  'credit_given',
  'credit_spent',
  'paid_back',
  'hand_in',
  'payout',
  'settled_before',
]);
export type LedgerLine = z.infer<typeof ledgerLine>;

/** The date of a business day, which runs from 05:00 to 05:00. Far-off years are refused. */
export const businessDay = z.iso.date().regex(/^[1-8]/);

/** Both days are included. Each defaults to today. */
const period = z.object({ from: businessDay.optional(), to: businessDay.optional() });
export type AskedPeriod = z.infer<typeof period>;

const amountOnLine = z.object({ line: ledgerLine, amountKurus: z.int() });

/** Amounts are from the account holder's side: positive is in their favour, and a negative balance is their debt. */
export const statement = z.object({
  from: businessDay,
  to: businessDay,
  openingKurus: z.int(),
  lines: z.array(amountOnLine.extend({ count: z.int() })),
  closingKurus: z.int(),
  /** Now, whatever the period. */
  balanceKurus: z.int(),
});
export type Statement = z.infer<typeof statement>;

export const statementEntry = z.object({
  id,
  at: instant,
  /** Null for a hand-in or a payout. */
  job: trip.omit({ createdAt: true }).nullable(),
  lines: z.array(amountOnLine),
  /** A hand-in or payout that has not been undone. */
  reversible: z.boolean(),
});
export type StatementEntry = z.infer<typeof statementEntry>;

const settledKind = accountKind.extract(['restaurant', 'driver']);

/** `id` is the account's, not its owner's. `name` is null once a driver has deleted their account. */
export const ledgerAccount = z.object({
  id,
  kind: settledKind,
  name: z.string().nullable(),
  /** A driver's plate, or a restaurant's neighbourhood. */
  detail: z.string().nullable(),
  balanceKurus: z.int(),
});
export type LedgerAccountView = z.infer<typeof ledgerAccount>;

export const booksSummary = statement.pick({ from: true, to: true, lines: true }).extend({
  /** Only the days on which something was booked. */
  days: z.array(z.object({ day: businessDay, salesKurus: z.int(), incomeKurus: z.int() })),
});
export type BooksSummary = z.infer<typeof booksSummary>;

export const transfer = z.object({ kind: ledgerLine.extract(['hand_in', 'payout']), amountKurus: kurus.min(1) });
export type Transfer = z.infer<typeof transfer>;

const FILE = 'application/octet-stream';
const statementFile = period.extend({
  format: z.enum(['xlsx', 'csv']).default('xlsx'),
  language: z.enum(['tr', 'en']).default('tr'),
});
export type StatementFile = z.infer<typeof statementFile>;

const totals = { summary: 'A statement: the totals of a period, and the balance', query: period, response: statement };
const entries = {
  summary: "A statement's jobs, hand-ins and payouts, newest first",
  query: paging.extend(period.shape),
  response: listOf(statementEntry),
};
const file = { summary: 'A statement as a spreadsheet', query: statementFile, response: FILE, heavy: true } as const;
const asPartner = { roles: ['partner'] } as const;
const asDriver = { roles: ['driver'] } as const;
const onAccount = { ...asManager, params: byId };

export const ledgerRoutes = {
  'GET /partner/statement': { ...asPartner, ...totals, query: period.extend(whichRestaurant.shape) },
  'GET /partner/statement/entries': { ...asPartner, ...entries, query: entries.query.extend(whichRestaurant.shape) },
  'GET /partner/statement/export': { ...asPartner, ...file, query: statementFile.extend(whichRestaurant.shape) },
  'GET /partner/statement/orders/:id': {
    ...asPartner,
    summary: 'What one order earned, with each deduction',
    query: whichRestaurant,
    params: byId,
    response: z.object({ lines: z.array(amountOnLine) }),
  },

  'GET /driver/statement': { ...asDriver, ...totals },
  'GET /driver/statement/entries': { ...asDriver, ...entries },
  'GET /driver/statement/export': { ...asDriver, ...file },

  'GET /desk/ledger/summary': {
    ...asManager,
    summary: "The service's sales, costs and income in a period",
    query: period,
    response: booksSummary,
  },
  'GET /desk/ledger/balances': {
    ...asManager,
    summary: 'For each kind of account, what the service owes in all, and what is held for it',
    response: listOf(z.object({ kind: accountKind, owedKurus: z.int(), heldKurus: z.int() })),
  },
  'GET /desk/ledger/balances/export': {
    ...asManager,
    ...file,
    summary: "Every restaurant's and driver's balance as a spreadsheet",
    query: statementFile.pick({ format: true, language: true }),
  },
  'GET /desk/ledger/accounts': {
    ...asManager,
    summary: "Restaurants' or drivers' balances, the largest first. `q` is a name or a plate.",
    query: paging.extend({
      kind: settledKind.default('restaurant'),
      q: text(limits.searchLength).default(''),
      cursor: z
        .string()
        .regex(/^\d{1,7}$/)
        .optional(),
    }),
    response: listOf(ledgerAccount),
  },
  'GET /desk/ledger/accounts/:id': { ...onAccount, summary: 'One account', response: ledgerAccount },
  'GET /desk/ledger/accounts/:id/statement': { ...onAccount, ...totals },
  'GET /desk/ledger/accounts/:id/statement/entries': { ...onAccount, ...entries },
  'GET /desk/ledger/accounts/:id/statement/export': { ...onAccount, ...file },
  'POST /desk/ledger/accounts/:id/transfers': {
    ...onAccount,
    summary: 'Record cash handed in, or a payout made. The service itself moves no money.',
    body: transfer,
    response: z.object({ id }),
    creates: true,
  },
  'POST /desk/ledger/transfers/:id/reverse': {
    ...asManager,
    summary: 'Undo a mistaken hand-in or payout, with an opposite entry',
    params: byId,
    response: nothing,
  },
  'GET /desk/ledger/export': {
    ...asManager,
    summary: 'The ledger, one row per posting, or as a journal for hledger. Debits are positive.',
    query: period.extend({ format: z.enum(['csv', 'xlsx', 'journal']).default('csv') }),
    response: FILE,
    heavy: true,
  },
} as const satisfies RouteTable;

export const ledgerProblems = { transfer_repeated: 409, period_reversed: 422, workbook_too_large: 422 } as const;
