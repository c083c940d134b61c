import { formatRecordKey, getApplyOrder, type Change, type RecordKey } from '@crossweight/core/sync/change';
import type { Rejection } from '@crossweight/core/sync/protocol';
import type { Reader, Transaction } from '../database';
import { KEY_IN_LIST, serializeKeys } from '../recordRows';
import { loadRecordData } from '../records';

export interface QueueEntry extends RecordKey {
  editedAt: number;
  baseEditedAt: number | null;
  deleted: 0 | 1;
}

const ENTRY_COLUMNS = 'type, id, edited_at AS editedAt, base_edited_at AS baseEditedAt, deleted';

/** Counts every change that exists only on this device, rejected ones included. */
export async function countUnsentChanges(reader: Reader): Promise<number> {
  const [row] = await reader.queryRows<{ count: number }>('SELECT count(*) AS count FROM sync_queue');
  return row?.count ?? 0;
}

/** Lists the entries to push, in apply order. Of the rejected ones, only `missing_parent` is retried. */
export async function listPushableEntries(reader: Reader): Promise<QueueEntry[]> {
  const entries = await reader.queryRows<QueueEntry>(
    `SELECT ${ENTRY_COLUMNS} FROM sync_queue CROSS JOIN record_versions USING (type, id)
     WHERE rejection_code IS NULL OR rejection_code = 'missing_parent'`,
  );
  return entries.sort(
    (left, right) => getApplyOrder(left.type, left.deleted === 1) - getApplyOrder(right.type, right.deleted === 1),
  );
}

async function filterUnchanged<Entry extends RecordKey & { editedAt: number }>(
  reader: Reader,
  entries: readonly Entry[],
): Promise<Entry[]> {
  const changedRows = await reader.queryRows<{ entryIndex: number }>(
    `SELECT entry.key AS entryIndex FROM json_each(?) AS entry WHERE NOT EXISTS (
       SELECT 1 FROM record_versions AS version
       WHERE version.type = entry.value ->> 0 AND version.id = entry.value ->> 1 AND edited_at = entry.value ->> 2
     )`,
    [JSON.stringify(entries.map(({ type, id, editedAt }) => [type, id, editedAt]))],
  );
  const changedIndexes = new Set(changedRows.map((row) => row.entryIndex));
  return entries.filter((_, index) => !changedIndexes.has(index));
}

/** Skips records that changed since `entries` were listed: the next sync pushes them, in the right order. */
export async function loadChanges(transaction: Transaction, entries: readonly QueueEntry[]): Promise<Change[]> {
  const unchangedEntries = await filterUnchanged(transaction, entries);
  const dataByKey = await loadRecordData(transaction, unchangedEntries);
  return unchangedEntries.flatMap(({ type, id, editedAt, baseEditedAt, deleted }): Change[] => {
    const header = { type, id, editedAt, baseEditedAt: baseEditedAt ?? undefined };
    if (deleted) return [{ ...header, deleted: true }];
    const data = dataByKey.get(formatRecordKey(header));
    return data ? [{ ...header, data }] : [];
  });
}

export function removeQueueEntries(transaction: Transaction, keys: readonly RecordKey[]): Promise<void> {
  return transaction.execute('sync_queue', `DELETE FROM sync_queue WHERE ${KEY_IN_LIST}`, [serializeKeys(keys)]);
}

/** Records the server's answer to `changes`. An entry whose record was edited during the push stays queued. */
export async function acknowledgeChanges(
  transaction: Transaction,
  changes: readonly Change[],
  rejections: readonly Rejection[],
): Promise<void> {
  const acceptedKeys: RecordKey[] = [];
  for (const { type, id } of await filterUnchanged(transaction, changes)) {
    const rejection = rejections.find((candidate) => candidate.id === id && candidate.type === type);
    if (rejection) {
      await transaction.execute(
        'sync_queue',
        'UPDATE sync_queue SET rejection_code = ?, rejection_message = ? WHERE type = ? AND id = ?',
        [rejection.code, rejection.message, type, id],
      );
    } else {
      acceptedKeys.push({ type, id });
    }
  }
  await removeQueueEntries(transaction, acceptedKeys);
}

export async function excludeQueuedChanges(reader: Reader, changes: readonly Change[]): Promise<Change[]> {
  const queuedRows = await reader.queryRows<RecordKey>('SELECT type, id FROM sync_queue');
  const queuedKeys = new Set(queuedRows.map(formatRecordKey));
  return changes.filter((change) => !queuedKeys.has(formatRecordKey(change)));
}

/** Whether a change is queued that has not been answered yet. */
export async function hasPendingChanges(reader: Reader): Promise<boolean> {
  const rows = await reader.queryRows('SELECT 1 FROM sync_queue WHERE rejection_code IS NULL LIMIT 1');
  return rows.length > 0;
}
