import type { Pool } from 'pg';
import type { Clock } from '../clock';

export type AssistService = ReturnType<typeof createAssistService>;

export function createAssistService(_dependencies: { pool: Pool; clock: Clock }) {
  return {};
}
