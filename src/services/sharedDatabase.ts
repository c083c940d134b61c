import type { HttpClient } from './httpClient';

export type SharedDatabase = object;

export function createSharedDatabaseClient(_httpClient: HttpClient): SharedDatabase {
  return {};
}
