import { hash, randomBytes } from 'node:crypto';

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in base64url. Suitable for random secrets, not for passwords. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
