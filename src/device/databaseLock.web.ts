const LOCK_NAME = 'crossweight-database';
/** A reloading page briefly waits for its own predecessor, which is not worth reporting. */
const BLOCKED_DELAY_MS = 500;

/** Only one tab can open the database. Resolves once this tab holds the lock, which it keeps until it closes. */
export function acquireDatabaseLock(onBlocked: () => void): Promise<void> {
  const timer = setTimeout(onBlocked, BLOCKED_DELAY_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, () => {
        clearTimeout(timer);
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
}
