import type { Reader } from '../database';

export const SYNC_SUMMARY_TABLES = ['sync_queue', 'sync_state', 'replaced_versions'] as const;

export interface SyncSummary {
  /** Rejected changes included. */
  unsentCount: number;
  rejectedCount: number;
  replacedCount: number;
  lastSyncedAt: number | null;
}

export async function getSyncSummary(reader: Reader): Promise<SyncSummary | undefined> {
  const [summary] = await reader.queryRows<SyncSummary>(
    `SELECT
       (SELECT count(*) FROM sync_queue) AS unsentCount,
       (SELECT count(rejection_code) FROM sync_queue) AS rejectedCount,
       (SELECT count(*) FROM replaced_versions WHERE NOT dismissed) AS replacedCount,
       last_synced_at AS lastSyncedAt
     FROM sync_state`,
  );
  return summary;
}
