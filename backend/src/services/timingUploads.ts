import type { Pool } from 'pg';
import type { Clock } from '../clock';

export type TimingUploadService = ReturnType<typeof createTimingUploadService>;

export function createTimingUploadService(_dependencies: { pool: Pool; clock: Clock }) {
  return {};
}
