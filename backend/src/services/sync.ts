import type { Pool } from 'pg';
import type { Clock } from '../clock';
import { pullChangesAsJson, type PullInput } from './sync/pull';
import { pushChanges, type PushInput } from './sync/push';
import { dismissReplacedVersions, listReplacedVersions } from './sync/replacedVersions';

export type SyncService = ReturnType<typeof createSyncService>;

export function createSyncService({ pool, clock }: { pool: Pool; clock: Clock }) {
  return {
    pushChanges: (userId: string, input: PushInput) => pushChanges(pool, clock, userId, input),
    pullChangesAsJson: (userId: string, input: PullInput) => pullChangesAsJson(pool, clock, userId, input),
    listReplacedVersions: (userId: string) => listReplacedVersions(pool, userId),
    dismissReplacedVersions: (userId: string, versionIds: string[]) =>
      dismissReplacedVersions(pool, userId, versionIds),
  };
}
