import type {
  AccountUser,
  Credentials,
  GoogleGrant,
  GoogleStart,
  PasswordChange,
  PasswordReset,
  Registration,
  SignInOptions,
  SignInResult,
} from '@crossweight/core/accounts/schemas';
import type { HttpClient, HttpRequest } from './httpClient';

export interface Accounts {
  getSignInOptions(): Promise<SignInOptions>;
  registerAccount(registration: Registration): Promise<SignInResult>;
  signIn(credentials: Credentials): Promise<SignInResult>;
  signOut(): Promise<void>;
  getUser(): Promise<AccountUser>;
  deleteAccount(): Promise<void>;
  changePassword(change: PasswordChange): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  resetPassword(reset: PasswordReset): Promise<SignInResult>;
  /** Resolves to the URL of Google's consent page. */
  startGoogleAuthorization(start: GoogleStart): Promise<string>;
  signInWithGoogle(grant: GoogleGrant): Promise<SignInResult>;
  linkGoogle(grant: GoogleGrant): Promise<AccountUser>;
  unlinkGoogle(): Promise<AccountUser>;
}

export function createAccountsClient(httpClient: HttpClient): Accounts {
  function postJson<Body = undefined>(path: string, body?: object): Promise<Body> {
    return httpClient.sendRequest<Body>({ method: 'POST', path, body });
  }

  async function requestUser(request: HttpRequest): Promise<AccountUser> {
    return (await httpClient.sendRequest<{ user: AccountUser }>(request)).user;
  }

  return {
    getSignInOptions: () => httpClient.sendRequest({ method: 'GET', path: '/auth/options' }),
    registerAccount: (registration) => postJson('/auth/register', registration),
    signIn: (credentials) => postJson('/auth/login', credentials),
    signOut: () => postJson('/auth/logout'),
    getUser: () => requestUser({ method: 'GET', path: '/account' }),
    deleteAccount: () => httpClient.sendRequest({ method: 'DELETE', path: '/account' }),
    changePassword: (change) => postJson('/auth/password', change),
    requestResetCode: (email) => postJson('/auth/password-reset', { email }),
    resetPassword: (reset) => postJson('/auth/password-reset/confirm', reset),
    async startGoogleAuthorization(start) {
      return (await postJson<{ authorizationUrl: string }>('/auth/google/start', start)).authorizationUrl;
    },
    signInWithGoogle: (grant) => postJson('/auth/google/exchange', grant),
    linkGoogle: (grant) => requestUser({ method: 'POST', path: '/auth/google/link', body: grant }),
    unlinkGoogle: () => requestUser({ method: 'DELETE', path: '/auth/google/link' }),
  };
}
