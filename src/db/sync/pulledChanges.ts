import { RECORD_SCHEMAS } from '@crossweight/core/records/recordTypes';
import { isSaveChange, type Change, type KeyedRecord } from '@crossweight/core/sync/change';
import { RECORD_TABLES } from '@crossweight/core/sync/recordTables';
import type { Transaction } from '../database';
import { deleteRecordRows, JSON_ELEMENTS, writeRecordRows } from '../recordRows';
import { excludeQueuedChanges } from './queue';

/** A record from an older version lacks newer fields. One that fails this version's schema is stored as it is. */
function fillMissingFields(record: KeyedRecord): KeyedRecord {
  const { type, data } = record;
  if (RECORD_TABLES[type].columns.every((column) => column.field in data)) return record;
  return { ...record, data: { ...RECORD_SCHEMAS[type].safeParse(data).data, ...data } };
}

/** Skips records with an unsent edit. If that edit loses, the server publishes the winner again. */
export async function applyPulledChanges(transaction: Transaction, pulledChanges: readonly Change[]): Promise<void> {
  if (pulledChanges.length === 0) return;
  const changes = await excludeQueuedChanges(transaction, pulledChanges);
  await writeRecordRows(transaction, changes.filter(isSaveChange).map(fillMissingFields));
  await deleteRecordRows(
    transaction,
    changes.filter((change) => !isSaveChange(change)),
  );
  await transaction.execute(
    'record_versions',
    `INSERT OR REPLACE INTO record_versions (type, id, edited_at, base_edited_at, deleted)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 2, value ->> 3 FROM ${JSON_ELEMENTS}`,
    [JSON.stringify(changes.map((change) => [change.type, change.id, change.editedAt, !isSaveChange(change)]))],
  );
}
