import {
  formatRecordKey,
  groupByType,
  type KeyedRecord,
  type RecordFields,
  type RecordKey,
} from '@crossweight/core/sync/change';
import { listDescendantKeys } from '@crossweight/core/sync/descendants';
import { isJsonEqual } from '@crossweight/core/sync/json';
import { RECORD_TABLE_NAMES } from '@crossweight/core/sync/recordTables';
import { parseRecordData } from '@crossweight/core/sync/recordValidation';
import { createChildQueries } from './childQueries';
import type { Reader, Transaction } from './database';
import { deleteRecordRows, serializeIds, serializeKeys, writeRecordRows } from './recordRows';
import { getRecord } from './records';

export class RecordNotFoundError extends Error {
  override name = 'RecordNotFoundError';
}

/** `edited_at` is the corrected clock, or the previous value + 1 if that is later. */
async function queueChanges(
  transaction: Transaction,
  keys: readonly RecordKey[],
  { deviceTime, isDeleted }: { deviceTime: number; isDeleted: boolean },
): Promise<void> {
  const serializedKeys = serializeKeys(keys);
  await transaction.execute(
    'record_versions',
    `INSERT INTO record_versions (type, id, edited_at, deleted)
     SELECT value ->> 0, value ->> 1, max(0, ? + (SELECT clock_offset_ms FROM sync_state)), ? FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET edited_at = max(excluded.edited_at, edited_at + 1), deleted = excluded.deleted`,
    [deviceTime, Number(isDeleted), serializedKeys],
  );
  await transaction.execute(
    'sync_queue',
    'INSERT OR REPLACE INTO sync_queue (type, id) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [serializedKeys],
  );
}

async function loadExtraFields(reader: Reader, keys: readonly RecordKey[]): Promise<Map<string, RecordFields>> {
  const extraFields = new Map<string, RecordFields>();
  for (const [type, group] of groupByType(keys)) {
    const rows = await reader.queryRows<{ id: string; extra: string }>(
      `SELECT id, extra FROM ${RECORD_TABLE_NAMES[type]} WHERE id IN (SELECT value FROM json_each(?)) AND extra IS NOT NULL`,
      [serializeIds(group)],
    );
    for (const { id, extra } of rows) extraFields.set(formatRecordKey({ type, id }), JSON.parse(extra));
  }
  return extraFields;
}

export async function saveRecords(
  transaction: Transaction,
  records: readonly KeyedRecord[],
  deviceTime: number,
): Promise<void> {
  if (records.length === 0) return;
  const extraFields = await loadExtraFields(transaction, records);
  const validRecords = records.map((record) => ({
    ...record,
    data: { ...extraFields.get(formatRecordKey(record)), ...parseRecordData(record.type, record.data) },
  }));
  await writeRecordRows(transaction, validRecords);
  await queueChanges(transaction, validRecords, { deviceTime, isDeleted: false });
}

export async function patchRecord(transaction: Transaction, patch: KeyedRecord, deviceTime: number): Promise<void> {
  const stored: RecordFields | null = await getRecord(transaction, patch.type, patch.id);
  if (!stored) throw new RecordNotFoundError(`${formatRecordKey(patch)} does not exist`);
  const changedEntries = Object.entries(patch.data).filter(
    ([field, value]) => value !== undefined && !isJsonEqual(value, stored[field]),
  );
  if (changedEntries.length === 0) return;
  await saveRecords(
    transaction,
    [{ ...patch, data: { ...stored, ...Object.fromEntries(changedEntries) } }],
    deviceTime,
  );
}

export async function deleteRecord(transaction: Transaction, key: RecordKey, deviceTime: number): Promise<void> {
  if (!(await getRecord(transaction, key.type, key.id))) return;
  const keys = [key, ...(await listDescendantKeys([key], createChildQueries(transaction)))];
  await deleteRecordRows(transaction, keys);
  await queueChanges(transaction, keys, { deviceTime, isDeleted: true });
}
