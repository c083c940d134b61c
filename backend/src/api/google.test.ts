import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import supertest from 'supertest';
import { startGoogleStandIn, type GoogleStandIn } from '../../../dev/standIns/googleProvider';
import { startTestMailServer, type TestMailServer } from '../../../test/support/mailServer';
import { startTestServer, type TestServer } from '../../../test/support/server';
import { createApiClient, generateEmail, registerTestUser, TEST_PASSWORD } from '../../../test/support/users';
import { createSmtpMailer } from '../providers/mailer';

let provider: GoogleStandIn;
let mailServer: TestMailServer;
let server: TestServer;
let currentTime = Date.UTC(2026, 5, 12);

beforeAll(async () => {
  [provider, mailServer] = await Promise.all([startGoogleStandIn(), startTestMailServer()]);
  server = await startTestServer({
    buildGoogleOptions: provider.buildOptions,
    mailer: createSmtpMailer(mailServer.url, 'no-reply@example.com'),
    clock: { getTime: () => currentTime },
  });
});
afterAll(() => Promise.all([server.stop(), provider.close(), mailServer.close()]));

function postJson(path: string, body: object) {
  return supertest(server.url).post(path).send(body);
}

async function postIdToken(email: string, claims?: object) {
  return postJson('/auth/google', { idToken: await provider.signIdToken(email, claims) });
}

async function getRedirectUrl(url: string): Promise<string> {
  return (await fetch(url, { redirect: 'manual' })).headers.get('location')!;
}

/** Plays the app and its browser up to the redirect back into the app. */
async function runAuthorization(consent: Record<string, string>) {
  const codeVerifier = randomPKCECodeVerifier();
  const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);
  const { body } = await postJson('/auth/google/start', { codeChallenge, returnUrl: 'crossweight://google' }).expect(
    200,
  );
  const callbackUrl = await getRedirectUrl(`${body.authorizationUrl}&${new URLSearchParams(consent)}`);
  const returnUrl = await getRedirectUrl(callbackUrl);
  return { callbackUrl, returnUrl, grant: { code: returnUrl.split('#googleCode=')[1], codeVerifier } };
}

async function obtainGrant(email = generateEmail()) {
  return (await runAuthorization({ email })).grant;
}

describe('POST /auth/google', () => {
  it('creates an account on the first sign-in', async () => {
    const email = generateEmail();
    const { body } = await postIdToken(email);
    expect(body).toMatchObject({ isNewUser: true, user: { email, hasGoogle: true, hasPassword: false } });
  });

  it('finds the account by sub after the address changed', async () => {
    const first = await postIdToken(generateEmail(), { sub: 'constant-subject' });
    const second = await postIdToken(generateEmail(), { sub: 'constant-subject' });
    expect(second.body).toMatchObject({ isNewUser: false, user: { id: first.body.user.id } });
  });

  it('never joins a password account by its address', async () => {
    const { user } = await registerTestUser(server.url);
    expect((await postIdToken(user.email)).body.user.id).not.toBe(user.id);
  });

  it.each([
    ['another issuer', { iss: 'another-issuer' }],
    ['another audience', { aud: 'another-client' }],
    ['an expiry in the past', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    expect((await postIdToken(generateEmail(), claims)).status).toBe(401);
  });

  it('refuses a token with the signature of another payload', async () => {
    const [header, payload] = (await provider.signIdToken(generateEmail())).split('.');
    const [, , signature] = (await provider.signIdToken(generateEmail())).split('.');
    await postJson('/auth/google', { idToken: [header, payload, signature].join('.') }).expect(401);
  });
});

describe('authorization code flow', () => {
  it('signs in to the same account as an ID token', async () => {
    const email = generateEmail();
    const { body } = await postJson('/auth/google/exchange', await obtainGrant(email)).expect(200);
    expect(body.user).toEqual((await postIdToken(email)).body.user);
  });

  it('accepts a code only once', async () => {
    const grant = await obtainGrant();
    await postJson('/auth/google/exchange', grant).expect(200);
    await postJson('/auth/google/exchange', grant).expect(400);
  });

  it('rejects a code with another verifier', async () => {
    await postJson('/auth/google/exchange', {
      ...(await obtainGrant()),
      codeVerifier: randomPKCECodeVerifier(),
    }).expect(400);
  });

  it('rejects an expired code', async () => {
    const grant = await obtainGrant();
    currentTime += 6 * 60_000;
    await postJson('/auth/google/exchange', grant).expect(400);
  });

  it('issues no code for a replayed callback', async () => {
    const { callbackUrl } = await runAuthorization({ email: generateEmail() });
    expect(await getRedirectUrl(callbackUrl)).toBe('/app/#googleError=failed');
  });

  it('reports a declined consent to the app', async () => {
    const { returnUrl } = await runAuthorization({ email: '', cancel: 'true' });
    expect(returnUrl).toBe('crossweight://google#googleError=cancelled');
  });

  it.each(['another-app://google', '/app/../health'])('rejects the return URL %s', async (url) => {
    const returnUrl = url.startsWith('/') ? server.url + url : url;
    await postJson('/auth/google/start', { codeChallenge: 'A'.repeat(43), returnUrl }).expect(
      400,
      /returnUrl must start/,
    );
  });
});

describe('linking', () => {
  it('lets Google sign in to the password account', async () => {
    const { api, user } = await registerTestUser(server.url);
    const googleEmail = generateEmail();
    await api
      .post('/auth/google/link')
      .send(await obtainGrant(googleEmail))
      .expect(200);
    expect((await postIdToken(googleEmail)).body.user).toEqual({ ...user, hasGoogle: true });
  });

  it('rejects a Google account that has its own account', async () => {
    const { api } = await registerTestUser(server.url);
    const { user } = (await postIdToken(generateEmail())).body;
    await api
      .post('/auth/google/link')
      .send(await obtainGrant(user.email))
      .expect(409, /google_account_in_use/);
  });

  it('unlinks Google from a password account', async () => {
    const { api, user } = await registerTestUser(server.url);
    await api
      .post('/auth/google/link')
      .send(await obtainGrant())
      .expect(200);
    await api.delete('/auth/google/link').expect(200, { user });
  });

  it('keeps Google where it is the only sign-in method', async () => {
    const { token } = (await postIdToken(generateEmail())).body;
    await createApiClient(server.url, token).delete('/auth/google/link').expect(409);
  });

  it.each([true, false])('survives a password reset only if Google owns the address (%s)', async (ownsAddress) => {
    const { api, user } = await registerTestUser(server.url);
    await api
      .post('/auth/google/link')
      .send(await obtainGrant(ownsAddress ? user.email : generateEmail()))
      .expect(200);
    await postJson('/auth/password-reset', { email: user.email });
    const reset = { email: user.email, code: mailServer.findResetCode(user.email), newPassword: TEST_PASSWORD };
    expect((await postJson('/auth/password-reset/confirm', reset)).body.user.hasGoogle).toBe(ownsAddress);
  });
});
