import { type Adjustment, adjustmentSchema } from '@crossweight/core/records/adjustment';
import { useTranslation } from 'react-i18next';
import { saveAdjustmentNote } from '../../db/sessions/sessionSetupWrites';
import { useDraftForm } from '../../hooks/useDraftForm';
import { FormTextField } from '../common/FormFields';
import { ModalSheet } from '../common/ModalSheet';
import { PillButton } from '../common/PillButton';

const formSchema = adjustmentSchema.pick({ note: true });

interface AdjustmentNoteSheetProps {
  title: string;
  adjustment: Omit<Adjustment, 'id'>;
  onClose: () => void;
}

export function AdjustmentNoteSheet({ title, adjustment, onClose }: AdjustmentNoteSheetProps) {
  const { t } = useTranslation('session');
  const { control, submitForm } = useDraftForm({
    draftKey: `adjustmentNote:${adjustment.sessionId}:${adjustment.fieldKey}`,
    schema: formSchema,
    storedValues: { note: adjustment.note },
  });

  function saveNote() {
    return submitForm((transaction, { note }) => saveAdjustmentNote(transaction, { ...adjustment, note }), onClose);
  }

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={<PillButton label={t('adjustments.saveNote')} onPress={saveNote} />}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('adjustments.note')}
        placeholder={t('adjustments.noteHint')}
        multiline
        autoFocus
      />
    </ModalSheet>
  );
}
