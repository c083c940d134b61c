import { CLASS_CATALOG } from '@crossweight/core/templates/catalog';
import supertest from 'supertest';
import { runAdminQuery } from '../../dev/postgres';
import { startTestServer, type TestServer } from '../../test/support/server';
import { generateEmail, registerTestUser, TEST_PASSWORD } from '../../test/support/users';
import { createLogger } from './logger';

let server: TestServer;
const logLines: string[] = [];

beforeAll(async () => {
  server = await startTestServer({ logger: createLogger('debug', { write: (line) => logLines.push(line) }) });
});
afterAll(() => server.stop());

describe('GET /health', () => {
  it('answers 503 during a database outage and recovers afterwards', async () => {
    const { name } = server.database;
    await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await runAdminQuery('SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = $1', [name]);
    await supertest(server.url).get('/health').expect(503);
    await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await supertest(server.url).get('/health').expect(200);
  });
});

describe('GET /templates', () => {
  it('lists every class without a token', async () => {
    const { body } = await supertest(server.url).get('/templates').expect(200);
    expect(body.templates.map(({ id }: { id: string }) => id)).toEqual(CLASS_CATALOG.map(({ id }) => id));
  });

  it('is compressed for a client that allows it', async () => {
    await supertest(server.url).get('/templates').set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
  });
});

describe('errors', () => {
  const registration = { email: generateEmail(), password: TEST_PASSWORD };

  it.each([
    ['malformed JSON', '{"email":', 400, 'invalid_request'],
    ['an empty body', '', 400, 'invalid_request'],
    ['an array', '[]', 400, 'invalid_request'],
    ['a NUL character', JSON.stringify({ ...registration, displayName: 'a\0b' }), 400, 'invalid_request'],
    ['an oversized body', JSON.stringify({ padding: 'x'.repeat(300_000) }), 413, 'too_large'],
  ])('rejects %s', async (_description, body, status, code) => {
    const response = await supertest(server.url).post('/auth/register').type('json').send(body).expect(status);
    expect(response.body).toEqual({ error: { code, message: expect.any(String) } });
  });

  it('answers an unknown route in the error format', async () => {
    const { body } = await supertest(server.url).get('/unknown').expect(404);
    expect(body.error.code).toBe('not_found');
  });
});

it('sends HSTS', async () => {
  await supertest(server.url)
    .get('/health')
    .expect('Strict-Transport-Security', /max-age=31536000/);
});

it('logs requests without passwords, tokens, addresses or share codes', async () => {
  const { api, token, user } = await registerTestUser(server.url);
  await api.get('/shares/K7M2PQ9X');
  await api.get('/app/share/K7M2PQ9X');
  await api.get('/auth/google/callback?code=K7M2PQ9X');
  await api.post('/auth/login').type('json').send(`{"password":"${TEST_PASSWORD}"`);
  await api.get('/health');

  const log = logLines.join('');
  expect(log).toContain('"method":"POST","route":"/auth/register","status":201');
  for (const secret of [TEST_PASSWORD, token, user.email, 'K7M2PQ9X']) expect(log).not.toContain(secret);
});
