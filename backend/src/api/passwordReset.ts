import { passwordResetSchema, resetRequestSchema } from '@crossweight/core/accounts/schemas';
import { Router } from 'express';
import type { PasswordResetService } from '../services/passwordReset';
import { parseInput } from './validation';

export function createPasswordResetRouter(passwordReset: PasswordResetService): Router {
  const router = Router();

  router.post('/password-reset', async (request, response) => {
    await passwordReset.sendResetCode(parseInput(resetRequestSchema, request.body).email);
    response.sendStatus(204);
  });

  router.post('/password-reset/confirm', async (request, response) => {
    response.json(await passwordReset.resetPassword(parseInput(passwordResetSchema, request.body)));
  });

  return router;
}
