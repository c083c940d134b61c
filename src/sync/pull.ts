import type { PullResult } from '@crossweight/core/sync/protocol';
import { applyPulledChanges } from '../db/sync/pulledChanges';
import type { SyncState } from '../db/syncState';
import { buildPositionPatch, commitResponse, type SyncRun } from './syncRun';

interface FetchedPage extends PullResult {
  statePatch: Partial<SyncState>;
}

async function fetchPage(run: SyncRun, { cursor, epoch }: Pick<SyncState, 'cursor' | 'epoch'>): Promise<FetchedPage> {
  const page = await run.sharedDatabase.pullChanges({ since: cursor, epoch: epoch ?? undefined });
  return { ...page, statePatch: buildPositionPatch(run, page, !page.hasMore) };
}

function storePage(run: SyncRun, { statePatch, changes }: FetchedPage): Promise<void> {
  return commitResponse(run, statePatch, (transaction) => applyPulledChanges(transaction, changes));
}

/** Fetches each page while the one before it is stored. Returns the last page. */
export async function pullAllPages(run: SyncRun): Promise<PullResult> {
  let completedCount = 0;
  let page = await fetchPage(run, run.state);
  while (page.hasMore) {
    completedCount += page.changes.length;
    run.onProgress?.({ direction: 'pull', completedCount, totalCount: completedCount + page.remainingCount });
    [page] = await Promise.all([fetchPage(run, page), storePage(run, page)]);
  }
  await storePage(run, page);
  return page;
}
