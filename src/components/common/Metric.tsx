import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PaletteColor } from '../../theme/palettes';
import { AppText } from './AppText';
import { Row } from './Stack';

export const BLANK_VALUE = '–';

interface MetricProps {
  label: string;
  /** `null` shows a dash. */
  value: string | number | null;
  unit?: string;
  color?: PaletteColor;
}

/** A small label over a bold number. */
export function Metric({ label, value, unit, color }: MetricProps) {
  // On iOS an `aria-label` would replace the value in an enclosing button's name.
  const labelId = useId();
  return (
    <View role="group" aria-labelledby={labelId} style={styles.metric}>
      <AppText id={labelId} variant="label">
        {label}
      </AppText>
      <AppText variant="number" color={value === null ? 'muted' : color}>
        {value ?? BLANK_VALUE}
        {value !== null && Boolean(unit) && (
          <AppText variant="caption" color="muted" style={styles.unit}>{` ${unit}`}</AppText>
        )}
      </AppText>
    </View>
  );
}

export function MetricRow({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" wraps style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, minWidth: 64, maxWidth: '100%' },
  unit: { letterSpacing: 0 },
  row: { alignItems: 'flex-start' },
});
