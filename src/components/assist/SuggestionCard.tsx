import type { Evidence, Suggestion } from '@crossweight/core/records/assistRequest';
import type { ClassTemplate } from '@crossweight/core/templates/types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../i18n/joinDetails';
import { space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { PillButton } from '../common/PillButton';
import { Column, Row } from '../common/Stack';
import { Tag } from '../common/Tag';
import { SuggestionAmounts } from './SuggestionAmounts';

interface SuggestionCardProps {
  template: ClassTemplate;
  suggestion: Suggestion;
  isFirst: boolean;
  /** Absent where the card is read-only. */
  onApply?: (suggestion: Suggestion) => unknown;
}

export function SuggestionCard({ template, suggestion, isFirst, onApply }: SuggestionCardProps) {
  const { t } = useTranslation('assist');
  const { change, title = change, reason, effect, edits, minutes, source, evidence, isExplanation } = suggestion;
  const hasDraftValues = edits.some(({ to }) => to !== undefined);
  const footnote = joinDetails(minutes !== undefined && t('card.minutes', { count: minutes }), source);
  // A card without a button takes the focus itself, so that a keyboard can scroll to it.
  return (
    <Panel role="article" aria-label={title} tabIndex={onApply ? undefined : 0} style={styles.card}>
      <Row>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {!isExplanation && (
          <Tag label={t(isFirst ? 'card.tryFirst' : 'card.next')} tone={isFirst ? 'accent' : 'neutral'} />
        )}
      </Row>
      {edits.length > 0 && <SuggestionAmounts template={template} suggestion={suggestion} />}
      <Column gap="xs">
        <LabeledSentence label={t('card.why')} text={reason} />
        <LabeledSentence label={t('card.expect')} text={effect} />
      </Column>
      {evidence && <EvidenceTag evidence={evidence} />}
      {footnote !== '' && (
        <AppText variant="caption" color="muted">
          {footnote}
        </AppText>
      )}
      {onApply && (
        <PillButton
          label={t(hasDraftValues ? 'card.apply' : 'card.openSheet')}
          variant={isFirst && hasDraftValues && !isExplanation ? 'primary' : 'outline'}
          isCompact
          onPress={() => onApply(suggestion)}
        />
      )}
    </Panel>
  );
}

function LabeledSentence({ label, text }: { label: string; text: string }) {
  return (
    <AppText variant="caption" color="muted">
      <AppText variant="captionStrong">{label}</AppText> {text}
    </AppText>
  );
}

function EvidenceTag({ evidence: { helpedCount, worsenedCount, totalCount, text } }: { evidence: Evidence }) {
  if (worsenedCount > helpedCount)
    return (
      <Row>
        <Tag label={text} tone="warning" icon="trending-down" />
      </Row>
    );
  const hasMostlyHelped = helpedCount * 2 > totalCount;
  return (
    <Row>
      {hasMostlyHelped ? (
        <Tag label={text} tone="positive" icon="trending-up" />
      ) : (
        <Tag label={text} icon="time-outline" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  title: { flex: 1 },
});
