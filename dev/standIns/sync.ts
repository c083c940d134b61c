import {
  formatRecordKey,
  isSaveChange,
  type Change,
  type KeyedRecord,
  type RecordFields,
  type RecordKey,
} from '@crossweight/core/sync/change';
import { NetworkError } from '../../src/services/httpClient';
import type { SharedDatabase } from '../../src/services/sharedDatabase';

const EPOCH = 'stand-in';

export interface SyncStandIn extends SharedDatabase {
  /** Puts a server-authored record, such as a share, into the feed. */
  saveServerRecord(record: KeyedRecord): void;
  findRecordData(key: RecordKey): RecordFields | null;
  clearFeed(): void;
}

/** Keeps the latest write per record in memory. It serves one device, so no version is ever replaced. */
export function createSyncStandIn(isFailing: () => boolean): SyncStandIn {
  const feed = new Map<string, { change: Change; timestamp: number }>();
  let lastTimestamp = 0;

  function assertReachable(): void {
    if (isFailing()) throw new NetworkError('The sync stand-in is set to fail');
  }

  function publishChange(change: Change): void {
    const stored = feed.get(formatRecordKey(change))?.change;
    const winner = stored && stored.editedAt >= change.editedAt ? stored : change;
    // The clock keeps timestamps above a cursor that the device stored before a reload.
    lastTimestamp = Math.max(Date.now(), lastTimestamp + 1);
    feed.set(formatRecordKey(change), { change: winner, timestamp: lastTimestamp });
  }

  return {
    saveServerRecord: (record) => publishChange({ ...record, editedAt: lastTimestamp + 1 }),
    findRecordData(key) {
      const change = feed.get(formatRecordKey(key))?.change;
      return change && isSaveChange(change) ? change.data : null;
    },
    clearFeed: () => feed.clear(),
    async pushChanges({ changes }) {
      assertReachable();
      changes.forEach(publishChange);
      return { rejected: [], epoch: EPOCH };
    },
    async pullChanges({ since }) {
      assertReachable();
      return {
        changes: [...feed.values()].filter((entry) => entry.timestamp > since).map((entry) => entry.change),
        cursor: Math.max(since, lastTimestamp),
        hasMore: false,
        remainingCount: 0,
        epoch: EPOCH,
        serverTime: Date.now(),
        replacedRevision: 0,
      };
    },
    async listReplacedVersions() {
      assertReachable();
      return { versions: [] };
    },
    async dismissReplacedVersions() {
      assertReachable();
    },
  };
}
