import { DAILY_REQUEST_LIMIT, hasFeedbackOrQuestion, type AssistContext } from '@crossweight/core/assist/context';
import type { AssistRequest } from '@crossweight/core/records/assistRequest';
import type { Setup } from '@crossweight/core/records/setup';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useCurrentTime';
import { useRequestStatus } from '../../stores/assistStore';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { formatTimestamp } from '../sync/formatTimestamp';
import type { AssistForm } from './useAssistForm';

interface AskBarProps {
  setup: Setup;
  context: AssistContext;
  form: AssistForm;
  request: AssistRequest | undefined;
}

/** The submit button, under a line that says what is missing or how many requests are left. */
export function AskBar({
  setup,
  context,
  form: { control, quota, isSubmitting, submitQuestion },
  request,
}: AskBarProps) {
  const { t } = useTranslation('assist');
  const today = useToday();
  const status = useRequestStatus(request);
  const question = useWatch({ control, name: 'question' });
  const hasTopic = hasFeedbackOrQuestion({ ...context, question });
  const isRepeat = question === request?.prompt.question;

  function describeState(): string | null {
    if (!hasTopic) return t(setup.sessionId ? 'missing.feedback' : 'missing.question');
    if (!quota) return null;
    if (quota.requestsLeft > 0) return t('requestsLeft', { count: quota.requestsLeft });
    return t('noRequestsLeft', {
      limit: DAILY_REQUEST_LIMIT,
      time: formatTimestamp(Date.parse(quota.resetsAt), today),
    });
  }

  return (
    <ActionBar>
      <AppText variant="caption" color="muted" aria-live="polite" style={styles.state}>
        {describeState()}
      </AppText>
      {/* The same request would get the same answer. */}
      {!(isRepeat && status === 'done') && (
        <PillButton
          label={t(isRepeat && status === 'failed' ? 'retry' : 'submit')}
          icon="sparkles"
          isLoading={isSubmitting || status === 'pending'}
          disabled={!hasTopic || Object.keys(context.values).length === 0}
          onPress={submitQuestion}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  state: { textAlign: 'center' },
});
