import type { AssistAnswer, AssistContext, AssistQuota } from '@crossweight/core/assist/context';
import type { HttpClient } from './httpClient';

const ADVICE_TIMEOUT_MS = 30_000;

export interface Assistant {
  /** Rejects with `NetworkError` when offline or timed out, and with `ApiError` when refused. */
  requestAdvice(context: AssistContext): Promise<AssistAnswer>;
  getQuota(): Promise<AssistQuota>;
}

export function createAssistantClient({ sendRequest }: HttpClient): Assistant {
  return {
    requestAdvice: (context) =>
      sendRequest({ method: 'POST', path: '/assist', body: context, timeoutMs: ADVICE_TIMEOUT_MS }),
    getQuota: () => sendRequest({ method: 'GET', path: '/assist/quota' }),
  };
}
