import { scheduleEventTypeSchema } from '@crossweight/core/records/scheduleEvent';
import { type EventFormValues, isTrackEvent } from '@crossweight/core/schedule/eventForm';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, ChipSelect } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';
import { FormDateTimeField, FormTextField } from '../common/FormFields';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { ReminderField } from './ReminderField';

export function EventFields({ control, isNew }: { control: Control<EventFormValues>; isNew: boolean }) {
  const { t } = useTranslation('schedule');
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: weeklyField } = useController({ control, name: 'isWeekly' });
  const hasTrack = useWatch({ control, name: 'track', compute: (track) => track !== '' });

  return (
    <>
      <ChipSelect
        label={t('form.type')}
        options={scheduleEventTypeSchema.options.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <FormTextField control={control} name="title" label={t('form.title')} />
      {(isTrackEvent(typeField.value) || hasTrack) && (
        <FormTextField control={control} name="track" label={t('form.track')} autoCapitalize="words" />
      )}
      <Row style={styles.fieldRow}>
        <View style={styles.dateField}>
          <FormDateTimeField control={control} name="date" label={t('form.date')} />
        </View>
        <FormDateTimeField control={control} name="time" mode="time" label={t('form.time')} fillsRow />
      </Row>
      {isNew && (
        <Section title={t('form.repeat')}>
          <ChipGroup role="radiogroup" label={t('form.repeat')}>
            <ChoiceChip
              label={t('form.once')}
              isSelected={!weeklyField.value}
              onPress={() => weeklyField.onChange(false)}
            />
            <ChoiceChip
              label={t('form.weekly')}
              isSelected={weeklyField.value}
              onPress={() => weeklyField.onChange(true)}
            />
          </ChipGroup>
          {weeklyField.value && (
            <FormDateTimeField control={control} name="repeatUntil" label={t('form.repeatUntil')} />
          )}
        </Section>
      )}
      <ReminderField control={control} />
      <FormTextField control={control} name="notes" label={t('form.notes')} multiline />
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { alignItems: 'flex-start' },
  dateField: { flex: 1.15 },
});
