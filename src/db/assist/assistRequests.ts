import type { Advice, AssistContext } from '@crossweight/core/assist/context';
import type { AssistRequest } from '@crossweight/core/records/assistRequest';
import type { Session } from '@crossweight/core/records/session';
import type { Setup } from '@crossweight/core/records/setup';
import type { Reader, Transaction } from '../database';
import { getRecord, listRecords, listRecordsByIds } from '../records';

export const ASSIST_HISTORY_TABLES = ['assist_requests', 'sessions'] as const;

export interface AssistHistoryEntry {
  request: AssistRequest;
  /** `null` for a request about a base setup. */
  session: Session | null;
}

/** Newest first. */
export async function listAssistHistory(
  reader: Reader,
  vehicleId: string,
  limit: number,
): Promise<AssistHistoryEntry[]> {
  const requests = await listRecords(reader, 'assistRequest', {
    where: '(SELECT vehicle_id FROM setups WHERE setups.id = assist_requests.setup_id) = ?',
    parameters: [vehicleId],
    orderBy: 'created_at DESC',
    limit,
  });
  const sessions = await listRecordsByIds(
    reader,
    'session',
    requests.flatMap(({ sessionId }) => sessionId ?? []),
  );
  return requests.map((request) => ({ request, session: sessions.find(({ id }) => id === request.sessionId) ?? null }));
}

export function savePendingRequest(
  transaction: Transaction,
  requestId: string,
  setup: Setup,
  context: AssistContext,
): Promise<void> {
  return transaction.saveRecord('assistRequest', requestId, {
    sessionId: setup.sessionId,
    setupId: setup.id,
    prompt: context,
    status: 'pending',
    createdAt: new Date().toISOString(),
  });
}

/** Stores `advice`, or the failure if it is `null`. Does nothing if the request was deleted in the meantime. */
export async function finishRequest(transaction: Transaction, requestId: string, advice: Advice | null): Promise<void> {
  if (!(await getRecord(transaction, 'assistRequest', requestId))) return;
  await transaction.patchRecord('assistRequest', requestId, {
    status: advice ? 'done' : 'failed',
    suggestions: advice?.suggestions ?? [],
    followUp: advice?.followUp ?? null,
  });
}
