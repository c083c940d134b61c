import type { SetupValue } from '@crossweight/core/records/fields';
import { isCalculatedField } from '@crossweight/core/setups/calculated';
import type { TemplateField } from '@crossweight/core/templates/types';
import { formatValueParts, joinValueParts } from '@crossweight/core/units/format';
import type { UnitPreferences } from '@crossweight/core/units/preferences';
import { View } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface ValueCellProps {
  field: TemplateField;
  value: SetupValue | undefined;
  preferences: UnitPreferences;
  /** For example "was 9.5". It outlines the cell. */
  changeMark?: string;
  isSelected?: boolean;
  isInvalid?: boolean;
  onPress?: () => void;
}

/** A label over a value. A calculated number has no well, which sets it apart from the measurements. */
export function ValueCell({ field, value, preferences, changeMark, isSelected, isInvalid, onPress }: ValueCellProps) {
  const styles = useStyles();
  const isCalculated = isCalculatedField(field);
  const parts = formatValueParts(field, value, preferences);
  const spokenValue = value === undefined ? i18n.t('cell.blank', { ns: 'sheets' }) : joinValueParts(parts);
  const label = [field.label, spokenValue, changeMark].filter(Boolean).join(', ');
  const style = [
    styles.cell,
    !isCalculated && styles.well,
    !isCalculated && changeMark !== undefined && styles.changed,
    isSelected && styles.selected,
    isInvalid && styles.invalid,
  ];

  const content = (
    <>
      <View style={styles.heading}>
        <AppText variant="label" style={styles.text}>
          {field.shortLabel}
        </AppText>
        {changeMark !== undefined && (
          <AppText variant="label" color="accentText" numberOfLines={2} style={[styles.text, styles.changeMark]}>
            {changeMark}
          </AppText>
        )}
      </View>
      <AppText
        variant={typeof value === 'number' ? 'number' : 'bodyStrong'}
        color={value === undefined ? 'muted' : 'text'}
        style={typeof value !== 'number' && styles.textValue}
      >
        {parts.text}
        {parts.unit !== '' && <AppText variant="caption" color="muted" style={styles.unit}>{` ${parts.unit}`}</AppText>}
      </AppText>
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
  well: { backgroundColor: palette.well },
  changed: { borderColor: palette.accent },
  selected: { borderColor: palette.text },
  invalid: { borderColor: palette.negative },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  text: { flexShrink: 1 },
  changeMark: { textTransform: 'none', letterSpacing: 0 },
  textValue: { paddingTop: space.xs, paddingBottom: space.xs - 1 },
  unit: { letterSpacing: 0 },
}));
