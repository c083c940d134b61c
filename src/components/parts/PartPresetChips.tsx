import type { PartFormOutput, PartFormValues } from '@crossweight/core/parts/partForms';
import { PART_PRESETS, type PartPreset } from '@crossweight/core/parts/presets';
import { LIMIT_FIELDS, USAGE_MEASURES } from '@crossweight/core/parts/usage';
import { findCatalogEntry } from '@crossweight/core/templates/catalog';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VehicleChoice } from '../../db/parts/vehicleChoices';
import { ChipGroup } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';
import { Section } from '../common/Section';

interface PartPresetChipsProps {
  form: UseFormReturn<PartFormValues, unknown, PartFormOutput>;
  vehicles: readonly VehicleChoice[];
}

/** Fills a new part's form from the common parts of the chosen vehicle's discipline. */
export function PartPresetChips({ form, vehicles }: PartPresetChipsProps) {
  const { t } = useTranslation('parts');
  const [vehicleId, isTireSet] = useWatch({ control: form.control, name: ['vehicleId', 'isTireSet'] });
  const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? vehicles[0];
  const discipline = vehicle && findCatalogEntry(vehicle.templateId)?.discipline;
  if (!discipline || isTireSet) return null;

  function applyPreset(preset: PartPreset) {
    form.setValue('name', preset.name);
    form.setValue('category', preset.category);
    for (const measure of USAGE_MEASURES)
      form.setValue(LIMIT_FIELDS[measure], measure === preset.measure ? String(preset.limit) : '');
    form.clearErrors();
  }

  return (
    <Section title={t('form.presets')}>
      <ChipGroup label={t('form.presets')} scrolls>
        {PART_PRESETS[discipline].map((preset) => (
          <ChoiceChip key={preset.name} role="button" label={preset.name} onPress={() => applyPreset(preset)} />
        ))}
      </ChipGroup>
    </Section>
  );
}
