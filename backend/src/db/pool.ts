import pg from 'pg';
import type { Logger } from 'pino';

/** The pool, or the client of an open transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the row locks of a server that lost its network in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

function createTypeParsers(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  // The default parser returns local midnight, which shifts the day in other time zones.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return types;
}

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'crossweight',
    types: createTypeParsers(),
  });
  // Without listeners a dropped connection is an uncaught exception. The pool covers idle clients only.
  pool.on('error', () => logger.debug('Idle database connection discarded'));
  pool.on('connect', (client) => client.on('error', (err) => logger.warn({ err }, 'Database connection lost')));
  return pool;
}
