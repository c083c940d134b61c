import type { AccountUser, SignInResult } from '@crossweight/core/accounts/schemas';
import type { Accounts } from '../../src/services/accounts';
import { ApiError } from '../../src/services/httpClient';
import { TEST_LOGIN } from '../testLogin';

const USER: AccountUser = {
  id: '00000000-0000-4000-8000-000000000001',
  email: TEST_LOGIN.email,
  displayName: TEST_LOGIN.displayName,
  createdAt: '2026-01-01T00:00:00.000Z',
  hasPassword: true,
  hasGoogle: false,
};
const SIGN_IN_RESULT: SignInResult = { token: 'stand-in-token', user: USER, isNewUser: false };

async function rejectGoogleRequest(): Promise<never> {
  throw new ApiError(404, 'not_found', 'The accounts stand-in does not offer Google');
}

/** Accepts any credentials as one fixed user, or responds 401 while `isFailing`. */
export function createAccountsStandIn(isFailing: () => boolean, onAccountDeleted: () => void): Accounts {
  async function sendResponse<Body>(body: Body): Promise<Body> {
    if (isFailing()) throw new ApiError(401, 'sign_in_failed', 'The accounts stand-in is set to fail');
    return body;
  }

  return {
    getSignInOptions: async () => ({ google: false, passwordReset: true }),
    registerAccount: () => sendResponse(SIGN_IN_RESULT),
    signIn: () => sendResponse(SIGN_IN_RESULT),
    signOut: () => sendResponse(undefined),
    getUser: () => sendResponse(USER),
    deleteAccount: () => sendResponse(undefined).then(onAccountDeleted),
    changePassword: () => sendResponse(undefined),
    requestResetCode: () => sendResponse(undefined),
    resetPassword: () => sendResponse(SIGN_IN_RESULT),
    startGoogleAuthorization: rejectGoogleRequest,
    signInWithGoogle: rejectGoogleRequest,
    linkGoogle: rejectGoogleRequest,
    unlinkGoogle: rejectGoogleRequest,
  };
}
