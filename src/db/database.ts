import type { RecordData, RecordInput, RecordType } from '@crossweight/core/records/recordTypes';
import { configureConnection, runSqliteTransaction, type SqliteConnection, type SqlValue } from './connection';
import { migrateDatabase } from './migrations/migrateDatabase';
import { createReadWriteLock } from './readWriteLock';
import { deleteRecord, patchRecord, saveRecords } from './recordWrites';
import { initializeSyncState } from './syncState';
import { TABLE_NAMES, type TableName } from './tables';

export type { SqliteConnection, SqlValue, TableName };

export type RecordToSave = { [Type in RecordType]: { type: Type; id: string; data: RecordInput<Type> } }[RecordType];

export interface Reader {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  generateId(): string;
  /** Validates, writes and queues a record. Stored fields that this app version does not know are kept. */
  saveRecord<Type extends RecordType>(type: Type, id: string, data: RecordInput<Type>): Promise<void>;
  saveRecords(records: readonly RecordToSave[]): Promise<void>;
  /** Changes only the fields in `patch`, and writes nothing if they are equal. Throws `RecordNotFoundError`. */
  patchRecord<Type extends RecordType>(type: Type, id: string, patch: Partial<RecordData<Type>>): Promise<void>;
  /** Tombstones the record and its descendants. */
  deleteRecord(type: RecordType, id: string): Promise<void>;
  /** Runs a statement that changes `table` and queues nothing. */
  execute(table: TableName, sql: string, parameters?: SqlValue[]): Promise<void>;
}

export interface Database extends Reader {
  /** Transactions run one at a time. Read through `transaction`: a read through the database waits for the commit. */
  runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed one of `tables`. Returns the function that unsubscribes. */
  subscribe(tables: readonly TableName[], listener: () => void): () => void;
  /** Empties the write-ahead log, which still holds the content of deleted rows. */
  truncateLog(): Promise<void>;
}

export interface DatabaseDependencies {
  generateId(): string;
  /** Milliseconds since 1970. */
  getCurrentTime(): number;
}

function createTransaction(
  connection: SqliteConnection,
  { generateId, getCurrentTime }: DatabaseDependencies,
  changedTables: Set<TableName>,
): Transaction {
  const transaction: Transaction = {
    generateId,
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    saveRecord: (type, id, data) => saveRecords(transaction, [{ type, id, data }], getCurrentTime()),
    saveRecords: (records) => saveRecords(transaction, records, getCurrentTime()),
    patchRecord: (type, id, patch) => patchRecord(transaction, { type, id, data: patch }, getCurrentTime()),
    deleteRecord: (type, id) => deleteRecord(transaction, { type, id }, getCurrentTime()),
    async execute(table, sql, parameters = []) {
      changedTables.add(table);
      await connection.runAsync(sql, parameters);
    },
  };
  return transaction;
}

export async function openDatabase(
  connection: SqliteConnection,
  dependencies: DatabaseDependencies,
): Promise<Database> {
  await configureConnection(connection);
  await migrateDatabase(connection);

  const lock = createReadWriteLock();
  const subscriptions = new Set<{ tables: readonly TableName[]; listener: () => void }>();

  const database: Database = {
    queryRows: (sql, parameters = []) => lock.runShared(() => connection.getAllAsync(sql, parameters)),
    async runTransaction(callback) {
      const changedTables = new Set<TableName>();
      const transaction = createTransaction(connection, dependencies, changedTables);
      const result = await lock.runExclusive(() => runSqliteTransaction(connection, () => callback(transaction)));
      for (const { tables, listener } of [...subscriptions]) {
        if (tables.some((table) => changedTables.has(table))) listener();
      }
      return result;
    },
    truncateLog: () => lock.runExclusive(() => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')),
    subscribe(tables, listener) {
      const subscription = { tables, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
  };

  await database.runTransaction(initializeSyncState);
  return database;
}

/** Removes every record, draft and unsent change, and the owner. The device gets a new id. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const table of TABLE_NAMES) await transaction.execute(table, `DELETE FROM ${table}`);
    await initializeSyncState(transaction);
  });
  await database.truncateLog();
}
