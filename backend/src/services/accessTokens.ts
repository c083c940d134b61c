import type { SignInResult } from '@crossweight/core/accounts/schemas';
import { recordIdSchema } from '@crossweight/core/records/fields';
import type { Pool } from 'pg';
import type { Clock } from '../clock';
import type { Queryable } from '../db/pool';
import { UnauthorizedError } from '../errors';
import { loadUser, type AccountRow } from './accountRows';
import { generateSecret, hashSecret } from './secrets';

const DAY_MS = 86_400_000;
// Longer than an off-season. Each day of use renews it.
const TOKEN_LIFETIME_MS = 365 * DAY_MS;

export interface Principal {
  userId: string;
  tokenHash: string;
}

export type AccessTokenService = ReturnType<typeof createAccessTokenService>;

/** A token is `<user id>.<secret>`, so that its lookup starts with the user like every other key. */
export function createAccessTokenService({ pool, clock }: { pool: Pool; clock: Clock }) {
  function getNewExpiry(): Date {
    return new Date(clock.getTime() + TOKEN_LIFETIME_MS);
  }

  return {
    async issueToken(client: Queryable, account: AccountRow, { isNewUser = false } = {}): Promise<SignInResult> {
      const token = `${account.id}.${generateSecret()}`;
      await client.query('INSERT INTO access_tokens (user_id, token_hash, expires_at) VALUES ($1, $2, $3)', [
        account.id,
        hashSecret(token),
        getNewExpiry(),
      ]);
      return { token, user: await loadUser(client, account), isNewUser };
    },

    async verifyToken(token: string): Promise<Principal> {
      const { data: userId } = recordIdSchema.safeParse(token.split('.')[0]);
      if (!userId) throw new UnauthorizedError();
      const tokenHash = hashSecret(token);
      const { rows } = await pool.query<{ expires_at: Date }>({
        name: 'verifyToken',
        text: 'SELECT expires_at FROM access_tokens WHERE user_id = $1 AND token_hash = $2',
        values: [userId, tokenHash],
      });
      const remainingMs = (rows[0]?.expires_at.getTime() ?? 0) - clock.getTime();
      if (remainingMs <= 0) throw new UnauthorizedError();
      if (remainingMs < TOKEN_LIFETIME_MS - DAY_MS) {
        await pool.query('UPDATE access_tokens SET expires_at = $3 WHERE user_id = $1 AND token_hash = $2', [
          userId,
          tokenHash,
          getNewExpiry(),
        ]);
      }
      return { userId, tokenHash };
    },

    async revokeToken({ userId, tokenHash }: Principal): Promise<void> {
      await pool.query('DELETE FROM access_tokens WHERE user_id = $1 AND token_hash = $2', [userId, tokenHash]);
    },

    async revokeAllTokens(client: Queryable, userId: string, exceptTokenHash = ''): Promise<void> {
      await client.query('DELETE FROM access_tokens WHERE user_id = $1 AND token_hash <> $2', [
        userId,
        exceptTokenHash,
      ]);
    },
  };
}
