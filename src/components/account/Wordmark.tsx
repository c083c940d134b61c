import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';

export function Wordmark() {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  return (
    <Column style={styles.wordmark}>
      <AppText variant="hero" role="heading" maxFontSizeMultiplier={1} style={styles.name}>
        {t('common:appName')}
      </AppText>
      <View style={styles.stripe} />
      <AppText color="muted" style={styles.tagline}>
        {t('signIn.tagline')}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  wordmark: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xl },
  name: { fontSize: 46, letterSpacing: -2.4 },
  stripe: { width: 44, height: 5, backgroundColor: palette.accent, transform: [{ skewX: '-24deg' }] },
  tagline: { marginTop: space.xs, textAlign: 'center' },
}));
