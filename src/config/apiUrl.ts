import { parseApiUrl } from './parseApiUrl';

export function getApiUrl(): string {
  return parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
}
