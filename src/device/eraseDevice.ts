import { eraseDatabase, type Database } from '../db/database';
import { pruneUploadFiles } from '../db/timing/uploadFiles';
import { deleteCachedFiles } from './cachedFiles';
import { systemReminders } from './reminders/systemReminders';
import { uploadFileStore } from './uploadFileStore';

/** Removes everything that an account left on this device. */
export async function eraseDevice(database: Database): Promise<void> {
  await eraseDatabase(database);
  await systemReminders.cancelAll();
  await pruneUploadFiles(database, uploadFileStore);
  deleteCachedFiles();
}
