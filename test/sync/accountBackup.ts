import { RECORD_TABLE_NAMES } from '@crossweight/core/sync/recordTables';
import type { Pool } from 'pg';

const TABLE_NAMES = [
  'accounts',
  'access_tokens',
  'record_versions',
  'replaced_versions',
  ...Object.values(RECORD_TABLE_NAMES),
];

/** Copies one account's rows, far faster than pg_dump. Returns the function that restores them under a new epoch. */
export async function backUpAccount(pool: Pool, userId: string): Promise<() => Promise<void>> {
  const selectList = TABLE_NAMES.map(
    (table) =>
      `(SELECT jsonb_agg(${table})::text FROM ${table} WHERE ${table === 'accounts' ? 'id' : 'user_id'} = $1) AS ${table}`,
  );
  const { rows } = await pool.query(`SELECT ${selectList.join(', ')}`, [userId]);

  return async () => {
    await pool.query('DELETE FROM accounts WHERE id = $1', [userId]);
    for (const table of TABLE_NAMES) {
      await pool.query(`INSERT INTO ${table} SELECT * FROM jsonb_populate_recordset(NULL::${table}, $1)`, [
        rows[0][table],
      ]);
    }
    await pool.query('UPDATE sync_epoch SET id = gen_random_uuid()');
  };
}
