import { parseApiUrl } from './parseApiUrl';

export function getApiUrl(): string {
  return parseApiUrl(window.location.origin);
}
