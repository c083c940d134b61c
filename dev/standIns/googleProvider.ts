import express, { type Express } from 'express';
import { OAuth2Issuer, OAuth2Service, type MutableRedirectUri, type MutableToken } from 'oauth2-mock-server';
import * as openid from 'openid-client';
import { startHttpServer } from '../../backend/src/httpServer';
import { buildGoogleOptions, type GoogleOptions } from '../../backend/src/providers/google';

const CLIENT_ID = 'crossweight-stand-in';
const CLIENT_SECRET = 'stand-in-secret';

const CONSENT_PAGE = `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Google stand-in</title>
  <style>
    body { font: 17px system-ui; max-width: 22rem; margin: 4rem auto; padding: 0 1rem; }
    input, button { box-sizing: border-box; width: 100%; margin-top: 0.75rem; padding: 0.75rem; font: inherit; }
  </style>
  <h1>Google stand-in</h1>
  <form method="post">
    <label>Google address <input name="email" type="email" value="google.racer@example.com" required /></label>
    <button>Continue</button>
    <button name="cancel" value="true" formnovalidate>Cancel</button>
  </form>
</html>`;

export interface GoogleStandIn {
  /** The production options for a server at `serverUrl`, with this provider's endpoints. */
  buildOptions(serverUrl: string): GoogleOptions;
  /** Signs a valid ID token for `email`; `claims` override its payload. */
  signIdToken(email: string, claims?: object): Promise<string>;
  close(): Promise<void>;
}

function buildIdentityClaims(email: string) {
  return { sub: `subject-of-${email}`, email, email_verified: true, name: 'Google Racer' };
}

/** Puts a consent page before the provider, and signs the address typed there into the tokens. */
function createProviderApp(issuer: OAuth2Issuer): Express {
  const service = new OAuth2Service(issuer);
  const emailsByCode = new Map<string | null, string>();

  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: express.Request) => {
    if (request.query.cancel) {
      url.searchParams.delete('code');
      url.searchParams.set('error', 'access_denied');
    } else {
      emailsByCode.set(url.searchParams.get('code'), String(request.query.email));
    }
  });
  service.on('beforeTokenSigning', ({ payload }: MutableToken, request: express.Request) => {
    Object.assign(payload, buildIdentityClaims(emailsByCode.get(request.body.code) ?? ''));
  });

  return express()
    .get('/authorize', (request, response, next) => ('email' in request.query ? next() : response.send(CONSENT_PAGE)))
    .post('/authorize', express.urlencoded(), (request, response) => {
      response.redirect(303, `${request.originalUrl}&${new URLSearchParams(request.body)}`);
    })
    .use(service.requestHandler);
}

/** A local OpenID provider that signs real RS256 tokens. `host` is both bound and advertised. */
export async function startGoogleStandIn(host = '127.0.0.1'): Promise<GoogleStandIn> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const server = await startHttpServer(host, 0, () => createProviderApp(issuer));
  issuer.url = `http://${host}:${server.port}`;
  const configuration = await openid.discovery(new URL(issuer.url), CLIENT_ID, CLIENT_SECRET, undefined, {
    execute: [openid.allowInsecureRequests],
  });

  return {
    buildOptions: (serverUrl) => ({ ...buildGoogleOptions(CLIENT_ID, CLIENT_SECRET, serverUrl), configuration }),
    signIdToken: (email, claims) =>
      issuer.buildToken({
        scopesOrTransform: (_header, payload) =>
          Object.assign(payload, { aud: CLIENT_ID }, buildIdentityClaims(email), claims),
      }),
    close: server.close,
  };
}
