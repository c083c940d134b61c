import type { TemplateField } from '@crossweight/core/templates/types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { togglePinnedField } from '../../db/setups/pinnedFields';
import { hasFinePointer } from '../../device/pointer';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWrite } from '../../hooks/useWrite';
import { isFieldLocked } from '../../stores/sheet/sheetState';
import { targetSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Stack';
import { Touchable, type TouchableProps } from '../common/Touchable';
import { type SheetEditorHandle, useSheetState } from './useSheetEditor';

interface FieldProps {
  editor: SheetEditorHandle;
  field: TemplateField;
}

interface FieldToolsProps extends FieldProps {
  hasFullKeyboard: boolean;
  onToggleKeyboard: () => void;
}

/** Without an `icon` it shows the plus-minus sign, which the icon font lacks. */
function ToolButton({ label, icon, ...touchableProps }: TouchableProps & { label: string; icon?: IconName }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      {icon ? (
        <Icon name={icon} />
      ) : (
        <AppText variant="heading" allowFontScaling={false}>
          ±
        </AppText>
      )}
      <AppText variant="label" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

function SignButton({ editor, field }: FieldProps) {
  const { t } = useTranslation('sheets');
  const isEnabled = useSheetState(
    editor,
    (state) => typeof state.values[field.key] === 'number' && !isFieldLocked(state, field),
  );
  return <ToolButton label={t('stepper.sign')} disabled={!isEnabled} onPress={() => editor.negateField(field)} />;
}

function UndoButton({ editor, field }: FieldProps) {
  const { t } = useTranslation('sheets');
  const { isTouched, isClearable } = useSheetState(editor, (state) => ({
    isTouched: field.key in state.draft,
    isClearable: field.key in state.values && !isFieldLocked(state, field),
  }));
  if (isTouched)
    return <ToolButton icon="arrow-undo-outline" label={t('stepper.undo')} onPress={() => editor.revertField(field)} />;
  return (
    <ToolButton
      icon="backspace-outline"
      label={t('stepper.clear')}
      disabled={!isClearable}
      onPress={() => editor.setValue(field, null)}
    />
  );
}

function VehicleButtons({ editor, field }: FieldProps) {
  const { t } = useTranslation('sheets');
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const { vehicleId } = editor;
  const isPinned = useSheetState(editor, (state) => state.pinnedKeys.includes(field.key));
  return (
    <>
      <ToolButton
        icon={isPinned ? 'bookmark' : 'bookmark-outline'}
        label={t(isPinned ? 'stepper.unpin' : 'stepper.pin')}
        onPress={() => runWrite((transaction) => togglePinnedField(transaction, vehicleId, field.key))}
      />
      <ToolButton
        icon="analytics-outline"
        label={t('stepper.history')}
        onPress={() => navigation.navigate('FieldHistory', { vehicleId, fieldKey: field.key })}
      />
    </>
  );
}

/** The row of small keys under the stepper. */
export function FieldTools({ editor, field, hasFullKeyboard, onToggleKeyboard }: FieldToolsProps) {
  const { t } = useTranslation('sheets');
  const isTyping = useSheetState(editor, (state) => state.selection?.isTyping === true && !isFieldLocked(state, field));
  const isNumberPadOpen = isTyping && field.type === 'number' && !hasFinePointer();
  return (
    <Row gap="none">
      {field.type === 'number' && field.min < 0 && <SignButton editor={editor} field={field} />}
      <UndoButton editor={editor} field={field} />
      {isNumberPadOpen && (
        <ToolButton
          icon={hasFullKeyboard ? 'keypad-outline' : 'text-outline'}
          label={t(hasFullKeyboard ? 'stepper.numberPad' : 'stepper.fullKeyboard')}
          onPress={onToggleKeyboard}
        />
      )}
      {!isNumberPadOpen && editor.kind === 'setup' && <VehicleButtons editor={editor} field={field} />}
      <ToolButton icon="chevron-down" label={t('stepper.done')} onPress={editor.clearSelection} />
      <ToolButton icon="arrow-forward" label={t('stepper.next')} onPress={editor.advanceSelection} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: targetSize.minimum, alignItems: 'center', justifyContent: 'center' },
  label: { textTransform: 'none', letterSpacing: 0 },
});
