import supertest from 'supertest';
import { startTestMailServer, type TestMailServer } from '../../../test/support/mailServer';
import { startTestServer, type TestServer } from '../../../test/support/server';
import { createApiClient, generateEmail, postLogin, registerTestUser } from '../../../test/support/users';
import { RESET_ATTEMPT_LIMIT, RESET_MAIL_LIMIT } from '../config/rateLimits';
import { createLogger } from '../logger';
import { createSmtpMailer, type Mailer } from '../providers/mailer';

const NEW_PASSWORD = 'a new password';
let mailServer: TestMailServer;
let mailer: Mailer;
let server: TestServer;
let currentTime = Date.UTC(2026, 5, 12);

beforeAll(async () => {
  mailServer = await startTestMailServer();
  mailer = createSmtpMailer(mailServer.url, 'no-reply@example.com');
  server = await startTestServer({ mailer, clock: { getTime: () => currentTime }, logger: createLogger('silent') });
});
afterAll(async () => {
  await server.stop();
  await mailServer.close();
});

function requestCode(email: string) {
  return supertest(server.url).post('/auth/password-reset').send({ email });
}

function confirmReset(email: string, code: string) {
  return supertest(server.url).post('/auth/password-reset/confirm').send({ email, code, newPassword: NEW_PASSWORD });
}

async function registerUserWithCode() {
  const { user, api } = await registerTestUser(server.url);
  await requestCode(user.email).expect(204);
  return { api, email: user.email, code: mailServer.findResetCode(user.email)! };
}

it('replaces the password with the mailed code', async () => {
  const { email, code } = await registerUserWithCode();
  await confirmReset(email, code).expect(200);
  await postLogin(server.url, email).expect(401);
  await postLogin(server.url, email, NEW_PASSWORD).expect(200);
});

it('revokes the existing tokens and issues a new one', async () => {
  const { api, email, code } = await registerUserWithCode();
  const { token } = (await confirmReset(email, code)).body;
  await api.get('/account').expect(401);
  await createApiClient(server.url, token).get('/account').expect(200);
});

it('accepts a code once under concurrent requests', async () => {
  const { email, code } = await registerUserWithCode();
  const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

it('accepts a code that is pasted with spaces', async () => {
  const { email, code } = await registerUserWithCode();
  await confirmReset(email, ` ${code.slice(0, 4)} ${code.slice(4)}\n`).expect(200);
});

it('rejects an expired code', async () => {
  const { email, code } = await registerUserWithCode();
  currentTime += 31 * 60_000;
  await confirmReset(email, code).expect(400);
});

it("rejects another account's code", async () => {
  const [first, second] = await Promise.all([registerUserWithCode(), registerUserWithCode()]);
  await confirmReset(first.email, second.code).expect(400);
});

it('answers 204 and sends nothing for an unknown address', async () => {
  const email = generateEmail();
  await requestCode(email).expect(204);
  expect(mailServer.findResetCode(email)).toBeUndefined();
});

it('limits guesses per address', async () => {
  const email = generateEmail();
  await Promise.all(
    Array.from({ length: RESET_ATTEMPT_LIMIT.limit }, () => confirmReset(email, '00000000').expect(400)),
  );
  await confirmReset(email, '00000000').expect(429);
});

it('limits messages per address', async () => {
  const email = generateEmail();
  await Promise.all(Array.from({ length: RESET_MAIL_LIMIT.limit }, () => requestCode(email).expect(204)));
  await requestCode(email).expect(429);
});

it('answers 503 when the message cannot be sent', async () => {
  const { user } = await registerTestUser(server.url);
  jest.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
  await requestCode(user.email).expect(503);
});
