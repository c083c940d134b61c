import type { LapDraft } from '@crossweight/core/laps/lapDrafts';
import type { TimingReading } from '@crossweight/core/timing/reading';
import type { Reader, Transaction } from '../database';
import { deleteDraft, loadDraft } from '../drafts';
import { loadTimedSession, type TimedSession } from './sessionLaps';
import { getUpload, UPLOAD_TABLES, type Upload } from './uploads';

export const REVIEW_TABLES = [...UPLOAD_TABLES, 'sessions', 'lap_sets'] as const;

/** The racer's unsaved choices and edits in a preview. */
export interface ReviewDraft {
  columnIndex: number | null;
  competitorIndex: number | null;
  /** Keyed by column and competitor, so that looking at another one loses no edit. */
  editedRows: Record<string, LapDraft[]>;
}

export interface UploadReview extends TimedSession {
  upload: Upload;
  reading: TimingReading | null;
  carNumber: string | null;
  draft: ReviewDraft | null;
}

export function getReviewDraftKey(uploadId: string): string {
  return `timingReview:${uploadId}`;
}

export async function loadUploadReview(reader: Reader, uploadId: string): Promise<UploadReview | null> {
  const upload = await getUpload(reader, uploadId);
  if (!upload) return null;
  const [timedSession, draft, [job], [vehicle]] = await Promise.all([
    loadTimedSession(reader, upload.sessionId),
    loadDraft<ReviewDraft>(reader, getReviewDraftKey(uploadId)),
    reader.queryRows<{ reading: string | null }>('SELECT reading FROM upload_jobs WHERE id = ?', [uploadId]),
    reader.queryRows<{ number: string | null }>(
      `SELECT vehicles.number FROM sessions
       JOIN weekends ON weekends.id = sessions.weekend_id JOIN vehicles ON vehicles.id = weekends.vehicle_id
       WHERE sessions.id = ?`,
      [upload.sessionId],
    ),
  ]);
  const reading = job?.reading ? JSON.parse(job.reading) : null;
  return timedSession && { ...timedSession, upload, reading, draft, carNumber: vehicle?.number ?? null };
}

/** Call it in the transaction that saves the reviewed laps or result. */
export async function finishReview(transaction: Transaction, uploadId: string): Promise<void> {
  await transaction.patchRecord('timingUpload', uploadId, { status: 'saved', error: null });
  await deleteDraft(transaction, getReviewDraftKey(uploadId));
}

/** Laps that were saved from the upload stay. */
export async function deleteUpload(transaction: Transaction, uploadId: string): Promise<void> {
  await transaction.deleteRecord('timingUpload', uploadId);
  await deleteDraft(transaction, getReviewDraftKey(uploadId));
}
