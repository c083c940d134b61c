import { weekendSchema } from '@crossweight/core/records/weekend';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import type { StringFieldBinding } from '../common/FormFields';
import { TextField } from '../common/TextField';
import { TrackSuggestions } from '../tracks/TrackSuggestions';

export const trackNameSchema = z.string().trim().pipe(weekendSchema.shape.track);

export function TrackField<Values extends FieldValues, Output>({
  control,
  name,
  autoFocus,
}: StringFieldBinding<Values, Output> & { autoFocus: boolean }) {
  const { t } = useTranslation('weekends');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function selectSuggestion(trackName: string) {
    Keyboard.dismiss();
    onChange(trackName);
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t('form.track')}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TrackSuggestions text={value} onSelect={selectSuggestion} />
    </>
  );
}
