import { useBackgroundSync } from '../../hooks/useBackgroundSync';

/** Background work that runs while a user is signed in and navigation is ready. */
export function SignedInTasks() {
  useBackgroundSync();
  return null;
}
