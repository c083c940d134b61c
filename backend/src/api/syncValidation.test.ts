import { randomUUID } from 'node:crypto';
import { MAX_CHANGES_PER_PUSH } from '@crossweight/core/sync/change';
import { createSampleRecords } from '../../../test/support/sampleRecords';
import { startTestServer, type TestServer } from '../../../test/support/server';
import { buildDelete, buildSave, pullChanges } from '../../../test/support/syncApi';
import { registerTestUser, type TestUser } from '../../../test/support/users';

let server: TestServer;
let account: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  account = await registerTestUser(server.url);
});
afterAll(() => server.stop());

const { part, user } = createSampleRecords();
const validChange = buildSave(part, 5);

/** Serializes a part whose `field` holds `json`, which `JSON.stringify` may be unable to produce. */
function serializePart(field: string, json: string): string {
  return JSON.stringify(validChange).replace(/}}$/, `,"${field}":${json}}}`);
}

test.each([
  ['a NUL character', 'invalid_record', serializePart('name', '"a\\u0000"')],
  ['a NUL character in an unknown key', 'invalid_record', serializePart('a\\u0000', '1')],
  ['an unpaired surrogate', 'invalid_record', serializePart('name', '"a\\ud83c"')],
  ['an integer out of range', 'invalid_record', serializePart('usedLaps', '1e30')],
  ['an infinite number', 'invalid_record', serializePart('unknown', '1e999')],
  ['the year 0000', 'invalid_record', serializePart('installDate', '"0000-01-01"')],
  ['February 30', 'invalid_record', serializePart('installDate', '"2026-02-30"')],
  ['deep nesting', 'invalid_record', serializePart('unknown', '['.repeat(50_000) + ']'.repeat(50_000))],
  ['a __proto__ key', 'invalid_record', serializePart('__proto__', '{}')],
  ['more than 1 MB', 'too_large', serializePart('unknown', `"${'x'.repeat(1_000_000)}"`)],
  ['data that is an array', 'invalid_record', JSON.stringify({ ...validChange, data: [] })],
  ['an upper-case id', 'invalid_change', JSON.stringify({ ...validChange, id: 'A'.repeat(8) + randomUUID().slice(8) })],
  ['an unknown type', 'invalid_change', JSON.stringify({ ...validChange, type: 'constructor' })],
  ['an editedAt out of range', 'invalid_change', JSON.stringify({ ...validChange, editedAt: 1e18 })],
  ['both data and deleted', 'invalid_change', JSON.stringify({ ...validChange, deleted: true })],
  ['no fields at all', 'invalid_change', 'null'],
  ['the type share', 'read_only', JSON.stringify(buildDelete({ type: 'share', id: randomUUID() }, 5))],
  ["another account's user id", 'read_only', JSON.stringify(buildSave(user, 5))],
])('a change with %s is rejected alone as %s', async (_description, code, changeJson) => {
  const neighbour = buildSave(createSampleRecords().vehicle, 5);
  const { cursor } = await pullChanges(account);

  const response = await account.api
    .post('/sync/push')
    .type('json')
    .send(`{"deviceId":"phone","changes":[${changeJson},${JSON.stringify(neighbour)}]}`);

  expect(response.body.rejected).toMatchObject([{ code }]);
  expect((await pullChanges(account, cursor)).changes).toMatchObject([neighbour]);
});

test.each([
  ['no deviceId', { changes: [] }],
  ['a NUL character in deviceId', { deviceId: 'a\0', changes: [] }],
  ['too many changes', { deviceId: 'phone', changes: Array(MAX_CHANGES_PER_PUSH + 1).fill(validChange) }],
])('a push with %s is answered 400', async (_description, body) => {
  expect((await account.api.post('/sync/push').send(body)).status).toBe(400);
});

test.each(['-1', '1.5', 'yesterday', '1e30'])('a pull since %s is answered 400', async (since) => {
  expect((await account.api.get('/sync/pull').query({ since })).status).toBe(400);
});
