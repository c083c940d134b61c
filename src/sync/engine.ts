import { EPOCH_CHANGED_CODE, type FeedPosition } from '@crossweight/core/sync/protocol';
import { queueAllRecords } from '../db/sync/epochReset';
import { deleteReplacedVersions, listDismissedVersionIds, storeReplacedVersions } from '../db/sync/replacedVersions';
import { getSyncState } from '../db/syncState';
import { ApiError } from '../services/httpClient';
import { pullAllPages } from './pull';
import { pushQueue } from './push';
import { commitResponse, type SyncDependencies, type SyncRun } from './syncRun';

async function pushDismissals(run: SyncRun): Promise<void> {
  const versionIds = await listDismissedVersionIds(run.database);
  if (versionIds.length === 0) return;
  await run.sharedDatabase.dismissReplacedVersions(versionIds);
  await commitResponse(run, {}, (transaction) => deleteReplacedVersions(transaction, versionIds));
}

async function pullReplacedVersions(run: SyncRun, { epoch, replacedRevision }: FeedPosition): Promise<void> {
  if (replacedRevision === run.state.replacedRevision) return;
  const { versions } = await run.sharedDatabase.listReplacedVersions();
  await commitResponse(run, { replacedRevision }, (transaction) => storeReplacedVersions(transaction, epoch, versions));
}

async function exchangeChanges(run: SyncRun): Promise<void> {
  await pushDismissals(run);
  const position = (await pushQueue(run)) ?? (await pullAllPages(run));
  await pullReplacedVersions(run, position);
}

/** Pushes the queue, then pulls until nothing is left. Calls must not overlap; the scheduler ensures that. */
export async function runSync(dependencies: SyncDependencies): Promise<void> {
  const run: SyncRun = { ...dependencies, state: await getSyncState(dependencies.database) };
  try {
    await exchangeChanges(run);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === EPOCH_CHANGED_CODE)) throw error;
    await commitResponse(run, { cursor: 0, epoch: null, replacedRevision: 0 }, queueAllRecords);
    await exchangeChanges(run);
  }
}
