import type { ShareSnapshot } from '@crossweight/core/records/share';
import { useEffect, useState } from 'react';
import { ApiError } from '../services/httpClient';
import { classifyShareFailure, type ShareFailure } from '../services/shares';
import { savePendingShareCode } from '../stores/pendingShareStore';
import { useServices } from './useServices';

export type SnapshotRequest =
  | { status: 'loading'; snapshot?: undefined }
  | { status: 'ready'; snapshot: ShareSnapshot }
  | { status: 'failed'; snapshot?: undefined; failure: ShareFailure; retry: () => void };

/** Fetches a share. The snapshot is never stored, so a revoked share cannot be opened again. */
export function useSharedSnapshot(code: string): SnapshotRequest {
  const { shares } = useServices();
  const [result, setResult] = useState<{ code: string; request: SnapshotRequest } | null>(null);

  useEffect(() => {
    let isCurrent = true;

    function retry() {
      setResult(null);
      void fetchSnapshot();
    }

    async function fetchSnapshot() {
      let request: SnapshotRequest;
      try {
        request = { status: 'ready', snapshot: await shares.fetchSnapshot(code) };
      } catch (error) {
        // An expired token leads to Sign-in, which the link must survive.
        if (error instanceof ApiError && error.status === 401) void savePendingShareCode(code);
        request = { status: 'failed', failure: classifyShareFailure(error), retry };
      }
      if (isCurrent) setResult({ code, request });
    }

    void fetchSnapshot();
    return () => {
      isCurrent = false;
    };
  }, [code, shares]);

  return result?.code === code ? result.request : { status: 'loading' };
}
