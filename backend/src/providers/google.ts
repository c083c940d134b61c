import { createRemoteJWKSet, jwtVerify } from 'jose';
import * as openid from 'openid-client';
import { z } from 'zod';

// Fixed instead of discovered, so that the server starts while Google is unreachable.
const GOOGLE_ENDPOINTS = {
  issuer: 'https://accounts.google.com',
  authorization_endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  token_endpoint: 'https://oauth2.googleapis.com/token',
  jwks_uri: 'https://www.googleapis.com/oauth2/v3/certs',
};

const identitySchema = z.object({
  sub: z.string().min(1),
  email: z.string().trim().toLowerCase(),
  email_verified: z.boolean().default(false),
  name: z.string().default(''),
});
export type GoogleIdentity = z.infer<typeof identitySchema>;

/** The values that bind Google's response to one authorization request. */
interface AuthorizationSecrets {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface GoogleOptions {
  configuration: openid.Configuration;
  /** The public URL of `GET /auth/google/callback`. */
  callbackUrl: string;
  /** A single-use code is only ever sent to a URL that starts with one of these. */
  returnUrlPrefixes: string[];
}

export function buildGoogleOptions(clientId: string, clientSecret: string, publicUrl: string): GoogleOptions {
  return {
    configuration: new openid.Configuration(GOOGLE_ENDPOINTS, clientId, clientSecret),
    callbackUrl: new URL('/auth/google/callback', publicUrl).href,
    returnUrlPrefixes: ['crossweight://', new URL('/app/', publicUrl).href],
  };
}

export function createGoogleClient({ configuration, callbackUrl }: GoogleOptions) {
  const { issuer, jwks_uri: keySetUrl } = configuration.serverMetadata();
  if (!keySetUrl) throw new Error('The OpenID configuration has no jwks_uri');
  const keySet = createRemoteJWKSet(new URL(keySetUrl));

  async function verifyIdToken(idToken: string): Promise<GoogleIdentity> {
    const { payload } = await jwtVerify(idToken, keySet, {
      algorithms: ['RS256'],
      // Google writes `iss` with or without the scheme.
      issuer: [issuer, new URL(issuer).host],
      audience: configuration.clientMetadata().client_id,
      requiredClaims: ['exp'],
    });
    return identitySchema.parse(payload);
  }

  return {
    verifyIdToken,

    async buildAuthorizationUrl({ state, nonce, codeVerifier }: AuthorizationSecrets): Promise<string> {
      return openid.buildAuthorizationUrl(configuration, {
        redirect_uri: callbackUrl,
        scope: 'openid email profile',
        prompt: 'select_account',
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async exchangeCode(callbackQuery: Record<string, string>, secrets: AuthorizationSecrets): Promise<GoogleIdentity> {
      const responseUrl = new URL(`${callbackUrl}?${new URLSearchParams(callbackQuery)}`);
      const { id_token: idToken = '' } = await openid.authorizationCodeGrant(configuration, responseUrl, {
        expectedState: secrets.state,
        expectedNonce: secrets.nonce,
        pkceCodeVerifier: secrets.codeVerifier,
      });
      return verifyIdToken(idToken);
    },
  };
}
