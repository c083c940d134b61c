import { randomInt, randomUUID } from 'node:crypto';
import type { Share, ShareSnapshot } from '@crossweight/core/records/share';
import { generateShareCode, isShareCode } from '@crossweight/core/shares/shareCode';
import { buildShareSnapshot, SHARE_UNAVAILABLE, type ShareRequest } from '@crossweight/core/shares/snapshot';
import type { Pool } from 'pg';
import type { Clock } from '../clock';
import { SHARE_CREATION_LIMIT, WRONG_SHARE_CODE_LIMIT } from '../config/rateLimits';
import type { Queryable } from '../db/pool';
import { runTransaction } from '../db/transaction';
import { NotFoundError } from '../errors';
import { createRateLimiter } from './rateLimiter';
import { lockFeedHead } from './sync/feedHead';
import { saveServerRecord } from './sync/serverRecords';

/** One response for a revoked, deleted, unknown or foreign code, so that it reveals nothing. */
class ShareUnavailableError extends NotFoundError {
  constructor() {
    super(SHARE_UNAVAILABLE.message, SHARE_UNAVAILABLE.code);
  }
}

async function findShare(client: Queryable, code: string): Promise<(Share & { userId: string }) | null> {
  if (!isShareCode(code)) return null;
  const { rows } = await client.query<Share & { userId: string }>(
    `SELECT user_id AS "userId", id, setup_id AS "setupId", code, created_at AS "createdAt", revoked, snapshot
     FROM shares WHERE code = $1`,
    [code],
  );
  return rows[0] ?? null;
}

async function getSnapshotSource(client: Queryable, userId: string, setupId: string): Promise<ShareSnapshot> {
  const { rows } = await client.query<ShareSnapshot>(
    `SELECT vehicles.template_id AS "templateId", setups.template_version AS "templateVersion", setups.name,
       setups."values", setups.note
     FROM setups JOIN vehicles ON vehicles.user_id = setups.user_id AND vehicles.id = setups.vehicle_id
     WHERE setups.user_id = $1 AND setups.id = $2`,
    [userId, setupId],
  );
  if (!rows[0]) throw new NotFoundError('setupId does not name a synced setup of this account');
  return rows[0];
}

async function generateUnusedCode(client: Queryable): Promise<string> {
  const code = generateShareCode(randomInt);
  return (await findShare(client, code)) ? generateUnusedCode(client) : code;
}

export type ShareService = ReturnType<typeof createShareService>;

export function createShareService({ pool, clock }: { pool: Pool; clock: Clock }) {
  const creationLimiter = createRateLimiter(pool, SHARE_CREATION_LIMIT);
  const wrongCodeLimiter = createRateLimiter(pool, WRONG_SHARE_CODE_LIMIT);

  return {
    /** Returns the code. */
    async createShare(userId: string, { setupId, ...options }: ShareRequest): Promise<string> {
      await creationLimiter.consumePoints(userId);
      return runTransaction(pool, async (client) => {
        await lockFeedHead(client, userId);
        const snapshot = buildShareSnapshot(await getSnapshotSource(client, userId, setupId), options);
        const code = await generateUnusedCode(client);
        const data = { setupId, code, snapshot, revoked: false, createdAt: new Date(clock.getTime()).toISOString() };
        await saveServerRecord(client, userId, { type: 'share', id: randomUUID(), data });
        return code;
      });
    },

    async getSnapshot(viewerId: string, code: string): Promise<ShareSnapshot> {
      const share = await findShare(pool, code);
      if (!share?.snapshot || share.revoked) {
        await wrongCodeLimiter.consumePoints(viewerId);
        throw new ShareUnavailableError();
      }
      // Past the limit a valid code is refused too; otherwise guessing could go on.
      await wrongCodeLimiter.assertPointsRemain(viewerId);
      return share.snapshot;
    },

    revokeShare(userId: string, code: string): Promise<void> {
      return runTransaction(pool, async (client) => {
        await lockFeedHead(client, userId);
        const share = await findShare(client, code);
        if (share?.userId !== userId) throw new ShareUnavailableError();
        if (share.revoked) return;
        const { id, userId: ownerId, ...data } = share;
        await saveServerRecord(client, ownerId, { type: 'share', id, data: { ...data, revoked: true } });
      });
    },
  };
}
