import { StyleSheet, View } from 'react-native';
import { type Tone, tones } from '../../theme/palettes';
import { usePalette } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small tinted badge. Wrap it in a `Row` to keep it from stretching in a column. */
export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const palette = usePalette();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: palette[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.cell,
  },
  label: { flexShrink: 1 },
});
