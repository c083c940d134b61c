import type { PartFormOutput, PartFormValues } from '@crossweight/core/parts/partForms';
import type { Part } from '@crossweight/core/records/part';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VehicleChoice } from '../../db/parts/vehicleChoices';
import { ChipSelect } from '../common/ChipGroup';
import { FormDateTimeField } from '../common/FormFields';
import { Section } from '../common/Section';
import { DayPositionField } from './DayPositionField';

interface PartInstallFieldsProps {
  form: UseFormReturn<PartFormValues, unknown, PartFormOutput>;
  /** `null` for a new part. A stored part changes vehicle through its actions, which keep its history. */
  part: Part | null;
  vehicles: readonly VehicleChoice[];
  today: string;
}

export function PartInstallFields({ form: { control, setValue }, part, vehicles, today }: PartInstallFieldsProps) {
  const { t } = useTranslation('parts');
  const [vehicleId, installDate, priorCount, isTireSet] = useWatch({
    control,
    name: ['vehicleId', 'installDate', 'priorCount', 'isTireSet'],
  });
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const options = vehicles
    .filter(({ id, archivedAt }) => archivedAt === null || id === vehicleId)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      {!part && (
        <Section title={t('form.vehicle')}>
          <ChipSelect
            label={t('form.vehicle')}
            options={[...options, { value: null, label: t('spare') }]}
            value={vehicle?.id ?? null}
            onChange={(id) => setValue('vehicleId', id)}
          />
        </Section>
      )}
      {vehicle && <FormDateTimeField control={control} name="installDate" label={t('form.installDate')} isClearable />}
      {vehicle && !isTireSet && (
        <DayPositionField
          vehicle={vehicle}
          date={installDate}
          value={priorCount}
          onChange={(count) => setValue('priorCount', count)}
          isBackdatedInstall={installDate !== today}
          storedPriorIds={part?.installDate === installDate ? part.installPriorSessionIds : undefined}
        />
      )}
    </>
  );
}
