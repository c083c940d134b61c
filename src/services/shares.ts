import type { HttpClient } from './httpClient';

export type Shares = object;

export function createSharesClient(_httpClient: HttpClient): Shares {
  return {};
}
