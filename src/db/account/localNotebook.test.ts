import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { updateSyncState } from '../syncState';
import { findLocalNotebook } from './localNotebook';

test.each([
  ['scan_timeout', 1],
  ['quota_exceeded', 1],
  ['corrupt_image', 0],
])('an upload that failed with %s counts as %i unsent', async (failureCode, expectedCount) => {
  const database = await createTestDeviceDatabase();
  await database.runTransaction(async (transaction) => {
    await updateSyncState(transaction, { ownerUserId: 'owner' });
    await transaction.execute(
      'upload_jobs',
      "INSERT INTO upload_jobs (id, is_pending, failure_code) VALUES ('upload', 0, ?)",
      [failureCode],
    );
  });
  expect((await findLocalNotebook(database)).unsentCount).toBe(expectedCount);
});
