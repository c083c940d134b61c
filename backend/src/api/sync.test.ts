import { randomUUID } from 'node:crypto';
import { parseRecordData } from '@crossweight/core/sync/recordValidation';
import { createSampleRecords } from '../../../test/support/sampleRecords';
import { startTestServer, type TestServer } from '../../../test/support/server';
import {
  buildDelete,
  buildSave,
  fetchReplacedVersions,
  pullChanges,
  pushChanges,
  pushSampleRecords,
  SAMPLE_EDITED_AT,
} from '../../../test/support/syncApi';
import { registerTestUser, type TestUser } from '../../../test/support/users';

let server: TestServer;
let account: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await registerTestUser(server.url);
});
afterAll(() => server.stop());

describe('push and pull', () => {
  test('return every record type unchanged, whatever the order of the push', async () => {
    const records = Object.values(createSampleRecords(account.user.id)).reverse();

    await pushChanges(
      account,
      'phone',
      records.map((record) => buildSave(record, 5)),
    );

    const expected = records.map(({ type, id, data }) => ({
      type,
      id,
      editedAt: 5,
      data: parseRecordData(type, data),
    }));
    expect(new Set((await pullChanges(account)).changes)).toEqual(new Set(expected));
  });

  test('keep unknown fields at every depth', async () => {
    const { lapSet } = await pushSampleRecords(account);
    const { cursor } = await pullChanges(account);
    const newerFields = {
      transponder: { id: 7 },
      laps: [{ lapNumber: 1, timeMs: 900, source: 'csv', sectors: [4, 5] }],
    };

    await pushChanges(account, 'phone', [buildSave(lapSet, 2_000, newerFields)]);

    expect((await pullChanges(account, cursor)).changes).toMatchObject([{ data: newerFields }]);
  });

  test('split a large feed into pages with no gap or repeat', async () => {
    const { part } = createSampleRecords();
    const changes = Array.from({ length: 2_000 }, () =>
      buildSave({ ...part, id: randomUUID() }, 5, { vendorNote: 'x'.repeat(300) }),
    );
    await pushChanges(account, 'phone', changes);

    const firstPage = await pullChanges(account);
    const lastPage = await pullChanges(account, firstPage.cursor);

    expect(firstPage).toMatchObject({ hasMore: true, remainingCount: lastPage.changes.length });
    expect(lastPage.hasMore).toBe(false);
    const pulledIds = [...firstPage.changes, ...lastPage.changes].map((change) => change.id);
    expect(pulledIds.sort()).toEqual(changes.map((change) => change.id).sort());
  });

  test('never commit a concurrent push behind a cursor', async () => {
    const parts = Array.from({ length: 40 }, () => createSampleRecords().part);
    const pulledIds = new Set<string>();
    let cursor = 0;
    let isPushing = true;
    async function pullNextPage() {
      const page = await pullChanges(account, cursor);
      for (const change of page.changes) pulledIds.add(change.id);
      cursor = page.cursor;
    }

    const pushes = Promise.all(parts.map((part) => pushChanges(account, part.id, [buildSave(part, 5)]))).finally(() => {
      isPushing = false;
    });
    while (isPushing) await pullNextPage();
    await pushes;
    await pullNextPage();

    expect(pulledIds).toEqual(new Set(parts.map((part) => part.id)));
  });

  test('answer 409 to an old epoch', async () => {
    const pull = await account.api.get('/sync/pull').query({ since: 0, epoch: 'old' });
    const push = await account.api.post('/sync/push').send({ deviceId: 'phone', epoch: 'old', changes: [] });

    expect([pull.status, push.status]).toEqual([409, 409]);
  });

  test('accept a child once its missing parent has arrived', async () => {
    const { vehicle, weekend } = createSampleRecords();

    expect(await pushChanges(account, 'phone', [buildSave(weekend, 5)])).toMatchObject([
      { id: weekend.id, code: 'missing_parent' },
    ]);
    expect(await pushChanges(account, 'phone', [buildSave(weekend, 5), buildSave(vehicle, 5)])).toEqual([]);
  });
});

describe('conflicts', () => {
  test('a repeated change adds nothing to the feed', async () => {
    const { vehicle } = await pushSampleRecords(account);
    const { cursor } = await pullChanges(account);

    await pushChanges(account, 'phone', [buildSave(vehicle, SAMPLE_EDITED_AT)]);

    expect((await pullChanges(account, cursor)).changes).toEqual([]);
  });

  test('a change repeated after another device built on it is no conflict', async () => {
    const { vehicle } = await pushSampleRecords(account);
    await pushChanges(account, 'tablet', [
      { ...buildSave(vehicle, 2_000, { notes: 'tablet' }), baseEditedAt: SAMPLE_EDITED_AT },
    ]);

    await pushChanges(account, 'phone', [buildSave(vehicle, SAMPLE_EDITED_AT)]);

    expect(await fetchReplacedVersions(account)).toEqual([]);
  });

  test('on a tie the stored version wins and is pulled again', async () => {
    const { vehicle } = await pushSampleRecords(account);
    const { cursor } = await pullChanges(account);

    await pushChanges(account, 'tablet', [buildSave(vehicle, SAMPLE_EDITED_AT, { name: 'Tied' })]);

    expect((await pullChanges(account, cursor)).changes).toMatchObject([
      { editedAt: SAMPLE_EDITED_AT, data: vehicle.data },
    ]);
  });

  test('a losing change that is sent twice is kept once', async () => {
    const { vehicle } = await pushSampleRecords(account);
    const losingChange = buildSave(vehicle, 500, { name: 'Older' });

    await pushChanges(account, 'tablet', [losingChange]);
    await pushChanges(account, 'tablet', [losingChange]);

    expect(await fetchReplacedVersions(account)).toMatchObject([{ ...losingChange, reason: 'edited' }]);
  });

  test('concurrent edits with equal values are no conflict', async () => {
    const { setup } = await pushSampleRecords(account);

    await pushChanges(account, 'tablet', [buildSave(setup, 2_000, { updatedAt: '2026-06-01T10:00:00.000Z' })]);

    expect(await fetchReplacedVersions(account)).toEqual([]);
  });

  test('deleting only a vehicle tombstones its descendants, and not its parts or events', async () => {
    const { user, part, scheduleEvent, ...subtree } = await pushSampleRecords(account);
    const { cursor } = await pullChanges(account);

    await pushChanges(account, 'phone', [buildDelete(subtree.vehicle, 2_000)]);

    const expected = Object.values(subtree).map((record) => buildDelete(record, expect.any(Number)));
    expect(new Set((await pullChanges(account, cursor)).changes)).toEqual(new Set(expected));
  });

  test('a new child in the same push as the delete of its ancestor is tombstoned and kept', async () => {
    const { weekend, adjustment } = await pushSampleRecords(account);
    const newChild = buildSave({ ...adjustment, id: randomUUID() }, 3_000);

    await pushChanges(account, 'phone', [buildDelete(weekend, 2_000), newChild]);

    expect((await pullChanges(account)).changes).toContainEqual(buildDelete(newChild, expect.any(Number)));
    expect(await fetchReplacedVersions(account)).toMatchObject([newChild]);
  });

  test('a vehicle saved with deletedAt is deleted', async () => {
    const { vehicle } = await pushSampleRecords(account);

    await pushChanges(account, 'phone', [buildSave(vehicle, 2_000, { deletedAt: '2026-06-01T10:00:00Z' })]);

    expect((await pullChanges(account)).changes).toContainEqual(buildDelete(vehicle, 2_000));
  });

  test('deleting a session ends the share of its setup also if that has no sessionId', async () => {
    const { session, setup } = await pushSampleRecords(account);
    await pushChanges(account, 'phone', [buildSave(setup, 2_000, { sessionId: undefined })]);
    const share = await account.api.post('/shares').send({ setupId: setup.id }).expect(201);

    await pushChanges(account, 'phone', [buildDelete(session, 3_000)]);

    expect((await account.api.get(`/shares/${share.body.code}`)).status).toBe(404);
  });

  test('a later edit brings back a deleted part', async () => {
    const { part } = await pushSampleRecords(account);
    await pushChanges(account, 'phone', [buildDelete(part, 2_000)]);
    const { cursor } = await pullChanges(account);

    await pushChanges(account, 'tablet', [buildSave(part, 3_000)]);

    expect((await pullChanges(account, cursor)).changes).toMatchObject([{ data: part.data }]);
  });
});
