import { subtle } from 'node:crypto';
import type { TimingUploadKind } from '@crossweight/core/records/timingUpload';
import { TimingError } from '@crossweight/core/timing/failures';
import type { TimingReading } from '@crossweight/core/timing/reading';
import { readRunsFromGrid } from '@crossweight/core/timing/readRunsFromGrid';
import { readTimingFile } from '@crossweight/core/timing/readTimingFile';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { NotFoundError } from '../errors';
import type { Scanner } from '../scanner/scanner';
import { createRateLimiter } from './rateLimiter';
import { assertCanStore, findTimingFile, readTimingFileChunks, saveTimingFile, type TimingFile } from './timingFiles';

const UPLOAD_LIMIT = { name: 'upload', limit: 1_000, windowSeconds: 60 * 60 };

export type TimingUploadService = ReturnType<typeof createTimingUploadService>;
type UploadFields = Pick<TimingFile, 'id' | 'sessionId' | 'kind'>;

export function createTimingUploadService({ pool, scanner, logger }: { pool: Pool; scanner: Scanner; logger: Logger }) {
  const rateLimiter = createRateLimiter(pool, UPLOAD_LIMIT);

  async function readUpload(kind: TimingUploadKind, bytes: Buffer): Promise<TimingReading> {
    if (kind === 'csv') return readTimingFile(bytes);
    try {
      const { grid, isPoorQuality } = await scanner.scanImage(bytes);
      return { ...readRunsFromGrid(grid), isPoorPhoto: isPoorQuality };
    } catch (error) {
      if (error instanceof TimingError && error.code === 'scanner_busy') logger.warn({ err: error }, 'Scan failed');
      throw error;
    }
  }

  return {
    /** Call it before receiving the body. Throws `RateLimitError`. */
    admitUpload: (userId: string) => rateLimiter.consumePoints(userId),

    /** Reads and stores a file. A retry with the same id and bytes returns the stored reading. */
    async saveUpload(userId: string, fields: UploadFields, bytes: Buffer): Promise<TimingReading> {
      const sha256 = Buffer.from(await subtle.digest('SHA-256', bytes));
      const stored = await findTimingFile(pool, userId, fields.id);
      const isRetry =
        stored?.sha256.equals(sha256) && stored.sessionId === fields.sessionId && stored.kind === fields.kind;
      if (stored && isRetry) return stored.reading;

      await assertCanStore(pool, userId, fields.sessionId, 1);
      const reading = await readUpload(fields.kind, bytes);
      await saveTimingFile(pool, userId, { ...fields, sha256, reading }, bytes);
      return reading;
    },

    /** Throws `NotFoundError` for another user's file, as for a missing one. */
    async openFile(userId: string, id: string) {
      const file = await findTimingFile(pool, userId, id);
      if (!file) throw new NotFoundError('No stored file has this id');
      return { kind: file.kind, chunks: readTimingFileChunks(pool, userId, id) };
    },
  };
}
