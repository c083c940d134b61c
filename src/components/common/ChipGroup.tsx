import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { ChoiceChip } from './ChoiceChip';
import { Row } from './Stack';

interface ChipGroupProps {
  /** The accessible name of the group. */
  label: string;
  role?: 'radiogroup' | 'group' | 'tablist';
  /** One scrolling line that runs to the screen's edges, instead of wrapping. */
  scrolls?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', scrolls, children }: ChipGroupProps) {
  const chips = (
    <Row role={role} aria-label={label} wraps={!scrolls}>
      {children}
    </Row>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

export interface SelectProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

/** Selects one of `options`. */
export function ChipSelect<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...groupProps
}: SelectProps<Value> & { scrolls?: boolean }) {
  return (
    <ChipGroup role="radiogroup" {...groupProps}>
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.xl },
  scrollContent: { paddingHorizontal: space.xl },
});
