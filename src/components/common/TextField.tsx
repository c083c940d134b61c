import { type Ref, useState } from 'react';
import { type KeyboardTypeOptions, Platform, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme/themedStyles';
import { MAX_FONT_SCALE } from './AppText';
import { FieldFrame, type FieldFrameProps, useInputStyles } from './FieldFrame';

/** iOS's numeric keypads have no minus key. */
export const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, trailing, fillsRow, onFocus, onBlur, ...inputProps }: TextFieldProps) {
  const styles = useInputStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} trailing={trailing} fillsRow={fillsRow} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, styles.text, inputProps.multiline && styles.multiline]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </FieldFrame>
  );
}
