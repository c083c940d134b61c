import type { Change, KeyedRecord, RecordFields, RecordKey } from '@crossweight/core/sync/change';
import type { PullResult, Rejection, ReplacedVersion } from '@crossweight/core/sync/protocol';
import { createSampleRecords, type SampleRecords } from './sampleRecords';
import type { TestUser } from './users';

/** `editedAt` of the records that `pushSampleRecords` stores. */
export const SAMPLE_EDITED_AT = 1_000;

export function buildSave({ type, id, data }: KeyedRecord, editedAt: number, patch: RecordFields = {}): Change {
  return { type, id, editedAt, data: { ...data, ...patch } };
}

export function buildDelete({ type, id }: RecordKey, editedAt: number): Change {
  return { type, id, editedAt, deleted: true };
}

export async function pushChanges({ api }: TestUser, deviceId: string, changes: unknown[]): Promise<Rejection[]> {
  const response = await api.post('/sync/push').send({ deviceId, changes }).expect(200);
  return response.body.rejected;
}

export async function pullChanges({ api }: TestUser, since = 0): Promise<PullResult> {
  const response = await api.get('/sync/pull').query({ since }).expect(200);
  return response.body;
}

export async function fetchReplacedVersions({ api }: TestUser): Promise<ReplacedVersion[]> {
  const response = await api.get('/sync/replaced').expect(200);
  return response.body.versions;
}

/** Stores a record of every type, as the device `phone`. */
export async function pushSampleRecords(account: TestUser): Promise<SampleRecords> {
  const records = createSampleRecords(account.user.id);
  const changes = Object.values(records).map((record) => buildSave(record, SAMPLE_EDITED_AT));
  const rejections = await pushChanges(account, 'phone', changes);
  if (rejections.length > 0) throw new Error(`Sample records were rejected: ${JSON.stringify(rejections)}`);
  return records;
}
