import path from 'node:path';
import cors from 'cors';
import express from 'express';
import { createApp } from '../backend/src/app';
import { systemClock } from '../backend/src/clock';
import { runMigrations } from '../backend/src/db/migrations';
import { createPool } from '../backend/src/db/pool';
import { startHttpServer } from '../backend/src/httpServer';
import { createLogger } from '../backend/src/logger';
import type { DevOptions } from './devCommand';
import { createSourceScanner } from './sourceScanner';
import { startGoogleStandIn } from './standIns/googleProvider';
import { consoleMailer } from './standIns/mailer';

/** Starts the real server with stand-ins for Google and mail. Resolves to the function that stops it. */
export async function startDevServer(databaseUrl: string, { isLan, host, metroPort, apiPort }: DevOptions) {
  const logger = createLogger('warn');
  const pool = createPool(databaseUrl, 5, logger);
  await runMigrations(pool, path.join(__dirname, '../backend/migrations'));

  const scanner = createSourceScanner();
  const googleStandIn = await startGoogleStandIn(host);
  const metroOrigins = ['localhost', '127.0.0.1', host].map((hostname) => `http://${hostname}:${metroPort}`);
  const app = createApp({
    pool,
    logger,
    clock: systemClock,
    scanner,
    mailer: consoleMailer,
    google: {
      ...googleStandIn.buildOptions(`http://${host}:${apiPort}`),
      returnUrlPrefixes: ['crossweight://', 'exp://', ...metroOrigins.map((origin) => `${origin}/`)],
    },
    trustProxy: 'loopback',
    webDirectory: path.join(__dirname, '../dist/web'),
  });

  const server = await startHttpServer(isLan ? '0.0.0.0' : host, apiPort, () =>
    express()
      .use(cors({ origin: metroOrigins }))
      // Share links point at this server, but Metro serves the app.
      .use('/app', (request, response) =>
        response.redirect(`http://${request.hostname}:${metroPort}${request.originalUrl}`),
      )
      .use(app),
  );

  return async function stopDevServer(): Promise<void> {
    await server.close();
    await Promise.all([googleStandIn.close(), scanner.close(), pool.end()]);
  };
}
