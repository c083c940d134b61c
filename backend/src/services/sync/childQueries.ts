import type { ChildQueries } from '@crossweight/core/sync/descendants';
import { RECORD_TABLE_NAMES } from '@crossweight/core/sync/recordTables';
import type { Queryable } from '../../db/pool';

export function createChildQueries(client: Queryable, userId: string): ChildQueries {
  async function queryIds(sql: string, parentIds: string[]): Promise<string[]> {
    const { rows } = await client.query<{ id: string }>(sql, [userId, parentIds]);
    return rows.map((row) => row.id);
  }

  return {
    listChildIds: (childType, parentColumn, parentIds) =>
      queryIds(
        `SELECT id FROM ${RECORD_TABLE_NAMES[childType]} WHERE user_id = $1 AND ${parentColumn} = ANY($2)`,
        parentIds,
      ),
    listUnlinkedSetupIds: (sessionIds) =>
      queryIds(
        `SELECT id FROM setups
         WHERE user_id = $1 AND id = ANY(ARRAY(SELECT setup_id FROM sessions WHERE user_id = $1 AND id = ANY($2)))
           AND kind = 'session' AND session_id IS NULL AND weekend_id IS NULL
           AND NOT EXISTS (SELECT FROM sessions WHERE user_id = $1 AND setup_id = setups.id AND id <> ALL($2))`,
        sessionIds,
      ),
  };
}
