import { randomUUID } from 'node:crypto';
import { RECORD_TYPES } from '@crossweight/core/records/recordTypes';
import { isSaveChange, type SaveChange } from '@crossweight/core/sync/change';
import { RECORD_TABLE_NAMES } from '@crossweight/core/sync/recordTables';
import { isServerAuthored, listParentKeys } from '@crossweight/core/sync/relations';
import { startTestServer, type TestServer } from '../support/server';
import {
  buildDelete,
  buildSave,
  fetchReplacedVersions,
  pullChanges,
  pushChanges,
  pushSampleRecords,
} from '../support/syncApi';
import { registerTestUser, type TestUser } from '../support/users';

const TABLE_NAMES = [...Object.values(RECORD_TABLE_NAMES), 'record_versions', 'replaced_versions'];

let server: TestServer;
let owner: TestUser;
let otherUser: TestUser;
let ownerRecords: SaveChange[];

async function dumpOwnerRows() {
  const results = await Promise.all(
    TABLE_NAMES.map((table) =>
      server.pool.query(`SELECT * FROM ${table} WHERE user_id = $1 ORDER BY id`, [owner.user.id]),
    ),
  );
  return results.flatMap((result) => result.rows);
}

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await registerTestUser(server.url);
  otherUser = await registerTestUser(server.url);
  const { vehicle, baseSetup } = await pushSampleRecords(owner);
  await owner.api.post('/shares').send({ setupId: baseSetup.id }).expect(201);
  await pushChanges(owner, 'tablet', [buildSave(vehicle, 1, { notes: 'A losing version' })]);
  ownerRecords = (await pullChanges(owner)).changes.filter(isSaveChange);
});
afterAll(() => server.stop());

test('the fixture covers every record type', () => {
  expect(new Set(ownerRecords.map((record) => record.type))).toEqual(new Set(RECORD_TYPES));
});

test("an account reads none of another's records or replaced versions", async () => {
  expect((await pullChanges(otherUser)).changes).toEqual([]);
  expect(await fetchReplacedVersions(otherUser)).toEqual([]);
});

test("saves, deletes and dismissals under another account's ids change none of its rows", async () => {
  const expected = await dumpOwnerRows();
  const versionIds = (await fetchReplacedVersions(owner)).map((version) => version.versionId);

  await pushChanges(
    otherUser,
    'phone',
    ownerRecords.map((record) => buildSave(record, 5_000, { userId: owner.user.id, marker: 1 })),
  );
  await pushChanges(
    otherUser,
    'phone',
    ownerRecords.map((record) => buildDelete(record, 6_000)),
  );
  await otherUser.api.post('/sync/replaced/dismiss').send({ versionIds }).expect(204);

  expect(await dumpOwnerRows()).toEqual(expected);
});

test("no record can be attached to another account's parent", async () => {
  const children = ownerRecords
    .filter((record) => listParentKeys(record).length > 0 && !isServerAuthored(record.type))
    .map((record) => ({ ...record, id: randomUUID() }));

  const rejections = await pushChanges(otherUser, 'phone', children);

  expect(rejections.map((rejection) => rejection.code)).toEqual(children.map(() => 'missing_parent'));
});

test('deleting an account removes its records, tombstones and replaced versions', async () => {
  await pushChanges(owner, 'phone', [buildDelete({ type: 'part', id: randomUUID() }, 1)]);

  await owner.api.delete('/account').expect(204);

  expect(await dumpOwnerRows()).toEqual([]);
});
