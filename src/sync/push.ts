import type { Change } from '@crossweight/core/sync/change';
import { acknowledgeChanges, listPushableEntries, loadChanges } from '../db/sync/queue';
import { commitResponse, type SyncRun } from './syncRun';

const ENTRIES_PER_READ = 1_000;
// Small enough to upload within the timeout on a weak signal.
const TARGET_BATCH_LENGTH = 400_000;

function splitIntoBatches(changes: readonly Change[]): Change[][] {
  const batches: Change[][] = [];
  let batchLength = 0;
  for (const change of changes) {
    const changeLength = JSON.stringify(change).length;
    const batch = batches.at(-1);
    if (batch && batchLength + changeLength <= TARGET_BATCH_LENGTH) {
      batch.push(change);
      batchLength += changeLength;
    } else {
      batches.push([change]);
      batchLength = changeLength;
    }
  }
  return batches;
}

async function pushBatch(run: SyncRun, changes: Change[]): Promise<void> {
  const { deviceId, epoch } = run.state;
  const result = await run.sharedDatabase.pushChanges({ deviceId, epoch: epoch ?? undefined, changes });
  await commitResponse(run, { epoch: result.epoch }, (transaction) =>
    acknowledgeChanges(transaction, changes, result.rejected),
  );
}

export async function pushQueue(run: SyncRun): Promise<void> {
  const entries = await listPushableEntries(run.database);
  let completedCount = 0;
  for (let start = 0; start < entries.length; start += ENTRIES_PER_READ) {
    const entrySlice = entries.slice(start, start + ENTRIES_PER_READ);
    const changes = await run.database.runTransaction((transaction) => loadChanges(transaction, entrySlice));
    for (const batch of splitIntoBatches(changes)) {
      if (completedCount > 0) run.onProgress?.({ direction: 'push', completedCount, totalCount: entries.length });
      await pushBatch(run, batch);
      completedCount += batch.length;
    }
  }
}
