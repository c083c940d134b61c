import { randomUUID } from 'node:crypto';
import sqlite from 'node-sqlite3-wasm';
import { openDatabase, type Database, type DatabaseDependencies, type SqliteConnection } from '../../src/db/database';

/** A real SQLite behind expo-sqlite's interface. It is in memory unless `filePath` is given. */
export function openSqliteConnection(filePath?: string): SqliteConnection & { close(): void } {
  const connection = new sqlite.Database(filePath);
  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters) => connection.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: sqlite.BindValues) => connection.all(sql, parameters) as Row[],
    close: () => connection.close(),
  };
}

export function createTestDeviceDatabase(dependencies: Partial<DatabaseDependencies> = {}): Promise<Database> {
  return openDatabase(openSqliteConnection(), { generateId: randomUUID, getCurrentTime: Date.now, ...dependencies });
}
