import { randomUUID } from 'node:crypto';
import { openDatabase, type Database } from '../../src/db/database';
import { createHttpClient } from '../../src/services/httpClient';
import { createSharedDatabaseClient, type SharedDatabase } from '../../src/services/sharedDatabase';
import { runSync } from '../../src/sync/engine';
import { openSqliteConnection } from './deviceDatabase';

/** The app's own database, engine and HTTP client, without React. */
export interface SyncDevice {
  database: Database;
  sharedDatabase: SharedDatabase;
  /** `overrides` replace single calls to the server, to inject faults. */
  sync(overrides?: Partial<SharedDatabase>): Promise<void>;
  close(): void;
}

interface SyncDeviceOptions {
  getCurrentTime?: () => number;
  /** The SQLite file. The database is in memory without it. */
  filePath?: string;
}

export function connectSharedDatabase(serverUrl: string, token: string): SharedDatabase {
  return createSharedDatabaseClient(createHttpClient(serverUrl, { getToken: () => token }));
}

export async function createSyncDevice(
  serverUrl: string,
  token: string,
  { getCurrentTime = Date.now, filePath }: SyncDeviceOptions = {},
): Promise<SyncDevice> {
  const connection = openSqliteConnection(filePath);
  const database = await openDatabase(connection, { generateId: randomUUID, getCurrentTime });
  const sharedDatabase = connectSharedDatabase(serverUrl, token);
  return {
    database,
    sharedDatabase,
    sync: (overrides) => runSync({ database, getCurrentTime, sharedDatabase: { ...sharedDatabase, ...overrides } }),
    close: connection.close,
  };
}
