import type { AssistSubject } from '@crossweight/core/assist/buildContext';
import { createSheet } from '@crossweight/core/assist/reasoning/sheet';
import { findGuideTopic, listGuideEntries, type GuideTopic } from '@crossweight/core/assist/tuningGuide';
import { useTranslation } from 'react-i18next';
import { AssistSubjectLayout } from '../../components/assist/AssistSubjectLayout';
import { SuggestionCard } from '../../components/assist/SuggestionCard';
import { useApplySuggestion } from '../../components/assist/useApplySuggestion';
import { MessageView } from '../../components/common/MessageView';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import type { ScreenProps } from '../../navigation/types';

export function TuningTopicScreen({ route }: ScreenProps<'TuningTopic'>) {
  const { t } = useTranslation('assist');
  const topic = findGuideTopic(route.params.topicId);
  return (
    <AssistSubjectLayout setupId={route.params.setupId} title={topic?.label ?? t('guide.title')}>
      {(subject) => <TopicEntries subject={subject} topic={topic} />}
    </AssistSubjectLayout>
  );
}

function TopicEntries({ subject: { vehicle, setup }, topic }: { subject: AssistSubject; topic?: GuideTopic }) {
  const { t } = useTranslation('assist');
  const sheet = createSheet(vehicle.templateId, setup.values, useUnitPreferences());
  const { applySuggestion } = useApplySuggestion(setup);
  const entries = topic ? listGuideEntries(sheet, topic) : [];
  if (entries.length === 0)
    return <MessageView icon="book-outline" title={t('guide.empty.title')} message={t('guide.empty.message')} />;
  return (
    <ScrollContent>
      {entries.map((entry, index) => (
        <SuggestionCard
          key={entry.change}
          template={sheet.template}
          suggestion={entry}
          isFirst={index === 0}
          onApply={applySuggestion}
        />
      ))}
    </ScrollContent>
  );
}
