import { buildAssistContext, isRequestCurrent, type AssistSubject } from '@crossweight/core/assist/buildContext';
import { getTemplate } from '@crossweight/core/templates/templates';
import { useTranslation } from 'react-i18next';
import { AskBar } from '../../components/assist/AskBar';
import { AssistSubjectLayout } from '../../components/assist/AssistSubjectLayout';
import { ContextPanel } from '../../components/assist/ContextPanel';
import { RequestOutcome } from '../../components/assist/RequestOutcome';
import { RequestRow } from '../../components/assist/RequestRow';
import { useApplySuggestion } from '../../components/assist/useApplySuggestion';
import { useAssistForm } from '../../components/assist/useAssistForm';
import { FormTextField } from '../../components/common/FormFields';
import { ListRow, RowGroup } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { ASSIST_HISTORY_TABLES, listAssistHistory, type AssistHistoryEntry } from '../../db/assist/assistRequests';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import type { ScreenProps } from '../../navigation/types';

const RECENT_REQUEST_COUNT = 6;

export function AssistScreen({ route, navigation }: ScreenProps<'Assist'>) {
  const { t } = useTranslation('assist');
  return (
    <AssistSubjectLayout
      setupId={route.params.setupId}
      title={t('title')}
      listActions={({ vehicle }) => [
        {
          icon: 'time-outline',
          label: t('history.open'),
          onPress: () => navigation.navigate('AssistHistory', { vehicleId: vehicle.id }),
        },
      ]}
    >
      {(subject) => <HistoryLoader key={subject.setup.id} subject={subject} />}
    </AssistSubjectLayout>
  );
}

function HistoryLoader({ subject }: { subject: AssistSubject }) {
  const query = useLiveQuery(ASSIST_HISTORY_TABLES, listAssistHistory, subject.vehicle.id, RECENT_REQUEST_COUNT);
  return <QueryView query={query}>{(history) => <AssistContent subject={subject} history={history} />}</QueryView>;
}

function AssistContent({ subject, history }: { subject: AssistSubject; history: AssistHistoryEntry[] }) {
  const { t } = useTranslation('assist');
  const navigation = useAppNavigation();
  const { setup } = subject;
  const context = buildAssistContext(subject, useUnitPreferences());
  const currentRequest = history.find(({ request }) => isRequestCurrent(request, setup, context))?.request;
  const earlierEntries = history.filter(({ request }) => request !== currentRequest);
  const form = useAssistForm(setup, context, String(currentRequest?.prompt.question ?? ''));
  const { openSheet, applySuggestion } = useApplySuggestion(setup);

  return (
    <>
      <ScrollContent>
        <ContextPanel context={context} />
        {Object.keys(context.values).length === 0 && (
          <Notice message={t('missing.values')} action={{ label: t('card.openSheet'), onPress: openSheet }} />
        )}
        <FormTextField
          control={form.control}
          name="question"
          label={t('question.label')}
          placeholder={t('question.placeholder')}
          multiline
        />
        {currentRequest && (
          <RequestOutcome
            template={getTemplate(context.templateId)}
            request={currentRequest}
            actions={{ applySuggestion, answerFollowUp: form.answerFollowUp }}
          />
        )}
        <RowGroup>
          <ListRow
            icon="book-outline"
            title={t('guide.title')}
            subtitle={t('guide.hint')}
            onPress={() => navigation.navigate('TuningGuide', { setupId: setup.id })}
          />
        </RowGroup>
        {earlierEntries.length > 0 && (
          <Section title={t('history.title')}>
            {earlierEntries.map((entry) => (
              <RequestRow key={entry.request.id} entry={entry} />
            ))}
          </Section>
        )}
      </ScrollContent>
      <AskBar setup={setup} context={context} form={form} request={currentRequest} />
    </>
  );
}
