import type { Lap } from '@crossweight/core/records/lapSet';
import type { Reader } from '../database';
import { getRecord } from '../records';
import { listSessionLaps } from './sessionLaps';
import { listSessionUploads, UPLOAD_TABLES, type Upload } from './uploads';

export const TIMING_OVERVIEW_TABLES = [...UPLOAD_TABLES, 'lap_sets'] as const;

export interface TimingOverview {
  laps: Lap[];
  previousBestLapMs: number | null;
  /** This device's uploads that are yet to be read or reviewed. */
  openUploads: Upload[];
}

function isOpenUpload({ hasJob, status, kind, isPending }: Upload): boolean {
  return hasJob && (status === 'review' || (kind === 'photo' && isPending));
}

export async function loadTimingOverview(
  reader: Reader,
  sessionId: string,
  previousSessionId: string | null,
): Promise<TimingOverview> {
  const [laps, uploads, [previous]] = await Promise.all([
    listSessionLaps(reader, sessionId),
    listSessionUploads(reader, sessionId),
    reader.queryRows<{ bestLapMs: number | null }>(
      'SELECT best_lap_ms AS bestLapMs FROM lap_sets WHERE session_id = ?',
      [previousSessionId],
    ),
  ]);
  return { laps, previousBestLapMs: previous?.bestLapMs ?? null, openUploads: uploads.filter(isOpenUpload) };
}

export async function loadUploadHistory(reader: Reader, sessionId: string) {
  const [session, uploads] = await Promise.all([
    getRecord(reader, 'session', sessionId),
    listSessionUploads(reader, sessionId),
  ]);
  return session && { session, uploads };
}
