import type { ReplacedVersion } from '@crossweight/core/sync/protocol';
import type { Queryable } from '../../db/pool';

const TARGET_LIST_BYTES = 2_000_000;

const INCREMENT_REVISION = 'UPDATE accounts SET replaced_revision = replaced_revision + 1 WHERE id = $1';

export type LosingVersion = Omit<ReplacedVersion, 'versionId'>;

export async function keepReplacedVersions(
  client: Queryable,
  userId: string,
  versions: readonly LosingVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  await client.query(
    `WITH revision AS (${INCREMENT_REVISION})
     INSERT INTO replaced_versions (user_id, type, id, edited_at, reason, byte_count, data)
     SELECT $1, type, id, "editedAt", reason, octet_length(data::text), data
     FROM jsonb_to_recordset($2) AS version (type text, id uuid, "editedAt" bigint, reason text, data jsonb)`,
    [userId, JSON.stringify(versions)],
  );
}

/** Lists the newest versions. Older ones follow as these are dismissed. */
export async function listReplacedVersions(client: Queryable, userId: string): Promise<ReplacedVersion[]> {
  const { rows } = await client.query<ReplacedVersion>(
    `SELECT version_id AS "versionId", type, id, edited_at AS "editedAt", reason, data
     FROM (
       SELECT *, sum(byte_count) OVER (ORDER BY edited_at DESC, version_id) - byte_count AS preceding_bytes
       FROM replaced_versions WHERE user_id = $1
     ) AS version
     WHERE preceding_bytes < $2 ORDER BY preceding_bytes`,
    [userId, TARGET_LIST_BYTES],
  );
  return rows;
}

export async function dismissReplacedVersions(client: Queryable, userId: string, versionIds: string[]): Promise<void> {
  await client.query(
    `WITH dismissed AS (DELETE FROM replaced_versions WHERE user_id = $1 AND version_id = ANY($2)) ${INCREMENT_REVISION}`,
    [userId, versionIds],
  );
}
