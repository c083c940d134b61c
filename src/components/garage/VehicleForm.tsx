import { type Vehicle, vehicleSchema } from '@crossweight/core/records/vehicle';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useVehicleDeletion } from '../../hooks/useVehicleDeletion';
import { ActionBar } from '../common/ActionBar';
import { DraftNotice } from '../common/DraftNotice';
import { FormTextField } from '../common/FormFields';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';
import { ClassPicker } from './ClassPicker';

const formSchema = vehicleSchema.pick({ templateId: true, notes: true }).extend({
  name: z.string().trim().pipe(vehicleSchema.shape.name),
  number: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(vehicleSchema.shape.number.unwrap()),
});

/** `vehicle` is `null` for a new one. */
export function VehicleForm({ vehicle, onSaved }: { vehicle: Vehicle | null; onSaved: (vehicleId: string) => void }) {
  const { t } = useTranslation(['garage', 'common']);
  const confirmVehicleDeletion = useVehicleDeletion();
  const { control, submitForm, isDraftRestored, discardDraft } = useDraftForm({
    draftKey: `vehicle:${vehicle?.id ?? 'new'}`,
    schema: formSchema,
    storedValues: {
      name: vehicle?.name ?? '',
      number: vehicle?.number ?? '',
      templateId: vehicle?.templateId ?? '',
      notes: vehicle?.notes ?? '',
    },
  });
  const { field: classField, fieldState: classState } = useController({ control, name: 'templateId' });

  function saveVehicle() {
    if (vehicle) {
      return submitForm(
        (transaction, _values, touchedValues) => transaction.patchRecord('vehicle', vehicle.id, touchedValues),
        () => onSaved(vehicle.id),
      );
    }
    return submitForm(async (transaction, values) => {
      const vehicleId = transaction.generateId();
      await transaction.saveRecord('vehicle', vehicleId, { ...values, createdAt: new Date().toISOString() });
      return vehicleId;
    }, onSaved);
  }

  return (
    <>
      <ScrollContent>
        {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          autoFocus={!vehicle}
          autoCapitalize="words"
        />
        <ClassPicker templateId={classField.value} onChange={classField.onChange} isInvalid={classState.invalid} />
        {vehicle && classField.value !== vehicle.templateId && <Notice message={t('form.classChange')} />}
        <FormTextField
          control={control}
          name="number"
          label={t('form.number')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField control={control} name="notes" label={t('form.notes')} multiline />
        {vehicle && (
          <PillButton
            variant="destructive"
            label={t('delete.action')}
            onPress={() => confirmVehicleDeletion(vehicle)}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <PillButton label={t('common:actions.save')} onPress={saveVehicle} />
      </ActionBar>
    </>
  );
}
