import type { SignInOptions } from '@crossweight/core/accounts/schemas';
import { Router, type RequestHandler } from 'express';
import { SignInFailedError } from '../errors';
import { getPrincipal } from '../middleware/authentication';
import type { AccessTokenService } from '../services/accessTokens';
import type { GoogleAccountService } from '../services/googleAccounts';
import type { GoogleFlowService } from '../services/googleFlow';
import type { PasswordResetService } from '../services/passwordReset';
import type { PasswordService } from '../services/passwords';
import { createGoogleRouter } from './google';
import { createPasswordResetRouter } from './passwordReset';
import { createPasswordRouter } from './passwords';

/** A service is `null` where the server is not configured for it. */
export interface AuthServices {
  accessTokens: AccessTokenService;
  passwords: PasswordService;
  passwordReset: PasswordResetService | null;
  googleAccounts: GoogleAccountService;
  googleFlow: GoogleFlowService | null;
}

export function createAuthRouter(services: AuthServices, authenticate: RequestHandler): Router {
  const { accessTokens, passwords, passwordReset, googleAccounts, googleFlow } = services;
  const router = Router();

  router.get('/options', (_request, response) => {
    response.json({ google: googleFlow !== null, passwordReset: passwordReset !== null } satisfies SignInOptions);
  });

  router.post('/logout', authenticate, async (_request, response) => {
    await accessTokens.revokeToken(getPrincipal(response));
    response.sendStatus(204);
  });

  router.use(createPasswordRouter(passwords, authenticate));
  if (passwordReset) router.use(createPasswordResetRouter(passwordReset));
  if (googleFlow) router.use(createGoogleRouter(googleFlow, googleAccounts, authenticate));
  else router.post('/google', (_request, _response, next) => next(new SignInFailedError()));

  return router;
}
