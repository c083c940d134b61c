import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissSnackbar, useSnackbarStore } from '../../stores/snackbarStore';
import { createThemedStyles } from '../../theme/themedStyles';
import { contentWidth, radius, space, targetSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import { Row } from '../common/Stack';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 8_000;

/** Shown over the title, so that it covers neither the main actions nor the keyboard. */
export function SnackbarHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const snackbar = useSnackbarStore((state) => state.snackbar);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(
      dismissSnackbar,
      snackbar.isError || snackbar.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar]);

  function handleActionPress() {
    dismissSnackbar();
    snackbar?.action?.onPress();
  }

  return (
    <View role="status" style={[styles.region, { top: insets.top + space.sm }]}>
      {snackbar && (
        <Row style={[styles.snackbar, !snackbar.action && styles.passThrough]}>
          <Icon
            name={snackbar.isError ? 'alert-circle' : 'checkmark-circle'}
            color={snackbar.isError ? 'negative' : 'positive'}
          />
          <AppText variant="captionStrong" style={styles.message}>
            {snackbar.message}
          </AppText>
          {snackbar.action && <PillButton variant="link" label={snackbar.action.label} onPress={handleActionPress} />}
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  region: {
    position: 'absolute',
    left: targetSize.main,
    right: targetSize.main,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: contentWidth.readable - 2 * targetSize.main,
    minHeight: targetSize.minimum + space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: '0 6px 20px #00000033',
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.sm },
}));
