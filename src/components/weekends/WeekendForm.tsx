import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { WeekendFormData } from '../../db/weekends/weekendFormData';
import { createWeekends, updateWeekend } from '../../db/weekends/weekendWrites';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { WeekendPrefill } from '../../navigation/routes/weekends';
import { ActionBar } from '../common/ActionBar';
import { ChipGroup } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';
import { DateTimeField } from '../common/DateTimeField';
import { DraftNotice } from '../common/DraftNotice';
import { FieldError } from '../common/FieldFrame';
import { FormDateTimeField, FormTextField } from '../common/FormFields';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { StartingSetupPicker } from './StartingSetupPicker';
import { TrackField } from './TrackField';
import { buildWeekendFormValues, weekendFormSchema } from './weekendFormSchema';

export function WeekendForm({ data, prefill }: { data: WeekendFormData; prefill: WeekendPrefill }) {
  const { weekend, vehicles, hasSessions } = data;
  const { t } = useTranslation(['weekends', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  const { form, control, submitForm, isDraftRestored, discardDraft } = useDraftForm({
    draftKey: `weekend:${weekend?.id ?? prefill.scheduleEventId ?? prefill.vehicleId ?? 'new'}`,
    schema: weekendFormSchema,
    storedValues: buildWeekendFormValues(data, prefill, today),
  });
  const [track, endDate, baseSetupIds] = useWatch({ control, name: ['track', 'endDate', 'baseSetupIds'] });
  const { field: startField, fieldState: startState } = useController({ control, name: 'startDate' });
  const { field: vehiclesField, fieldState: vehiclesState } = useController({ control, name: 'vehicleIds' });
  const selectedVehicles = vehicles.filter(({ id }) => vehiclesField.value.includes(id));
  const selectedIds = selectedVehicles.map(({ id }) => id);

  /** A one-day weekend stays one day, and the end never falls behind the start. */
  function changeStartDate(startDate: string) {
    if (endDate === startField.value || endDate < startDate) form.setValue('endDate', startDate);
    startField.onChange(startDate);
  }

  function toggleVehicle(vehicleId: string) {
    vehiclesField.onChange(
      selectedIds.includes(vehicleId) ? selectedIds.filter((id) => id !== vehicleId) : [...selectedIds, vehicleId],
    );
  }

  function saveWeekend() {
    if (weekend) {
      return submitForm((transaction, _values, { vehicleIds, baseSetupIds, ...touchedFields }) => {
        const setupPatch = baseSetupIds && { baseSetupId: baseSetupIds[weekend.vehicleId] };
        return updateWeekend(transaction, weekend.id, { ...touchedFields, ...setupPatch });
      }, navigation.goBack);
    }
    // A restored draft may name a vehicle that was deleted since.
    form.setValue('vehicleIds', selectedIds);
    return submitForm(
      (transaction, { vehicleIds, baseSetupIds, ...fields }) => {
        const weekends = vehicleIds.map((vehicleId) => ({
          ...fields,
          vehicleId,
          baseSetupId: baseSetupIds[vehicleId],
        }));
        return createWeekends(transaction, weekends, prefill.scheduleEventId);
      },
      ([weekendId]) => weekendId && navigation.replace('WeekendDetail', { weekendId }),
    );
  }

  return (
    <>
      <ScrollContent>
        {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
        <TrackField control={control} name="track" autoFocus={!weekend && !prefill.track} />
        <Row>
          <DateTimeField
            fillsRow
            label={t('form.startDate')}
            value={startField.value}
            onChange={changeStartDate}
            error={startState.error?.message}
          />
          <FormDateTimeField fillsRow control={control} name="endDate" label={t('form.endDate')} />
        </Row>
        {!weekend && (
          <Section title={t('form.vehicles')}>
            <ChipGroup label={t('form.vehicles')}>
              {vehicles.map(({ id, name }) => (
                <ChoiceChip
                  key={id}
                  role="checkbox"
                  label={name}
                  isSelected={selectedIds.includes(id)}
                  onPress={() => toggleVehicle(id)}
                />
              ))}
            </ChipGroup>
            <FieldError message={vehiclesState.error?.message} />
          </Section>
        )}
        {!hasSessions &&
          selectedVehicles.map((vehicle) => (
            <StartingSetupPicker
              key={vehicle.id}
              vehicle={vehicle}
              track={track}
              namesVehicle={selectedVehicles.length > 1}
              setupId={baseSetupIds[vehicle.id] ?? null}
              onChange={(setupId) =>
                form.setValue('baseSetupIds', { ...form.getValues('baseSetupIds'), [vehicle.id]: setupId })
              }
            />
          ))}
        <FormTextField control={control} name="weatherNotes" label={t('form.weatherNotes')} multiline />
      </ScrollContent>
      <ActionBar>
        <PillButton label={t('common:actions.save')} onPress={saveWeekend} />
      </ActionBar>
    </>
  );
}
