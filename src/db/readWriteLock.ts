type Operation<Result> = () => Promise<Result>;

export interface ReadWriteLock {
  runShared<Result>(operation: Operation<Result>): Promise<Result>;
  runExclusive<Result>(operation: Operation<Result>): Promise<Result>;
}

async function waitUntilSettled(...promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
}

/** A first-in, first-out lock. It is not reentrant. */
export function createReadWriteLock(): ReadWriteLock {
  let exclusiveOperationsSettled = Promise.resolve();
  let allOperationsSettled = Promise.resolve();

  return {
    runShared(operation) {
      const result = exclusiveOperationsSettled.then(operation);
      allOperationsSettled = waitUntilSettled(allOperationsSettled, result);
      return result;
    },
    runExclusive(operation) {
      const result = allOperationsSettled.then(operation);
      allOperationsSettled = waitUntilSettled(result);
      exclusiveOperationsSettled = allOperationsSettled;
      return result;
    },
  };
}
