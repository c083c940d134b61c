import type { Change } from '@crossweight/core/sync/change';
import type { FeedPosition } from '@crossweight/core/sync/protocol';
import { acknowledgeChanges, listPushableEntries, loadChanges } from '../db/sync/queue';
import { buildPositionPatch, commitResponse, type SyncRun } from './syncRun';

const ENTRIES_PER_READ = 400;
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

async function pushBatch(run: SyncRun, changes: Change[]): Promise<FeedPosition | undefined> {
  const request = {
    deviceId: run.state.deviceId,
    epoch: run.state.epoch ?? undefined,
    since: run.state.cursor,
    changes,
  };
  const { rejected, epoch, position } = await run.sharedDatabase.pushChanges(request);
  const statePatch = position ? buildPositionPatch(run, position, true) : { epoch };
  await commitResponse(run, statePatch, (transaction) => acknowledgeChanges(transaction, changes, rejected));
  return position;
}

/** Returns the device's position if the server reports that there is nothing to pull. */
export async function pushQueue(run: SyncRun): Promise<FeedPosition | undefined> {
  const entries = await listPushableEntries(run.database);
  let position: FeedPosition | undefined;
  let completedCount = 0;

  async function readChanges(start: number): Promise<Change[]> {
    const entrySlice = entries.slice(start, start + ENTRIES_PER_READ);
    if (entrySlice.length === 0) return [];
    return run.database.runTransaction((transaction) => loadChanges(transaction, entrySlice));
  }

  async function sendChanges(changes: Change[]): Promise<void> {
    for (const batch of splitIntoBatches(changes)) {
      if (completedCount > 0) run.onProgress?.({ direction: 'push', completedCount, totalCount: entries.length });
      position = await pushBatch(run, batch);
      completedCount += batch.length;
    }
  }

  let changes = await readChanges(0);
  for (let start = 0; start < entries.length; start += ENTRIES_PER_READ) {
    // The next changes are read while the server works on these.
    [, changes] = await Promise.all([sendChanges(changes), readChanges(start + ENTRIES_PER_READ)]);
  }
  return position;
}
