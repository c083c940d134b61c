import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { Database } from '../db/database';
import type { DatabaseOpener } from '../device/deviceDatabase';
import { restoreAccount } from '../stores/accountStore';

export type DatabaseState = { status: 'opening' | 'blocked' | 'failed' } | { status: 'open'; database: Database };

/** Opens the database and restores the account. */
export function useDatabaseState(openDatabase: DatabaseOpener): DatabaseState {
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });

  useEffect(() => {
    async function loadNotebook() {
      const database = await openDatabase(() => setState({ status: 'blocked' }));
      await restoreAccount(database);
      setState({ status: 'open', database });
    }

    loadNotebook().catch((error: unknown) => {
      console.error(error);
      hideSplashScreen();
      setState({ status: 'failed' });
    });
  }, [openDatabase]);

  return state;
}
