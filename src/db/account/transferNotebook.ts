import type { AccountUser } from '@crossweight/core/accounts/schemas';
import type { Transaction } from '../database';
import { queueAllRecords } from '../sync/epochReset';
import { updateSyncState } from '../syncState';
import { findUserRecord, saveUserRecord } from './userRecord';

/** Makes `user` the owner of the device's records and queues them all, for a server that lost their account. */
export async function transferNotebook(transaction: Transaction, user: AccountUser): Promise<void> {
  const previousUser = await findUserRecord(transaction);
  // The server rejects a user record, or its tombstone, that has another account's id.
  await transaction.execute('users', 'DELETE FROM users');
  await transaction.execute('record_versions', "DELETE FROM record_versions WHERE type = 'user'");
  await transaction.execute('sync_queue', "DELETE FROM sync_queue WHERE type = 'user'");

  await queueAllRecords(transaction);
  await updateSyncState(transaction, { ownerUserId: user.id, cursor: 0, epoch: null, replacedRevision: 0 });
  if (previousUser) await saveUserRecord(transaction, user, previousUser);
}
