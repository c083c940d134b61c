import type { HttpClient } from './httpClient';

export type Accounts = object;

export function createAccountsClient(_httpClient: HttpClient): Accounts {
  return {};
}
