import type { AssistAnswer, AssistContext } from '@crossweight/core/assist/context';
import type { AssistRequest } from '@crossweight/core/records/assistRequest';
import type { Setup } from '@crossweight/core/records/setup';
import { create } from 'zustand';
import { finishRequest, savePendingRequest } from '../db/assist/assistRequests';
import type { Database } from '../db/database';
import type { Assistant } from '../services/assistant';
import { ApiError, NetworkError } from '../services/httpClient';

const useInFlightRequestIds = create<string[]>(() => []);

/** A pending request that this app is not waiting for was interrupted, so it counts as failed. */
export function useRequestStatus(request: AssistRequest | undefined): AssistRequest['status'] | undefined {
  const isInFlight = useInFlightRequestIds((ids) => request !== undefined && ids.includes(request.id));
  return request?.status === 'pending' && !isInFlight ? 'failed' : request?.status;
}

/** Turns a timeout, a refusal or a missing network into `null`. */
export function ignoreUnavailable(error: unknown): null {
  if (error instanceof NetworkError || error instanceof ApiError) return null;
  throw error;
}

/** Stores the request, sends it and stores the outcome. Resolves to `null` if the assistant was unavailable. */
export async function sendAssistRequest(
  database: Database,
  assistant: Assistant,
  setup: Setup,
  context: AssistContext,
): Promise<AssistAnswer | null> {
  const requestId = await database.runTransaction(async (transaction) => {
    const id = transaction.generateId();
    // The id stays listed after the answer: a live query may still hold the pending version of the record.
    useInFlightRequestIds.setState((ids) => [...ids, id], true);
    await savePendingRequest(transaction, id, setup, context);
    return id;
  });
  try {
    const answer = await assistant.requestAdvice(context).catch(ignoreUnavailable);
    await database.runTransaction((transaction) => finishRequest(transaction, requestId, answer));
    return answer;
  } catch (error) {
    useInFlightRequestIds.setState((ids) => ids.filter((id) => id !== requestId), true);
    throw error;
  }
}
