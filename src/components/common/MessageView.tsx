import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface MessageViewProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty or error state: what happened and what to do next. */
export function MessageView({ icon, title, message, children }: MessageViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={32} color="accentText" />
      </View>
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="muted" style={styles.text}>
          {message}
        </AppText>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.accentTint,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { gap: space.sm, marginTop: space.md, maxWidth: '100%' },
}));
