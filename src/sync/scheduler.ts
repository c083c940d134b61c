import { SyncAbortedError } from './syncRun';

const POLL_INTERVAL_MS = 30_000;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

export interface SyncScheduler {
  /** Settles with a sync that starts after this call, so it covers everything that was saved before. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, but never rejects: a failure is retried with backoff. */
  requestSync(): Promise<void>;
  stop(): void;
}

/** The jitter spreads the retries of a paddock whose signal returns at the same moment. */
function calculateBackoff(failureCount: number): number {
  const ceilingMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return ceilingMs / 2 + (Math.random() * ceilingMs) / 2;
}

/** Runs `runSync` one call at a time: on request, periodically, and with exponential backoff after a failure. */
export function createSyncScheduler(runSync: (signal: AbortSignal) => Promise<void>): SyncScheduler {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let lastSync = Promise.resolve();
  let isLastSyncStarted = true;

  async function startSync(): Promise<void> {
    isLastSyncStarted = true;
    if (controller.signal.aborted) throw new SyncAbortedError('The scheduler is stopped');
    clearTimeout(timer);
    try {
      await runSync(controller.signal);
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      throw error;
    } finally {
      const delayMs = failureCount === 0 ? POLL_INTERVAL_MS : calculateBackoff(failureCount);
      if (!controller.signal.aborted) timer = setTimeout(requestSync, delayMs);
    }
  }

  function syncNow(): Promise<void> {
    // All requests that arrive during a sync share the next one.
    if (isLastSyncStarted) {
      isLastSyncStarted = false;
      lastSync = lastSync.then(startSync, startSync);
    }
    return lastSync;
  }

  async function requestSync(): Promise<void> {
    await Promise.allSettled([syncNow()]);
  }

  return {
    syncNow,
    requestSync,
    stop() {
      controller.abort();
      clearTimeout(timer);
    },
  };
}
