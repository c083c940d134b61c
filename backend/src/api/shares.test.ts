import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { startTestServer, type TestServer } from '../../../test/support/server';
import { buildDelete, buildSave, pullChanges, pushChanges, pushSampleRecords } from '../../../test/support/syncApi';
import { registerTestUser, type TestUser } from '../../../test/support/users';
import { WRONG_SHARE_CODE_LIMIT } from '../config/rateLimits';

const UNKNOWN_CODE = 'AAAA2222';
const LATER_EDITED_AT = 2_000;

let server: TestServer;
let viewer: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  viewer = await registerTestUser(server.url);
});
afterAll(() => server.stop());

async function shareBaseSetup(options: object = {}) {
  const owner = await registerTestUser(server.url);
  const records = await pushSampleRecords(owner);
  await pushChanges(owner, 'phone', [buildSave(records.baseSetup, 1_500, { note: 'Soak the RR' })]);
  const response = await owner.api
    .post('/shares')
    .send({ setupId: records.baseSetup.id, ...options })
    .expect(201);
  return { owner, records, code: response.body.code as string };
}

async function lookUpCode(user: TestUser, code: string) {
  const { status, body } = await user.api.get(`/shares/${encodeURIComponent(code)}`);
  return { status, body };
}

function lookUpInParallel(user: TestUser, code: string, requestCount: number) {
  return Promise.all(Array.from({ length: requestCount }, async () => (await lookUpCode(user, code)).status));
}

describe('POST /shares', () => {
  test('shares exactly the class, version, name, values and note', async () => {
    const { records, code } = await shareBaseSetup();
    expect((await lookUpCode(viewer, code)).body).toEqual({
      templateId: 'sprint_car',
      templateVersion: 1,
      name: 'Tacky',
      values: records.baseSetup.data.values,
      note: 'Soak the RR',
    });
  });

  test('omits the note when includeNote is false', async () => {
    const { code } = await shareBaseSetup({ includeNote: false });
    expect((await lookUpCode(viewer, code)).body.note).toBe('');
  });

  test('uses the name in the request', async () => {
    const { code } = await shareBaseSetup({ name: 'Half mile' });
    expect((await lookUpCode(viewer, code)).body.name).toBe('Half mile');
  });

  test('editing the original does not change the share', async () => {
    const { owner, records, code } = await shareBaseSetup();
    const expected = await lookUpCode(viewer, code);
    const patch = { name: 'Slick', values: { cold_pressure_rr: 50 }, note: '' };
    expect(await pushChanges(owner, 'phone', [buildSave(records.baseSetup, LATER_EDITED_AT, patch)])).toEqual([]);
    expect(await lookUpCode(viewer, code)).toEqual(expected);
  });

  test("responds to another account's setupId as to an unknown one", async () => {
    const { records } = await shareBaseSetup();
    const unknownResponse = await viewer.api.post('/shares').send({ setupId: randomUUID() }).expect(404);
    await viewer.api.post('/shares').send({ setupId: records.baseSetup.id }).expect(404, unknownResponse.body);
  });

  test.each([{ setupId: 'x' }, { includeNote: 'no' }, { name: 'x'.repeat(121) }, { name: 'a\0b' }, { name: '\ud800' }])(
    'responds 400 to invalid body %#',
    async (fields) => {
      const { baseSetup } = await pushSampleRecords(viewer);
      await viewer.api
        .post('/shares')
        .send({ setupId: baseSetup.id, ...fields })
        .expect(400);
    },
  );
});

describe('GET /shares/:code', () => {
  test('requires a bearer token', async () => {
    const { code } = await shareBaseSetup();
    await supertest(server.url).get(`/shares/${code}`).expect(401);
  });

  test('ignores letter case, spaces and dashes', async () => {
    const { code } = await shareBaseSetup();
    const typedCode = ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();
    expect((await lookUpCode(viewer, typedCode)).status).toBe(200);
  });

  test('responds identically to revoked, unknown and malformed codes', async () => {
    const { owner, code } = await shareBaseSetup();
    await owner.api.post(`/shares/${code}/revoke`).expect(204);
    const error = { code: 'share_unavailable', message: 'This share is no longer available' };
    for (const typedCode of [code, UNKNOWN_CODE, 'short', 'AAAA\u0000222']) {
      expect(await lookUpCode(viewer, typedCode)).toEqual({ status: 404, body: { error } });
    }
  });

  test.each(['baseSetup', 'vehicle'] as const)('deleting the %s ends the share', async (recordName) => {
    const { owner, records, code } = await shareBaseSetup();
    await pushChanges(owner, 'phone', [buildDelete(records[recordName], LATER_EDITED_AT)]);
    expect((await lookUpCode(viewer, code)).status).toBe(404);
  });

  test('deleting the account ends the share', async () => {
    const { owner, code } = await shareBaseSetup();
    await owner.api.delete('/account').expect(204);
    expect((await lookUpCode(viewer, code)).status).toBe(404);
  });
});

describe('wrong code limit', () => {
  const { limit } = WRONG_SHARE_CODE_LIMIT;

  test('is exact under parallel requests', async () => {
    const statuses = await lookUpInParallel(viewer, UNKNOWN_CODE, limit + 3);
    expect(statuses.sort()).toEqual([...Array(limit).fill(404), 429, 429, 429]);
  });

  test('refuses a valid code once it is reached', async () => {
    const { code } = await shareBaseSetup();
    await lookUpInParallel(viewer, UNKNOWN_CODE, limit);
    expect((await lookUpCode(viewer, code)).status).toBe(429);
  });

  test('does not affect another account at the same address', async () => {
    const { owner, code } = await shareBaseSetup();
    await lookUpInParallel(viewer, UNKNOWN_CODE, limit + 1);
    expect((await lookUpCode(owner, code)).status).toBe(200);
  });

  test('does not count valid codes', async () => {
    const { code } = await shareBaseSetup();
    expect(new Set(await lookUpInParallel(viewer, code, limit + 3))).toEqual(new Set([200]));
  });
});

describe('POST /shares/:code/revoke', () => {
  test('responds 404 to anyone but the owner and keeps the share', async () => {
    const { code } = await shareBaseSetup();
    await viewer.api.post(`/shares/${code}/revoke`).expect(404);
    expect((await lookUpCode(viewer, code)).status).toBe(200);
  });

  test('is idempotent', async () => {
    const { owner, code } = await shareBaseSetup();
    await owner.api.post(`/shares/${code}/revoke`).expect(204);
    await owner.api.post(`/shares/${code}/revoke`).expect(204);
  });

  test("reaches the owner's devices through the change feed", async () => {
    const { owner, code } = await shareBaseSetup();
    const { cursor } = await pullChanges(owner);
    await owner.api.post(`/shares/${code}/revoke`).expect(204);
    expect((await pullChanges(owner, cursor)).changes).toMatchObject([
      { type: 'share', data: { code, revoked: true } },
    ]);
  });
});
