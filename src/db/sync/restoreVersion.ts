import type { Setup } from '@crossweight/core/records/setup';
import type { SetupPatch } from '@crossweight/core/setups/patch';
import type { ReplacedVersion } from '@crossweight/core/sync/protocol';
import { getSheetValues } from '@crossweight/core/sync/recordSheet';
import type { RecordToSave, Transaction } from '../database';
import { getRecord } from '../records';
import { saveReadings } from '../sessions/runReportWrites';
import { saveSessionSetup } from '../sessions/sessionSetupWrites';
import { updateSetup } from '../setups/baseSetups';
import { dismissReplacedVersions } from './replacedVersions';

/** Restores setup values or readings as the sheet would save them, so they carry on into sessions that have not run. */
export function restoreSheetValues(
  transaction: Transaction,
  { type, id, data }: ReplacedVersion,
  fieldKeys: string[],
): Promise<void> {
  const values = getSheetValues(type, data);
  const patch: SetupPatch = Object.fromEntries(fieldKeys.map((fieldKey) => [fieldKey, values[fieldKey] ?? null]));
  if (type === 'session') return saveReadings(transaction, id, patch);
  const { sessionId } = data as Partial<Setup>;
  return sessionId ? saveSessionSetup(transaction, sessionId, patch) : updateSetup(transaction, id, patch);
}

export function restoreField(
  transaction: Transaction,
  { type, id, data }: ReplacedVersion,
  field: string,
): Promise<void> {
  return transaction.patchRecord(type, id, { [field]: data[field] });
}

/** Saves the whole version as a new edit. */
export async function restoreVersion(transaction: Transaction, version: ReplacedVersion): Promise<void> {
  const { type, id, data, versionId } = version;
  const values = getSheetValues(type, data);
  const currentValues = getSheetValues(type, (await getRecord(transaction, type, id)) ?? data);
  const changedKeys = Object.keys({ ...currentValues, ...values }).filter((key) => values[key] !== currentValues[key]);
  if (changedKeys.length > 0) await restoreSheetValues(transaction, version, changedKeys);
  await transaction.saveRecords([{ type, id, data } as RecordToSave]);
  await dismissReplacedVersions(transaction, [versionId]);
}
