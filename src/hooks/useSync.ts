import { useSyncStore, type SyncControls } from '../stores/syncStore';

export function useSync(): SyncControls {
  return useSyncStore((state) => state.controls);
}
