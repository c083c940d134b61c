import { credentialsSchema, passwordChangeSchema, registrationSchema } from '@crossweight/core/accounts/schemas';
import { Router, type RequestHandler } from 'express';
import { getPrincipal } from '../middleware/authentication';
import type { PasswordService } from '../services/passwords';
import { parseInput } from './validation';

export function createPasswordRouter(passwords: PasswordService, authenticate: RequestHandler): Router {
  const router = Router();

  router.post('/register', async (request, response) => {
    response.status(201).json(await passwords.registerAccount(parseInput(registrationSchema, request.body)));
  });

  router.post('/login', async (request, response) => {
    response.json(await passwords.signIn(parseInput(credentialsSchema, request.body)));
  });

  router.post('/password', authenticate, async (request, response) => {
    await passwords.changePassword(getPrincipal(response), parseInput(passwordChangeSchema, request.body));
    response.sendStatus(204);
  });

  return router;
}
