import { signInResultSchema } from '@crossweight/core/accounts/schemas';
import type { z } from 'zod';
import { deleteSecret, readSecret, writeSecret } from './secureStorage';

const STORAGE_KEY = 'crossweight.signIn';
const REJECTED_USER_KEY = 'crossweight.rejectedUserId';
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

export async function saveSignIn({ token, user }: StoredSignIn): Promise<void> {
  await deleteSecret(REJECTED_USER_KEY);
  await writeSecret(STORAGE_KEY, JSON.stringify({ token, user }));
}

export function markSignInRejected(userId: string): Promise<void> {
  return writeSecret(REJECTED_USER_KEY, userId);
}

/** Whether the server, and not the user, ended the last sign-in of `userId`. */
export async function wasSignInRejected(userId: string): Promise<boolean> {
  return (await readSecret(REJECTED_USER_KEY)) === userId;
}

export function deleteSignIn(): Promise<void> {
  return deleteSecret(STORAGE_KEY);
}
