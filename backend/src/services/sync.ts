import type { Pool } from 'pg';
import type { Clock } from '../clock';

export type SyncService = ReturnType<typeof createSyncService>;

export function createSyncService(_dependencies: { pool: Pool; clock: Clock }) {
  return {};
}
