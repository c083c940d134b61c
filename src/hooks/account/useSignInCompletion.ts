import type { AccountUser, SignInResult } from '@crossweight/core/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { findLocalNotebook, type LocalNotebook } from '../../db/account/localNotebook';
import { transferNotebook } from '../../db/account/transferNotebook';
import { wasSignInRejected } from '../../device/storedSignIn';
import { describeLocalNotebook } from '../../i18n/accountMessages';
import { acceptSignIn } from '../../stores/accountStore';
import { askChoice } from '../../stores/dialogStore';
import { useDatabase } from '../useDatabase';

/** Returns the last step of every sign-in. It asks before another account's notebook is erased from the device. */
export function useSignInCompletion() {
  const { t } = useTranslation('account');
  const database = useDatabase();

  async function askNotebookAction(notebook: LocalNotebook, user: AccountUser): Promise<'erase' | 'transfer' | null> {
    const eraseOption = { value: 'erase', label: t('localNotebook.eraseAndSignIn'), variant: 'destructive' } as const;
    // An address proves nothing, so a notebook whose owner signed out never moves to another account.
    if (notebook.ownerEmail !== user.email || !(await wasSignInRejected(notebook.ownerUserId))) {
      return askChoice({
        title: t('localNotebook.eraseTitle'),
        message: describeLocalNotebook(notebook, t('localNotebook.eraseWarning')),
        options: [eraseOption],
      });
    }
    // After a restore from a backup that predates the account, this device may hold the only copy.
    return askChoice({
      title: t('localNotebook.transferTitle'),
      message: describeLocalNotebook(notebook, t('localNotebook.transferMessage')),
      options: [{ value: 'transfer', label: t('localNotebook.transfer') }, eraseOption],
    });
  }

  return async function completeSignIn(result: SignInResult): Promise<void> {
    const notebook = await findLocalNotebook(database);
    if (notebook && notebook.ownerUserId !== result.user.id) {
      const action = await askNotebookAction(notebook, result.user);
      if (action === null) return;
      if (action === 'transfer')
        await database.runTransaction((transaction) => transferNotebook(transaction, result.user));
    }
    await acceptSignIn(database, result);
  };
}
