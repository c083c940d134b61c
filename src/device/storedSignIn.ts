import { signInResultSchema } from '@crossweight/core/accounts/schemas';
import type { z } from 'zod';
import { deleteSecret, readSecret, writeSecret } from './secureStorage';

const STORAGE_KEY = 'crossweight.signIn';
const storedSignInSchema = signInResultSchema.pick({ token: true, user: true });
export type StoredSignIn = z.infer<typeof storedSignInSchema>;

/** An unreadable entry counts as absent: signing in again replaces it. */
export async function loadSignIn(): Promise<StoredSignIn | null> {
  try {
    const json = await readSecret(STORAGE_KEY);
    return json === null ? null : storedSignInSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function saveSignIn({ token, user }: StoredSignIn): Promise<void> {
  return writeSecret(STORAGE_KEY, JSON.stringify({ token, user }));
}

export function deleteSignIn(): Promise<void> {
  return deleteSecret(STORAGE_KEY);
}
