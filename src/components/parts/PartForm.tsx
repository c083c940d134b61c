import { convertPartToFormValues, partFormSchema } from '@crossweight/core/parts/partForms';
import { LIMIT_FIELDS, STARTING_FIELDS, USAGE_MEASURES } from '@crossweight/core/parts/usage';
import type { Part } from '@crossweight/core/records/part';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createPart, updatePart } from '../../db/parts/partWrites';
import type { VehicleChoice } from '../../db/parts/vehicleChoices';
import { useToday } from '../../hooks/useCurrentTime';
import { useDraftForm } from '../../hooks/useDraftForm';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { DraftNotice } from '../common/DraftNotice';
import { FormDateTimeField, FormTextField } from '../common/FormFields';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { SegmentedTabs } from '../common/SegmentedTabs';
import { Row } from '../common/Stack';
import { getInputMode } from './inputMode';
import { PartInstallFields } from './PartInstallFields';
import { PartPresetChips } from './PartPresetChips';

interface PartFormProps {
  /** `null` creates a part from `initialValues`. */
  part: Part | null;
  initialValues: Pick<Part, 'vehicleId' | 'isTireSet'>;
  vehicles: readonly VehicleChoice[];
  onSaved: () => void;
}

export function PartForm({ part, initialValues, vehicles, onSaved }: PartFormProps) {
  const { t } = useTranslation(['parts', 'common']);
  const today = useToday();
  const { form, control, submitForm, isDraftRestored, discardDraft } = useDraftForm({
    draftKey: part ? `part:${part.id}` : `part:new:${initialValues.vehicleId}:${initialValues.isTireSet}`,
    schema: partFormSchema,
    storedValues: convertPartToFormValues(part ?? { ...initialValues, installDate: today }),
  });
  const [isTireSet, lifeHeatCycles, usedHeatCycles] = useWatch({
    control,
    name: ['isTireSet', 'lifeHeatCycles', 'usedHeatCycles'],
  });
  // A field that holds text stays visible, or its error could not be seen.
  const showsHeatCycles = isTireSet || lifeHeatCycles !== '' || usedHeatCycles !== '';

  function savePart() {
    return submitForm(
      async (transaction, { priorCount, ...values }, { priorCount: _touchedCount, ...touchedValues }) => {
        if (part) await updatePart(transaction, part.id, touchedValues, { today, priorCount });
        else await createPart(transaction, values, { today, priorCount });
      },
      onSaved,
    );
  }

  return (
    <>
      <ScrollContent>
        {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
        <SegmentedTabs
          label={t('form.kind')}
          options={(['part', 'tireSet'] as const).map((kind) => ({ value: kind, label: t(kind) }))}
          value={isTireSet ? 'tireSet' : 'part'}
          onChange={(kind) => form.setValue('isTireSet', kind === 'tireSet')}
        />
        {isTireSet && (
          <AppText variant="caption" color="muted">
            {t('form.tireSetHint')}
          </AppText>
        )}
        {!part && <PartPresetChips form={form} vehicles={vehicles} />}
        <FormTextField control={control} name="name" label={t('form.name')} />
        <Row style={styles.fieldRow}>
          <FormTextField control={control} name="category" label={t('form.category')} fillsRow />
          <FormTextField
            control={control}
            name="partNumber"
            label={t('form.partNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
            fillsRow
          />
        </Row>
        <PartInstallFields form={form} part={part} vehicles={vehicles} today={today} />
        <Section title={t('form.life')}>
          <AppText variant="caption" color="muted">
            {t(part?.rebuilds.length ? 'form.lifeHintAfterRebuild' : 'form.lifeHint')}
          </AppText>
          {USAGE_MEASURES.filter((measure) => measure !== 'heatCycles' || showsHeatCycles).map((measure) => (
            <Row key={measure} style={styles.fieldRow}>
              <View style={styles.limitField}>
                <FormTextField
                  control={control}
                  name={LIMIT_FIELDS[measure]}
                  label={t(`form.limit.${measure}`)}
                  inputMode={getInputMode(measure)}
                />
              </View>
              <FormTextField
                control={control}
                name={STARTING_FIELDS[measure]}
                label={t(`form.used.${measure}`)}
                inputMode={getInputMode(measure)}
                fillsRow
              />
            </Row>
          ))}
          <FormDateTimeField control={control} name="expiryDate" label={t('form.expiryDate')} isClearable />
        </Section>
        <FormTextField control={control} name="vendorNote" label={t('form.vendorNote')} multiline />
      </ScrollContent>
      <ActionBar>
        <PillButton label={t('common:actions.save')} onPress={savePart} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { alignItems: 'flex-start' },
  limitField: { flex: 1.4 },
});
