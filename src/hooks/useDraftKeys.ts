import { listDraftKeys } from '../db/drafts';
import { useLiveQuery } from './useLiveQuery';

export function useDraftKeys(): string[] {
  return useLiveQuery(['drafts'], listDraftKeys).data ?? [];
}
