import type { Pool } from 'pg';
import { UnavailableError } from '../errors';

export async function checkDatabase(pool: Pool): Promise<void> {
  await pool.query('SELECT 1').catch(() => {
    throw new UnavailableError('The database is unreachable');
  });
}
