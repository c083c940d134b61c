import { planImport, type GetRecordState } from '@crossweight/core/export/importPlan';
import { userSchema } from '@crossweight/core/records/user';
import { formatRecordKey, type KeyedRecord, type RecordKey } from '@crossweight/core/sync/change';
import { findUserRecord } from '../account/userRecord';
import type { Reader, RecordToSave, Transaction } from '../database';
import { reclaimTireSetUsage } from '../parts/reclaimTireSetUsage';
import { listRecords } from '../records';

// Bounds the size of one SQL parameter.
const RECORDS_PER_WRITE = 2_000;

async function loadRecordStates(reader: Reader): Promise<GetRecordState> {
  const rows = await reader.queryRows<RecordKey & { state: 'live' | 'deleted' }>(
    "SELECT type, id, iif(deleted, 'deleted', 'live') AS state FROM record_versions",
  );
  const statesByKey = new Map(rows.map((row) => [formatRecordKey(row), row.state]));
  return (key) => statesByKey.get(formatRecordKey(key));
}

/** Only an empty notebook takes the file's units. */
async function importUnitPreferences(transaction: Transaction, records: readonly KeyedRecord[]): Promise<void> {
  const exportedUser = records.find(({ type }) => type === 'user');
  const user = await findUserRecord(transaction);
  const [vehicle] = await listRecords(transaction, 'vehicle', { limit: 1 });
  if (!exportedUser || !user || vehicle) return;
  const { units, pressureUnit } = userSchema.parse(exportedUser.data);
  await transaction.patchRecord('user', user.id, { units, pressureUnit });
}

/** Adds those of an export's `records` that the notebook lacks, and returns them. */
export async function importRecords(transaction: Transaction, records: readonly KeyedRecord[]): Promise<KeyedRecord[]> {
  await importUnitPreferences(transaction, records);
  const { newRecords, replacementIds } = planImport(records, await loadRecordStates(transaction));
  for (let start = 0; start < newRecords.length; start += RECORDS_PER_WRITE) {
    await transaction.saveRecords(newRecords.slice(start, start + RECORDS_PER_WRITE) as RecordToSave[]);
  }
  for (const { id, data } of newRecords.filter(({ type }) => type === 'vehicle')) {
    const deletedIds = [...replacementIds.keys()].filter((deletedId) => replacementIds.get(deletedId) === id);
    if (deletedIds.length > 0) await reclaimTireSetUsage(transaction, { id, name: String(data.name) }, deletedIds);
  }
  return newRecords;
}
