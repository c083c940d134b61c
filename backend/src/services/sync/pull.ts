import type { PullResult } from '@crossweight/core/sync/protocol';
import type { Clock } from '../../clock';
import type { Queryable } from '../../db/pool';
import { assertCurrentEpoch, getFeedHead } from './feedHead';
import { RECORD_DATA_EXPRESSION } from './recordRows';

const MAX_PAGE_CHANGES = 2_000;
// Bounds the server's memory when many devices make their first sync at once.
const TARGET_PAGE_BYTES = 1_000_000;

export interface PullInput {
  since: number;
  epoch?: string | null;
}

interface Page {
  /** The serialized changes, separated by commas. */
  changes: string;
  cursor: number;
  remainingCount: number;
}

// One statement reads one snapshot. PostgreSQL serializes the page, so that this process never parses a record.
const SELECT_PAGE = `
  WITH candidates AS (
    SELECT type, id, edited_at, deleted, server_timestamp,
      sum(byte_count) OVER (ORDER BY server_timestamp ROWS UNBOUNDED PRECEDING) - byte_count AS preceding_bytes
    FROM record_versions WHERE user_id = $1 AND server_timestamp > $2
    ORDER BY server_timestamp LIMIT ${MAX_PAGE_CHANGES}
  ), page AS (
    SELECT max(server_timestamp) AS cursor, string_agg(
      format('{"type":"%s","id":"%s","editedAt":%s,', type, id, edited_at) ||
      CASE WHEN deleted THEN '"deleted":true}' ELSE '"data":' || (${RECORD_DATA_EXPRESSION})::text || '}' END, ','
    ) AS changes
    FROM candidates AS key WHERE preceding_bytes < ${TARGET_PAGE_BYTES}
  )
  SELECT changes, cursor,
    (SELECT count(*) FROM record_versions WHERE user_id = $1 AND server_timestamp > cursor) AS "remainingCount"
  FROM page WHERE cursor IS NOT NULL`;

async function findPage(client: Queryable, userId: string, since: number): Promise<Page | undefined> {
  const { rows } = await client.query<Page>({ name: 'findPullPage', text: SELECT_PAGE, values: [userId, since] });
  return rows[0];
}

/** Returns a serialized `PullResult`. */
export async function pullChangesAsJson(
  client: Queryable,
  clock: Clock,
  userId: string,
  { since, epoch }: PullInput,
): Promise<string> {
  const head = await getFeedHead(client, userId);
  assertCurrentEpoch(head, epoch);

  const page = head.lastTimestamp > since ? await findPage(client, userId, since) : undefined;
  const { changes, cursor, remainingCount } = page ?? { changes: '', cursor: since, remainingCount: 0 };
  const metadata: Omit<PullResult, 'changes'> = {
    cursor,
    hasMore: remainingCount > 0,
    remainingCount,
    epoch: head.epoch,
    serverTime: clock.getTime(),
    replacedRevision: head.replacedRevision,
  };
  return `{"changes":[${changes}],${JSON.stringify(metadata).slice(1)}`;
}
