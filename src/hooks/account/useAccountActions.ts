import { useTranslation } from 'react-i18next';
import { findLocalNotebook, hasDeviceOnlyData } from '../../db/account/localNotebook';
import { eraseDevice } from '../../device/eraseDevice';
import { systemReminders } from '../../device/reminders/systemReminders';
import { describeAccountFailure, describeDeviceOnlyData } from '../../i18n/accountMessages';
import { clearSignIn } from '../../stores/accountStore';
import { askConfirmation } from '../../stores/dialogStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { useDatabase } from '../useDatabase';
import { useServices } from '../useServices';

export function showAccountFailure(error: unknown): void {
  showSnackbar(describeAccountFailure(error), { isError: true });
}

export function useAccountActions() {
  const { t } = useTranslation('account');
  const database = useDatabase();
  const { accounts } = useServices();

  /** Erases the device unless it holds something that the server does not. */
  async function signOut(): Promise<void> {
    const notebook = await findLocalNotebook(database);
    const keepsNotebook = notebook !== null && hasDeviceOnlyData(notebook);
    const isConfirmed = await askConfirmation({
      title: t('signOut.title'),
      message: keepsNotebook
        ? [...describeDeviceOnlyData(notebook), t('signOut.unsent')].join(' ')
        : t('signOut.synced'),
      confirmLabel: t('signOut.action'),
    });
    if (!isConfirmed) return;

    // Not awaited, because signing out must work offline. The token is discarded either way.
    accounts.signOut().catch(() => undefined);
    await clearSignIn();
    await (keepsNotebook ? systemReminders.cancelAll() : eraseDevice(database));
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('deleteAccount.title'),
      message: t('deleteAccount.message'),
      confirmLabel: t('deleteAccount.action'),
    });
    if (!isConfirmed) return;

    try {
      await accounts.deleteAccount();
    } catch (error) {
      showAccountFailure(error);
      return;
    }
    await clearSignIn();
    await eraseDevice(database);
    showSnackbar(t('deleteAccount.done'));
  }

  return { signOut, deleteAccount };
}
