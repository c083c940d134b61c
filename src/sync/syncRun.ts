import type { FeedPosition } from '@crossweight/core/sync/protocol';
import type { Database, Transaction } from '../db/database';
import { getSyncState, updateSyncState, type SyncState } from '../db/syncState';
import type { SharedDatabase } from '../services/sharedDatabase';

export interface SyncProgress {
  direction: 'push' | 'pull';
  completedCount: number;
  totalCount: number;
}

export interface SyncDependencies {
  database: Database;
  sharedDatabase: SharedDatabase;
  /** The device's clock, in milliseconds since 1970. */
  getCurrentTime(): number;
  /** Called between the requests of a transfer that takes several. */
  onProgress?(progress: SyncProgress): void;
  /** Ends the sync when its current request is answered. */
  signal?: AbortSignal;
}

/** One sync in progress. */
export interface SyncRun extends SyncDependencies {
  state: SyncState;
}

export class SyncAbortedError extends Error {
  override name = 'SyncAbortedError';
}

export function buildPositionPatch(
  run: SyncRun,
  { cursor, epoch, serverTime }: FeedPosition,
  isComplete: boolean,
): Partial<SyncState> {
  const deviceTime = run.getCurrentTime();
  return {
    cursor,
    epoch,
    clockOffsetMs: serverTime - deviceTime,
    lastSyncedAt: isComplete ? deviceTime : run.state.lastSyncedAt,
  };
}

/** Commits the rows of a response and the sync state together, so that a crash cannot separate them. */
export async function commitResponse(
  run: SyncRun,
  statePatch: Partial<SyncState>,
  writeRows: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  await run.database.runTransaction(async (transaction) => {
    // Erasing the database changes deviceId. A late response must not refill it, perhaps under another account.
    const { deviceId, cursor } = await getSyncState(transaction);
    if (run.signal?.aborted || deviceId !== run.state.deviceId) throw new SyncAbortedError('Signed out during a sync');
    if (cursor !== run.state.cursor) throw new SyncAbortedError('The cursor was reset during a sync');
    await writeRows(transaction);
    await updateSyncState(transaction, statePatch);
  });
  run.state = { ...run.state, ...statePatch };
}
