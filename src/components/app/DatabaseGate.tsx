import { reloadAppAsync } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Database } from '../../db/database';
import type { DatabaseOpener } from '../../device/deviceDatabase';
import { DatabaseContext } from '../../hooks/useDatabase';
import { restoreAccount } from '../../stores/accountStore';
import { MessageView } from '../common/MessageView';
import { PillButton } from '../common/PillButton';
import { ScreenLayout } from '../common/ScreenLayout';

type DatabaseState = { status: 'opening' | 'blocked' | 'failed' } | { status: 'open'; database: Database };

export function DatabaseGate({ openDatabase, children }: { openDatabase: DatabaseOpener; children: ReactNode }) {
  const { t } = useTranslation();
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

  switch (state.status) {
    case 'open':
      return <DatabaseContext value={state.database}>{children}</DatabaseContext>;
    case 'opening':
      return null;
    case 'blocked':
      return (
        <ScreenLayout>
          <MessageView icon="browsers-outline" title={t('otherTab.title')} message={t('otherTab.message')} />
        </ScreenLayout>
      );
    case 'failed':
      return (
        <ScreenLayout>
          <MessageView
            icon="alert-circle-outline"
            title={t('storageFailed.title')}
            message={t('storageFailed.message')}
          >
            <PillButton label={t('actions.retry')} onPress={() => reloadAppAsync()} />
          </MessageView>
        </ScreenLayout>
      );
  }
}
