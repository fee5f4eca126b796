import { setImmediate } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database';
import { prepared, type Preparable, type Slots } from './prepared';

export type LookUp<Row> = (s: { db: Database }, key: string) => Promise<Row[]>;

let endOfTurn: Promise<void> | undefined;

/** Every kind of look-up leaves at the same moment, so that they can share a connection. */
function atEndOfTurn(send: () => void): void {
  endOfTurn ??= setImmediate().then(() => (endOfTurn = undefined));
  void endOfTurn.then(send);
}

/**
 * The rows with a given key, for a hot path. Look-ups asked for in one turn of the event loop share one statement, so
 * the busier the process, the less each costs. Nothing is cached: the statement leaves after the last one has asked.
 */
export function lookUp<Row>(
  column: Column,
  build: (db: Database, hasKey: SQL) => Preparable<Row[]>,
  keyOf: (row: Row) => unknown,
): LookUp<Row> {
  const select = prepared((db, $: Slots<{ keys: unknown[] }>) => build(db, sql`${column} = any(${$.keys})`));
  const loaders = new WeakMap<Database, DataLoader<string, Row[]>>();

  async function load(db: Database, keys: readonly string[]): Promise<Row[][]> {
    const rows = new Map(keys.map((key): [unknown, Row[]] => [key, []]));
    for (const row of await select({ db: db.forLookUps ?? db }, { keys: [...rows.keys()] }))
      rows.get(keyOf(row))?.push(row);
    return keys.map((key) => rows.get(key) ?? []);
  }

  return ({ db }, key) => {
    const loader =
      loaders.get(db) ?? new DataLoader((keys) => load(db, keys), { cache: false, batchScheduleFn: atEndOfTurn });
    loaders.set(db, loader);
    return loader.load(key);
  };
}

/** A `lookUp` of one table's whole rows, by one of its fields. */
export function rowsBy<Table extends PgTable>(
  table: Table,
  field: keyof Table['$inferSelect'] & string,
  ...order: PgColumn[]
): LookUp<Table['$inferSelect']> {
  return lookUp(
    getTableColumns(table)[field] as Column,
    (db, hasKey) =>
      db
        .select()
        .from<PgTable>(table)
        .where(hasKey)
        .orderBy(...order),
    (row) => row[field],
  );
}
