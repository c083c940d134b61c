import type { RecordKey } from '@crossweight/core/sync/change';
import type { RejectionCode } from '@crossweight/core/sync/protocol';
import type { Reader, Transaction } from '../database';
import { deleteRecordRows, KEY_IN_LIST, serializeKeys } from '../recordRows';
import { updateSyncState } from '../syncState';
import { removeQueueEntries } from './queue';

export interface RejectedRecord extends RecordKey {
  code: RejectionCode;
  message: string;
}

export function listRejectedRecords(reader: Reader): Promise<RejectedRecord[]> {
  return reader.queryRows<RejectedRecord>(
    'SELECT type, id, rejection_code AS code, rejection_message AS message FROM sync_queue WHERE rejection_code IS NOT NULL',
  );
}

export function retryRejectedChanges(transaction: Transaction): Promise<void> {
  return transaction.execute('sync_queue', 'UPDATE sync_queue SET rejection_code = NULL, rejection_message = NULL');
}

/** Forgets the local record. Pulls skipped the server's version of it, so the next one starts from zero. */
export async function discardRejectedChange(transaction: Transaction, key: RecordKey): Promise<void> {
  await deleteRecordRows(transaction, [key]);
  await removeQueueEntries(transaction, [key]);
  await transaction.execute('record_versions', `DELETE FROM record_versions WHERE ${KEY_IN_LIST}`, [
    serializeKeys([key]),
  ]);
  await updateSyncState(transaction, { cursor: 0 });
}
