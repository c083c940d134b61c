import type { Pool, PoolClient } from 'pg';

const BEGIN_STATEMENTS = {
  readWrite: 'BEGIN',
  snapshot: 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
};

/** Commits when `callback` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>,
  mode: keyof typeof BEGIN_STATEMENTS = 'readWrite',
): Promise<Result> {
  const client = await pool.connect();
  let rollbackError: Error | undefined;
  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((failure: Error) => (rollbackError = failure));
    throw error;
  } finally {
    // Passing an error destroys the connection instead of returning it to the pool.
    client.release(rollbackError);
  }
}
