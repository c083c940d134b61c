import { ActivityIndicator } from 'react-native';
import { createThemedStyles, usePalette } from '../../theme/themedStyles';
import { radius, space, targetSize } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = { primary: 'onAccent', outline: 'text', destructive: 'negative', link: 'accentText' } as const;
export type PillButtonVariant = keyof typeof LABEL_COLORS;

interface PillButtonProps extends TouchableProps {
  label: string;
  variant?: PillButtonVariant;
  icon?: IconName;
  /** 44 points high instead of 52. */
  isCompact?: boolean;
  isLoading?: boolean;
  /** Takes the remaining width of a row. */
  fillsRow?: boolean;
}

export function PillButton({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  fillsRow,
  disabled,
  style,
  ...touchableProps
}: PillButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, styles[variant], fillsRow && styles.fillsRow, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={palette[labelColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={labelColor} />}
      <AppText variant="bodyStrong" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    minHeight: targetSize.main,
    minWidth: targetSize.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: targetSize.minimum, paddingHorizontal: space.lg },
  fillsRow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.accent },
  outline: { borderWidth: 1, borderColor: palette.line },
  destructive: { backgroundColor: palette.negativeTint },
  link: { minHeight: targetSize.minimum, paddingHorizontal: 0 },
}));
