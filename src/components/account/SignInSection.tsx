import type { AccountUser } from '@crossweight/core/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useGoogleLink } from '../../hooks/account/useGoogleLink';
import { useSignInOptions } from '../../hooks/account/useSignInOptions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow, RowGroup } from '../common/ListRow';
import { Section } from '../common/Section';

export function SignInSection({ user: { hasPassword, hasGoogle } }: { user: AccountUser }) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const options = useSignInOptions();
  const { linkGoogle, unlinkGoogle } = useGoogleLink();
  const { signOut, deleteAccount } = useAccountActions();

  return (
    <Section title={t('sections.signIn')}>
      <RowGroup>
        {hasPassword ? (
          <ListRow
            icon="key-outline"
            title={t('changePassword.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        ) : (
          <ListRow icon="logo-google" title={t('google.only')} />
        )}
        {options.google && !hasGoogle && (
          <ListRow icon="logo-google" title={t('google.link')} subtitle={t('google.linkHint')} onPress={linkGoogle} />
        )}
        {options.google && hasGoogle && hasPassword && (
          <ListRow icon="logo-google" title={t('google.unlink')} trailing={null} onPress={unlinkGoogle} />
        )}
        <ListRow icon="log-out-outline" title={t('signOut.action')} trailing={null} onPress={signOut} />
        <ListRow
          icon="trash-outline"
          title={t('deleteAccount.action')}
          trailing={null}
          isDestructive
          onPress={deleteAccount}
        />
      </RowGroup>
    </Section>
  );
}
