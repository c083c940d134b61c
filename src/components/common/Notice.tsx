import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type Tone, tones } from '../../theme/palettes';
import { usePalette } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';
import { Row } from './Stack';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

/** An inline banner. */
export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps) {
  const palette = usePalette();
  const { foreground, background } = tones[tone];
  const isProblem = tone === 'negative' || tone === 'warning';
  useAnnouncement(isProblem ? message : undefined);
  return (
    <Row role={isProblem ? 'alert' : undefined} style={[styles.notice, { backgroundColor: palette[background] }]}>
      <Icon name={icon ?? (isProblem ? 'warning' : 'information-circle-outline')} size={18} color={foreground} />
      <AppText variant="captionStrong" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && <PillButton variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderRadius: radius.cell },
  message: { flex: 1, paddingVertical: space.md },
});
