import {
  passwordResetSchema,
  RESET_CODE_LIFETIME_MINUTES,
  resetRequestSchema,
} from '@crossweight/core/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountForm } from '../../components/account/AccountForm';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { AppText } from '../../components/common/AppText';
import { FormTextField } from '../../components/common/FormFields';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useSignInCompletion } from '../../hooks/account/useSignInCompletion';
import { useServices } from '../../hooks/useServices';

export function ForgotPasswordScreen() {
  const { t } = useTranslation('account');
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  return (
    <ScreenLayout title={t('reset.title')}>
      {isCodeSent ? (
        <NewPasswordForm email={email} onRestart={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <CodeRequestForm initialEmail={email} onSent={(recipient) => setStep({ email: recipient, isCodeSent: true })} />
      )}
    </ScreenLayout>
  );
}

function CodeRequestForm({ initialEmail, onSent }: { initialEmail: string; onSent: (email: string) => void }) {
  const { t } = useTranslation('account');
  const { accounts } = useServices();
  const { control, ...submission } = useAccountForm({
    schema: resetRequestSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await accounts.requestResetCode(email);
      onSent(email);
    },
  });

  return (
    <AccountForm description={t('reset.intro')} submitLabel={t('reset.sendCode')} submission={submission}>
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submission.submitForm} />
    </AccountForm>
  );
}

function NewPasswordForm({ email, onRestart }: { email: string; onRestart: () => void }) {
  const { t } = useTranslation('account');
  const { accounts } = useServices();
  const completeSignIn = useSignInCompletion();
  const { control, ...submission } = useAccountForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', newPassword: '' },
    fieldsByErrorCode: { invalid_reset_code: 'code' },
    onSubmit: (reset) => accounts.resetPassword(reset).then(completeSignIn),
  });

  return (
    <AccountForm
      description={t('reset.codeSent', { email, minutes: RESET_CODE_LIFETIME_MINUTES })}
      submitLabel={t('reset.submit')}
      submission={submission}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('fields.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('fields.newPassword')}
        isNew
        onSubmitEditing={submission.submitForm}
      />
      <AppText variant="caption" color="muted">
        {t('changePassword.otherDevices')}
      </AppText>
      <PillButton variant="link" label={t('reset.resend')} onPress={onRestart} />
    </AccountForm>
  );
}
