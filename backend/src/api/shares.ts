import { Router } from 'express';
import type { ShareService } from '../services/shares';

export function createShareRouter(_service: ShareService): Router {
  return Router();
}
