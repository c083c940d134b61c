import { assistContextSchema, hasFeedbackOrQuestion } from '@crossweight/core/assist/context';
import { findCatalogEntry } from '@crossweight/core/templates/catalog';
import { Router } from 'express';
import { getUserId } from '../middleware/authentication';
import type { AssistService } from '../services/assist';
import { parseInput } from './validation';

const requestSchema = assistContextSchema
  .refine(({ templateId }) => findCatalogEntry(templateId), { path: ['templateId'], error: 'Unknown class' })
  .refine(hasFeedbackOrQuestion, 'feedback or question is required');

export function createAssistRouter(service: AssistService): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    response.json(await service.answerRequest(getUserId(response), parseInput(requestSchema, request.body)));
  });

  router.get('/quota', async (_request, response) => {
    response.json(await service.getQuota(getUserId(response)));
  });

  return router;
}
