import type { Credentials, PasswordChange, Registration, SignInResult } from '@crossweight/core/accounts/schemas';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import type { Pool } from 'pg';
import type { Clock } from '../clock';
import { PASSWORD_ATTEMPT_LIMIT } from '../config/rateLimits';
import { runTransaction } from '../db/transaction';
import { ConflictError, SignInFailedError, WrongPasswordError } from '../errors';
import type { AccessTokenService, Principal } from './accessTokens';
import { findPasswordAccount, getAccount, type AccountRow } from './accountRows';
import { createRateLimiter } from './rateLimiter';

interface Dependencies {
  pool: Pool;
  clock: Clock;
  accessTokens: AccessTokenService;
}

export type PasswordService = ReturnType<typeof createPasswordService>;

export function createPasswordService({ pool, clock, accessTokens }: Dependencies) {
  const attemptLimiter = createRateLimiter(pool, PASSWORD_ATTEMPT_LIMIT);

  /** Counts the attempt before verifying it, so that parallel guesses cannot exceed the limit. */
  async function findAccountByCredentials({ email, password }: Credentials): Promise<AccountRow | null> {
    await attemptLimiter.consumePoints(email);
    const account = await findPasswordAccount(pool, email);
    if (!account?.password_hash || !(await verifyPassword(account.password_hash, password))) return null;
    await attemptLimiter.resetCounter(email);
    return account;
  }

  return {
    async registerAccount({ email, password, displayName }: Registration): Promise<SignInResult> {
      const passwordHash = await hashPassword(password);
      return runTransaction(pool, async (client) => {
        const { rows } = await client.query<AccountRow>(
          `INSERT INTO accounts (email, display_name, password_hash, created_at) VALUES ($1, $2, $3, $4)
           ON CONFLICT DO NOTHING RETURNING *`,
          [email, displayName, passwordHash, new Date(clock.getTime())],
        );
        const [account] = rows;
        if (!account) throw new ConflictError('An account with this e-mail address exists', 'email_taken');
        return accessTokens.issueToken(client, account, { isNewUser: true });
      });
    },

    async signIn(credentials: Credentials): Promise<SignInResult> {
      const account = await findAccountByCredentials(credentials);
      if (!account) throw new SignInFailedError();
      return runTransaction(pool, async (client) => {
        // The lock keeps a concurrent password change from missing this token when it revokes the others.
        const { rowCount } = await client.query('SELECT FROM accounts WHERE id = $1 AND password_hash = $2 FOR SHARE', [
          account.id,
          account.password_hash,
        ]);
        if (rowCount === 0) throw new SignInFailedError();
        return accessTokens.issueToken(client, account);
      });
    },

    async changePassword(
      { userId, tokenHash }: Principal,
      { currentPassword, newPassword }: PasswordChange,
    ): Promise<void> {
      const { email } = await getAccount(pool, userId);
      const account = await findAccountByCredentials({ email, password: currentPassword });
      if (account?.id !== userId) throw new WrongPasswordError();
      const passwordHash = await hashPassword(newPassword);
      await runTransaction(pool, async (client) => {
        const { rowCount } = await client.query(
          'UPDATE accounts SET password_hash = $3 WHERE id = $1 AND password_hash = $2',
          [userId, account.password_hash, passwordHash],
        );
        if (rowCount === 0) throw new WrongPasswordError();
        await client.query('DELETE FROM password_reset_codes WHERE user_id = $1', [userId]);
        await accessTokens.revokeAllTokens(client, userId, tokenHash);
      });
    },
  };
}
