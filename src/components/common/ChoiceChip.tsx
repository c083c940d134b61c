import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space, targetSize } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'tab' | 'button';
}

export function ChoiceChip({
  label,
  icon,
  isSelected = false,
  role = 'radio',
  style,
  ...touchableProps
}: ChoiceChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chip: {
    minHeight: targetSize.minimum,
    minWidth: targetSize.minimum,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.well,
  },
  selected: { backgroundColor: palette.accent },
  label: { flexShrink: 1 },
}));
