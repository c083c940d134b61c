import type { Transaction } from '../database';

/** Prepares for a server that was restored from a backup: every record and tombstone is pushed again. */
export async function queueAllRecords(transaction: Transaction): Promise<void> {
  // A device cannot push a share, and a code that the restored server does not know opens nothing.
  await transaction.execute('shares', 'DELETE FROM shares');
  await transaction.execute('record_versions', "DELETE FROM record_versions WHERE type = 'share'");
  // A base version belongs to a history that the server no longer has.
  await transaction.execute('record_versions', 'UPDATE record_versions SET base_edited_at = NULL');
  await transaction.execute(
    'sync_queue',
    'INSERT OR IGNORE INTO sync_queue (type, id) SELECT type, id FROM record_versions',
  );
}
