import type {
  PullRequest,
  PullResult,
  PushRequest,
  PushResult,
  ReplacedVersion,
} from '@crossweight/core/sync/protocol';
import type { HttpClient } from './httpClient';

// Enough for a full batch or page on one bar of signal.
const TIMEOUT_MS = 60_000;

/** The server's copy of the notebook. Every method rejects with `ApiError` or `NetworkError`. */
export interface SharedDatabase {
  pushChanges(request: PushRequest): Promise<PushResult>;
  pullChanges(request: PullRequest): Promise<PullResult>;
  listReplacedVersions(): Promise<{ versions: ReplacedVersion[] }>;
  dismissReplacedVersions(versionIds: string[]): Promise<void>;
}

export function createSharedDatabaseClient({ sendRequest }: HttpClient): SharedDatabase {
  return {
    pushChanges: (body) => sendRequest({ method: 'POST', path: '/sync/push', body, timeoutMs: TIMEOUT_MS }),
    pullChanges({ since, epoch }) {
      const query = new URLSearchParams({ since: String(since), ...(epoch && { epoch }) });
      return sendRequest({ method: 'GET', path: `/sync/pull?${query}`, timeoutMs: TIMEOUT_MS });
    },
    listReplacedVersions: () => sendRequest({ method: 'GET', path: '/sync/replaced', timeoutMs: TIMEOUT_MS }),
    dismissReplacedVersions: (versionIds) =>
      sendRequest({ method: 'POST', path: '/sync/replaced/dismiss', body: { versionIds } }),
  };
}
