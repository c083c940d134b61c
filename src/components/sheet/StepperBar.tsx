import { calculateValue, isCalculatedField } from '@crossweight/core/setups/calculated';
import { getStepLabels } from '@crossweight/core/templates/fields';
import { listFormulaKeys } from '@crossweight/core/templates/formulas';
import type { ChoiceField, NumberField, TemplateField } from '@crossweight/core/templates/types';
import { formatValue } from '@crossweight/core/units/format';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { hasFinePointer } from '../../device/pointer';
import { isFieldLocked } from '../../stores/sheet/sheetState';
import { space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ChipSelect } from '../common/ChipGroup';
import { PillButton } from '../common/PillButton';
import { Column, Row } from '../common/Stack';
import { FieldTools } from './FieldTools';
import { StepButton } from './StepButton';
import { type SheetEditorHandle, useSheetState } from './useSheetEditor';
import { ValueInput } from './ValueInput';

interface ControlProps<Field> {
  editor: SheetEditorHandle;
  field: Field;
}

function ChoiceControl({ editor, field }: ControlProps<ChoiceField>) {
  const value = useSheetState(editor, (state) => state.values[field.key] ?? null);
  const options = field.choices.map((choice) => ({ value: choice, label: choice }));
  const containerRef = useRef<View>(null);

  // With a physical keyboard, Tab then continues from the chips instead of from the cell.
  useEffect(() => {
    if (hasFinePointer()) containerRef.current?.focus();
  }, [field]);

  return (
    <View ref={containerRef} tabIndex={-1} style={styles.choices}>
      <AppText variant="label">{field.label}</AppText>
      <ChipSelect
        label={field.label}
        options={options}
        value={value}
        onChange={(choice) => editor.setValue(field, choice)}
      />
    </View>
  );
}

function CalculatedControl({ editor, field }: ControlProps<NumberField>) {
  const { t } = useTranslation('sheets');
  const text = useSheetState(editor, (state) =>
    formatValue(field, calculateValue(state.template, field, state.values), state.preferences),
  );
  const inputKeys = listFormulaKeys(field.formula ?? 0);
  const firstInput = editor.groups.flatMap((group) => group.fields).find(({ key }) => inputKeys.includes(key));
  return (
    <Row>
      <Column gap="none" fills>
        <AppText variant="label">{field.label}</AppText>
        <AppText variant="number">{text}</AppText>
      </Column>
      {firstInput && (
        <PillButton
          isCompact
          variant="outline"
          label={t('stepper.editInputs')}
          onPress={() => editor.selectField(firstInput)}
        />
      )}
    </Row>
  );
}

function InputControl({ editor, field, hasFullKeyboard }: ControlProps<TemplateField> & { hasFullKeyboard: boolean }) {
  const isNumber = field.type === 'number';
  const stepLabels = useSheetState(editor, (state) => (isNumber ? getStepLabels(field, state.values) : null));
  return (
    <Row gap="md">
      {isNumber && (
        <StepButton direction="decrease" effect={stepLabels?.decrease} onStep={() => editor.stepField(field, -1)} />
      )}
      <ValueInput editor={editor} field={field} hasFullKeyboard={hasFullKeyboard} />
      {isNumber && (
        <StepButton direction="increase" effect={stepLabels?.increase} onStep={() => editor.stepField(field, 1)} />
      )}
    </Row>
  );
}

function FieldHint({ field, isLocked }: { field: TemplateField; isLocked: boolean }) {
  const { t } = useTranslation('sheets');
  const calculationHint = isCalculatedField(field) && t(isLocked ? 'stepper.calculated' : 'stepper.calculable');
  const hint = [field.hint, calculationHint].filter(Boolean).join('. ');
  if (hint === '') return null;
  const isCentered = !isLocked && field.type !== 'choice';
  return (
    <AppText variant="caption" color="muted" style={isCentered && styles.centered}>
      {hint}
    </AppText>
  );
}

function SelectedFieldBar({ editor, field }: ControlProps<TemplateField>) {
  const { t } = useTranslation('sheets');
  const isLocked = useSheetState(editor, (state) => isFieldLocked(state, field));
  const [hasFullKeyboard, setHasFullKeyboard] = useState(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', editor.stopTyping);
    return () => subscription.remove();
  }, [editor]);

  function toggleKeyboard() {
    setHasFullKeyboard(!hasFullKeyboard);
    editor.selectField(field, true);
  }

  function renderControl() {
    if (field.type === 'choice') return <ChoiceControl editor={editor} field={field} />;
    if (field.type === 'number' && isLocked) return <CalculatedControl editor={editor} field={field} />;
    return <InputControl editor={editor} field={field} hasFullKeyboard={hasFullKeyboard} />;
  }

  return (
    <Column gap="xs" role="group" aria-label={t('stepper.label')}>
      {renderControl()}
      <FieldHint field={field} isLocked={isLocked} />
      <FieldTools editor={editor} field={field} hasFullKeyboard={hasFullKeyboard} onToggleKeyboard={toggleKeyboard} />
    </Column>
  );
}

/** The controls of the selected field; nothing while no field is selected. */
export function StepperBar({ editor }: { editor: SheetEditorHandle }) {
  const field = useSheetState(editor, (state) => state.selection?.field);
  return field ? <SelectedFieldBar editor={editor} field={field} /> : null;
}

const styles = StyleSheet.create({
  choices: { gap: space.sm, outlineWidth: 0, outlineStyle: 'solid' },
  centered: { textAlign: 'center' },
});
