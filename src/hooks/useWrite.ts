import { useCallback } from 'react';
import type { Transaction } from '../db/database';
import { i18n } from '../i18n/i18n';
import { showSnackbar } from '../stores/snackbarStore';
import { useDatabase } from './useDatabase';

/** Returns a function that runs one transaction, then `onCommitted`. A failure rolls back and shows an error. */
export function useWrite() {
  const database = useDatabase();
  return useCallback(
    async function runWrite<Result>(
      write: (transaction: Transaction) => Promise<Result>,
      onCommitted?: (result: Result) => void,
    ): Promise<void> {
      await database.runTransaction(write).then(onCommitted, (error: unknown) => {
        console.error(error);
        showSnackbar(i18n.t('saveFailed'), { isError: true });
      });
    },
    [database],
  );
}
