export type SqlValue = string | number | null | Uint8Array;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

const PRAGMAS = [
  // In a browser each page read or write is one slow file system call. This must precede journal_mode.
  'page_size = 16384',
  // One disk flush per commit instead of several. The browser's SQLite has no WAL and ignores this.
  'journal_mode = WAL',
  // Erased records must not stay readable in the file's free pages.
  'secure_delete = ON',
  // A search of fifty seasons reads 3 MB of index, more than the default cache of 2 MB.
  'cache_size = -8000',
  // Otherwise each batched insert writes its statement journal to a temporary file.
  'temp_store = MEMORY',
];

export function configureConnection(connection: SqliteConnection): Promise<void> {
  return connection.execAsync(PRAGMAS.map((pragma) => `PRAGMA ${pragma};`).join(''));
}

export async function runSqliteTransaction<Result>(
  connection: SqliteConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await callback();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the failing ROLLBACK must not hide the cause.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}
