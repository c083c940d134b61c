import type { ShareSnapshot } from '@crossweight/core/records/share';
import type { ShareRequest } from '@crossweight/core/shares/snapshot';
import { ApiError, type HttpClient, NetworkError } from './httpClient';

export interface Shares {
  /** The setup must already be synced. */
  createShare(request: ShareRequest): Promise<{ code: string }>;
  /** Rejects with status 404 for a revoked or unknown code, and 429 after too many of those. */
  fetchSnapshot(code: string): Promise<ShareSnapshot>;
  revokeShare(code: string): Promise<void>;
}

export function createSharesClient({ sendRequest }: HttpClient): Shares {
  return {
    createShare: (body) => sendRequest({ method: 'POST', path: '/shares', body }),
    fetchSnapshot: (code) => sendRequest({ method: 'GET', path: `/shares/${encodeURIComponent(code)}` }),
    revokeShare: (code) => sendRequest({ method: 'POST', path: `/shares/${encodeURIComponent(code)}/revoke` }),
  };
}

export type ShareFailure = 'offline' | 'notFound' | 'rateLimited' | 'error';

const FAILURES_BY_STATUS: Record<number, ShareFailure> = { 404: 'notFound', 429: 'rateLimited' };

export function classifyShareFailure(error: unknown): ShareFailure {
  if (error instanceof ApiError) return FAILURES_BY_STATUS[error.status] ?? 'error';
  return error instanceof NetworkError ? 'offline' : 'error';
}
