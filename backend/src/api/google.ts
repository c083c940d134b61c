import { googleGrantSchema, googleStartSchema } from '@crossweight/core/accounts/schemas';
import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { getUserId } from '../middleware/authentication';
import type { GoogleAccountService } from '../services/googleAccounts';
import type { GoogleFlowService } from '../services/googleFlow';
import { parseInput } from './validation';

const idTokenSchema = z.object({ idToken: z.string() });
const callbackQuerySchema = z.object({ state: z.string() }).catchall(z.string());

export function createGoogleRouter(
  flow: GoogleFlowService,
  accounts: GoogleAccountService,
  authenticate: RequestHandler,
): Router {
  const router = Router();

  router.post('/google', async (request, response) => {
    const identity = await flow.verifyIdToken(parseInput(idTokenSchema, request.body).idToken);
    response.json(await accounts.signIn(identity));
  });

  router.post('/google/start', async (request, response) => {
    response.json({ authorizationUrl: await flow.startAuthorization(parseInput(googleStartSchema, request.body)) });
  });

  router.get('/google/callback', async (request, response) => {
    const returnUrl = await flow.completeAuthorization(parseInput(callbackQuerySchema, request.query));
    response.redirect(returnUrl ?? '/app/#googleError=failed');
  });

  router.post('/google/exchange', async (request, response) => {
    const identity = await flow.redeemGrant(parseInput(googleGrantSchema, request.body));
    response.json(await accounts.signIn(identity));
  });

  router.post('/google/link', authenticate, async (request, response) => {
    const identity = await flow.redeemGrant(parseInput(googleGrantSchema, request.body));
    response.json({ user: await accounts.linkIdentity(getUserId(response), identity) });
  });

  router.delete('/google/link', authenticate, async (_request, response) => {
    response.json({ user: await accounts.unlinkIdentity(getUserId(response)) });
  });

  return router;
}
