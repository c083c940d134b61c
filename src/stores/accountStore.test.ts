import { randomUUID } from 'node:crypto';
import type { SignInResult } from '@crossweight/core/accounts/schemas';
import { createTestDeviceDatabase } from '../../test/support/deviceDatabase';
import { buildVehicle } from '../../test/support/recordBuilders';
import { findLocalNotebook } from '../db/account/localNotebook';
import { findUserRecord } from '../db/account/userRecord';
import type { Database } from '../db/database';
import { saveDraft } from '../db/drafts';
import { listRecords } from '../db/records';
import { getSyncState } from '../db/syncState';
import { deleteCachedFiles } from '../device/cachedFiles';
import { systemNotifier } from '../device/reminders/systemNotifier';
import { wasSignInRejected } from '../device/storedSignIn';
import { uploadFileStore } from '../device/uploadFileStore';
import { acceptSignIn, accountTokenSource, clearSignIn, restoreAccount, useAccountStore } from './accountStore';

const mockSecrets = new Map<string, string>();
jest.mock('../device/secureStorage', () => ({
  readSecret: async (key: string) => mockSecrets.get(key) ?? null,
  writeSecret: async (key: string, value: string) => mockSecrets.set(key, value),
  deleteSecret: async (key: string) => mockSecrets.delete(key),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ measurementSystem: 'us' }] }));
jest.mock('../device/cachedFiles', () => ({ deleteCachedFiles: jest.fn() }));
jest.mock('../device/reminders/systemNotifier', () => ({ systemNotifier: { replacePending: jest.fn() } }));
jest.mock('../device/uploadFileStore', () => ({
  uploadFileStore: { listFileKeys: async () => ['photo.jpg'], deleteFile: jest.fn() },
}));

function buildSignInResult(isNewUser = false): SignInResult {
  const user = {
    id: randomUUID(),
    email: 'racer@example.com',
    displayName: '',
    createdAt: '2026-05-01T00:00:00.000Z',
    hasPassword: true,
    hasGoogle: false,
  };
  return { token: randomUUID(), user, isNewUser };
}

const owner = buildSignInResult();
let database: Database;

beforeEach(async () => {
  database = await createTestDeviceDatabase();
  await acceptSignIn(database, owner);
  await database.runTransaction(async (transaction) => {
    await transaction.saveRecords([buildVehicle()]);
    await saveDraft(transaction, 'vehicle:new', { name: 'Club kart' });
  });
  jest.clearAllMocks();
});

describe('at launch', () => {
  beforeEach(() => useAccountStore.setState(useAccountStore.getInitialState()));

  it('restores the stored sign-in', async () => {
    await restoreAccount(database);
    expect(useAccountStore.getState()).toEqual({ status: 'signedIn', token: owner.token, user: owner.user });
  });

  it('discards a sign-in that outlived a reinstall', async () => {
    await restoreAccount(await createTestDeviceDatabase());
    expect(useAccountStore.getState().status).toBe('signedOut');
  });

  it('keeps the records when the stored sign-in is unreadable', async () => {
    mockSecrets.set('crossweight.signIn', '{');
    await restoreAccount(database);
    expect(useAccountStore.getState().status).toBe('signedOut');
    expect(await listRecords(database, 'vehicle', {})).toHaveLength(1);
  });
});

describe('a 401', () => {
  it('signs out and keeps the queue and drafts for the next sign-in', async () => {
    await accountTokenSource.onTokenRejected!(owner.token);
    expect(useAccountStore.getState().status).toBe('signedOut');
    await acceptSignIn(database, { ...owner, token: 'new-token' });
    expect(await findLocalNotebook(database)).toMatchObject({ unsentCount: 1, draftCount: 1 });
  });

  it('is ignored for a token that was replaced', async () => {
    await accountTokenSource.onTokenRejected!('previous-token');
    expect(useAccountStore.getState().status).toBe('signedIn');
  });
});

describe('when another account signs in', () => {
  beforeEach(() => acceptSignIn(database, buildSignInResult()));

  it('erases the records, queue and drafts', async () => {
    expect(await listRecords(database, 'vehicle', {})).toEqual([]);
    expect(await findLocalNotebook(database)).toMatchObject({ unsentCount: 0, draftCount: 0 });
  });

  it('cancels the reminders', () => {
    expect(systemNotifier.replacePending).toHaveBeenCalledWith([]);
  });

  it('deletes pending uploads and cached files', () => {
    expect(uploadFileStore.deleteFile).toHaveBeenCalledWith('photo.jpg');
    expect(deleteCachedFiles).toHaveBeenCalled();
  });
});

describe('the device id', () => {
  it('is unchanged by signing in again', async () => {
    const { deviceId } = await getSyncState(database);
    await acceptSignIn(database, owner);
    expect((await getSyncState(database)).deviceId).toBe(deviceId);
  });

  it('is replaced in a database that was restored onto another device', async () => {
    const { deviceId } = await getSyncState(database);
    mockSecrets.clear();
    await acceptSignIn(database, owner);
    expect((await getSyncState(database)).deviceId).not.toBe(deviceId);
  });
});

describe('the user record', () => {
  it("is created with the locale's units for a new account", async () => {
    await acceptSignIn(database, buildSignInResult(true));
    expect(await findUserRecord(database)).toMatchObject({ units: 'imperial' });
  });

  it('is left to sync for an existing account', async () => {
    expect(await findUserRecord(database)).toBeNull();
  });
});

describe('wasSignInRejected', () => {
  test('is true after the server rejects the token', async () => {
    await accountTokenSource.onTokenRejected(owner.token);
    expect(await wasSignInRejected(owner.user.id)).toBe(true);
  });

  test('is false after the user signs in again and then out', async () => {
    await accountTokenSource.onTokenRejected(owner.token);
    await acceptSignIn(database, owner);
    await clearSignIn();
    expect(await wasSignInRejected(owner.user.id)).toBe(false);
  });
});
