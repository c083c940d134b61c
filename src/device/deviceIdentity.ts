import type { Database } from '../db/database';
import { getSyncState, updateSyncState } from '../db/syncState';
import { readSecret, writeSecret } from './secureStorage';

// On iOS a backup copies the database without the keychain, and a reinstall keeps the keychain without the database.
// A copy of the database's device id in secure storage detects both.
const STORAGE_KEY = 'crossweight.deviceId';

export async function isDatabaseReplaced(database: Database): Promise<boolean> {
  const storedDeviceId = await readSecret(STORAGE_KEY);
  return storedDeviceId !== null && storedDeviceId !== (await getSyncState(database)).deviceId;
}

/** The server detects no conflicts between two devices that share an id. */
export async function ensureUniqueDeviceId(database: Database): Promise<void> {
  if ((await readSecret(STORAGE_KEY)) === (await getSyncState(database)).deviceId) return;
  await database.runTransaction((transaction) => updateSyncState(transaction, { deviceId: transaction.generateId() }));
  await writeSecret(STORAGE_KEY, (await getSyncState(database)).deviceId);
}
