import { recordIdSchema } from '@crossweight/core/records/fields';
import { MAX_CHANGES_PER_PUSH } from '@crossweight/core/sync/change';
import express, { Router } from 'express';
import { z } from 'zod';
import { getUserId } from '../middleware/authentication';
import type { SyncService } from '../services/sync';
import { parseInput } from './validation';

const epochSchema = z.string().max(100).nullish();

const pushBodySchema = z.object({
  deviceId: z.string().regex(/^[\x20-\x7e]{1,100}$/, 'Expected 1 to 100 printable ASCII characters'),
  epoch: epochSchema,
  since: z.int().optional(),
  // Each change is validated separately, so that an invalid one is rejected alone.
  changes: z.array(z.unknown()).max(MAX_CHANGES_PER_PUSH),
});
const pullQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0), epoch: epochSchema });
const dismissBodySchema = z.object({ versionIds: z.array(recordIdSchema) });

export function createSyncRouter(service: SyncService): Router {
  const router = Router();

  router.post('/push', express.json({ limit: '20mb' }), async (request, response) => {
    response.json(await service.pushChanges(getUserId(response), parseInput(pushBodySchema, request.body)));
  });

  router.get('/pull', async (request, response) => {
    const json = await service.pullChangesAsJson(getUserId(response), parseInput(pullQuerySchema, request.query));
    response.type('json').send(json);
  });

  router.get('/replaced', async (_request, response) => {
    response.json({ versions: await service.listReplacedVersions(getUserId(response)) });
  });

  router.post('/replaced/dismiss', express.json({ limit: '1mb' }), async (request, response) => {
    const { versionIds } = parseInput(dismissBodySchema, request.body);
    await service.dismissReplacedVersions(getUserId(response), versionIds);
    response.status(204).end();
  });

  return router;
}
