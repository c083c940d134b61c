import path from 'node:path';
import { createApp } from './app';
import { systemClock } from './clock';
import { configureGoogle, configureMailer } from './config/providers';
import { parseSettings } from './config/settings';
import { runMigrations } from './db/migrations';
import { createPool } from './db/pool';
import { startHttpServer } from './httpServer';
import { createLogger } from './logger';
import { createProcessScanner } from './scanner/processScanner';
import { deleteExpiredRows } from './services/expiredRows';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../migrations');
const WEB_DIRECTORY = path.join(import.meta.dirname, '../../dist/web');
const SCANNER_WORKER_PATH = path.join(import.meta.dirname, 'scanner/worker.js');
const CLEANUP_INTERVAL_MS = 3_600_000;

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  await runMigrations(pool, MIGRATION_DIRECTORY).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });

  const scanner = createProcessScanner({ workerPath: SCANNER_WORKER_PATH });
  const app = createApp({
    pool,
    logger,
    clock: systemClock,
    scanner,
    mailer: configureMailer(settings),
    google: configureGoogle(settings),
    trustProxy: settings.TRUST_PROXY,
    webDirectory: WEB_DIRECTORY,
  });
  const server = await startHttpServer(settings.HOST, settings.PORT, () => app);
  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(pool, systemClock).catch((err: unknown) => logger.warn({ err }, 'Cleanup failed'));
  }, CLEANUP_INTERVAL_MS);
  // The listeners stay attached: under npm, Ctrl-C arrives twice and the second signal would abort the shutdown.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ host: settings.HOST, port: server.port }, 'Server listening');

  await stopSignal;
  clearInterval(cleanupTimer);
  await server.close();
  await scanner.close();
  await pool.end();
  logger.info('Server stopped');
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
