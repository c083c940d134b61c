import { Router } from 'express';
import type { SyncService } from '../services/sync';

export function createSyncRouter(_service: SyncService): Router {
  return Router();
}
