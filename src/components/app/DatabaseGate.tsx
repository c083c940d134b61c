import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DatabaseContext } from '../../hooks/useDatabase';
import type { DatabaseState } from '../../hooks/useDatabaseState';
import { MessageView } from '../common/MessageView';
import { PillButton } from '../common/PillButton';
import { ScreenLayout } from '../common/ScreenLayout';

export function DatabaseGate({ state, children }: { state: DatabaseState; children: ReactNode }) {
  const { t } = useTranslation();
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
