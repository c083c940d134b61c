import { Router } from 'express';
import type { Pool } from 'pg';
import { checkDatabase } from '../services/health';

export function createHealthRouter(pool: Pool): Router {
  return Router().get('/', async (_request, response) => {
    await checkDatabase(pool);
    response.json({ status: 'ok' });
  });
}
