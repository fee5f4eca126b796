import { sql, type SQL } from 'drizzle-orm';
import type { Platform } from '../platform';

const BATCH_ROWS = 1000;
const BATCH_BYTES = 4 * 1024 * 1024;

/** A column whose values depend on the key. */
export interface KeyedColumn {
  table: string;
  name: string;
  /** Sealed values are `bytea`, and the hashes of phone numbers `text`. */
  type: 'bytea' | 'text';
  /** The table's primary key, or the column itself where there is none. */
  order: { name: string; type: string }[];
}

export interface Cell {
  /** The row's physical address, which lasts until the row is next changed. */
  address: string;
  position: string[];
  value: Buffer | string;
  digest: string;
}

async function rowsOf<Row>(s: Platform, query: SQL): Promise<Row[]> {
  return ((await s.db.execute(query)) as { rows: Row[] }).rows;
}

/** They are read from the database's own catalogue, so a new table needs no entry anywhere. */
export function keyedColumns(s: Platform): Promise<KeyedColumn[]> {
  return rowsOf(
    s,
    sql`select t.relname as "table", c.attname as name, c.atttypid::regtype::text as type, coalesce(
        (select json_agg(json_build_object('name', k.attname, 'type', k.atttypid::regtype::text) order by part.n)
          from pg_index i
          cross join unnest(i.indkey::int2[]) with ordinality part (attnum, n)
          join pg_attribute k on k.attrelid = t.oid and k.attnum = part.attnum
          where i.indrelid = t.oid and i.indisprimary),
        json_build_array(json_build_object('name', c.attname, 'type', c.atttypid::regtype::text))
      ) as "order"
      from pg_class t join pg_attribute c on c.attrelid = t.oid and not c.attisdropped
      where t.relkind = 'r' and t.relnamespace = 'public'::regnamespace and (
        c.atttypid = 'bytea'::regtype or c.attname ~ 'phone_hash$' or (t.relname, c.attname) = ('phone_numbers', 'hash')
      )
      order by 1, 2`,
  );
}

/** Reads a column to its end, in batches that are bounded in both rows and bytes. */
export async function* batchesOf(s: Platform, { table, name, order }: KeyedColumn): AsyncGenerator<Cell[]> {
  const list = (parts: SQL[]): SQL => sql.join(parts, sql`, `);
  const column = sql.identifier(name);
  const key = list(order.map((part) => sql`${sql.identifier(part.name)}`));
  const position = list(order.map((part) => sql`${sql.identifier(part.name)}::text`));
  let unread = sql`true`;
  for (;;) {
    const cells = await rowsOf<Cell>(
      s,
      sql`select address::text, position, value, md5(value) as digest from (
          select ctid as address, array[${position}] as position, ${column} as value, row_number() over so_far as n,
            sum(octet_length(${column})) over so_far - octet_length(${column}) as bytes_before
          from ${sql.identifier(table)} where ${unread} and ${column} is not null
          window so_far as (order by ${key} rows unbounded preceding)
          order by ${key} limit ${BATCH_ROWS}
        ) batch where bytes_before < ${BATCH_BYTES} order by n`,
    );
    const last = cells.at(-1);
    if (!last) return;
    yield cells;
    unread = sql`(${key}) > (${list(order.map((part, at) => sql`${last.position[at]}::${sql.raw(part.type)}`))})`;
  }
}

/** It passes over a row that is locked or has changed since it was read, so it undoes no write and waits for none. */
export async function replaceCells(s: Platform, { table, name, type }: KeyedColumn, cells: Cell[]): Promise<void> {
  const all = (field: keyof Cell): unknown => sql.param(cells.map((cell) => cell[field]));
  const [target, column] = [sql.identifier(table), sql.identifier(name)];
  await s.db.execute(sql`update ${target} set ${column} = fresh.value
    from unnest(${all('address')}::tid[], ${all('digest')}::text[], ${all('value')}::${sql.raw(type)}[])
      fresh (address, digest, value)
    where ${target}.ctid = fresh.address and md5(${target}.${column}) = fresh.digest and ${target}.ctid = any(array(
      select ctid from ${target} where ctid = any(${all('address')}::tid[]) for no key update skip locked
    ))`);
}
