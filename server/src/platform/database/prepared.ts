import { sql, type Placeholder } from 'drizzle-orm';
import type { Database } from './database';

export type Slots<Values> = { [Name in keyof Values]-?: Placeholder };

export interface Preparable<Result> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<Result> };
}

const slots = new Proxy({}, { get: (_target, name: string) => sql.placeholder(name) });
let statements = 0;

/**
 * For statements on a hot path. Building a query costs several times what running it does, so this one is built once
 * for each connection, and planned once by PostgreSQL. It works inside and outside transactions.
 */
export function prepared<Values extends object, Result>(
  build: (db: Database, $: Slots<Values>) => Preparable<Result>,
): (s: { db: Database }, values: Values) => Promise<Result> {
  const name = `statement_${++statements}`;
  const built = new WeakMap<Database, ReturnType<Preparable<Result>['prepare']>>();
  return ({ db }, values) => {
    const statement = built.get(db) ?? build(db, slots as Slots<Values>).prepare(name);
    built.set(db, statement);
    return statement.execute(values as Record<string, unknown>);
  };
}

/** The slots of these names, as the values of an insert. */
export function pick<Values, Name extends keyof Values>($: Slots<Values>, ...names: Name[]): Pick<Slots<Values>, Name> {
  return Object.fromEntries(names.map((name) => [name, $[name]])) as Pick<Slots<Values>, Name>;
}
