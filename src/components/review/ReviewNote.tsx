import { type Weekend, weekendSchema } from '@crossweight/core/records/weekend';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraftForm } from '../../hooks/useDraftForm';
import { AppText } from '../common/AppText';
import { DraftNotice } from '../common/DraftNotice';
import { FormTextField } from '../common/FormFields';
import { Icon } from '../common/Icon';
import { ModalSheet } from '../common/ModalSheet';
import { Panel } from '../common/Panel';
import { PillButton } from '../common/PillButton';
import { Column, Row } from '../common/Stack';
import { Tag } from '../common/Tag';

const reviewNoteSchema = weekendSchema.pick({ reviewNote: true });

/** The "what worked" note. Pressing it opens its editor. */
export function ReviewNote({ weekend: { id, reviewNote } }: { weekend: Weekend }) {
  const { t } = useTranslation(['insights', 'common']);
  const [isEditing, setIsEditing] = useState(false);
  const { control, submitForm, isDraftRestored, discardDraft } = useDraftForm({
    draftKey: `reviewNote:${id}`,
    schema: reviewNoteSchema,
    storedValues: { reviewNote },
  });
  const hasUnsavedText = useWatch({ control, name: 'reviewNote' }) !== reviewNote;

  function saveNote() {
    return submitForm(
      (transaction, _values, touchedValues) => transaction.patchRecord('weekend', id, touchedValues),
      () => setIsEditing(false),
    );
  }

  return (
    <>
      <Panel onPress={() => setIsEditing(true)}>
        <Column>
          <Row isSpread>
            <AppText variant="label" color="accentText">
              {t('whatWorked')}
            </AppText>
            {hasUnsavedText ? (
              <Tag tone="warning" label={t('review.unsaved')} />
            ) : (
              <Icon name="create-outline" size={18} color="muted" />
            )}
          </Row>
          <AppText color={reviewNote ? 'text' : 'muted'}>{reviewNote || t('review.notePrompt')}</AppText>
        </Column>
      </Panel>
      {isEditing && (
        <ModalSheet
          title={t('whatWorked')}
          onClose={() => setIsEditing(false)}
          footer={<PillButton label={t('common:actions.save')} onPress={saveNote} />}
        >
          {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
          <FormTextField control={control} name="reviewNote" label={t('review.noteLabel')} multiline autoFocus />
        </ModalSheet>
      )}
    </>
  );
}
