import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationConfig } from 'drizzle-orm/migrator';
import { packageFile } from '../package-files';
import { SetupError } from '../setup-error';
import type { Database } from './database';

export const migrations: MigrationConfig = { migrationsFolder: packageFile('server/migrations') };

/** Run after migrating, which leaves such a database untouched: it has nothing to add to it. */
export async function refuseNewerDatabase(db: Database): Promise<void> {
  const latest = Math.max(...readMigrationFiles(migrations).map((migration) => migration.folderMillis));
  const newer = await db
    .select({ id: sql`id` })
    .from(sql`drizzle.__drizzle_migrations`)
    .where(sql`created_at > ${latest}`);
  if (newer.length > 0) throw new SetupError('This database was written by a newer release. Upgrade Moto to open it.');
}
