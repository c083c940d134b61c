import { type LifeGauge, WARNING_PERCENT } from '@crossweight/core/parts/life';
import { View } from 'react-native';
import { createThemedStyles, usePalette } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { LIFE_APPEARANCE } from './lifeAppearance';

/** Decorative: the text beside it states the same figure. The notch marks where the warning starts. */
export function LifeBar({ gauge: { percent, status } }: { gauge: LifeGauge }) {
  const styles = useStyles();
  const palette = usePalette();
  if (percent === null) return null;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${Math.min(percent, 100)}%`, backgroundColor: palette[LIFE_APPEARANCE[status].tone] },
        ]}
      />
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { height: space.sm, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: palette.line },
  fill: { height: '100%' },
  notch: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${WARNING_PERCENT}%`,
    width: 2,
    backgroundColor: palette.card,
  },
}));
