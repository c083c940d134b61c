import type { SignInResult } from '@crossweight/core/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { findLocalNotebook } from '../../db/account/localNotebook';
import { describeLocalNotebook } from '../../i18n/accountMessages';
import { acceptSignIn } from '../../stores/accountStore';
import { askConfirmation } from '../../stores/dialogStore';
import { useDatabase } from '../useDatabase';

/** Returns the last step of every sign-in. It asks before another account's notebook is erased from the device. */
export function useSignInCompletion() {
  const { t } = useTranslation('account');
  const database = useDatabase();

  return async function completeSignIn(result: SignInResult): Promise<void> {
    const notebook = await findLocalNotebook(database);
    if (notebook && notebook.ownerUserId !== result.user.id) {
      const isConfirmed = await askConfirmation({
        title: t('localNotebook.eraseTitle'),
        message: describeLocalNotebook(notebook, t('localNotebook.eraseWarning')),
        confirmLabel: t('localNotebook.eraseAndSignIn'),
      });
      if (!isConfirmed) return;
    }
    await acceptSignIn(database, result);
  };
}
