import { randomUUID } from 'node:crypto';
import type { KeyedRecord, RecordFields } from '@crossweight/core/sync/change';
import type { ReplacedVersion } from '@crossweight/core/sync/protocol';
import { parseRecordData } from '@crossweight/core/sync/recordValidation';
import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { createSampleRecords } from '../../../test/support/sampleRecords';
import type { Database } from '../database';
import { getRecord, listRecords } from '../records';
import { addSession } from '../sessions/sessionWrites';
import { storeReplacedVersions } from './replacedVersions';
import { restoreVersion } from './restoreVersion';
import { loadVersionReview } from './versionReview';

const records = createSampleRecords();
let database: Database;

beforeEach(async () => {
  database = await createTestDeviceDatabase();
  await database.runTransaction((transaction) => transaction.saveRecords(Object.values(records)));
});

async function addReplacedVersion({ type, id, data }: KeyedRecord, patch: RecordFields = {}): Promise<ReplacedVersion> {
  const version: ReplacedVersion = {
    versionId: randomUUID(),
    type,
    id,
    editedAt: 1,
    reason: 'edited',
    data: parseRecordData(type, { ...data, ...patch }),
  };
  await database.runTransaction((transaction) => storeReplacedVersions(transaction, 'epoch', [version]));
  return version;
}

test('a restored setup carries on into a session that has not run', async () => {
  await database.runTransaction((transaction) => addSession(transaction, records.weekend.id));
  const values = { cold_pressure_rr: 70 };
  const version = await addReplacedVersion(records.setup, { values });

  await database.runTransaction((transaction) => restoreVersion(transaction, version));

  const setups = await listRecords(database, 'setup', { where: 'session_id IS NOT NULL' });
  expect(setups.map((setup) => setup.values)).toEqual([values, values]);
});

test('a deleted base setup is restored', async () => {
  const { baseSetup } = records;
  await database.runTransaction((transaction) => transaction.deleteRecord('setup', baseSetup.id));
  const version = await addReplacedVersion(baseSetup);

  await database.runTransaction((transaction) => restoreVersion(transaction, version));

  expect(await getRecord(database, 'setup', baseSetup.id)).toMatchObject(baseSetup.data);
});

test.each([records.session, records.feedback])('the $type of a deleted session is not restorable', async (record) => {
  await database.runTransaction((transaction) => transaction.deleteRecord('session', records.session.id));
  const { versionId } = await addReplacedVersion(record);

  expect(await loadVersionReview(database, versionId)).toMatchObject({ isRestorable: false });
});
