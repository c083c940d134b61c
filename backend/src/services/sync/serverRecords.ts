import type { RecordInput, RecordType } from '@crossweight/core/records/recordTypes';
import { parseRecordData } from '@crossweight/core/sync/recordValidation';
import type { PoolClient } from 'pg';
import { lockFeedHead } from './feedHead';
import { writeRecordRows } from './recordRows';
import { appendToFeed, listRecordVersions } from './recordVersions';

/**
 * Writes a record on the server's own behalf and puts it into the user's change feed.
 * `client` must be in a transaction. Call `lockFeedHead` before reading any row that `record` is built from.
 */
export async function saveServerRecord<Type extends RecordType>(
  client: PoolClient,
  userId: string,
  record: { type: Type; id: string; data: RecordInput<Type> },
): Promise<void> {
  const key = { type: record.type, id: record.id };
  const data = parseRecordData(record.type, record.data);
  const head = await lockFeedHead(client, userId);
  const [stored] = await listRecordVersions(client, userId, [key]);
  await writeRecordRows(client, userId, [{ ...key, data }]);
  // The lowest possible editedAt, so that any device's edit wins.
  const editedAt = (stored?.editedAt ?? 0) + 1;
  const byteCount = Buffer.byteLength(JSON.stringify(data));
  await appendToFeed(client, userId, head, [
    { ...key, editedAt, deleted: false, deviceId: null, byteCount, fingerprints: [] },
  ]);
}
