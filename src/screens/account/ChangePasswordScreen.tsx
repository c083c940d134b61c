import { passwordChangeSchema } from '@crossweight/core/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { AccountForm } from '../../components/account/AccountForm';
import { PasswordField } from '../../components/account/CredentialFields';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { showSnackbar } from '../../stores/snackbarStore';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation('account');
  const { accounts } = useServices();
  const { form, control, ...submission } = useAccountForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { wrong_password: 'currentPassword' },
    async onSubmit(change) {
      await accounts.changePassword(change);
      showSnackbar(t('changePassword.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <ScreenLayout title={t('changePassword.title')}>
      <AccountForm
        description={t('changePassword.otherDevices')}
        submitLabel={t('changePassword.title')}
        submission={submission}
      >
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('fields.currentPassword')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label={t('fields.newPassword')}
          isNew
          onSubmitEditing={submission.submitForm}
        />
      </AccountForm>
    </ScreenLayout>
  );
}
