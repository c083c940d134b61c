import { View } from 'react-native';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { minWidth: 200, borderRadius: radius.pill, backgroundColor: palette.line },
  fill: { minWidth: space.sm, height: space.sm, borderRadius: radius.pill, backgroundColor: palette.accent },
}));
