import type { Reader, Transaction } from './database';

/** Returns `null` if there is no draft under `key`. */
export async function loadDraft<Value = unknown>(reader: Reader, key: string): Promise<Value | null> {
  const [row] = await reader.queryRows<{ value: string }>('SELECT value FROM drafts WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export function saveDraft(transaction: Transaction, key: string, value: unknown): Promise<void> {
  return transaction.execute('drafts', 'INSERT OR REPLACE INTO drafts (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

export function deleteDraft(transaction: Transaction, key: string): Promise<void> {
  return transaction.execute('drafts', 'DELETE FROM drafts WHERE key = ?', [key]);
}

/** Deletes the drafts whose key contains one of `recordIds`. No screen can open them once those records are deleted. */
export async function deleteRecordDrafts(transaction: Transaction, recordIds: readonly string[]): Promise<void> {
  if (recordIds.length === 0) return;
  await transaction.execute(
    'drafts',
    'DELETE FROM drafts WHERE EXISTS (SELECT 1 FROM json_each(?) AS id WHERE instr(drafts.key, id.value))',
    [JSON.stringify(recordIds)],
  );
}

export async function listDraftKeys(reader: Reader): Promise<string[]> {
  const rows = await reader.queryRows<{ key: string }>('SELECT key FROM drafts');
  return rows.map((row) => row.key);
}
