import type { AssistRequest, Suggestion } from '@crossweight/core/records/assistRequest';
import type { ClassTemplate } from '@crossweight/core/templates/types';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useRequestStatus } from '../../stores/assistStore';
import { usePalette } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { ChipGroup } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { SuggestionCard } from './SuggestionCard';

interface RequestOutcomeProps {
  template: ClassTemplate;
  request: AssistRequest;
  /** Absent for an earlier request, whose numbers may no longer match the sheet. */
  actions?: {
    applySuggestion: (suggestion: Suggestion) => unknown;
    answerFollowUp: (text: string) => unknown;
  };
}

export function RequestOutcome({ template, request, actions }: RequestOutcomeProps) {
  const { t } = useTranslation('assist');
  const palette = usePalette();
  const status = useRequestStatus(request);
  if (status === 'pending') {
    return <ActivityIndicator size="large" color={palette.accent} aria-label={t('pending')} style={styles.spinner} />;
  }
  if (status === 'failed') return <Notice tone="negative" message={t('unavailable')} />;

  const { followUp, suggestions } = request;
  return (
    <>
      {followUp && (
        <Panel title={followUp.question}>
          {actions && (
            <ChipGroup label={followUp.question}>
              {followUp.chips.map(({ label, text }) => (
                <ChoiceChip key={text} role="button" label={label} onPress={() => actions.answerFollowUp(text)} />
              ))}
            </ChipGroup>
          )}
        </Panel>
      )}
      {suggestions.map((suggestion, index) => (
        <SuggestionCard
          key={suggestion.change}
          template={template}
          suggestion={suggestion}
          isFirst={index === 0}
          onApply={actions?.applySuggestion}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xxl },
});
