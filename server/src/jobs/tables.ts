import type { Door } from '@moto/contract/addresses';
import type { Point } from '@moto/contract/common';
import type { JobAction } from '@moto/contract/job-events';
import type { Actor, AlertReason, CoarsePlace, JobKind, Party } from '@moto/contract/jobs';
import type { OrderStatus } from '@moto/contract/orders';
import type { RideStatus } from '@moto/contract/rides';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';
import { restaurants } from '../restaurants/tables';

export type JobStatus = OrderStatus | RideStatus;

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
    /** Counts every change. Users see only their own side's count. */
    version: integer().notNull(),
    /** Counts the changes that each side has heard of. */
    versions: jsonb().$type<Record<Party, number>>().notNull().default({ customer: 1, driver: 1, restaurant: 1 }),

    customerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    driverId: uuid().references(() => users.id, { onDelete: 'set null' }),
    restaurantId: uuid().references(() => restaurants.id),

    places: bytes().$type<Sealed<JobPlaces>>().notNull(),
    pickupArea: jsonb().$type<CoarsePlace>().notNull(),
    dropArea: jsonb().$type<CoarsePlace>().notNull(),

    /** What the customer pays. */
    amountKurus: integer().notNull(),
    /** It is part of the amount, and not of the earnings, which the driver sees before they may know of it. */
    tipKurus: integer().notNull().default(0),
    earningsKurus: integer().notNull(),
    /** The driver collects the money. */
    paysCash: boolean().notNull(),
    /** The customer chose to pay the driver by card. The payment's own kind says how they did pay. */
    needsTerminal: boolean().notNull().default(false),
    /** The cash that the driver was shown and took, where that is not what was due. */
    cashTakenKurus: integer(),

    createdAt: moment().notNull(),
    /** For an order for later: the start of its slot, and when the kitchen gets it. */
    deliverAt: moment(),
    kitchenAt: moment(),
    assignedAt: moment(),
    /** When the food was ready, or is expected to be, given how late this kitchen has lately been. */
    pickupDueAt: moment(),
    /** The food is picked up, or the trip has begun. From then on the job cannot be handed back. */
    startedAt: moment(),
    /** The driver is at the customer's door or pickup. */
    waitingSince: moment(),
    /** The courier reported that nobody came to the door. */
    unreachableAt: moment(),
    endedAt: moment(),
    /** It ended as it was meant to. */
    completed: boolean().notNull().default(false),
  },
  (table) => {
    const running = sql`ended_at is null`;
    return [
      index().on(table.customerId, table.seq),
      index().on(table.driverId, table.seq),
      index().on(table.restaurantId, table.seq),
      index().on(table.driverId, table.endedAt),
      index().on(table.restaurantId, table.endedAt),
      index().on(table.code, table.seq),
      index('running_jobs').on(table.seq).where(running),
      index('running_jobs_by_customer').on(table.customerId).where(running),
      uniqueIndex('one_running_ride_per_driver')
        .on(table.driverId)
        .where(sql`ended_at is null and kind = 'ride'`),
      uniqueIndex('one_running_order_per_code').on(table.restaurantId, table.code).where(running),
    ];
  },
);
export type Job = typeof jobs.$inferSelect;

/** What has happened to a job since it was requested. */
export const jobEvents = pgTable(
  'job_events',
  {
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** An alert's opening, and an agent's "seen", are in the timeline too. */
    action: text().$type<JobAction | `attention:${AlertReason | 'cleared'}`>().notNull(),
    /** The job's status after the action. */
    status: text().$type<JobStatus>().notNull(),
    by: text().$type<Actor>().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The sides that may hear of it. */
    audience: text().$type<Party>().array().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.jobId, table.seq] }),
    index('job_events_by_user')
      .on(table.userId)
      .where(sql`user_id is not null`),
  ],
);
export type JobEvent = typeof jobEvents.$inferSelect;

/** One trouble with a job, which the agents are told of. */
export const alerts = pgTable(
  'alerts',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    reason: text().$type<AlertReason>().notNull(),
    /** The driver whom it is about, who may no longer have the job. */
    driverId: uuid().references(() => users.id, { onDelete: 'set null' }),
    openedAt: moment().notNull(),
    seenAt: moment(),
    endedAt: moment(),
  },
  (table) => [
    index().on(table.jobId),
    index().on(table.driverId),
    index('open_alerts')
      .on(table.jobId)
      .where(sql`ended_at is null`),
  ],
);
export type Alert = typeof alerts.$inferSelect;
