import { convertToInstant } from '@crossweight/core/schedule/eventDates';
import { defineEventFormSchema, type EventFormValues } from '@crossweight/core/schedule/eventForm';
import { getMonth } from '@crossweight/core/schedule/months';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../db/schedule/scheduleQueries';
import { createEvents, updateEvents } from '../../db/schedule/scheduleWrites';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { requestAlertAccess } from '../../stores/alertAccessStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { ActionBar } from '../common/ActionBar';
import { DraftNotice } from '../common/DraftNotice';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';
import { askSeriesScope } from './askSeriesScope';
import { EventFields } from './EventFields';

interface EventFormProps {
  /** Absent for a new event. */
  detail?: EventDetail;
  storedValues: EventFormValues;
}

export function EventForm({ detail, storedValues }: EventFormProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useAppNavigation();
  const { form, control, submitForm, isDraftRestored, discardDraft } = useDraftForm({
    draftKey: `scheduleEvent:${detail?.event.id ?? 'new'}`,
    schema: defineEventFormSchema({ repeatTooShort: t('form.repeatTooShort'), repeatTooLong: t('form.repeatTooLong') }),
    storedValues,
  });

  function requestAccessForReminder() {
    if (form.getValues('reminderMinutes') !== null) void requestAlertAccess();
  }

  function addEvents() {
    return submitForm(
      (transaction, { date, time, isWeekly, repeatUntil, ...fields }) =>
        createEvents(transaction, { ...fields, date: convertToInstant({ date, time }) }, isWeekly ? repeatUntil : null),
      (eventIds) => {
        showSnackbar(t('form.added', { count: eventIds.length }));
        requestAccessForReminder();
        const view = { month: getMonth(form.getValues('date')) };
        navigation.popTo('Tabs', { screen: 'ScheduleTab', params: { screen: 'Schedule', params: view } });
      },
    );
  }

  async function saveChanges({ event, followingCount }: EventDetail) {
    const needsScope = followingCount > 0 && (await form.trigger());
    const scope = needsScope ? await askSeriesScope({ title: t('series.saveTitle'), followingCount }) : 'single';
    if (scope === null) return;
    await submitForm(
      (transaction, values, { date, time, isWeekly, repeatUntil, ...touchedFields }) => {
        const instant = date || time ? convertToInstant(values) : undefined;
        return updateEvents(transaction, event.id, { ...touchedFields, date: instant }, scope);
      },
      () => {
        requestAccessForReminder();
        navigation.goBack();
      },
    );
  }

  return (
    <>
      <ScrollContent>
        {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
        <EventFields control={control} isNew={!detail} />
      </ScrollContent>
      <ActionBar>
        <PillButton label={t('common:actions.save')} onPress={() => (detail ? saveChanges(detail) : addEvents())} />
      </ActionBar>
    </>
  );
}
