import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { type Database, openDatabase } from '../db/database';
import { acquireDatabaseLock } from './databaseLock';

/** `onBlocked` is called while another browser tab holds the database. */
export type DatabaseOpener = (onBlocked: () => void) => Promise<Database>;

export const openDeviceDatabase: DatabaseOpener = async (onBlocked) => {
  await acquireDatabaseLock(onBlocked);
  const connection = await openDatabaseAsync('crossweight.db');
  return openDatabase(connection, { generateId: randomUUID, getCurrentTime: Date.now });
};
