import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import sqlite from 'node-sqlite3-wasm';
import { openDatabase, type Database, type DatabaseDependencies, type SqliteConnection } from '../../src/db/database';

/** A real SQLite behind expo-sqlite's interface. It is in memory unless `filePath` is given. */
export function openSqliteConnection(filePath?: string): SqliteConnection & { close(): void } {
  const connection = new sqlite.Database(filePath);
  // This build has no shared memory, so it supports WAL only under an exclusive lock.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    // expo-sqlite runs off the JavaScript thread, so a transaction lets the event loop turn.
    execAsync: (sql) => setImmediate().then(() => connection.exec(sql)),
    runAsync: async (sql, parameters) => connection.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: sqlite.BindValues) => connection.all(sql, parameters) as Row[],
    close: () => connection.close(),
  };
}

export function createTestDeviceDatabase(dependencies: Partial<DatabaseDependencies> = {}): Promise<Database> {
  return openDatabase(openSqliteConnection(), { generateId: randomUUID, getCurrentTime: Date.now, ...dependencies });
}
