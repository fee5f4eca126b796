import { sql } from 'drizzle-orm';
import type { Platform } from '../../platform/platform';

async function rowsOf<Row>({ db }: Platform, query: string) {
  return ((await db.execute(sql.raw(query))) as { rows: Row[] }).rows;
}

export async function tablesOf(s: Platform) {
  const rows = await rowsOf<{ name: string }>(s, `select tablename as name from pg_tables where schemaname = 'public'`);
  return rows.map(({ name }) => name).sort();
}

/** Every row of every table as text, as a backup holds it. */
export async function dump(s: Platform) {
  const selects = (await tablesOf(s)).map((name) => `select '${name} ' || t::text as line from ${name} t`);
  return (await rowsOf<{ line: string }>(s, selects.join(' union all '))).map(({ line }) => line).join('\n');
}

/** The same for someone who also has the key. */
export async function openedDump(s: Platform) {
  return (await dump(s)).replace(/\\x([\da-f]+)/g, (_sealed, hex: string) =>
    s.cipher.openBytes(Buffer.from(hex, 'hex')).toString('hex'),
  );
}

/** The ids of each table that has any. Rows that name one of `owners` lead; the rest lie as stored, which can change. */
export async function idsByTable(s: Platform, owners: string[] = []) {
  const order = [...owners.map((owner) => `t::text like '%${owner}%' desc`), 'ctid'].join(', ');
  const columns = await rowsOf<{ table: string; column: string }>(
    s,
    `select table_name as table, column_name as column from information_schema.columns
     where table_schema = 'public' and data_type = 'uuid' and column_name in ('id', 'offer_id') order by 1`,
  );
  const ids = new Map<string, string[]>();
  for (const { table, column } of columns) {
    const rows = await rowsOf<{ id: string }>(s, `select ${column} as id from ${table} t order by ${order}`);
    ids.set(
      table,
      rows.map(({ id }) => id),
    );
  }
  return ids;
}

/** Returns a function that puts every table back as it is now. */
export async function checkpoint(s: Platform) {
  const tables = await tablesOf(s);
  const forEach = (statement: (name: string) => string) => tables.map(statement).join('\n');
  await s.db.execute(
    sql.raw(`drop schema if exists saved cascade; create schema saved;
      ${forEach((name) => `create unlogged table saved.${name} as table ${name};`)}
      create procedure saved.put_back() language plpgsql as $$ begin
        set local session_replication_role = replica;
        ${forEach(
          (name) => `if array(select t::text from ${name} t) <> array(select t::text from saved.${name} t) then
            delete from ${name}; insert into ${name} overriding system value table saved.${name};
          end if;`,
        )}
      end $$`),
  );
  return async () => void (await s.db.execute(sql`call saved.put_back()`));
}

export async function rowCounts(s: Platform) {
  const counts = (await tablesOf(s)).map((name) => `(select count(*)::int from ${name}) as ${name}`);
  return (await rowsOf<Record<string, number>>(s, `select ${counts.join(', ')}`))[0]!;
}
