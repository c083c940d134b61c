import { useEffect } from 'react';
import { AppState } from 'react-native';
import { subscribeToConnectivity } from '../device/connectivity';
import { startSync } from '../stores/syncStore';
import { useDatabase } from './useDatabase';
import { useServices } from './useServices';
import { useSync } from './useSync';

/** Keeps the notebook in sync while mounted. Mount it once, while a user is signed in. */
export function useBackgroundSync(): void {
  const database = useDatabase();
  const { sharedDatabase, serverUrl } = useServices();
  const { refresh } = useSync();

  useEffect(() => startSync(database, sharedDatabase), [database, sharedDatabase]);

  useEffect(() => subscribeToConnectivity(serverUrl, refresh), [serverUrl, refresh]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refresh();
    });
    return () => subscription.remove();
  }, [refresh]);
}
