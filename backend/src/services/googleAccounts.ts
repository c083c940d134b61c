import type { AccountUser, SignInResult } from '@crossweight/core/accounts/schemas';
import { MAX_NAME_LENGTH } from '@crossweight/core/records/fields';
import type { Pool } from 'pg';
import type { Clock } from '../clock';
import { isUniqueViolation } from '../db/databaseErrors';
import { runTransaction } from '../db/transaction';
import { ConflictError } from '../errors';
import type { GoogleIdentity } from '../providers/google';
import type { AccessTokenService } from './accessTokens';
import { loadUser, type AccountRow } from './accountRows';

interface Dependencies {
  pool: Pool;
  clock: Clock;
  accessTokens: AccessTokenService;
}

export type GoogleAccountService = ReturnType<typeof createGoogleAccountService>;

/** Matches accounts by `sub` only: anyone can register a password account under any address. */
export function createGoogleAccountService({ pool, clock, accessTokens }: Dependencies) {
  return {
    signIn({ sub, email, name }: GoogleIdentity): Promise<SignInResult> {
      return runTransaction(pool, async (client) => {
        // The no-op update returns an existing row; xmax is 0 only for an inserted one.
        const { rows } = await client.query<AccountRow & { is_inserted: boolean }>(
          `INSERT INTO accounts (google_subject, email, display_name, created_at) VALUES ($1, $2, $3, $4)
           ON CONFLICT (google_subject) DO UPDATE SET email = accounts.email
           RETURNING *, xmax = 0 AS is_inserted`,
          [sub, email, name.slice(0, MAX_NAME_LENGTH), new Date(clock.getTime())],
        );
        const [account] = rows;
        if (!account) throw new Error('The account upsert returned no row');
        return accessTokens.issueToken(client, account, { isNewUser: account.is_inserted });
      });
    },

    async linkIdentity(userId: string, identity: GoogleIdentity): Promise<AccountUser> {
      try {
        const { rows } = await pool.query<AccountRow>(
          `UPDATE accounts SET google_subject = $2, google_owns_email = (email = $3 AND $4)
           WHERE id = $1 AND (google_subject IS NULL OR google_subject = $2) RETURNING *`,
          [userId, identity.sub, identity.email, identity.email_verified],
        );
        if (!rows[0]) throw new ConflictError('This account is linked to another Google account', 'already_linked');
        return loadUser(pool, rows[0]);
      } catch (error) {
        if (!isUniqueViolation(error)) throw error;
        throw new ConflictError('This Google account belongs to another account', 'google_account_in_use');
      }
    },

    async unlinkIdentity(userId: string): Promise<AccountUser> {
      const { rows } = await pool.query<AccountRow>(
        `UPDATE accounts SET google_subject = NULL, google_owns_email = false
         WHERE id = $1 AND password_hash IS NOT NULL RETURNING *`,
        [userId],
      );
      if (!rows[0]) throw new ConflictError('Google is the only sign-in method of this account', 'only_sign_in_method');
      return loadUser(pool, rows[0]);
    },
  };
}
