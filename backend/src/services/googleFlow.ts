import type { GoogleGrant, GoogleStart } from '@crossweight/core/accounts/schemas';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { BadRequestError, SignInFailedError } from '../errors';
import { createGoogleClient, type GoogleIdentity, type GoogleOptions } from '../providers/google';
import { generateSecret, hashSecret } from './secrets';

const AUTHORIZATION_LIFETIME_MS = 15 * 60_000;
// Includes reloading the browser build on a slow connection.
const GRANT_LIFETIME_MS = 5 * 60_000;

interface Dependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  google: GoogleOptions;
}

interface AuthorizationRow {
  nonce: string;
  provider_code_verifier: string;
  app_code_challenge: string;
  return_url: string;
  expires_at: Date;
}

type CallbackQuery = Record<string, string> & { state: string };

export type GoogleFlowService = ReturnType<typeof createGoogleFlowService>;

/** Establishes a Google identity, from an ID token or through the authorization code flow. */
export function createGoogleFlowService({ pool, clock, logger, google }: Dependencies) {
  const googleClient = createGoogleClient(google);

  async function issueGrant(authorization: AuthorizationRow, query: CallbackQuery): Promise<string> {
    if (authorization.expires_at.getTime() <= clock.getTime()) throw new Error('The authorization request expired');
    const identity = await googleClient.exchangeCode(query, {
      state: query.state,
      nonce: authorization.nonce,
      codeVerifier: authorization.provider_code_verifier,
    });
    const code = generateSecret();
    await pool.query(
      'INSERT INTO google_grants (code_hash, app_code_challenge, identity, expires_at) VALUES ($1, $2, $3, $4)',
      [hashSecret(code), authorization.app_code_challenge, identity, new Date(clock.getTime() + GRANT_LIFETIME_MS)],
    );
    return code;
  }

  async function buildResultFragment(authorization: AuthorizationRow, query: CallbackQuery): Promise<string> {
    if (query.error === 'access_denied') return 'googleError=cancelled';
    try {
      return `googleCode=${await issueGrant(authorization, query)}`;
    } catch (error) {
      logger.warn({ err: error }, 'Google authorization failed');
      return 'googleError=failed';
    }
  }

  return {
    verifyIdToken(idToken: string): Promise<GoogleIdentity> {
      return googleClient.verifyIdToken(idToken).catch((error: unknown) => {
        logger.warn({ err: error }, 'Google ID token refused');
        throw new SignInFailedError();
      });
    },

    /** Returns the URL of Google's consent page. */
    async startAuthorization({ codeChallenge, returnUrl }: GoogleStart): Promise<string> {
      const normalizedUrl = new URL(returnUrl).href;
      if (!google.returnUrlPrefixes.some((prefix) => normalizedUrl.startsWith(prefix))) {
        throw new BadRequestError(`returnUrl must start with ${google.returnUrlPrefixes.join(' or ')}`);
      }
      const secrets = { state: generateSecret(), nonce: generateSecret(), codeVerifier: generateSecret() };
      const expiresAt = new Date(clock.getTime() + AUTHORIZATION_LIFETIME_MS);
      await pool.query(
        `INSERT INTO google_authorizations
           (state_hash, nonce, provider_code_verifier, app_code_challenge, return_url, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6)`,
        [hashSecret(secrets.state), secrets.nonce, secrets.codeVerifier, codeChallenge, normalizedUrl, expiresAt],
      );
      return googleClient.buildAuthorizationUrl(secrets);
    },

    /** Returns the app's URL with the result in its fragment, or `null` if `state` is unknown or was used. */
    async completeAuthorization(query: CallbackQuery): Promise<string | null> {
      const { rows } = await pool.query<AuthorizationRow>(
        'DELETE FROM google_authorizations WHERE state_hash = $1 RETURNING *',
        [hashSecret(query.state)],
      );
      const [authorization] = rows;
      if (!authorization) return null;
      const returnUrl = new URL(authorization.return_url);
      returnUrl.hash = await buildResultFragment(authorization, query);
      return returnUrl.href;
    },

    /** The first attempt consumes the code, whether or not `codeVerifier` matches. */
    async redeemGrant({ code, codeVerifier }: GoogleGrant): Promise<GoogleIdentity> {
      const { rows } = await pool.query<{ app_code_challenge: string; identity: GoogleIdentity }>(
        'DELETE FROM google_grants WHERE code_hash = $1 AND expires_at > $2 RETURNING app_code_challenge, identity',
        [hashSecret(code), new Date(clock.getTime())],
      );
      const [grant] = rows;
      if (grant?.app_code_challenge !== hashSecret(codeVerifier)) {
        throw new BadRequestError('code is expired, already used or does not match codeVerifier', 'invalid_grant');
      }
      return grant.identity;
    },
  };
}
