import { type EventFormValues, REMINDER_CHOICES } from '@crossweight/core/schedule/eventForm';
import { getTriggerTime } from '@crossweight/core/schedule/reminderPlan';
import dayjs from 'dayjs';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { ChipSelect } from '../common/ChipGroup';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { describeReminder } from './reminderText';

function roundDownToMinute(time: number): number {
  return dayjs(time).startOf('minute').valueOf();
}

export function ReminderField({ control }: { control: Control<EventFormValues> }) {
  const { t } = useTranslation('schedule');
  const now = useCurrentTime(roundDownToMinute);
  const { field } = useController({ control, name: 'reminderMinutes' });
  const [date, time, isWeekly] = useWatch({ control, name: ['date', 'time', 'isWeekly'] });
  const triggerTime = getTriggerTime({ date: `${date}T${time}`, reminderMinutes: field.value });
  // The stored value may have come from another client, and need not be one of the choices.
  const choices = [...new Set([null, ...REMINDER_CHOICES, field.value])];

  return (
    <Section title={t('reminder.label')}>
      <ChipSelect
        label={t('reminder.label')}
        options={choices.map((value) => ({ value, label: describeReminder(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
      {!isWeekly && triggerTime !== null && triggerTime <= now && <Notice message={t('reminder.passed')} />}
    </Section>
  );
}
