import type { AccountUser, SignInResult } from '@crossweight/core/accounts/schemas';
import { create } from 'zustand';
import { findUserRecord, saveUserRecord } from '../db/account/userRecord';
import type { Database } from '../db/database';
import { getSyncState, updateSyncState } from '../db/syncState';
import { ensureUniqueDeviceId, isDatabaseReplaced } from '../device/deviceIdentity';
import { eraseDevice } from '../device/eraseDevice';
import { getLocaleUnitPreferences } from '../device/localeUnits';
import { deleteSignIn, loadSignIn, markSignInRejected, saveSignIn } from '../device/storedSignIn';
import type { TokenSource } from '../services/httpClient';
import { closeDialog } from './dialogStore';
import { trackUnitPreferences } from './unitPreferencesStore';

type AccountState =
  | { status: 'restoring' | 'signedOut'; user: null; token: null }
  | { status: 'signedIn'; user: AccountUser; token: string };

const SIGNED_OUT: AccountState = { status: 'signedOut', user: null, token: null };

export const useAccountStore = create<AccountState>(() => ({ status: 'restoring', user: null, token: null }));

/** Local data belongs to one user id: any other account's data is erased first. */
async function assignDeviceOwner(database: Database, userId: string): Promise<void> {
  if ((await getSyncState(database)).ownerUserId === userId) return;
  await eraseDevice(database);
  await database.runTransaction((transaction) => updateSyncState(transaction, { ownerUserId: userId }));
}

/** Runs once at launch, without the network. */
export async function restoreAccount(database: Database): Promise<void> {
  if (await isDatabaseReplaced(database)) await deleteSignIn();
  const signIn = await loadSignIn();
  if (signIn) await assignDeviceOwner(database, signIn.user.id);
  await trackUnitPreferences(database);
  useAccountStore.setState(signIn ? { status: 'signedIn', ...signIn } : SIGNED_OUT);
}

export async function acceptSignIn(database: Database, { token, user, isNewUser }: SignInResult): Promise<void> {
  await assignDeviceOwner(database, user.id);
  await ensureUniqueDeviceId(database);
  // An existing account's record arrives by sync, and a default written here would overwrite it.
  if (isNewUser && !(await findUserRecord(database))) {
    await database.runTransaction((transaction) => saveUserRecord(transaction, user, getLocaleUnitPreferences()));
  }
  await saveSignIn({ token, user });
  useAccountStore.setState({ status: 'signedIn', token, user });
}

export async function updateAccountUser(user: AccountUser): Promise<void> {
  const state = useAccountStore.getState();
  if (state.status !== 'signedIn' || state.user.id !== user.id) return;
  useAccountStore.setState({ ...state, user });
  await saveSignIn({ token: state.token, user });
}

/** Leaves all local data, and its queue, in place. */
export async function clearSignIn(): Promise<void> {
  closeDialog();
  useAccountStore.setState(SIGNED_OUT);
  await deleteSignIn();
}

/** Handles a 401. A late response to a token that was since replaced is ignored. */
async function handleRejectedToken(token: string): Promise<void> {
  const state = useAccountStore.getState();
  if (state.status !== 'signedIn' || token !== state.token) return;
  await Promise.all([clearSignIn(), markSignInRejected(state.user.id)]);
}

export const accountTokenSource: TokenSource = {
  getToken: () => useAccountStore.getState().token,
  onTokenRejected: handleRejectedToken,
};
