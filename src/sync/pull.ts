import type { PullResult } from '@crossweight/core/sync/protocol';
import { applyPulledChanges } from '../db/sync/pulledChanges';
import { commitResponse, type SyncRun } from './syncRun';

async function pullPage(run: SyncRun): Promise<PullResult> {
  const page = await run.sharedDatabase.pullChanges({ since: run.state.cursor, epoch: run.state.epoch ?? undefined });
  const deviceTime = run.getCurrentTime();
  const statePatch = {
    cursor: page.cursor,
    epoch: page.epoch,
    clockOffsetMs: page.serverTime - deviceTime,
    lastSyncedAt: page.hasMore ? run.state.lastSyncedAt : deviceTime,
  };
  await commitResponse(run, statePatch, (transaction) => applyPulledChanges(transaction, page.changes));
  return page;
}

/** Returns the last page. */
export async function pullAllPages(run: SyncRun): Promise<PullResult> {
  let completedCount = 0;
  let page = await pullPage(run);
  while (page.hasMore) {
    completedCount += page.changes.length;
    run.onProgress?.({ direction: 'pull', completedCount, totalCount: completedCount + page.remainingCount });
    page = await pullPage(run);
  }
  return page;
}
