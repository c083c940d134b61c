import { type Weekend, weekendSchema } from '@crossweight/core/records/weekend';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDraftForm } from '../../hooks/useDraftForm';
import { FormTextField } from '../common/FormFields';
import { PillButton } from '../common/PillButton';

const formSchema = weekendSchema.pick({ raceDayNotes: true });

export function RaceDayNotes({ weekend }: { weekend: Weekend }) {
  const { t } = useTranslation('weekends');
  const { control, submitForm } = useDraftForm({
    draftKey: `raceDayNotes:${weekend.id}`,
    schema: formSchema,
    storedValues: { raceDayNotes: weekend.raceDayNotes },
  });
  const isEdited = useWatch({ control, name: 'raceDayNotes' }) !== weekend.raceDayNotes;

  function saveNotes() {
    return submitForm(
      (transaction, values) => transaction.patchRecord('weekend', weekend.id, values),
      Keyboard.dismiss,
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="raceDayNotes"
        label={t('detail.raceDayNotes')}
        placeholder={t('detail.raceDayNotesHint')}
        multiline
      />
      {isEdited && <PillButton variant="outline" isCompact label={t('detail.saveNotes')} onPress={saveNotes} />}
    </>
  );
}
