import type { HttpClient } from './httpClient';

export type Assistant = object;

export function createAssistantClient(_httpClient: HttpClient): Assistant {
  return {};
}
