import { normalizeShareCode } from '@crossweight/core/shares/shareCode';
import { shareRequestSchema } from '@crossweight/core/shares/snapshot';
import { Router } from 'express';
import { getUserId } from '../middleware/authentication';
import type { ShareService } from '../services/shares';
import { parseInput } from './validation';

export function createShareRouter(service: ShareService): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    const code = await service.createShare(getUserId(response), parseInput(shareRequestSchema, request.body));
    response.status(201).json({ code });
  });

  router.get('/:code', async (request, response) => {
    response.json(await service.getSnapshot(getUserId(response), normalizeShareCode(request.params.code)));
  });

  router.post('/:code/revoke', async (request, response) => {
    await service.revokeShare(getUserId(response), normalizeShareCode(request.params.code));
    response.status(204).end();
  });

  return router;
}
