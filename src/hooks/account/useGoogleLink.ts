import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { updateAccountUser } from '../../stores/accountStore';
import { askConfirmation } from '../../stores/dialogStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { useServices } from '../useServices';
import { showAccountFailure } from './useAccountActions';
import { useGoogleFlow } from './useGoogleFlow';

export function useGoogleLink() {
  const { t } = useTranslation('account');
  const { accounts } = useServices();
  const { startFlow: linkGoogle, isPending } = useGoogleFlow('link', {
    async onGrant(grant) {
      await updateAccountUser(await accounts.linkGoogle(grant));
      showSnackbar(t('google.linked'));
    },
    onFailure: showAccountFailure,
  });

  // Another device may have changed the link. Offline, the stored user stays in place.
  useFocusEffect(
    useCallback(() => {
      if (isPending) return undefined;
      let isCurrent = true;
      accounts
        .getUser()
        .then((user) => (isCurrent ? updateAccountUser(user) : undefined))
        .catch(() => undefined);
      return () => {
        isCurrent = false;
      };
    }, [accounts, isPending]),
  );

  async function unlinkGoogle(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('google.unlinkTitle'),
      message: t('google.unlinkMessage'),
      confirmLabel: t('google.unlink'),
    });
    if (isConfirmed) await accounts.unlinkGoogle().then(updateAccountUser, showAccountFailure);
  }

  return { linkGoogle, unlinkGoogle };
}
