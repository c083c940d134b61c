import type { ReactNode } from 'react';
import { describeAccountFailure } from '../../i18n/accountMessages';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';

interface AccountFormProps {
  description: string;
  submitLabel: string;
  submission: { submitForm: () => Promise<void>; isSubmitting: boolean; failure: unknown };
  children: ReactNode;
}

export function AccountForm({ description, submitLabel, submission, children }: AccountFormProps) {
  const { submitForm, isSubmitting, failure } = submission;
  return (
    <>
      <ScrollContent>
        <AppText color="muted">{description}</AppText>
        {children}
      </ScrollContent>
      <ActionBar>
        {failure !== null && <Notice tone="negative" message={describeAccountFailure(failure)} />}
        <PillButton label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
      </ActionBar>
    </>
  );
}
