import { useEffect } from 'react';
import { startUploadQueue } from '../stores/uploadStore';
import { useDatabase } from './useDatabase';
import { useServices } from './useServices';

/** Sends timing uploads while mounted. Mount it once, after `useBackgroundSync`. */
export function useUploadQueue(): void {
  const database = useDatabase();
  const { media } = useServices();
  useEffect(() => startUploadQueue(database, media), [database, media]);
}
