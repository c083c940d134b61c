import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PanelProps extends ViewProps {
  title?: string;
  /** Makes the whole panel one button; it must then contain no other control. */
  onPress?: () => unknown;
}

/** The bordered, rounded card. */
export function Panel({ title, onPress, style, children, ...viewProps }: PanelProps) {
  const styles = useStyles();
  const content = (
    <>
      {title !== undefined && (
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </>
  );
  if (!onPress) {
    return (
      <View style={[styles.panel, style]} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.panel, style]} {...viewProps}>
      {content}
    </Touchable>
  );
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  divider: { height: 1, backgroundColor: palette.line },
}));
