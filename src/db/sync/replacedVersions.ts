import type { ReplacedVersion } from '@crossweight/core/sync/protocol';
import type { Reader, Transaction } from '../database';

type ReplacedVersionRow = Omit<ReplacedVersion, 'data'> & { data: string };

const SELECT_VERSIONS = `
  SELECT version_id AS versionId, type, id, edited_at AS editedAt, reason, data
  FROM replaced_versions WHERE NOT dismissed`;

function convertRow(row: ReplacedVersionRow): ReplacedVersion {
  return { ...row, data: JSON.parse(row.data) };
}

export async function listReplacedVersions(reader: Reader): Promise<ReplacedVersion[]> {
  const rows = await reader.queryRows<ReplacedVersionRow>(`${SELECT_VERSIONS} ORDER BY edited_at DESC, version_id`);
  return rows.map(convertRow);
}

export async function findReplacedVersion(reader: Reader, versionId: string): Promise<ReplacedVersion | null> {
  const [row] = await reader.queryRows<ReplacedVersionRow>(`${SELECT_VERSIONS} AND version_id = ?`, [versionId]);
  return row ? convertRow(row) : null;
}

/** Hides the versions at once. The next sync removes them from the server and the other devices. */
export function dismissReplacedVersions(transaction: Transaction, versionIds: readonly string[]): Promise<void> {
  return transaction.execute(
    'replaced_versions',
    'UPDATE replaced_versions SET dismissed = 1 WHERE version_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(versionIds)],
  );
}

export async function listDismissedVersionIds(reader: Reader): Promise<string[]> {
  const rows = await reader.queryRows<{ versionId: string }>(
    'SELECT version_id AS versionId FROM replaced_versions WHERE dismissed',
  );
  return rows.map((row) => row.versionId);
}

export function deleteReplacedVersions(transaction: Transaction, versionIds: readonly string[]): Promise<void> {
  return transaction.execute(
    'replaced_versions',
    'DELETE FROM replaced_versions WHERE version_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(versionIds)],
  );
}

/** Mirrors the server's list. Versions of an earlier epoch stay, because the restored server may have lost them. */
export async function storeReplacedVersions(
  transaction: Transaction,
  epoch: string,
  versions: readonly ReplacedVersion[],
): Promise<void> {
  await transaction.execute('replaced_versions', 'DELETE FROM replaced_versions WHERE epoch = ? AND NOT dismissed', [
    epoch,
  ]);
  await transaction.execute(
    'replaced_versions',
    `INSERT INTO replaced_versions (epoch, version_id, type, id, edited_at, reason, data)
     SELECT ?, value ->> 'versionId', value ->> 'type', value ->> 'id', value ->> 'editedAt', value ->> 'reason',
       value ->> 'data'
     FROM json_each(?) WHERE true ON CONFLICT DO UPDATE SET epoch = excluded.epoch`,
    [epoch, JSON.stringify(versions)],
  );
}
