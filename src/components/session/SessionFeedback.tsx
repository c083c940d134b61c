import { CORNER_PHASES } from '@crossweight/core/records/feedback';
import { getTemplate } from '@crossweight/core/templates/templates';
import { useMemo } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { saveRunReport } from '../../db/sessions/runReportWrites';
import type { SessionDetail } from '../../db/sessions/sessionTimeline';
import { getFeedbackDraftKey } from '../../db/sessions/unsavedDrafts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { showSnackbar } from '../../stores/snackbarStore';
import { ActionBar } from '../common/ActionBar';
import { BelowFold } from '../common/BelowFold';
import { DraftNotice } from '../common/DraftNotice';
import { FormTextField } from '../common/FormFields';
import { ListRow, RowGroup } from '../common/ListRow';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { TireSetPicker } from '../parts/TireSetPicker';
import { ConditionFields } from './ConditionFields';
import { PhaseFeedback } from './PhaseFeedback';
import { buildRunReportValues, defineRunReportSchema } from './runReportForm';

const RESULT_FIELD_NAMES = ['startPosition', 'finishPosition', 'lapsRun'] as const;

export function SessionFeedback({ detail: { entry, vehicle } }: { detail: SessionDetail }) {
  const { t } = useTranslation(['session', 'common']);
  const navigation = useAppNavigation();
  const preferences = useUnitPreferences();
  const { id: sessionId, setupId, readings } = entry.session;
  const template = getTemplate(vehicle.templateId);
  const readingCount = Object.keys(readings).length;
  const { control, submitForm, isDraftRestored, discardDraft } = useDraftForm({
    draftKey: getFeedbackDraftKey(sessionId),
    schema: useMemo(() => defineRunReportSchema(preferences), [preferences]),
    storedValues: buildRunReportValues(entry, preferences),
  });

  function saveReport(onSaved: () => void) {
    Keyboard.dismiss();
    return submitForm(
      (transaction, _values, touchedValues) => saveRunReport(transaction, sessionId, touchedValues),
      onSaved,
    );
  }

  return (
    <>
      <ScrollContent>
        {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
        {CORNER_PHASES.map((phase) => (
          <PhaseFeedback key={phase} control={control} phase={phase} chips={template.handlingChips[phase]} />
        ))}
        <BelowFold>
          <ConditionFields control={control} trackStates={template.trackStates} />
          <Section title={t('feedback.afterRun')}>
            <FormTextField
              control={control}
              name="text"
              label={t('feedback.text')}
              placeholder={t('feedback.textHint')}
              multiline
            />
            <Row>
              {RESULT_FIELD_NAMES.map((name) => (
                <FormTextField
                  key={name}
                  control={control}
                  name={name}
                  label={t(`feedback.${name}`)}
                  inputMode="numeric"
                  fillsRow
                />
              ))}
            </Row>
            <RowGroup>
              <ListRow
                icon="thermometer-outline"
                title={t('readings.title')}
                subtitle={readingCount > 0 ? t('readings.count', { count: readingCount }) : t('readings.hint')}
                onPress={() => navigation.navigate('SessionReadings', { sessionId })}
              />
            </RowGroup>
          </Section>
          <Controller
            control={control}
            name="tireSetId"
            render={({ field }) => (
              <TireSetPicker vehicleId={vehicle.id} value={field.value ?? null} onChange={field.onChange} />
            )}
          />
        </BelowFold>
      </ScrollContent>
      <ActionBar>
        <Row>
          <PillButton
            fillsRow
            variant="outline"
            icon="sparkles"
            label={t('menu.askAssist')}
            onPress={() => saveReport(() => navigation.navigate('Assist', { setupId }))}
          />
          <PillButton
            fillsRow
            label={t('common:actions.save')}
            onPress={() => saveReport(() => showSnackbar(t('common:saved')))}
          />
        </Row>
      </ActionBar>
    </>
  );
}
