import type { Setup } from '@crossweight/core/records/setup';
import { useTranslation } from 'react-i18next';
import { keepAsBaseSetup } from '../db/sessions/keepAsBaseSetup';
import { showSnackbar } from '../stores/snackbarStore';
import { useAppNavigation } from './useAppNavigation';
import { useWrite } from './useWrite';

export function useKeepAsBaseSetup(): (sessionSetup: Setup) => Promise<void> {
  const { t } = useTranslation('session');
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  return (sessionSetup) =>
    runWrite(
      (transaction) => keepAsBaseSetup(transaction, sessionSetup),
      ({ setupId, name }) => {
        const onPress = () => navigation.navigate('SetupEditor', { vehicleId: sessionSetup.vehicleId, setupId });
        showSnackbar(t('keptAsBase', { name }), { action: { label: t('openBase'), onPress } });
      },
    );
}
