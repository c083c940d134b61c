import { useContext, useState } from 'react';
import { View } from 'react-native';
import { PaletteNameContext, usePalette } from '../../theme/themedStyles';
import { fontFamily, textSize } from '../../theme/tokens';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { FieldFrame, useInputStyles } from './FieldFrame';

/** Without a maximum, browsers accept six-digit years. */
const MAX_DATE = '9999-12-31';

export function DateTimeField({ mode = 'date', value, onChange, label, error, fillsRow }: DateTimeFieldProps) {
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const colorScheme = useContext(PaletteNameContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} fillsRow={fillsRow} isFocused={isFocused}>
      <View style={inputStyles.input}>
        <input
          type={mode}
          aria-label={label}
          value={value}
          max={mode === 'date' ? MAX_DATE : undefined}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{ ...inputStyle, color: palette.text, colorScheme }}
        />
      </View>
    </FieldFrame>
  );
}

const inputStyle = {
  width: '100%',
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: fontFamily.medium,
  fontSize: textSize.body,
};
