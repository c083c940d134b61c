import type { RecordType } from '@crossweight/core/records/recordTypes';
import type { KeyedRecord, RecordFields } from '@crossweight/core/sync/change';
import type { ReplacedVersion } from '@crossweight/core/sync/protocol';
import { RECORD_TABLE_NAMES } from '@crossweight/core/sync/recordTables';
import { isDeleteFinal, listParentKeys } from '@crossweight/core/sync/relations';
import type { Reader } from '../database';
import { getRecord, loadRecordData } from '../records';
import { loadRecordContext, resolveReferenceNames, type RecordContext } from './recordContext';
import { findReplacedVersion } from './replacedVersions';

export const REVIEW_TABLES = [...Object.values(RECORD_TABLE_NAMES), 'replaced_versions'] as const;

export interface DisplayedRecord {
  type: RecordType;
  /** References are names, not ids. */
  data: RecordFields;
  context: RecordContext;
}

export interface VersionReview {
  version: ReplacedVersion;
  replaced: DisplayedRecord;
  /** `null` if the record is deleted. */
  current: DisplayedRecord | null;
  isRestorable: boolean;
}

async function prepareForDisplay(reader: Reader, record: KeyedRecord): Promise<DisplayedRecord> {
  const [data, context] = await Promise.all([
    resolveReferenceNames(reader, record.data),
    loadRecordContext(reader, record),
  ]);
  return { type: record.type, data, context };
}

export async function loadDisplayedRecord(
  reader: Reader,
  type: RecordType,
  id: string,
): Promise<DisplayedRecord | null> {
  const data = await getRecord(reader, type, id);
  return data && prepareForDisplay(reader, { type, id, data });
}

async function hasLiveParents(reader: Reader, record: KeyedRecord): Promise<boolean> {
  const parentKeys = listParentKeys(record);
  return (await loadRecordData(reader, parentKeys)).size === parentKeys.length;
}

export async function loadVersionReview(reader: Reader, versionId: string): Promise<VersionReview | null> {
  const version = await findReplacedVersion(reader, versionId);
  if (!version) return null;
  const [replaced, current] = await Promise.all([
    prepareForDisplay(reader, version),
    loadDisplayedRecord(reader, version.type, version.id),
  ]);
  const isRestorable = current !== null || (!isDeleteFinal(version.type) && (await hasLiveParents(reader, version)));
  return { version, replaced, current, isRestorable };
}
