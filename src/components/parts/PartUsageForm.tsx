import { listRelevantMeasures } from '@crossweight/core/parts/life';
import { addUsage } from '@crossweight/core/parts/partChanges';
import { defineUsageFormSchema } from '@crossweight/core/parts/partForms';
import type { Part } from '@crossweight/core/records/part';
import { useTranslation } from 'react-i18next';
import { changePart } from '../../db/parts/partWrites';
import { useToday } from '../../hooks/useCurrentTime';
import { useDraftForm } from '../../hooks/useDraftForm';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { DraftNotice } from '../common/DraftNotice';
import { FormTextField } from '../common/FormFields';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';
import { getInputMode } from './inputMode';

const EMPTY_VALUES = { laps: '', hours: '', raceDays: '', heatCycles: '', note: '' };

export function PartUsageForm({ part, onSaved }: { part: Part; onSaved: () => void }) {
  const { t } = useTranslation(['parts', 'common']);
  const today = useToday();
  const { control, submitForm, isDraftRestored, discardDraft } = useDraftForm({
    draftKey: `part:${part.id}:usage`,
    schema: defineUsageFormSchema(t('usageForm.empty')),
    storedValues: EMPTY_VALUES,
  });

  function saveUsage() {
    return submitForm(
      (transaction, values) =>
        changePart(transaction, part.id, (storedPart) => addUsage(storedPart, { ...values, date: today })),
      onSaved,
    );
  }

  return (
    <>
      <ScrollContent>
        {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
        <AppText color="muted">{t('usageForm.hint')}</AppText>
        {listRelevantMeasures(part).map((measure) => (
          <FormTextField
            key={measure}
            control={control}
            name={measure}
            label={t(`measures.${measure}`)}
            inputMode={getInputMode(measure)}
          />
        ))}
        <FormTextField control={control} name="note" label={t('note')} />
      </ScrollContent>
      <ActionBar>
        <PillButton label={t('common:actions.save')} onPress={saveUsage} />
      </ActionBar>
    </>
  );
}
