import { applyPatch } from '@crossweight/core/setups/patch';
import type { ReplacedVersion } from '@crossweight/core/sync/protocol';
import { getSheetValues, SHEET_FIELDS } from '@crossweight/core/sync/recordSheet';
import type { RecordToSave, Transaction } from '../database';
import { getRecord } from '../records';
import { dismissReplacedVersions } from './replacedVersions';

/** Saves the whole version as a new edit. */
export async function restoreVersion(
  transaction: Transaction,
  { type, id, data, versionId }: ReplacedVersion,
): Promise<void> {
  await transaction.saveRecords([{ type, id, data } as RecordToSave]);
  await dismissReplacedVersions(transaction, [versionId]);
}

export function restoreField(
  transaction: Transaction,
  { type, id, data }: ReplacedVersion,
  field: string,
): Promise<void> {
  return transaction.patchRecord(type, id, { [field]: data[field] });
}

/** Restores one setup value or reading, and leaves the others as they are now. */
export async function restoreSheetValue(
  transaction: Transaction,
  { type, id, data }: ReplacedVersion,
  fieldKey: string,
): Promise<void> {
  const sheetField = SHEET_FIELDS[type];
  const current = await getRecord(transaction, type, id);
  if (!sheetField || !current) return;
  const patch = { [fieldKey]: getSheetValues(type, data)[fieldKey] ?? null };
  await transaction.patchRecord(type, id, { [sheetField]: applyPatch(getSheetValues(type, current), patch) });
}
