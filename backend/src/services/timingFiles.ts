import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { TimingUploadKind } from '@crossweight/core/records/timingUpload';
import { TimingError } from '@crossweight/core/timing/failures';
import type { TimingReading } from '@crossweight/core/timing/reading';
import type { Pool } from 'pg';
import type { Queryable } from '../db/pool';
import { runTransaction } from '../db/transaction';
import { NotFoundError } from '../errors';
import { lockFeedHead } from './sync/feedHead';

export const ACCOUNT_QUOTA_BYTES = 1024 ** 3;
const CHUNK_BYTES = 1024 ** 2;

const compressChunk = promisify(gzip);
const decompressChunk = promisify(gunzip);

export interface TimingFile {
  id: string;
  sessionId: string;
  kind: TimingUploadKind;
  sha256: Buffer;
  reading: TimingReading;
}

export async function findTimingFile(pool: Pool, userId: string, id: string): Promise<TimingFile | undefined> {
  const { rows } = await pool.query<TimingFile>(
    'SELECT id, session_id AS "sessionId", kind, sha256, reading FROM timing_files WHERE user_id = $1 AND id = $2',
    [userId, id],
  );
  return rows[0];
}

/** Throws unless the user owns the session and has `byteCount` bytes of quota left. */
export async function assertCanStore(
  client: Queryable,
  userId: string,
  sessionId: string,
  byteCount: number,
): Promise<void> {
  const { rows } = await client.query<{ usedBytes: number }>(
    `SELECT (SELECT coalesce(sum(stored_bytes), 0) FROM timing_files WHERE user_id = $1) AS "usedBytes"
     FROM sessions WHERE user_id = $1 AND id = $2`,
    [userId, sessionId],
  );
  if (!rows[0]) throw new NotFoundError('sessionId matches no session; push the session first', 'missing_session');
  if (rows[0].usedBytes + byteCount > ACCOUNT_QUOTA_BYTES) throw new TimingError('quota_exceeded');
}

/** Stores `bytes` as gzip chunks, replacing any file with the same id. */
export async function saveTimingFile(pool: Pool, userId: string, file: TimingFile, bytes: Buffer): Promise<void> {
  const chunks: Buffer[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(await compressChunk(bytes.subarray(offset, offset + CHUNK_BYTES), { level: 4 }));
  }
  const reading = JSON.stringify(file.reading);
  const storedBytes = chunks.reduce((total, chunk) => total + chunk.length, reading.length);

  await runTransaction(pool, async (client) => {
    // Serializes with the user's other uploads, for the quota, and with a push that deletes the session.
    await lockFeedHead(client, userId);
    await client.query('DELETE FROM timing_files WHERE user_id = $1 AND id = $2', [userId, file.id]);
    await assertCanStore(client, userId, file.sessionId, storedBytes);
    await client.query(
      `INSERT INTO timing_files (user_id, id, session_id, kind, sha256, stored_bytes, reading)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [userId, file.id, file.sessionId, file.kind, file.sha256, storedBytes, reading],
    );
    for (const [chunkIndex, chunk] of chunks.entries()) {
      await client.query(
        'INSERT INTO timing_file_chunks (user_id, file_id, chunk_index, gzip_data) VALUES ($1, $2, $3, $4)',
        [userId, file.id, chunkIndex, chunk],
      );
    }
  });
}

/** Queries one chunk at a time, so that a slow download holds neither the whole file nor a connection. */
export async function* readTimingFileChunks(pool: Pool, userId: string, id: string): AsyncGenerator<Buffer> {
  for (let chunkIndex = 0; ; chunkIndex += 1) {
    const { rows } = await pool.query<{ data: Buffer }>(
      'SELECT gzip_data AS data FROM timing_file_chunks WHERE user_id = $1 AND file_id = $2 AND chunk_index = $3',
      [userId, id, chunkIndex],
    );
    if (!rows[0]) return;
    yield await decompressChunk(rows[0].data);
  }
}
