import type { ChildQueries } from '@crossweight/core/sync/descendants';
import { RECORD_TABLE_NAMES } from '@crossweight/core/sync/recordTables';
import { isServerAuthored } from '@crossweight/core/sync/relations';
import type { Reader } from './database';

const PARENT_IDS = '(SELECT value FROM json_each(?1))';

export function createChildQueries(reader: Reader): ChildQueries {
  async function queryIds(sql: string, parentIds: string[]): Promise<string[]> {
    const rows = await reader.queryRows<{ id: string }>(sql, [JSON.stringify(parentIds)]);
    return rows.map((row) => row.id);
  }

  return {
    async listChildIds(childType, parentColumn, parentIds) {
      // A share stays valid until the server ends it.
      if (isServerAuthored(childType)) return [];
      return queryIds(
        `SELECT id FROM ${RECORD_TABLE_NAMES[childType]} WHERE ${parentColumn} IN ${PARENT_IDS}`,
        parentIds,
      );
    },
    listUnlinkedSetupIds: (sessionIds) =>
      queryIds(
        `SELECT id FROM setups
         WHERE id IN (SELECT setup_id FROM sessions WHERE id IN ${PARENT_IDS})
           AND kind = 'session' AND session_id IS NULL AND weekend_id IS NULL
           AND NOT EXISTS (SELECT 1 FROM sessions WHERE setup_id = setups.id AND id NOT IN ${PARENT_IDS})`,
        sessionIds,
      ),
  };
}
