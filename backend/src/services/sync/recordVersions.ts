import type { RecordFields, RecordKey } from '@crossweight/core/sync/change';
import type { Queryable } from '../../db/pool';
import type { FeedHead } from './feedHead';

/** A row of `record_versions`. */
export interface RecordVersion extends RecordKey {
  editedAt: number;
  deleted: boolean;
  /** `null` for a version that the server wrote. */
  deviceId: string | null;
  byteCount: number;
  fingerprints: string[];
  /** The record's fields, if they were loaded or are yet to be written. */
  data?: RecordFields;
}

export async function listRecordVersions(
  client: Queryable,
  userId: string,
  keys: readonly RecordKey[],
): Promise<RecordVersion[]> {
  if (keys.length === 0) return [];
  const { rows } = await client.query<RecordVersion>({
    name: 'listRecordVersions',
    // LIMIT keeps this one index lookup per key; a plain join could scan all of the user's rows.
    text: `
      SELECT version.* FROM unnest($2::text[], $3::uuid[]) AS key (type, id), LATERAL (
        SELECT type, id, edited_at AS "editedAt", deleted, device_id AS "deviceId", byte_count AS "byteCount", fingerprints
        FROM record_versions WHERE user_id = $1 AND id = key.id AND type = key.type LIMIT 1
      ) AS version`,
    values: [userId, keys.map((key) => key.type), keys.map((key) => key.id)],
  });
  return rows;
}

/** Gives each version a server timestamp above that of `head`, which must be locked. Returns the last timestamp. */
export async function appendToFeed(
  client: Queryable,
  userId: string,
  head: FeedHead,
  versions: readonly RecordVersion[],
): Promise<number> {
  if (versions.length === 0) return head.lastTimestamp;
  const startTimestamp = Math.max(head.lastTimestamp, head.databaseTime);
  const lastTimestamp = startTimestamp + versions.length;
  const rows = versions.map(({ data, ...version }, index) => ({ ...version, timestamp: startTimestamp + index + 1 }));
  await client.query({
    name: 'appendToFeed',
    text: `
      WITH head AS (UPDATE accounts SET last_sync_timestamp = $3 WHERE id = $1)
      INSERT INTO record_versions
        (user_id, id, type, server_timestamp, edited_at, deleted, device_id, byte_count, fingerprints)
      SELECT $1, version.* FROM jsonb_to_recordset($2) AS version (
        id uuid, type text, "timestamp" bigint, "editedAt" bigint, deleted boolean, "deviceId" text,
        "byteCount" integer, fingerprints text[]
      )
      ON CONFLICT (user_id, id, type) DO UPDATE SET
        server_timestamp = excluded.server_timestamp, edited_at = excluded.edited_at, deleted = excluded.deleted,
        device_id = excluded.device_id, byte_count = excluded.byte_count, fingerprints = excluded.fingerprints`,
    values: [userId, JSON.stringify(rows), lastTimestamp],
  });
  return lastTimestamp;
}
