import { Router } from 'express';
import type { AssistService } from '../services/assist';

export function createAssistRouter(_service: AssistService): Router {
  return Router();
}
