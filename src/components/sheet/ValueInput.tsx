import { MAX_NAME_LENGTH } from '@crossweight/core/records/fields';
import type { TemplateField } from '@crossweight/core/templates/types';
import { formatInputText, getUnitSymbol } from '@crossweight/core/units/format';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput } from 'react-native';
import { createThemedStyles, usePalette } from '../../theme/themedStyles';
import { fontFamily, space, targetSize, textSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { useInputStyles } from '../common/FieldFrame';
import { Column } from '../common/Stack';
import { type SheetEditorHandle, useSheetState } from './useSheetEditor';

const STEP_COUNTS_BY_KEY: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

interface ValueInputProps {
  editor: SheetEditorHandle;
  field: TemplateField;
  hasFullKeyboard: boolean;
}

/** The one text input of a sheet. It stays mounted from field to field, so that "Next" keeps the keyboard open. */
export function ValueInput({ editor, field, hasFullKeyboard }: ValueInputProps) {
  const { t } = useTranslation('sheets');
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const { selection, valueText, isUnfinished, preferences } = useSheetState(editor, (state) => ({
    selection: state.selection,
    valueText: formatInputText(field, state.values[field.key], state.preferences),
    isUnfinished: state.unfinishedKey === field.key,
    preferences: state.preferences,
  }));

  useEffect(() => {
    if (selection?.isTyping) inputRef.current?.focus();
    else Keyboard.dismiss();
  }, [selection]);

  function handleFocus() {
    setIsFocused(true);
    if (!selection?.isTyping) editor.selectField(field, true);
  }

  function handleChangeText(text: string) {
    setTypedText(text);
    editor.typeText(field, text);
  }

  function handleKeyPress(key: string) {
    const stepCount = STEP_COUNTS_BY_KEY[key];
    if (stepCount && field.type === 'number') editor.stepField(field, stepCount);
    if (key === 'Escape') editor.clearSelection();
  }

  const isNumber = field.type === 'number';
  const unitSymbol = getUnitSymbol(field, preferences);
  // A focused number is shown as the placeholder, so that the first keystroke replaces it.
  const restingText = isNumber && isFocused ? '' : valueText;
  const numberKeyboard = hasFullKeyboard ? 'numbers-and-punctuation' : 'decimal-pad';

  return (
    <Column gap="none" fills>
      <AppText variant="label" aria-hidden style={styles.label}>
        {field.label}
        {unitSymbol !== '' && <AppText variant="label" style={styles.unit}>{`\u00A0·\u00A0${unitSymbol}`}</AppText>}
      </AppText>
      <TextInput
        ref={inputRef}
        aria-label={field.label}
        value={isUnfinished ? typedText : restingText}
        placeholder={valueText || t('stepper.numberPlaceholder')}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        keyboardType={isNumber ? numberKeyboard : 'default'}
        autoCapitalize={isNumber ? 'none' : 'sentences'}
        autoComplete="off"
        autoCorrect={false}
        // On iOS this adds a toolbar to the number pad, which makes a new `keyboardType` apply while focused.
        enterKeyHint="next"
        blurOnSubmit={false}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={1.3}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        onChangeText={handleChangeText}
        onKeyPress={(event) => handleKeyPress(event.nativeEvent.key)}
        onSubmitEditing={editor.advanceSelection}
        style={[inputStyles.text, styles.input, isNumber && styles.number, isFocused && styles.focused]}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  label: { textAlign: 'center' },
  unit: { textTransform: 'none' },
  input: {
    minHeight: targetSize.minimum,
    marginTop: -space.xs,
    padding: 0,
    borderBottomWidth: 2,
    borderBottomColor: palette.line,
    textAlign: 'center',
  },
  number: { fontFamily: fontFamily.extraBold, fontSize: textSize.number },
  focused: { borderBottomColor: palette.accent },
}));
