import type { Reader, Transaction } from './database';

export interface SyncState {
  deviceId: string;
  /** The account that the local data belongs to. */
  ownerUserId: string | null;
  /** The server timestamp up to which changes were pulled. */
  cursor: number;
  epoch: string | null;
  /** Server time minus device time at the last contact. */
  clockOffsetMs: number;
  /** Device time of the last complete sync; `null` until the first one. */
  lastSyncedAt: number | null;
  /** The revision of the server's replaced versions that `replaced_versions` holds. */
  replacedRevision: number;
}

const COLUMN_NAMES: Record<keyof SyncState, string> = {
  deviceId: 'device_id',
  ownerUserId: 'owner_user_id',
  cursor: 'cursor',
  epoch: 'epoch',
  clockOffsetMs: 'clock_offset_ms',
  lastSyncedAt: 'last_synced_at',
  replacedRevision: 'replaced_revision',
};

export function initializeSyncState(transaction: Transaction): Promise<void> {
  return transaction.execute('sync_state', 'INSERT OR IGNORE INTO sync_state (singleton, device_id) VALUES (1, ?)', [
    transaction.generateId(),
  ]);
}

export async function getSyncState(reader: Reader): Promise<SyncState> {
  const selectList = Object.entries(COLUMN_NAMES).map(([field, column]) => `${column} AS ${field}`);
  const [state] = await reader.queryRows<SyncState>(`SELECT ${selectList.join(', ')} FROM sync_state`);
  if (!state) throw new Error('sync_state has no row');
  return state;
}

export async function updateSyncState(transaction: Transaction, patch: Partial<SyncState>): Promise<void> {
  const assignments = (Object.keys(patch) as (keyof SyncState)[]).map((field) => `${COLUMN_NAMES[field]} = ?`);
  if (assignments.length === 0) return;
  await transaction.execute('sync_state', `UPDATE sync_state SET ${assignments.join(', ')}`, Object.values(patch));
}
