/** Background work that runs while a user is signed in and navigation is ready. */
export function SignedInTasks() {
  return null;
}
