import type { Notebook } from '@crossweight/core/export/notebook';
import { RECORD_TYPES, type RecordType } from '@crossweight/core/records/recordTypes';
import type { Reader } from '../database';
import { listRecords } from '../records';

const SORT_ORDERS: Partial<Record<RecordType, string>> = { weekend: 'start_date, id', session: '"order", id' };

/** Pass a transaction, so that a sync cannot change the notebook between two tables. */
export async function loadNotebook(reader: Reader): Promise<Notebook> {
  const entries = await Promise.all(
    RECORD_TYPES.map(async (type) => [type, await listRecords(reader, type, { orderBy: SORT_ORDERS[type] ?? 'id' })]),
  );
  return Object.fromEntries(entries);
}
