import { useTranslation } from 'react-i18next';
import type { EntrantVehicle } from '../../db/weekends/weekendFormData';
import { ChipSelect, type SelectOption } from '../common/ChipGroup';
import { Section } from '../common/Section';
import { LastTimeHere } from '../tracks/LastTimeHere';

interface StartingSetupPickerProps {
  vehicle: EntrantVehicle;
  track: string;
  namesVehicle: boolean;
  setupId: string | null;
  onChange: (setupId: string | null) => void;
}

export function StartingSetupPicker({ vehicle, track, namesVehicle, setupId, onChange }: StartingSetupPickerProps) {
  const { t } = useTranslation('weekends');
  const title = namesVehicle ? t('form.vehicleStartsFrom', { name: vehicle.name }) : t('form.startFrom');

  const options: SelectOption<string | null>[] = vehicle.baseSetups.map(({ id, name }) => ({ value: id, label: name }));
  if (vehicle.lastSessionDate) options.unshift({ value: null, label: t('form.asLastRaced') });
  if (options.length === 0) options.push({ value: null, label: t('form.emptySheet') });

  return (
    <Section title={title}>
      <ChipSelect label={title} options={options} value={setupId} onChange={onChange} />
      <LastTimeHere track={track} vehicleId={vehicle.id} selectedSetupId={setupId} onSelectSetup={onChange} />
    </Section>
  );
}
