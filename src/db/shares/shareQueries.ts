import type { Share } from '@crossweight/core/records/share';
import type { Vehicle } from '@crossweight/core/records/vehicle';
import type { Reader } from '../database';
import { listRecords } from '../records';

export interface ShareSummary extends Pick<Share, 'code' | 'createdAt'> {
  name: string | null;
  /** `ending`: the setup was deleted on this device, and the server has yet to end the share. */
  status: 'active' | 'ending' | 'revoked';
}

const SELECT_SUMMARIES = `
  SELECT code, created_at AS createdAt, snapshot ->> 'name' AS name,
    CASE WHEN revoked THEN 'revoked' WHEN setup_id IN (SELECT id FROM setups) THEN 'active' ELSE 'ending' END AS status
  FROM shares`;

export function listShares(reader: Reader): Promise<ShareSummary[]> {
  return reader.queryRows(`${SELECT_SUMMARIES} ORDER BY revoked, created_at DESC`);
}

export function listActiveShares(reader: Reader, setupId: string): Promise<ShareSummary[]> {
  return reader.queryRows(`${SELECT_SUMMARIES} WHERE setup_id = ? AND NOT revoked ORDER BY created_at DESC`, [setupId]);
}

export async function findShare(reader: Reader, code: string): Promise<Share | null> {
  const [share] = await listRecords(reader, 'share', { where: 'code = ?', parameters: [code] });
  return share ?? null;
}

/** The vehicles that a share of the class `templateId` can be copied to. */
export function listCopyTargets(reader: Reader, templateId: string): Promise<Vehicle[]> {
  const where = 'template_id = ? AND archived_at IS NULL';
  return listRecords(reader, 'vehicle', { where, parameters: [templateId], orderBy: 'created_at' });
}
