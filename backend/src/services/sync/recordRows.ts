import { RECORD_TYPES, type RecordType } from '@crossweight/core/records/recordTypes';
import { groupByType, type KeyedRecord, type RecordKey } from '@crossweight/core/sync/change';
import { convertRecordToRow, RECORD_TABLES } from '@crossweight/core/sync/recordTables';
import type { Queryable } from '../../db/pool';

function buildDataCase(type: RecordType): string {
  const { name, columns } = RECORD_TABLES[type];
  const pairs = columns.map((column) => `'${column.field}', record."${column.name}"`);
  return `
    WHEN '${type}' THEN (
      SELECT coalesce(record.extra, '{}') || jsonb_build_object(${pairs.join(', ')})
      FROM ${name} AS record WHERE record.user_id = $1 AND record.id = key.id
    )`;
}

/** An SQL expression: the `jsonb` data of the record (`key.type`, `key.id`) of the user `$1`. */
export const RECORD_DATA_EXPRESSION = `CASE key.type ${RECORD_TYPES.map(buildDataCase).join('')} END`;

export async function listRecordData(
  client: Queryable,
  userId: string,
  keys: readonly RecordKey[],
): Promise<KeyedRecord[]> {
  if (keys.length === 0) return [];
  const { rows } = await client.query<KeyedRecord>({
    name: 'listRecordData',
    text: `SELECT type, id, ${RECORD_DATA_EXPRESSION} AS data FROM unnest($2::text[], $3::uuid[]) AS key (type, id)`,
    values: [userId, keys.map((key) => key.type), keys.map((key) => key.id)],
  });
  return rows;
}

function buildUpsert(type: RecordType): string {
  const { name, columns } = RECORD_TABLES[type];
  const columnNames = ['extra', ...columns.map((column) => `"${column.name}"`)];
  return `
    INSERT INTO ${name} (user_id, id, ${columnNames.join(', ')})
    SELECT $1, id, ${columnNames.join(', ')} FROM jsonb_populate_recordset(NULL::${name}, $2)
    ON CONFLICT (user_id, id) DO UPDATE SET ${columnNames.map((column) => `${column} = excluded.${column}`).join(', ')}`;
}

/** Runs one statement per type, parents first. */
export async function writeRecordRows(
  client: Queryable,
  userId: string,
  records: readonly KeyedRecord[],
): Promise<void> {
  const groups = groupByType(records);
  for (const type of RECORD_TYPES) {
    const rows = groups.get(type)?.map(({ id, data }) => convertRecordToRow(type, id, data));
    if (!rows) continue;
    await client.query({
      name: `writeRecordRows.${type}`,
      text: buildUpsert(type),
      values: [userId, JSON.stringify(rows)],
    });
  }
}

/** Foreign keys delete the descendants' rows and the sessions' stored files. */
export async function deleteRecordRows(client: Queryable, userId: string, keys: readonly RecordKey[]): Promise<void> {
  for (const [type, group] of groupByType(keys)) {
    const ids = group.map((key) => key.id);
    await client.query(`DELETE FROM ${RECORD_TABLES[type].name} WHERE user_id = $1 AND id = ANY($2)`, [userId, ids]);
  }
}
