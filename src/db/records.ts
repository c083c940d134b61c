import type { RecordType, StoredRecord } from '@crossweight/core/records/recordTypes';
import { formatRecordKey, groupByType, type RecordFields, type RecordKey } from '@crossweight/core/sync/change';
import { RECORD_TABLES, type ColumnType } from '@crossweight/core/sync/recordTables';
import type { Reader, SqlValue } from './database';

export type RecordRow = Record<string, SqlValue>;

export interface RecordQuery {
  where?: string;
  parameters?: SqlValue[];
  orderBy?: string;
  limit?: number;
}

function decodeColumnValue(columnType: ColumnType, value: SqlValue = null): unknown {
  if (value === null) return null;
  if (columnType === 'json') return JSON.parse(String(value));
  return columnType === 'boolean' ? value === 1 : value;
}

/** Maps a row selected with `table.*` to its record. */
export function convertRowToRecord<Type extends RecordType>(type: Type, row: RecordRow): StoredRecord<Type> {
  const record: Record<string, unknown> = { id: row.id };
  for (const column of RECORD_TABLES[type].columns) {
    record[column.field] = decodeColumnValue(column.type, row[column.name]);
  }
  return (row.extra ? { ...record, ...JSON.parse(String(row.extra)) } : record) as StoredRecord<Type>;
}

export async function listRecords<Type extends RecordType>(
  reader: Reader,
  type: Type,
  { where, parameters, orderBy, limit }: RecordQuery = {},
): Promise<StoredRecord<Type>[]> {
  let sql = `SELECT * FROM ${RECORD_TABLES[type].name}`;
  if (where) sql += ` WHERE ${where}`;
  if (orderBy) sql += ` ORDER BY ${orderBy}`;
  if (limit !== undefined) sql += ` LIMIT ${limit}`;
  const rows = await reader.queryRows<RecordRow>(sql, parameters);
  return rows.map((row) => convertRowToRecord(type, row));
}

export function listRecordsByIds<Type extends RecordType>(
  reader: Reader,
  type: Type,
  ids: readonly string[],
): Promise<StoredRecord<Type>[]> {
  return listRecords(reader, type, {
    where: 'id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(ids)],
  });
}

export async function getRecord<Type extends RecordType>(
  reader: Reader,
  type: Type,
  id: string,
): Promise<StoredRecord<Type> | null> {
  const [record] = await listRecords(reader, type, { where: 'id = ?', parameters: [id] });
  return record ?? null;
}

/** Loads records of any types, without `id`, keyed by `formatRecordKey`. */
export async function loadRecordData(reader: Reader, keys: readonly RecordKey[]): Promise<Map<string, RecordFields>> {
  const dataByKey = new Map<string, RecordFields>();
  for (const [type, group] of groupByType(keys)) {
    const ids = group.map((key) => key.id);
    for (const { id, ...data } of await listRecordsByIds(reader, type, ids)) {
      dataByKey.set(formatRecordKey({ type, id }), data);
    }
  }
  return dataByKey;
}
