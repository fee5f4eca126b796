import { getTableName, is, sql } from 'drizzle-orm';
import { getTableConfig, PgTable, pgTable, uuid } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import { users } from '../accounts/tables';
import { dueWork } from '../platform/tables';
import { startServer } from '../testing/server';
import { personalData } from './features';
import { tablesOf } from './testing/database';

const folderOf = new Map(
  Object.entries(import.meta.glob('../**/*tables.ts', { eager: true })).flatMap(([path, module]) =>
    Object.values(module as object)
      .filter((value) => is(value, PgTable))
      .map((table) => [getTableName(table), path.startsWith('./') ? 'privacy' : path.split('/')[1]]),
  ),
);

const parentsOf = (table: PgTable, onDelete?: string) =>
  getTableConfig(table)
    .foreignKeys.filter((key) => !onDelete || key.onDelete === onDelete)
    .map((key) => key.reference().foreignTable);
const goesWithUser = (table: PgTable): boolean =>
  parentsOf(table, 'cascade').some((parent) => parent === users || (parent !== table && goesWithUser(parent)));
const looksPersonal = (table: PgTable) =>
  parentsOf(table).includes(users) ||
  getTableConfig(table).columns.some((column) => column.getSQLType() === 'bytea' || /phone/i.test(column.name));

function faultsIn(features: typeof personalData, tableNames: string[]) {
  const declared = Object.entries(features).flatMap(([folder, feature]) =>
    feature.tables.map((rules) => ({ folder, feature, rules, name: getTableName(rules.table) })),
  );
  const faults = tableNames
    .filter((name) => declared.filter((each) => each.name === name).length !== 1)
    .map((name) => `Declare ${name} once, in its feature's personal-data.ts`);
  for (const { folder, feature, rules, name } of declared) {
    if ((folderOf.get(name) ?? folder) !== folder) faults.push(`${name} is not a table of ${folder}`);
    if ('personal' in rules) {
      if (looksPersonal(rules.table)) faults.push(`${name} names a user or holds sealed data`);
      continue;
    }
    if (rules.erased === 'cascade' && !goesWithUser(rules.table)) faults.push(`${name} does not cascade from users`);
    if (rules.erased === 'erase' && !feature.erase) faults.push(`${name} needs an erase`);
    if (rules.aged === 'expire' && !feature.expire) faults.push(`${name} needs an expire`);
  }
  return faults;
}

test('every table says how it is exported, erased and aged', async () => {
  const { s } = await startServer();
  expect(faultsIn(personalData, await tablesOf(s))).toEqual([]);

  await s.db.execute(sql`create table diaries (user_id uuid)`);
  const withNewTable = await tablesOf(s).finally(() => s.db.execute(sql`drop table diaries`));
  expect(faultsIn(personalData, withNewTable)).toEqual([`Declare diaries once, in its feature's personal-data.ts`]);
});

test('a declaration that cannot be true is a fault', () => {
  const table = pgTable('diaries', { userId: uuid().references(() => users.id) });
  const faultsOf = (rules: any) => faultsIn({ diary: { tables: [{ table, ...rules }] } }, []);
  expect(faultsOf({ personal: false })).toEqual(['diaries names a user or holds sealed data']);
  expect(faultsOf({ erased: 'cascade' })).toEqual(['diaries does not cascade from users']);
  expect(faultsOf({ erased: 'erase', aged: 'expire' })).toEqual(['diaries needs an erase', 'diaries needs an expire']);
  expect(faultsOf({ table: users })).toEqual(['users is not a table of diary']);
});

test('a sweep that only an earlier release had is dropped at the start', async () => {
  const { s } = await startServer();
  await s.db.insert(dueWork).values({ task: 'privacy.forget-positions', subject: '', runAt: s.clock.now() });
  const upgraded = await startServer({ keepData: true });
  await upgraded.advance();
  expect(upgraded.logLines.join()).not.toContain('due work failed');
});
