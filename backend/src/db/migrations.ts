import type { Pool } from 'pg';
import Postgrator from 'postgrator';
import { runTransaction } from './transaction';

/** Applies all pending migrations atomically. The advisory lock serializes servers that start together. */
export function runMigrations(pool: Pool, migrationDirectory: string): Promise<void> {
  return runTransaction(pool, async (client) => {
    await client.query("SELECT pg_advisory_xact_lock(hashtext('crossweight.migrations'))");
    const postgrator = new Postgrator({
      driver: 'pg',
      // A glob pattern takes forward slashes on Windows too.
      migrationPattern: `${migrationDirectory.replaceAll('\\', '/')}/*.sql`,
      schemaTable: 'schema_migrations',
      newline: 'LF',
      execQuery: (sql) => client.query(sql),
    });
    await postgrator.migrate();
  });
}
