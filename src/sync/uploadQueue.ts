import type { TimingUploadKind } from '@crossweight/core/records/timingUpload';
import { timingFailureCodeSchema } from '@crossweight/core/timing/failures';
import type { Database } from '../db/database';
import { pruneUploadFiles, type UploadFileStore } from '../db/timing/uploadFiles';
import {
  completeTransfer,
  failTransfer,
  listPendingUploads,
  setTransferStatus,
  startTransfer,
  type Upload,
  type UploadFailureCode,
} from '../db/timing/uploads';
import { ApiError, NetworkError } from '../services/httpClient';
import type { Media } from '../services/media';

export interface UploadQueueContext {
  database: Database;
  fileStore: UploadFileStore;
  media: Media;
  /** The server accepts a file only for a session that it has. Rejects when offline. */
  pushRecords(): Promise<void>;
  /** `fraction` is `null` once the transfer has ended. */
  onProgress(uploadId: string, fraction: number | null): void;
}

const TRANSIENT_FAILURES: UploadFailureCode[] = ['network', 'server', 'scanner_busy'];

function classifyFailure(error: unknown): UploadFailureCode {
  if (error instanceof NetworkError) return 'network';
  return timingFailureCodeSchema.safeParse(error instanceof ApiError && error.code).data ?? 'server';
}

/** Resolves to the failure, or to `null` once the server has the file. */
async function sendUpload(
  context: UploadQueueContext,
  { id, sessionId, kind, fileKey }: Upload,
): Promise<UploadFailureCode | null> {
  const { database, fileStore, media } = context;
  const fileUri = await fileStore.getFileUri(fileKey);
  if (!fileUri) return 'file_missing';

  let parsingWrite: Promise<void> | undefined;
  function onProgress(fraction: number) {
    context.onProgress(id, fraction);
    if (fraction < 1) return;
    parsingWrite ??= database.runTransaction((transaction) =>
      setTransferStatus(transaction, id, { status: 'parsing', error: null }),
    );
  }

  try {
    await context.pushRecords();
    await database.runTransaction((transaction) => startTransfer(transaction, id));
    const reading = await media.uploadTimingFile({ id, sessionId, kind, fileUri, onProgress });
    await parsingWrite;
    await database.runTransaction((transaction) => completeTransfer(transaction, id, reading));
    return null;
  } catch (error) {
    return classifyFailure(error);
  } finally {
    context.onProgress(id, null);
  }
}

/** Sends the pending uploads of one kind. Rejects if any remains pending, so that the scheduler backs off. */
export async function sendPendingUploads(context: UploadQueueContext, kind: TimingUploadKind): Promise<void> {
  const { database, fileStore } = context;
  let pendingCount = 0;
  for (const upload of await listPendingUploads(database, kind)) {
    const code = await sendUpload(context, upload);
    if (code === null) continue;
    const isTransient = TRANSIENT_FAILURES.includes(code);
    await database.runTransaction((transaction) => failTransfer(transaction, upload.id, { code, isTransient }));
    if (isTransient) pendingCount += 1;
  }
  await pruneUploadFiles(database, fileStore);
  if (pendingCount > 0) throw new Error(`${pendingCount} uploads of kind ${kind} remain pending.`);
}
