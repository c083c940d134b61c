import supertest from 'supertest';
import { startTestServer, type TestServer } from '../../../test/support/server';
import {
  createApiClient,
  generateEmail,
  postLogin,
  registerTestUser,
  TEST_PASSWORD,
} from '../../../test/support/users';
import { PASSWORD_ATTEMPT_LIMIT } from '../config/rateLimits';

const DAY_MS = 86_400_000;
let server: TestServer;
let clockOffsetMs = 0;

beforeAll(async () => {
  server = await startTestServer({ clock: { getTime: () => Date.now() + clockOffsetMs } });
});
afterEach(() => {
  clockOffsetMs = 0;
});
afterAll(() => server.stop());

function postRegistration(body: object) {
  return supertest(server.url).post('/auth/register').send(body);
}

async function exhaustPasswordAttempts(email: string) {
  await Promise.all(
    Array.from({ length: PASSWORD_ATTEMPT_LIMIT.limit }, () => postLogin(server.url, email, 'wrong').expect(401)),
  );
}

describe('POST /auth/register', () => {
  it('returns a token that authenticates the new user', async () => {
    const { api, user } = await registerTestUser(server.url);
    expect((await api.get('/account')).body).toEqual({ user });
  });

  it('rejects an address that differs from an existing one only in case and outer spaces', async () => {
    const { user } = await registerTestUser(server.url);
    const response = await postRegistration({ email: ` ${user.email.toUpperCase()} `, password: TEST_PASSWORD });
    expect([response.status, response.body.error.code]).toEqual([409, 'email_taken']);
  });

  it.each([
    ['email', { email: 'no-at-sign' }],
    ['password', { password: 'short' }],
    ['displayName', { displayName: 7 }],
  ])('names an invalid %s', async (field, override) => {
    const response = await postRegistration({ email: generateEmail(), password: TEST_PASSWORD, ...override });
    expect(response.status).toBe(400);
    expect(response.body.error.message).toContain(field);
  });

  it('stores the password as an argon2id hash', async () => {
    const { user } = await registerTestUser(server.url);
    const { rows } = await server.pool.query('SELECT password_hash FROM accounts WHERE id = $1', [user.id]);
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('does not store the secret of the token', async () => {
    const { user, token } = await registerTestUser(server.url);
    const { rows } = await server.pool.query('SELECT * FROM access_tokens WHERE user_id = $1', [user.id]);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token.split('.')[1]);
  });
});

describe('POST /auth/login', () => {
  it('ignores the case and outer spaces of the address', async () => {
    const { user } = await registerTestUser(server.url);
    expect((await postLogin(server.url, ` ${user.email.toUpperCase()} `, TEST_PASSWORD)).body.user).toEqual(user);
  });

  it('answers a wrong password and an unknown address identically', async () => {
    const { user } = await registerTestUser(server.url);
    const expectedBody = { error: { code: 'sign_in_failed', message: 'Sign-in failed, try again' } };
    await postLogin(server.url, user.email, 'wrong').expect(401, expectedBody);
    await postLogin(server.url, generateEmail(), TEST_PASSWORD).expect(401, expectedBody);
  });

  it('refuses even the correct password after too many wrong ones', async () => {
    const { user } = await registerTestUser(server.url);
    await exhaustPasswordAttempts(user.email);
    await postLogin(server.url, user.email, TEST_PASSWORD).expect(429).expect('Retry-After', /^\d+$/);
  });

  it('does not limit another account at the same IP address', async () => {
    const { user } = await registerTestUser(server.url);
    await exhaustPasswordAttempts(generateEmail());
    await postLogin(server.url, user.email, TEST_PASSWORD).expect(200);
  });
});

describe('POST /auth/password', () => {
  const change = { currentPassword: TEST_PASSWORD, newPassword: 'a new password' };

  it('replaces the password', async () => {
    const { api, user } = await registerTestUser(server.url);
    await api.post('/auth/password').send(change).expect(204);
    await postLogin(server.url, user.email, change.currentPassword).expect(401);
    await postLogin(server.url, user.email, change.newPassword).expect(200);
  });

  it('revokes every token but that of the request', async () => {
    const { api, user } = await registerTestUser(server.url);
    const secondDevice = createApiClient(server.url, (await postLogin(server.url, user.email)).body.token);
    await api.post('/auth/password').send(change).expect(204);
    await api.get('/account').expect(200);
    await secondDevice.get('/account').expect(401);
  });

  it('keeps the password when currentPassword is wrong', async () => {
    const { api, user } = await registerTestUser(server.url);
    await api
      .post('/auth/password')
      .send({ ...change, currentPassword: 'wrong' })
      .expect(403);
    await postLogin(server.url, user.email).expect(200);
  });
});

describe('without Google and mail', () => {
  it('reports that neither is offered', async () => {
    await supertest(server.url).get('/auth/options').expect(200, { google: false, passwordReset: false });
  });

  it('refuses every ID token', async () => {
    await supertest(server.url).post('/auth/google').send({ idToken: 'a.b.c' }).expect(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes only the token of the request', async () => {
    const { api, user } = await registerTestUser(server.url);
    const secondDevice = createApiClient(
      server.url,
      (await postLogin(server.url, user.email, TEST_PASSWORD)).body.token,
    );
    await api.post('/auth/logout').expect(204);
    await api.get('/account').expect(401);
    await secondDevice.get('/account').expect(200);
  });
});

describe('bearer authentication', () => {
  it.each(['/account', '/sync/pull', '/shares/ABCDEFGH', '/assist', '/timing-uploads'])('protects %s', async (path) => {
    await supertest(server.url).get(path).expect(401);
  });

  it('rejects a malformed token', async () => {
    await createApiClient(server.url, 'not-a-token').get('/account').expect(401);
  });

  it("rejects a valid secret under another user's id", async () => {
    const [first, second] = await Promise.all([registerTestUser(server.url), registerTestUser(server.url)]);
    await createApiClient(server.url, first.token.replace(first.user.id, second.user.id)).get('/account').expect(401);
  });

  it('expires a token that is unused for over a year', async () => {
    const { api } = await registerTestUser(server.url);
    clockOffsetMs = 366 * DAY_MS;
    await api.get('/account').expect(401);
  });

  it('renews a token on use', async () => {
    const { api } = await registerTestUser(server.url);
    clockOffsetMs = 300 * DAY_MS;
    await api.get('/account').expect(200);
    clockOffsetMs = 600 * DAY_MS;
    await api.get('/account').expect(200);
  });
});
