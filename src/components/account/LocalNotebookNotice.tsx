import { useTranslation } from 'react-i18next';
import { findLocalNotebook, LOCAL_NOTEBOOK_TABLES, type LocalNotebook } from '../../db/account/localNotebook';
import { eraseDevice } from '../../device/eraseDevice';
import { useDatabase } from '../../hooks/useDatabase';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { describeLocalNotebook } from '../../i18n/accountMessages';
import { askConfirmation } from '../../stores/dialogStore';
import { Notice } from '../common/Notice';

/** Shown while a signed-out device still holds an account's data. */
export function LocalNotebookNotice() {
  const { t } = useTranslation('account');
  const database = useDatabase();
  const { data: localNotebook } = useLiveQuery(LOCAL_NOTEBOOK_TABLES, findLocalNotebook);

  async function confirmErase(notebook: LocalNotebook): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('localNotebook.eraseTitle'),
      message: describeLocalNotebook(notebook, t('localNotebook.eraseWarning')),
      confirmLabel: t('localNotebook.erase'),
    });
    if (isConfirmed) await eraseDevice(database);
  }

  if (!localNotebook) return null;
  return (
    <Notice
      icon="lock-closed-outline"
      message={describeLocalNotebook(localNotebook, t('localNotebook.signInAgain'))}
      action={{ label: t('localNotebook.erase'), onPress: () => confirmErase(localNotebook) }}
    />
  );
}
