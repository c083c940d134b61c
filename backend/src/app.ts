import express, { type Express } from 'express';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createAccountRouter } from './api/account';
import { createAssistRouter } from './api/assist';
import { createAuthRouter, type AuthServices } from './api/auth';
import { createHealthRouter } from './api/health';
import { createShareRouter } from './api/shares';
import { createSyncRouter } from './api/sync';
import { createTemplateRouter } from './api/templates';
import { createTimingUploadRouter } from './api/timingUploads';
import { createWebAppRouter } from './api/webApp';
import type { Clock } from './clock';
import { createAddressLimit } from './middleware/addressLimit';
import { createAuthentication } from './middleware/authentication';
import { compressResponses } from './middleware/compression';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler';
import { createRequestLog } from './middleware/requestLog';
import { disableCaching, setSecurityHeaders } from './middleware/securityHeaders';
import type { GoogleOptions } from './providers/google';
import type { Mailer } from './providers/mailer';
import type { Scanner } from './scanner/scanner';
import { createAccessTokenService } from './services/accessTokens';
import { createAccountService } from './services/accounts';
import { createAssistService } from './services/assist';
import { createGoogleAccountService } from './services/googleAccounts';
import { createGoogleFlowService } from './services/googleFlow';
import { createPasswordResetService } from './services/passwordReset';
import { createPasswordService } from './services/passwords';
import { createShareService } from './services/shares';
import { createSyncService } from './services/sync';
import { createTimingUploadService } from './services/timingUploads';

/** Everything outside the process. Entry points hand in real implementations or stand-ins. */
export interface AppDependencies {
  pool: Pool;
  logger: Logger;
  clock: Clock;
  scanner: Scanner;
  mailer: Mailer | null;
  google: GoogleOptions | null;
  /** The proxy addresses whose `X-Forwarded-For` is trusted, in the syntax of Express's `trust proxy`. */
  trustProxy: string;
  webDirectory: string;
}

function createAuthServices({ pool, logger, clock, mailer, google }: AppDependencies): AuthServices {
  const accessTokens = createAccessTokenService({ pool, clock });
  return {
    accessTokens,
    passwords: createPasswordService({ pool, clock, accessTokens }),
    passwordReset: mailer && createPasswordResetService({ pool, clock, logger, mailer, accessTokens }),
    googleAccounts: createGoogleAccountService({ pool, clock, accessTokens }),
    googleFlow: google && createGoogleFlowService({ pool, clock, logger, google }),
  };
}

export function createApp(dependencies: AppDependencies): Express {
  const { pool, logger, trustProxy, webDirectory } = dependencies;
  const authServices = createAuthServices(dependencies);
  const authenticate = createAuthentication(pool, authServices.accessTokens);
  const parseJson = express.json({ limit: '256kb' });

  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);
  app.use(createRequestLog(logger), setSecurityHeaders, compressResponses);

  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', createWebAppRouter(webDirectory));

  app.use(disableCaching);
  app.use('/health', createHealthRouter(pool));
  app.use('/templates', createTemplateRouter());
  app.use('/sync', authenticate, createSyncRouter(createSyncService(dependencies)));
  app.use('/timing-uploads', authenticate, createTimingUploadRouter(createTimingUploadService(dependencies)));
  app.use('/assist', authenticate, parseJson, createAssistRouter(createAssistService(dependencies)));
  app.use('/shares', authenticate, parseJson, createShareRouter(createShareService(dependencies)));
  app.use('/account', authenticate, parseJson, createAccountRouter(createAccountService(dependencies)));
  app.use('/auth', createAddressLimit(pool), parseJson, createAuthRouter(authServices, authenticate));

  app.use(rejectUnknownRoute, createErrorHandler(logger));
  return app;
}
