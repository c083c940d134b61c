import { Router } from 'express';
import { getUserId } from '../middleware/authentication';
import type { AccountService } from '../services/accounts';

export function createAccountRouter(accounts: AccountService): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    response.json({ user: await accounts.getUser(getUserId(response)) });
  });

  router.delete('/', async (_request, response) => {
    await accounts.deleteAccount(getUserId(response));
    response.sendStatus(204);
  });

  return router;
}
