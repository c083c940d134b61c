import type { AccountUser } from '@crossweight/core/accounts/schemas';
import type { Pool } from 'pg';
import { loadUser, getAccount } from './accountRows';

export type AccountService = ReturnType<typeof createAccountService>;

export function createAccountService({ pool }: { pool: Pool }) {
  return {
    async getUser(userId: string): Promise<AccountUser> {
      return loadUser(pool, await getAccount(pool, userId));
    },

    /** Every table with a `user_id` cascades from `accounts`, so this one statement removes everything atomically. */
    async deleteAccount(userId: string): Promise<void> {
      await pool.query('DELETE FROM accounts WHERE id = $1', [userId]);
    },
  };
}
