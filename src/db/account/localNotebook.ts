import type { Reader } from '../database';

export interface LocalNotebook {
  ownerUserId: string;
  ownerEmail: string | null;
  /** Changes and timing files that the server has not received. */
  unsentCount: number;
  draftCount: number;
}

export const LOCAL_NOTEBOOK_TABLES = ['sync_state', 'users', 'sync_queue', 'upload_jobs', 'drafts'] as const;

/** Returns `null` if the device holds no account's data. */
export async function findLocalNotebook(reader: Reader): Promise<LocalNotebook | null> {
  const [notebook] = await reader.queryRows<LocalNotebook>(
    `SELECT owner_user_id AS ownerUserId,
       (SELECT email FROM users) AS ownerEmail,
       (SELECT COUNT(*) FROM (
          SELECT id FROM sync_queue
          UNION SELECT id FROM upload_jobs WHERE is_pending OR failure_code IN ('scan_timeout', 'quota_exceeded')
        )) AS unsentCount,
       (SELECT COUNT(*) FROM drafts) AS draftCount
     FROM sync_state WHERE owner_user_id IS NOT NULL`,
  );
  return notebook ?? null;
}

export function hasDeviceOnlyData(notebook: LocalNotebook): boolean {
  return notebook.unsentCount > 0 || notebook.draftCount > 0;
}
