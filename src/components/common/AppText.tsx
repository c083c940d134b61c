import { Text, type TextProps, type TextStyle } from 'react-native';
import type { PaletteColor } from '../../theme/palettes';
import { createThemedStyles } from '../../theme/themedStyles';
import { type TextVariant, typography } from '../../theme/typography';

export const MAX_FONT_SCALE = 2;
const MAX_LARGE_FONT_SCALE = 1.3;
const LARGE_VARIANTS: TextVariant[] = ['hero', 'title', 'subtitle', 'number'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `muted` for labels and `text` otherwise. */
  color?: PaletteColor;
}

export function AppText({
  variant = 'body',
  color = variant === 'label' ? 'muted' : 'text',
  style,
  ...textProps
}: AppTextProps) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

// `minWidth` lets a long word break inside a row, instead of pushing its neighbors out.
const useColorStyles = createThemedStyles<Record<string, TextStyle>>((palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color, minWidth: 0 }])),
);
