const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Returns the origin of `address`. Throws unless it is https or loopback, so a token never travels unencrypted. */
export function parseApiUrl(address: string | undefined): string {
  if (!address) throw new Error('EXPO_PUBLIC_API_URL is not set.');
  const url = new URL(address);
  const isLoopbackHttp = url.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
  if (url.protocol !== 'https:' && !isLoopbackHttp) {
    throw new Error(`The server address must use https unless it is loopback; received ${address}.`);
  }
  return url.origin;
}
