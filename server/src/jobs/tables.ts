import type { Door } from '@moto/contract/addresses';
import type { Point } from '@moto/contract/common';
import type { Actor, Attention, CoarsePlace, JobKind } from '@moto/contract/jobs';
import type { OrderStatus } from '@moto/contract/orders';
import type { RideStatus } from '@moto/contract/rides';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';

export type JobStatus = OrderStatus | RideStatus;

export interface TimelineEntry {
  action: string;
  /** After the action. */
  status: JobStatus;
  by: Actor;
  userId?: string;
  at: string;
}

/** The exact ends of a job. They are the job's own copy, so editing or deleting an address changes no job. */
export interface JobPlaces {
  pickup: Point & { text: string };
  drop: Door;
  /** Where the drop was first put, once it has been moved. */
  firstDrop?: Point;
  /** Where the courier first saw the drop, once it has been moved after pickup. */
  dropAtPickup?: Point;
  /** The door's details were corrected after the courier first saw them. */
  editedSincePickup?: boolean;
}

/** What rides and orders share. */
export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    kind: text().$type<JobKind>().notNull(),
    code: text().notNull(),
    status: text().$type<JobStatus>().notNull(),
    version: integer().notNull(),
    timeline: jsonb().$type<TimelineEntry[]>().notNull(),
    attention: text().$type<Attention>(),

    customerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    driverId: uuid().references(() => users.id, { onDelete: 'set null' }),
    partnerId: uuid().references(() => users.id, { onDelete: 'set null' }),

    places: bytes().$type<Sealed<JobPlaces>>().notNull(),
    pickupArea: jsonb().$type<CoarsePlace>().notNull(),
    dropArea: jsonb().$type<CoarsePlace>().notNull(),

    /** What the customer pays. */
    amountKurus: integer().notNull(),
    earningsKurus: integer().notNull(),
    paysCash: boolean().notNull(),

    createdAt: moment().notNull(),
    assignedAt: moment(),
    /** The food is picked up, or the trip has begun. From then on the job cannot be handed back. */
    startedAt: moment(),
    /** The driver is at the customer's door or pickup. */
    waitingSince: moment(),
    endedAt: moment(),
    /** It ended as it was meant to. */
    completed: boolean().notNull().default(false),
  },
  (table) => {
    const running = sql`ended_at is null`;
    return [
      index().on(table.customerId, table.seq),
      index().on(table.driverId, table.seq),
      index().on(table.partnerId, table.seq),
      index().on(table.driverId, table.endedAt),
      index().on(table.partnerId, table.endedAt),
      index('jobs_for_agents')
        .on(table.seq)
        .where(sql`attention is not null`),
      uniqueIndex('one_running_job_per_driver').on(table.driverId).where(running),
      uniqueIndex('one_running_order_per_code').on(table.partnerId, table.code).where(running),
    ];
  },
);
export type Job = typeof jobs.$inferSelect;
