import type { HttpClient } from './httpClient';

export type Media = object;

export function createMediaClient(_httpClient: HttpClient): Media {
  return {};
}
