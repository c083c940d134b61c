import { formatRecordKey, getApplyOrder, type RecordKey } from '@crossweight/core/sync/change';
import { listDescendantKeys } from '@crossweight/core/sync/descendants';
import type { PushResult } from '@crossweight/core/sync/protocol';
import { listParentKeys } from '@crossweight/core/sync/relations';
import type { Pool } from 'pg';
import type { Clock } from '../../clock';
import type { Queryable } from '../../db/pool';
import { runTransaction } from '../../db/transaction';
import { validateChange, type ValidChange } from './changeValidation';
import { createChildQueries } from './childQueries';
import { ConflictResolver, isConcurrent } from './conflictResolver';
import { assertCurrentEpoch, lockFeedHead } from './feedHead';
import { deleteRecordRows, listRecordData, writeRecordRows } from './recordRows';
import { appendToFeed, listRecordVersions, type RecordVersion } from './recordVersions';
import { keepReplacedVersions } from './replacedVersions';

export interface PushInput {
  deviceId: string;
  epoch?: string | null;
  since?: number;
  changes: unknown[];
}

interface PushContext {
  client: Queryable;
  userId: string;
  deviceId: string;
}

/** Loads `data` only for the versions that may have to be kept as replaced versions. */
async function loadVersions(
  { client, userId }: PushContext,
  keys: readonly RecordKey[],
  isDataNeeded: (version: RecordVersion) => boolean,
): Promise<RecordVersion[]> {
  const uniqueKeys = new Map(keys.map((key) => [formatRecordKey(key), key]));
  const versions = await listRecordVersions(client, userId, [...uniqueKeys.values()]);
  const records = await listRecordData(client, userId, versions.filter(isDataNeeded));
  const dataByKey = new Map(records.map((record) => [formatRecordKey(record), record.data]));
  return versions.map((version) => ({ ...version, data: dataByKey.get(formatRecordKey(version)) }));
}

async function resolveChanges(context: PushContext, changes: readonly ValidChange[]): Promise<ConflictResolver> {
  const basesByKey = new Map<string, Set<number | null>>();
  for (const change of changes) {
    const key = formatRecordKey(change);
    basesByKey.set(key, (basesByKey.get(key) ?? new Set()).add(change.baseEditedAt));
  }
  const parentKeys = changes.flatMap(({ type, data }) => (data ? listParentKeys({ type, data }) : []));
  const storedVersions = await loadVersions(context, [...changes, ...parentKeys], (version) =>
    [...(basesByKey.get(formatRecordKey(version)) ?? [])].some((base) => isConcurrent(version, context.deviceId, base)),
  );

  const resolver = new ConflictResolver(context.deviceId, storedVersions);
  for (const change of changes) resolver.resolveChange(change);
  return resolver;
}

async function applyDeletes(context: PushContext, resolver: ConflictResolver): Promise<void> {
  const { client, userId, deviceId } = context;
  const descendantKeys = await listDescendantKeys(resolver.acceptedDeletes, createChildQueries(client, userId));
  // A device knowingly deletes what it wrote itself before the delete.
  const deleteTime = Math.min(...resolver.acceptedDeletes.map((change) => change.editedAt));
  const isKept = (version: RecordVersion) =>
    isConcurrent(version, deviceId, null) || (version.deviceId === deviceId && version.editedAt > deleteTime);
  resolver.cascadeDeletes(descendantKeys, await loadVersions(context, descendantKeys, isKept));
  await deleteRecordRows(client, userId, [...resolver.acceptedDeletes, ...descendantKeys]);
}

function compareChanges(left: ValidChange, right: ValidChange): number {
  return (
    getApplyOrder(left.type, !left.data) - getApplyOrder(right.type, !right.data) || left.editedAt - right.editedAt
  );
}

export function pushChanges(
  pool: Pool,
  clock: Clock,
  userId: string,
  { deviceId, epoch, since, changes }: PushInput,
): Promise<PushResult> {
  const validationResults = changes.map((change) => validateChange(userId, change));
  const validationRejections = validationResults.filter((result) => 'code' in result);
  const validChanges = validationResults.filter((result) => 'fingerprint' in result).sort(compareChanges);

  return runTransaction(pool, async (client) => {
    const head = await lockFeedHead(client, userId);
    assertCurrentEpoch(head, epoch);

    const context = { client, userId, deviceId };
    const resolver = await resolveChanges(context, validChanges);
    await writeRecordRows(client, userId, [...resolver.savedRecords.values()]);
    await applyDeletes(context, resolver);
    const cursor = await appendToFeed(client, userId, head, [...resolver.feedVersions.values()]);
    await keepReplacedVersions(client, userId, resolver.losingVersions);

    const isDeviceCurrent = since === head.lastTimestamp && !resolver.hasCorrections;
    const position = {
      cursor,
      epoch: head.epoch,
      serverTime: clock.getTime(),
      replacedRevision: head.replacedRevision,
    };
    return {
      rejected: [...validationRejections, ...resolver.rejections],
      epoch: head.epoch,
      position: isDeviceCurrent ? position : undefined,
    };
  });
}
