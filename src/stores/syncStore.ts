import { create } from 'zustand';
import type { Database } from '../db/database';
import { hasPendingChanges } from '../db/sync/queue';
import { ApiError, NetworkError } from '../services/httpClient';
import type { SharedDatabase } from '../services/sharedDatabase';
import { runSync } from '../sync/engine';
import { createSyncScheduler } from '../sync/scheduler';
import { SyncAbortedError, type SyncProgress } from '../sync/syncRun';

/** Lets the screen show a save before the sync competes for the database. */
const SYNC_AFTER_SAVE_MS = 300;

export interface SyncControls {
  /** Resolves once everything saved so far is pushed and the server's changes are pulled. Rejects when offline. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, but never rejects. */
  refresh(): Promise<void>;
}

interface SyncStatus {
  isSyncing: boolean;
  /** Why the last sync failed. */
  failure: 'offline' | 'error' | null;
  progress: SyncProgress | null;
  controls: SyncControls;
}

const STOPPED: SyncStatus = {
  isSyncing: false,
  failure: null,
  progress: null,
  controls: {
    syncNow: () => Promise.reject(new SyncAbortedError('Sync is not started')),
    refresh: () => Promise.resolve(),
  },
};

export const useSyncStore = create<SyncStatus>(() => STOPPED);

async function runTrackedSync(database: Database, sharedDatabase: SharedDatabase, signal: AbortSignal): Promise<void> {
  function setStatus(status: Partial<SyncStatus>): void {
    if (!signal.aborted) useSyncStore.setState(status);
  }

  setStatus({ isSyncing: true });
  try {
    const onProgress = (progress: SyncProgress) => setStatus({ progress, failure: null });
    await runSync({ database, sharedDatabase, signal, onProgress, getCurrentTime: () => Date.now() });
    setStatus({ failure: null });
  } catch (error) {
    const isExpected = error instanceof NetworkError || error instanceof ApiError || error instanceof SyncAbortedError;
    if (!isExpected) console.error(error);
    setStatus({ failure: error instanceof NetworkError ? 'offline' : 'error' });
    throw error;
  } finally {
    setStatus({ isSyncing: false, progress: null });
  }
}

/** Syncs at once, after each save and periodically. Returns the function that stops it. */
export function startSync(database: Database, sharedDatabase: SharedDatabase): () => void {
  const scheduler = createSyncScheduler((signal) => runTrackedSync(database, sharedDatabase, signal));
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  async function syncPendingChanges(): Promise<void> {
    // A push changes the queue too.
    if (await hasPendingChanges(database)) await scheduler.requestSync();
  }

  const unsubscribe = database.subscribe(['sync_queue'], () => {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(syncPendingChanges, SYNC_AFTER_SAVE_MS);
  });
  useSyncStore.setState({ controls: { syncNow: scheduler.syncNow, refresh: scheduler.requestSync } });
  void scheduler.requestSync();

  return () => {
    unsubscribe();
    clearTimeout(saveTimer);
    scheduler.stop();
    useSyncStore.setState(STOPPED);
  };
}
