import { getApplyOrder, type KeyedRecord, MAX_CHANGES_PER_PUSH } from '@crossweight/core/sync/change';
import type { PushResult } from '@crossweight/core/sync/protocol';
import { createHttpClient } from '../../src/services/httpClient';

/** Stores `records` in an account through the API, as another device would. */
export async function pushRecords(serverUrl: string, token: string, records: readonly KeyedRecord[]): Promise<void> {
  const httpClient = createHttpClient(serverUrl, { getToken: () => token });
  const editedAt = Date.now();
  const changes = records
    .map((record) => ({ ...record, editedAt }))
    .sort((first, second) => getApplyOrder(first.type, false) - getApplyOrder(second.type, false));

  for (let offset = 0; offset < changes.length; offset += MAX_CHANGES_PER_PUSH) {
    const body = { deviceId: 'seed', changes: changes.slice(offset, offset + MAX_CHANGES_PER_PUSH) };
    const { rejected } = await httpClient.sendRequest<PushResult>({ method: 'POST', path: '/sync/push', body });
    if (rejected.length > 0) throw new Error(`The server rejected a seeded record: ${JSON.stringify(rejected[0])}`);
  }
}
