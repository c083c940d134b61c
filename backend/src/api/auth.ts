import { credentialsSchema, registrationSchema } from '@crossweight/core/accounts/schemas';
import { Router, type RequestHandler } from 'express';
import { getPrincipal } from '../middleware/authentication';
import type { AccessTokenService } from '../services/accessTokens';
import type { PasswordService } from '../services/passwords';
import { parseInput } from './validation';

export function createAuthRouter(
  passwords: PasswordService,
  accessTokens: AccessTokenService,
  authenticate: RequestHandler,
): Router {
  const router = Router();

  router.post('/register', async (request, response) => {
    response.status(201).json(await passwords.registerAccount(parseInput(registrationSchema, request.body)));
  });

  router.post('/login', async (request, response) => {
    response.json(await passwords.signIn(parseInput(credentialsSchema, request.body)));
  });

  router.post('/logout', authenticate, async (_request, response) => {
    await accessTokens.revokeToken(getPrincipal(response));
    response.sendStatus(204);
  });

  return router;
}
