import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, usePalette } from '../../theme/themedStyles';
import { radius, space, targetSize } from '../../theme/tokens';
import { MAX_FONT_SCALE } from './AppText';
import { useInputStyles } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const palette = usePalette();
  return (
    <Row style={styles.well}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[inputStyles.text, styles.input]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  well: { paddingLeft: space.lg, paddingRight: space.xs, borderRadius: radius.pill, backgroundColor: palette.well },
  input: { flex: 1, minWidth: 0, minHeight: targetSize.minimum + space.xs },
}));
