import { eraseDatabase, type Database } from '../db/database';

/** Removes everything that an account left on this device. */
export async function eraseDevice(database: Database): Promise<void> {
  await eraseDatabase(database);
}
