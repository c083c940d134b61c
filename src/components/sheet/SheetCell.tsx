import { resolveValue } from '@crossweight/core/setups/calculated';
import type { TemplateField } from '@crossweight/core/templates/types';
import { memo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasFinePointer } from '../../device/pointer';
import { space } from '../../theme/tokens';
import { FieldError } from '../common/FieldFrame';
import { formatChangeMark, selectErrorMessage } from './fieldMessages';
import { type SheetEditorHandle, useSheetState } from './useSheetEditor';
import { ValueCell } from './ValueCell';

interface SheetCellProps {
  editor: SheetEditorHandle;
  field: TemplateField;
  isNarrow: boolean;
  /** Attached while this cell is selected. */
  selectedCellRef: Ref<View>;
}

export const SheetCell = memo(function SheetCell({ editor, field, isNarrow, selectedCellRef }: SheetCellProps) {
  const { value, baselineValue, isSelected, errorMessage, preferences } = useSheetState(editor, (state) => ({
    value: resolveValue(state.template, field, state.values),
    baselineValue: resolveValue(state.template, field, state.baselineValues),
    isSelected: state.selection?.field === field,
    errorMessage: selectErrorMessage(state, field),
    preferences: state.preferences,
  }));

  // The first tap on a number leaves the on-screen keyboard closed; a second one opens it.
  const handlePress = () => editor.selectField(field, isSelected || field.type === 'text' || hasFinePointer());

  return (
    <View ref={isSelected ? selectedCellRef : undefined} collapsable={false} style={styles.container}>
      <ValueCell
        field={field}
        value={value}
        preferences={preferences}
        changeMark={formatChangeMark(field, baselineValue, value, preferences)}
        isNarrow={isNarrow}
        isSelected={isSelected}
        isInvalid={errorMessage !== undefined}
        onPress={handlePress}
      />
      <FieldError message={errorMessage} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: space.xs },
});
