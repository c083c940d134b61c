import type { Pool } from 'pg';
import type { Clock } from '../clock';

const EXPIRING_TABLES = ['access_tokens', 'password_reset_codes', 'google_authorizations', 'google_grants'];

/** Reclaims space only: every lookup checks the expiry itself. */
export async function deleteExpiredRows(pool: Pool, clock: Clock): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await pool.query(`DELETE FROM ${table} WHERE expires_at < $1`, [new Date(clock.getTime())]);
  }
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [clock.getTime()]);
}
