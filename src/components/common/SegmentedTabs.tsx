import { View } from 'react-native';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space, targetSize } from '../../theme/tokens';
import { AppText } from './AppText';
import type { SelectOption, SelectProps } from './ChipGroup';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> extends SelectProps<Value> {
  /** `note` is a warning under the label. */
  options: readonly (SelectOption<Value> & { note?: string })[];
}

export function SegmentedTabs<Value extends string>({ label, options, value, onChange }: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'page' : 'muted'}
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.label}
            </AppText>
            {option.note !== undefined && (
              <AppText variant="label" color="warning" maxFontSizeMultiplier={1} style={styles.label}>
                {option.note}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: palette.well },
  segment: {
    flex: 1,
    minHeight: targetSize.minimum + space.xs,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.well,
  },
  selected: { backgroundColor: palette.text },
  label: { textAlign: 'center' },
}));
