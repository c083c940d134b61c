import {
  deriveAdjustmentId,
  deriveFeedbackId,
  deriveFrozenSetupId,
  deriveLapSetId,
  deriveReplacementId,
  deriveSessionSetupId,
} from '../records/derivedIds';
import type { KeyedRecord, RecordFields, RecordKey } from '../sync/change';
import { isDeleteFinal, isServerAuthored, listParentKeys } from '../sync/relations';

export type GetRecordState = (key: RecordKey) => 'live' | 'deleted' | undefined;

export interface ImportPlan {
  /** The records that the notebook lacks, under the ids that they get. */
  newRecords: KeyedRecord[];
  /** From each unusable id to the id that replaces it. */
  replacementIds: Map<string, string>;
}

/** The id of a record that exists once per parent; `null` for any other record. */
function findDerivedId({ type, data: { sessionId, weekendId, fieldKey } }: KeyedRecord): string | null {
  if (type === 'feedback') return deriveFeedbackId(String(sessionId));
  if (type === 'lapSet') return deriveLapSetId(String(sessionId));
  if (type === 'adjustment') return deriveAdjustmentId(String(sessionId), String(fieldKey));
  if (type === 'setup' && sessionId) return deriveSessionSetupId(String(sessionId));
  if (type === 'setup' && weekendId) return deriveFrozenSetupId(String(weekendId));
  return null;
}

/** References also occur in nested lists, such as a part's past installs. */
function replaceReferences(data: RecordFields, replacementIds: Map<string, string>): RecordFields {
  if (replacementIds.size === 0) return data;
  return JSON.parse(JSON.stringify(data, (_key, value) => replacementIds.get(value) ?? value));
}

function assignId(record: KeyedRecord, replacementIds: Map<string, string>, getRecordState: GetRecordState): void {
  const { type } = record;
  const unusableIds: string[] = [];
  const newParentIds = listParentKeys(record).flatMap((parent) => replacementIds.get(parent.id) ?? []);
  let id = record.id;
  if (newParentIds.length > 0) {
    const data = replaceReferences(record.data, replacementIds);
    unusableIds.push(id);
    id = findDerivedId({ type, id, data }) ?? deriveReplacementId(id, newParentIds);
  }
  // An earlier import's replacement may have been deleted as well.
  while (isDeleteFinal(type) && getRecordState({ type, id }) === 'deleted') {
    unusableIds.push(id);
    id = deriveReplacementId(id, newParentIds);
  }
  for (const unusableId of unusableIds) replacementIds.set(unusableId, id);
}

/**
 * An import only adds: a live record is never overwritten. A record whose delete is final returns under a new id, with
 * its descendants. New ids are derived, so a second import, on any device, finds them and adds nothing.
 * `records` must be sorted parents first.
 */
export function planImport(records: readonly KeyedRecord[], getRecordState: GetRecordState): ImportPlan {
  const importableRecords = records.filter(({ type }) => type !== 'user' && !isServerAuthored(type));
  const replacementIds = new Map<string, string>();
  for (const record of importableRecords) {
    if (getRecordState(record) !== 'live') assignId(record, replacementIds, getRecordState);
  }
  const newRecords = importableRecords
    .map((record) => ({ ...record, id: replacementIds.get(record.id) ?? record.id }))
    .filter((record) => getRecordState(record) !== 'live')
    .map((record) => ({ ...record, data: replaceReferences(record.data, replacementIds) }));
  return { newRecords, replacementIds };
}
