import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Column({ gap = 'sm', fills, style, ...viewProps }: StackProps) {
  return <View style={[gapStyles[gap], fills && styles.fills, style]} {...viewProps} />;
}

export function Row({ wraps, isSpread, style, ...stackProps }: StackProps & { wraps?: boolean; isSpread?: boolean }) {
  return <Column style={[styles.row, wraps && styles.wraps, isSpread && styles.spread, style]} {...stackProps} />;
}

const gapStyles = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fills: { flex: 1 },
});
