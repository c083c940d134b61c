import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { type Database, openDatabase } from '../db/database';
import { acquireDatabaseLock } from './databaseLock';
import { createCachingConnection } from './statementCache';

/** `onBlocked` is called while another browser tab holds the database. */
export type DatabaseOpener = (onBlocked: () => void) => Promise<Database>;

let databasePromise: Promise<Database> | undefined;

async function connectToDatabase(onBlocked: () => void): Promise<Database> {
  await acquireDatabaseLock(onBlocked);
  const connection = createCachingConnection(await openDatabaseAsync('crossweight.db'));
  return openDatabase(connection, { generateId: randomUUID, getCurrentTime: Date.now });
}

/** Opens once per process: Android remounts the app with its activity, and collecting the old handle would close the new. */
export function openDeviceDatabase(onBlocked: () => void): Promise<Database> {
  return (databasePromise ??= connectToDatabase(onBlocked));
}
