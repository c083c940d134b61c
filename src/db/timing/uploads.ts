import type { TimingUpload, TimingUploadKind } from '@crossweight/core/records/timingUpload';
import { truncateName } from '@crossweight/core/records/truncateName';
import { NO_LAPS_MESSAGE, type TimingFailureCode } from '@crossweight/core/timing/failures';
import { buildFileKey } from '@crossweight/core/timing/fileFormats';
import { hasTimingData, type TimingReading } from '@crossweight/core/timing/reading';
import type { Reader, SqlValue, Transaction } from '../database';
import { convertRowToRecord, getRecord, type RecordRow } from '../records';
import type { UploadFileStore } from './uploadFiles';

export const UPLOAD_TABLES = ['timing_uploads', 'upload_jobs'] as const;
const MAX_LISTED_UPLOADS = 50;

export type UploadFailureCode = TimingFailureCode | 'no_laps' | 'network' | 'server' | 'file_missing';

/** The synced record, joined with this device's job for it. */
export interface Upload extends TimingUpload {
  /** False for an upload from another device, or one that is finished. */
  hasJob: boolean;
  /** The server does not have the file yet, and the queue will send it. */
  isPending: boolean;
  failureCode: UploadFailureCode | null;
}

export interface NewUpload {
  sessionId: string;
  kind: TimingUploadKind;
  fileName: string | null;
  bytes: Uint8Array<ArrayBuffer>;
  /** `null` for a photo, which only the server can read. */
  reading: TimingReading | null;
}

async function queryUploads(reader: Reader, where: string, parameters: SqlValue[]): Promise<Upload[]> {
  const rows = await reader.queryRows<RecordRow & { failure_code: UploadFailureCode | null }>(
    `SELECT upload.*, job.is_pending, job.failure_code
     FROM timing_uploads AS upload LEFT JOIN upload_jobs AS job ON job.id = upload.id
     WHERE ${where} ORDER BY upload.created_at DESC LIMIT ${MAX_LISTED_UPLOADS}`,
    parameters,
  );
  return rows.map((row) => ({
    ...convertRowToRecord('timingUpload', row),
    hasJob: row.is_pending !== null,
    isPending: row.is_pending === 1,
    failureCode: row.error === NO_LAPS_MESSAGE ? 'no_laps' : row.failure_code,
  }));
}

export async function getUpload(reader: Reader, uploadId: string): Promise<Upload | null> {
  return (await queryUploads(reader, 'upload.id = ?', [uploadId]))[0] ?? null;
}

export function listSessionUploads(reader: Reader, sessionId: string): Promise<Upload[]> {
  return queryUploads(reader, 'upload.session_id = ?', [sessionId]);
}

export function listPendingUploads(reader: Reader, kind: TimingUploadKind): Promise<Upload[]> {
  return queryUploads(reader, 'upload.id IN (SELECT id FROM upload_jobs WHERE is_pending) AND upload.kind = ?', [kind]);
}

function getReadingStatus(reading: TimingReading): Pick<TimingUpload, 'status' | 'error'> {
  return hasTimingData(reading) ? { status: 'review', error: null } : { status: 'failed', error: NO_LAPS_MESSAGE };
}

/** Stores the file, its record and its job together. Returns the upload's id. */
export async function createUpload(
  transaction: Transaction,
  fileStore: UploadFileStore,
  upload: NewUpload,
): Promise<string> {
  const { sessionId, kind, fileName, bytes, reading } = upload;
  const id = transaction.generateId();
  const fileKey = buildFileKey(id, kind);
  await fileStore.saveFile(fileKey, bytes);
  await transaction.saveRecord('timingUpload', id, {
    sessionId,
    kind,
    fileKey,
    fileName: fileName && truncateName(fileName),
    createdAt: new Date().toISOString(),
    ...(reading ? getReadingStatus(reading) : { status: 'uploading' }),
  });
  await transaction.execute('upload_jobs', 'INSERT INTO upload_jobs (id, is_pending, reading) VALUES (?, 1, ?)', [
    id,
    reading && JSON.stringify(reading),
  ]);
  return id;
}

/** Only a photo's status follows its transfer: a file has already been read on the device. */
export async function setTransferStatus(
  transaction: Transaction,
  uploadId: string,
  status: Pick<TimingUpload, 'status' | 'error'>,
): Promise<void> {
  const upload = await getRecord(transaction, 'timingUpload', uploadId);
  if (upload?.kind === 'photo') await transaction.patchRecord('timingUpload', uploadId, status);
}

/** Marks the upload as being sent, for a first attempt or a retry. */
export async function startTransfer(transaction: Transaction, uploadId: string): Promise<void> {
  await transaction.execute('upload_jobs', 'UPDATE upload_jobs SET is_pending = 1, failure_code = NULL WHERE id = ?', [
    uploadId,
  ]);
  await setTransferStatus(transaction, uploadId, { status: 'uploading', error: null });
}

export async function completeTransfer(
  transaction: Transaction,
  uploadId: string,
  reading: TimingReading,
): Promise<void> {
  await transaction.execute(
    'upload_jobs',
    'UPDATE upload_jobs SET is_pending = 0, reading = coalesce(reading, ?) WHERE id = ?',
    [JSON.stringify(reading), uploadId],
  );
  await setTransferStatus(transaction, uploadId, getReadingStatus(reading));
}

export async function failTransfer(
  transaction: Transaction,
  uploadId: string,
  { code, isTransient }: { code: UploadFailureCode; isTransient: boolean },
): Promise<void> {
  await transaction.execute('upload_jobs', 'UPDATE upload_jobs SET is_pending = ?, failure_code = ? WHERE id = ?', [
    Number(isTransient),
    code,
    uploadId,
  ]);
  await setTransferStatus(transaction, uploadId, { status: 'failed', error: code });
}
