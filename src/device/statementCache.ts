import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqliteConnection, SqlValue } from '../db/connection';

/** Reuses prepared statements: preparing and finalizing each cost a round trip to SQLite's thread. */
export function createCachingConnection(
  database: Pick<SQLiteDatabase, 'execAsync' | 'prepareAsync'>,
): SqliteConnection {
  const idleStatementsBySql = new Map<string, SQLiteStatement[]>();

  /** A statement is a cursor, so concurrent runs of the same SQL each get their own. */
  async function runStatement<Result>(
    sql: string,
    run: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const idleStatements = idleStatementsBySql.get(sql) ?? [];
    idleStatementsBySql.set(sql, idleStatements);
    const statement = idleStatements.pop() ?? (await database.prepareAsync(sql));
    try {
      const result = await run(statement);
      idleStatements.push(statement);
      return result;
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameters) => runStatement(sql, (statement) => statement.executeAsync(parameters)),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      runStatement(sql, async (statement) => (await statement.executeAsync<Row>(parameters)).getAllAsync()),
  };
}
