import { registrationSchema } from '@crossweight/core/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { AccountForm } from '../../components/account/AccountForm';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { FormTextField } from '../../components/common/FormFields';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useSignInCompletion } from '../../hooks/account/useSignInCompletion';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';

export function CreateAccountScreen({ navigation }: ScreenProps<'CreateAccount'>) {
  const { t } = useTranslation('account');
  const { accounts } = useServices();
  const completeSignIn = useSignInCompletion();
  const { form, control, ...submission } = useAccountForm({
    schema: registrationSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    fieldsByErrorCode: { email_taken: 'email' },
    onSubmit: (registration) => accounts.registerAccount(registration).then(completeSignIn),
  });

  return (
    <ScreenLayout title={t('createAccount.title')}>
      <AccountForm
        description={t('createAccount.intro')}
        submitLabel={t('createAccount.title')}
        submission={submission}
      >
        <FormTextField
          control={control}
          name="displayName"
          label={t('fields.name')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField control={control} name="email" onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField
          control={control}
          name="password"
          label={t('fields.password')}
          isNew
          onSubmitEditing={submission.submitForm}
        />
        <PillButton
          variant="link"
          label={t('createAccount.privacy')}
          onPress={() => navigation.navigate('SignedOutPrivacy')}
        />
      </AccountForm>
    </ScreenLayout>
  );
}
