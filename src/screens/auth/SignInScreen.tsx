import { credentialsSchema } from '@crossweight/core/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { LocalNotebookNotice } from '../../components/account/LocalNotebookNotice';
import { Wordmark } from '../../components/account/Wordmark';
import { FieldError } from '../../components/common/FieldFrame';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Column, Row } from '../../components/common/Stack';
import { PendingShareNotice } from '../../components/sharing/PendingShareNotice';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useGoogleFlow } from '../../hooks/account/useGoogleFlow';
import { useSignInCompletion } from '../../hooks/account/useSignInCompletion';
import { useSignInOptions } from '../../hooks/account/useSignInOptions';
import { useServices } from '../../hooks/useServices';
import { describeFailureCause } from '../../i18n/accountMessages';
import type { ScreenProps } from '../../navigation/types';

// Keeps the password field and the submit button above the keyboard while the e-mail field has focus.
const KEYBOARD_CLEARANCE = 160;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const { accounts } = useServices();
  const options = useSignInOptions();
  const completeSignIn = useSignInCompletion();
  const { form, control, submitForm, isSubmitting, failure, setFailure } = useAccountForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => accounts.signIn(credentials).then(completeSignIn),
  });
  const google = useGoogleFlow('signIn', {
    onGrant: (grant) => accounts.signInWithGoogle(grant).then(completeSignIn),
    onFailure: setFailure,
  });

  return (
    <ScreenLayout>
      <ScrollContent bottomOffset={KEYBOARD_CLEARANCE} contentContainerStyle={styles.content}>
        <Wordmark />
        <PendingShareNotice />
        {!isSubmitting && !google.isPending && <LocalNotebookNotice />}
        <EmailField control={control} name="email" onSubmitEditing={() => form.setFocus('password')} />
        <Column gap="xs">
          <PasswordField control={control} name="password" label={t('fields.password')} onSubmitEditing={submitForm} />
          {failure !== null && <FieldError message={t('errors.signInFailed')} />}
          <FieldError message={describeFailureCause(failure)} />
        </Column>
        <PillButton label={t('signIn.submit')} isLoading={isSubmitting} onPress={submitForm} />
        {options.google && (
          <PillButton
            variant="outline"
            icon="logo-google"
            label={t('signIn.google')}
            isLoading={google.isPending}
            onPress={google.startFlow}
          />
        )}
        <Row wraps isSpread={options.passwordReset} style={!options.passwordReset && styles.centered}>
          <PillButton
            variant="link"
            label={t('createAccount.title')}
            onPress={() => navigation.navigate('CreateAccount')}
          />
          {options.passwordReset && (
            <PillButton
              variant="link"
              label={t('signIn.forgotPassword')}
              onPress={() => navigation.navigate('ForgotPassword')}
            />
          )}
        </Row>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  centered: { justifyContent: 'center' },
});
