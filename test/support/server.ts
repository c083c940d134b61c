import path from 'node:path';
import type { Pool } from 'pg';
import { createApp, type AppDependencies } from '../../backend/src/app';
import { systemClock } from '../../backend/src/clock';
import { runMigrations } from '../../backend/src/db/migrations';
import { createPool } from '../../backend/src/db/pool';
import { startHttpServer } from '../../backend/src/httpServer';
import { createLogger } from '../../backend/src/logger';
import { createSourceScanner } from '../../dev/sourceScanner';
import { createTestDatabase, type TestDatabase } from './serverDatabase';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const POOL_SIZE = 4;

export interface TestServer {
  url: string;
  pool: Pool;
  database: TestDatabase;
  /** Also drops the database, unless the caller supplied it. */
  stop(): Promise<void>;
}

interface TestServerOptions extends Partial<Omit<AppDependencies, 'pool' | 'google'>> {
  database?: TestDatabase;
  buildGoogleOptions?(serverUrl: string): AppDependencies['google'];
}

/** Starts the real app in this process, on a free loopback port and a migrated database. */
export async function startTestServer({
  database: sharedDatabase,
  buildGoogleOptions,
  ...overrides
}: TestServerOptions = {}): Promise<TestServer> {
  const database = sharedDatabase ?? (await createTestDatabase());
  const logger = overrides.logger ?? createLogger('error');
  const pool = createPool(database.url, POOL_SIZE, logger);
  await runMigrations(pool, path.join(ROOT_DIRECTORY, 'backend/migrations'));
  const scanner = createSourceScanner();
  const server = await startHttpServer('127.0.0.1', 0, (port) =>
    createApp({
      pool,
      logger,
      clock: systemClock,
      scanner,
      mailer: null,
      google: buildGoogleOptions?.(`http://127.0.0.1:${port}`) ?? null,
      trustProxy: 'loopback',
      webDirectory: path.join(ROOT_DIRECTORY, 'dist/web'),
      ...overrides,
    }),
  );

  return {
    url: `http://127.0.0.1:${server.port}`,
    pool,
    database,
    async stop() {
      await server.close();
      await scanner.close();
      await pool.end();
      if (!sharedDatabase) await database.drop();
    },
  };
}
