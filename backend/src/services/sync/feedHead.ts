import { EPOCH_CHANGED_CODE } from '@crossweight/core/sync/protocol';
import type { Queryable } from '../../db/pool';
import { ConflictError, UnauthorizedError } from '../../errors';

export interface FeedHead {
  epoch: string;
  lastTimestamp: number;
  replacedRevision: number;
  /** Milliseconds since 1970. */
  databaseTime: number;
}

// pg_restore recreates the table, so its OID is a safeguard for a restore that skipped the UPDATE of sync_epoch.
const SELECT_FEED_HEAD = `
  SELECT (SELECT id || '.' || tableoid FROM sync_epoch) AS epoch,
    last_sync_timestamp AS "lastTimestamp", replaced_revision AS "replacedRevision",
    (extract(epoch FROM now()) * 1000)::bigint AS "databaseTime"
  FROM accounts WHERE id = $1`;

async function queryFeedHead(client: Queryable, name: string, text: string, userId: string): Promise<FeedHead> {
  const { rows } = await client.query<FeedHead>({ name, text, values: [userId] });
  // The account was deleted after the request was authenticated.
  if (!rows[0]) throw new UnauthorizedError();
  return rows[0];
}

export function getFeedHead(client: Queryable, userId: string): Promise<FeedHead> {
  return queryFeedHead(client, 'getFeedHead', SELECT_FEED_HEAD, userId);
}

/** Serializes the user's writers until the transaction ends, so that none can commit behind a cursor. */
export function lockFeedHead(client: Queryable, userId: string): Promise<FeedHead> {
  return queryFeedHead(client, 'lockFeedHead', `${SELECT_FEED_HEAD} FOR NO KEY UPDATE`, userId);
}

export function assertCurrentEpoch(head: FeedHead, deviceEpoch?: string | null): void {
  if (deviceEpoch && deviceEpoch !== head.epoch) {
    throw new ConflictError(
      'The server was restored from a backup; push every record and pull from 0',
      EPOCH_CHANGED_CODE,
    );
  }
}
