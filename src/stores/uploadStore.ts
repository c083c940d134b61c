import { timingUploadSchema } from '@crossweight/core/records/timingUpload';
import { create } from 'zustand';
import type { Database } from '../db/database';
import { uploadFileStore } from '../device/uploadFileStore';
import type { Media } from '../services/media';
import { createSyncScheduler } from '../sync/scheduler';
import { sendPendingUploads, type UploadQueueContext } from '../sync/uploadQueue';
import { useSyncStore } from './syncStore';

interface UploadState {
  /** The fraction sent, by upload id. `null` or absent unless a transfer is running. */
  progress: Record<string, number | null>;
  /** Sends whatever is pending now. Never rejects. */
  flushQueue(): Promise<unknown>;
}

const STOPPED: UploadState = { progress: {}, flushQueue: () => Promise.resolve() };

export const useUploadStore = create<UploadState>(() => STOPPED);

/** Sends uploads at once, when signal returns, and with backoff after a failure. Returns the function that stops it. */
export function startUploadQueue(database: Database, media: Media): () => void {
  const context: UploadQueueContext = {
    database,
    media,
    fileStore: uploadFileStore,
    pushRecords: () => useSyncStore.getState().controls.syncNow(),
    onProgress: (uploadId, fraction) =>
      useUploadStore.setState(({ progress }) => ({ progress: { ...progress, [uploadId]: fraction } })),
  };
  // One scheduler a kind, so that a photo never waits behind a large file.
  const schedulers = timingUploadSchema.shape.kind.options.map((kind) =>
    createSyncScheduler(() => sendPendingUploads(context, kind)),
  );
  const flushQueue = () => Promise.all(schedulers.map((scheduler) => scheduler.requestSync()));
  const unsubscribe = useSyncStore.subscribe((state, previousState) => {
    if (previousState.failure && !state.failure) void flushQueue();
  });
  useUploadStore.setState({ flushQueue });
  void flushQueue();

  return () => {
    unsubscribe();
    for (const scheduler of schedulers) scheduler.stop();
    useUploadStore.setState(STOPPED);
  };
}
