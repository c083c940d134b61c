import Ionicons from '@expo/vector-icons/Ionicons';
import type { PaletteColor } from '../../theme/palettes';
import { usePalette } from '../../theme/themedStyles';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
