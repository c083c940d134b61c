import { groupByType, type KeyedRecord, type RecordKey } from '@crossweight/core/sync/change';
import { replaceUnstorableCharacters } from '@crossweight/core/sync/json';
import { convertRecordToRow, RECORD_TABLES } from '@crossweight/core/sync/recordTables';
import type { Transaction } from './database';
import { deriveColumns } from './derivedColumns';
import { deleteRecordDrafts } from './drafts';

// Rows travel as one JSON parameter per table: a statement per row is about 25 times slower through expo-sqlite.

/** Like `json_each(?)`, but each element is parsed once, however often `value` is read. */
export const JSON_ELEMENTS =
  '(WITH element AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?)) SELECT value FROM element)';

export function serializeIds(keys: readonly { id: string }[]): string {
  return JSON.stringify(keys.map((key) => key.id));
}

/** An SQL condition whose parameter is the result of `serializeKeys`. */
export const KEY_IN_LIST = '(type, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

/** Serializes keys for `json_each`: `value ->> 0` is the type and `value ->> 1` the id. */
export function serializeKeys(keys: readonly RecordKey[]): string {
  return JSON.stringify(keys.map((key) => [key.type, key.id]));
}

export async function writeRecordRows(transaction: Transaction, records: readonly KeyedRecord[]): Promise<void> {
  for (const [type, group] of groupByType(records)) {
    const table = RECORD_TABLES[type];
    const rows = group.map((record) =>
      Object.assign(convertRecordToRow(type, record.id, record.data), deriveColumns(record)),
    );
    const columnNames = Object.keys(rows[0] ?? {});
    await transaction.execute(
      table.name,
      `INSERT OR REPLACE INTO ${table.name} (${columnNames.map((name) => `"${name}"`).join(', ')})
       SELECT ${columnNames.map((name) => `value ->> '${name}'`).join(', ')} FROM ${JSON_ELEMENTS}`,
      [replaceUnstorableCharacters(JSON.stringify(rows))],
    );
  }
}

/** Also deletes the records' drafts. */
export async function deleteRecordRows(transaction: Transaction, keys: readonly RecordKey[]): Promise<void> {
  for (const [type, group] of groupByType(keys)) {
    const { name } = RECORD_TABLES[type];
    await transaction.execute(name, `DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`, [
      serializeIds(group),
    ]);
  }
  await deleteRecordDrafts(
    transaction,
    keys.map((key) => key.id),
  );
}
