import type { Pool } from 'pg';
import type { Clock } from '../clock';

export type ShareService = ReturnType<typeof createShareService>;

export function createShareService(_dependencies: { pool: Pool; clock: Clock }) {
  return {};
}
