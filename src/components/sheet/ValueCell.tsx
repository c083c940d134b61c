import type { SetupValue } from '@crossweight/core/records/fields';
import { isCalculatedField } from '@crossweight/core/setups/calculated';
import type { TemplateField } from '@crossweight/core/templates/types';
import { formatValueParts, getUnitSymbol, joinValueParts } from '@crossweight/core/units/format';
import type { UnitPreferences } from '@crossweight/core/units/preferences';
import { View } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const MAX_SHORT_LABEL_LENGTH = 6;
const MAX_LARGE_NUMBER_LENGTH = 6;

interface ValueCellProps {
  field: TemplateField;
  value: SetupValue | undefined;
  preferences: UnitPreferences;
  /** For example "was 9.5". It outlines the cell. */
  changeMark?: string;
  /** One of three cells in a row. */
  isNarrow?: boolean;
  isSelected?: boolean;
  isInvalid?: boolean;
  onPress?: () => void;
}

/** A label over a value. A calculated number has no well, which sets it apart from the measurements. */
export function ValueCell({
  field,
  value,
  preferences,
  changeMark,
  isNarrow,
  isSelected,
  isInvalid,
  onPress,
}: ValueCellProps) {
  const styles = useStyles();
  const isCalculated = isCalculatedField(field);
  const parts = formatValueParts(field, value, preferences);
  const spokenValue = value === undefined ? i18n.t('cell.blank', { ns: 'sheets' }) : joinValueParts(parts);
  const label = [field.label, spokenValue, changeMark].filter(Boolean).join(', ');
  const style = [
    styles.cell,
    isNarrow && styles.narrow,
    !isCalculated && styles.well,
    !isCalculated && changeMark !== undefined && styles.changed,
    isSelected && styles.selected,
    isInvalid && styles.invalid,
  ];

  const unit = value === undefined ? getUnitSymbol(field, preferences) : parts.unit;
  const isDegrees = unit === '°' && value !== undefined;
  const isNumber = typeof value === 'number';
  const numberVariant = isNarrow || parts.text.length > MAX_LARGE_NUMBER_LENGTH ? 'smallNumber' : 'number';
  const mark = changeMark !== undefined && (
    <AppText variant="label" color="accentText" numberOfLines={2} style={[styles.text, styles.changeMark]}>
      {changeMark}
    </AppText>
  );
  // The mark goes on the line that has room for it, so that a step does not change the cell's height.
  const hasShortLabel = !isCalculated && field.shortLabel.length <= MAX_SHORT_LABEL_LENGTH;

  const content = (
    <>
      <View style={styles.line}>
        <AppText variant="label" style={styles.text}>
          {field.shortLabel}
        </AppText>
        {hasShortLabel && mark}
      </View>
      <View style={[styles.line, isCalculated && styles.packedLine]}>
        <AppText
          variant={isNumber ? numberVariant : 'bodyStrong'}
          color={value === undefined ? 'muted' : 'text'}
          style={[styles.text, isNumber ? styles.numberValue : styles.textValue]}
        >
          {isDegrees ? joinValueParts(parts) : parts.text}
          {unit !== '' && !isDegrees && (
            <AppText variant="caption" color="muted" style={styles.unit}>{` ${unit}`}</AppText>
          )}
        </AppText>
        {!hasShortLabel && mark}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} aria-expanded={isSelected} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cell: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: space.md - 2,
    paddingVertical: space.sm - 2,
    borderRadius: radius.cell,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  narrow: { paddingLeft: space.sm - 2, paddingRight: 0 },
  well: { backgroundColor: palette.well },
  changed: { borderColor: palette.accent },
  selected: { borderColor: palette.text },
  invalid: { borderColor: palette.negative },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  packedLine: { justifyContent: 'flex-start', columnGap: space.sm },
  text: { flexShrink: 1 },
  changeMark: { textTransform: 'none', letterSpacing: 0 },
  numberValue: { lineHeight: 28 },
  textValue: { paddingTop: space.xs, paddingBottom: space.xs - 1 },
  unit: { letterSpacing: 0, fontVariant: ['proportional-nums'] },
}));
