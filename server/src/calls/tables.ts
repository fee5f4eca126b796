import type { CallSide } from '@moto/contract/calls';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { jobs } from '../jobs/tables';
import { moment } from '../platform/database/columns';
import { tickets } from '../support/tables';

/** Joins two sides of a job, or an agent and a ticket's owner, on one proxy number. */
export const callSessions = pgTable(
  'call_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid().references(() => jobs.id),
    ticketId: uuid().references(() => tickets.id, { onDelete: 'set null' }),
    agentId: uuid().references(() => users.id, { onDelete: 'set null' }),
    sides: text().array().$type<[CallSide, CallSide]>().notNull(),
    proxyNumber: text().notNull(),
    /** Null while its job runs. */
    endsAt: moment(),
  },
  (table) => [
    index().on(table.jobId),
    index().on(table.ticketId),
    index().on(table.endsAt),
    index()
      .on(table.agentId)
      .where(sql`agent_id is not null`),
  ],
);
export type Session = typeof callSessions.$inferSelect;

/**
 * A phone's claim on a proxy number, kept until its session's cooldown ends. The primary key is the promise of this
 * feature: a caller and a dialled number lead to one session at most.
 */
export const callLeases = pgTable(
  'call_holds',
  {
    phoneHash: text().notNull(),
    proxyNumber: text().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => callSessions.id, { onDelete: 'cascade' }),
    side: text().$type<CallSide>().notNull(),
    userId: uuid().notNull(),
    /** Whose number it is: the user's, or their restaurant's. */
    ownerId: uuid().notNull(),
    /** A restaurant may call from its line or its partner's phone, but only one of them rings. */
    rings: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.phoneHash, table.proxyNumber] }), index().on(table.sessionId)],
);
export type Lease = typeof callLeases.$inferSelect;
/** One side of a session. */
export type Seat = Pick<Lease, 'sessionId' | 'side'>;

export const callPins = pgTable(
  'call_pins',
  {
    proxyNumber: text().notNull(),
    pinHash: text().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => callSessions.id, { onDelete: 'cascade' }),
    side: text().$type<CallSide>().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.proxyNumber, table.pinHash] }), unique().on(table.sessionId, table.side)],
);

export const wrongPins = pgTable('wrong_pins', { proxyNumber: text().notNull(), at: moment().notNull() }, (table) => [
  index().on(table.proxyNumber, table.at),
]);

export const callOutcomes = ['connected', 'unanswered', 'busy', 'abandoned', 'failed'] as const;
export type CallOutcome = (typeof callOutcomes)[number];

export const callRecords = pgTable(
  'call_records',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null, like the caller's side, for a call to the call centre. */
    sessionId: uuid().references(() => callSessions.id, { onDelete: 'cascade' }),
    fromSide: text().$type<CallSide>(),
    callerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    calleeId: uuid().references(() => users.id, { onDelete: 'set null' }),
    agentsRung: uuid().array().notNull().default([]),
    /** Where a call to the call centre stands, and when the bridge last said so. */
    stage: text().$type<'waiting' | 'ringing' | 'talking'>(),
    stageAt: moment(),
    startedAt: moment().notNull(),
    /** Null until the bridge reports the end of the call. */
    outcome: text({ enum: callOutcomes }),
    seconds: integer(),
    showsAsMissed: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.sessionId),
    index().on(table.startedAt),
    index().on(table.callerId),
    index().on(table.calleeId),
    index('missed_calls')
      .on(table.calleeId)
      .where(sql`shows_as_missed`),
    index('queued_calls')
      .on(table.stageAt)
      .where(sql`stage is not null and outcome is null`),
  ],
);

/** A call that told a restaurant of unanswered orders, with a row for each order. */
export const kitchenRings = pgTable(
  'kitchen_rings',
  {
    callId: uuid().notNull(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    restaurantId: uuid().notNull(),
    at: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.callId, table.jobId] }), index().on(table.restaurantId, table.at)],
);

/** Counters for the hourly ceilings. */
export const callTallies = pgTable(
  'call_tallies',
  { key: text().notNull(), hour: moment().notNull(), count: integer().notNull() },
  (table) => [primaryKey({ columns: [table.key, table.hour] })],
);

export const agentShifts = pgTable('agent_shifts', {
  agentId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  endsAt: moment().notNull(),
  /** The lowest rings next. */
  turn: integer().generatedByDefaultAsIdentity(),
});
