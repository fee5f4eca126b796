import type { AgentAction } from '@moto/contract/desk-record';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';
import { handleOf } from './handle';

/** What each agent did and looked at. No foreign keys: the record outlives both the agent and the subject. */
export const agentActions = pgTable(
  'agent_actions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    agentId: uuid().notNull(),
    action: text().$type<AgentAction>().notNull(),
    /** A ticket, job, application, document, restaurant or account. Null for a number that matched none. */
    subjectId: uuid(),
    /** What allowed a look at a door or a chat. */
    cause: text({ enum: ['running', 'own_case', 'trouble'] }),
    /** Why a manager opened a departed driver's seal. */
    sealReason: bytes().$type<Sealed<string>>(),
    at: moment().notNull(),
  },
  (table) => [
    index().on(table.subjectId, table.at),
    index().on(table.agentId, table.at),
    index('actions_by_handle').on(sql`(${handleOf(table.agentId)})`, table.id),
  ],
);
