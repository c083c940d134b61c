import { MIN_PASSWORD_LENGTH } from '@crossweight/core/accounts/schemas';
import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormFields';
import { IconButton } from '../common/IconButton';

type FieldProps<Values extends FieldValues, Output> = ComponentProps<typeof FormTextField<Values, Output>>;

export function EmailField<Values extends FieldValues, Output>(fieldProps: Omit<FieldProps<Values, Output>, 'label'>) {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: FieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      placeholder={isNew ? t('fields.passwordPlaceholder', { minimum: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
