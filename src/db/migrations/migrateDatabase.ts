import { runSqliteTransaction, type SqliteConnection } from '../connection';
import { CREATE_DEVICE_TABLES } from './createDeviceTables';
import { CREATE_RECORD_TABLES } from './createRecordTables';

/** Append only: `user_version` is the number of migrations applied. */
const MIGRATIONS = [CREATE_RECORD_TABLES, CREATE_DEVICE_TABLES];

export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;
  await runSqliteTransaction(connection, () =>
    connection.execAsync(`${pendingMigrations.join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`),
  );
}
