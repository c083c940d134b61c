import { StyleSheet } from 'react-native';
import type { PaletteColor } from '../../theme/palettes';
import { radius, targetSize } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: PaletteColor;
}

export function IconButton({ icon, label, color, style, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: targetSize.minimum,
    height: targetSize.minimum,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
