import { randomInt } from 'node:crypto';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  type PasswordReset,
  type SignInResult,
} from '@crossweight/core/accounts/schemas';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { PASSWORD_ATTEMPT_LIMIT, RESET_ATTEMPT_LIMIT, RESET_MAIL_LIMIT } from '../config/rateLimits';
import { runTransaction } from '../db/transaction';
import { BadRequestError, UnavailableError } from '../errors';
import type { Mailer, MailMessage } from '../providers/mailer';
import type { AccessTokenService } from './accessTokens';
import { findPasswordAccount, type AccountRow } from './accountRows';
import { createRateLimiter } from './rateLimiter';

interface Dependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  accessTokens: AccessTokenService;
}

// Also unlinks a Google account that does not own the address: whoever registered another person's address
// must lose access when that person resets the password.
const REDEEM_CODE_SQL = `
  WITH redeemed AS (DELETE FROM password_reset_codes WHERE user_id = $1 AND code_hash = $2 RETURNING user_id)
  UPDATE accounts SET password_hash = $3, google_subject = CASE WHEN google_owns_email THEN google_subject END
  FROM redeemed WHERE id = redeemed.user_id RETURNING accounts.*`;

class InvalidResetCodeError extends BadRequestError {
  constructor() {
    super('code is incorrect, expired or already used', 'invalid_reset_code');
  }
}

function buildResetMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Crossweight reset code',
    text: [
      'Enter this code in Crossweight to choose a new password:',
      code,
      `It works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message.`,
    ].join('\n\n'),
  };
}

export type PasswordResetService = ReturnType<typeof createPasswordResetService>;

export function createPasswordResetService({ pool, clock, logger, mailer, accessTokens }: Dependencies) {
  const mailLimiter = createRateLimiter(pool, RESET_MAIL_LIMIT);
  const codeLimiter = createRateLimiter(pool, RESET_ATTEMPT_LIMIT);
  const passwordLimiter = createRateLimiter(pool, PASSWORD_ATTEMPT_LIMIT);

  return {
    /** Does nothing for an address without a password account. A new code replaces the previous one. */
    async sendResetCode(email: string): Promise<void> {
      await mailLimiter.consumePoints(email);
      const account = await findPasswordAccount(pool, email);
      if (!account) return;
      const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
      await pool.query(
        `INSERT INTO password_reset_codes (user_id, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3`,
        [account.id, await hashPassword(code), new Date(clock.getTime() + RESET_CODE_LIFETIME_MINUTES * 60_000)],
      );
      await mailer.sendMail(buildResetMessage(email, code)).catch((error: unknown) => {
        logger.error({ err: error }, 'Sending the reset message failed');
        throw new UnavailableError('The mail server did not accept the message', 'mail_unavailable');
      });
    },

    /** Revokes every token of the account and returns a new one. */
    async resetPassword({ email, code, newPassword }: PasswordReset): Promise<SignInResult> {
      await codeLimiter.consumePoints(email);
      const { rows: storedCodes } = await pool.query<{ user_id: string; code_hash: string }>(
        `SELECT user_id, code_hash FROM password_reset_codes JOIN accounts ON id = user_id
         WHERE email = $1 AND password_hash IS NOT NULL AND expires_at > $2`,
        [email, new Date(clock.getTime())],
      );
      const [stored] = storedCodes;
      if (!stored || !(await verifyPassword(stored.code_hash, code))) throw new InvalidResetCodeError();
      await passwordLimiter.resetCounter(email);
      const passwordHash = await hashPassword(newPassword);
      return runTransaction(pool, async (client) => {
        const { rows } = await client.query<AccountRow>(REDEEM_CODE_SQL, [
          stored.user_id,
          stored.code_hash,
          passwordHash,
        ]);
        const [account] = rows;
        if (!account) throw new InvalidResetCodeError();
        await accessTokens.revokeAllTokens(client, account.id);
        return accessTokens.issueToken(client, account);
      });
    },
  };
}
