/** A phone runs one instance of the app, which always has the database to itself. */
export async function acquireDatabaseLock(_onBlocked: () => void): Promise<void> {}
