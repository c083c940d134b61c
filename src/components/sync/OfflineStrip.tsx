import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSyncSummary, SYNC_SUMMARY_TABLES } from '../../db/sync/syncSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSyncStore } from '../../stores/syncStore';
import { createThemedStyles } from '../../theme/themedStyles';
import { contentWidth, space, targetSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Shows the highest-priority sync status, or nothing. */
export function OfflineStrip() {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const failure = useSyncStore((state) => state.failure);
  const progress = useSyncStore((state) => state.progress);
  const summary = useLiveQuery(SYNC_SUMMARY_TABLES, getSyncSummary).data;
  if (!summary) return null;
  const { unsentCount, rejectedCount, replacedCount, lastSyncedAt } = summary;

  if (progress) {
    const percent = Math.floor((100 * progress.completedCount) / progress.totalCount);
    const icon = progress.direction === 'push' ? 'cloud-upload-outline' : 'cloud-download-outline';
    return <StatusStrip icon={icon} text={t(`strip.${progress.direction}`, { percent })} percent={percent} />;
  }
  if (failure) return <StatusStrip icon="cloud-offline-outline" text={t(`strip.${failure}`, { count: unsentCount })} />;
  if (lastSyncedAt === null) return <StatusStrip icon="cloud-download-outline" text={t('strip.firstSync')} />;
  if (rejectedCount > 0) {
    return (
      <WarningStrip
        text={t('strip.rejected', { count: rejectedCount })}
        onPress={() => navigation.navigate('RejectedRecords')}
      />
    );
  }
  if (replacedCount > 0) {
    return (
      <WarningStrip
        text={t('strip.replaced', { count: replacedCount })}
        onPress={() => navigation.navigate('ReplacedVersions')}
      />
    );
  }
  return null;
}

function StatusStrip({ icon, text, percent = 0 }: { icon: IconName; text: string; percent?: number }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.frame}>
      <View style={styles.strip}>
        <View style={[styles.progress, { width: `${percent}%` }]} />
        <Icon name={icon} size={16} />
        <AppText variant="captionStrong" style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

function WarningStrip({ text, onPress }: { text: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.frame}>
      <Touchable onPress={onPress} style={[styles.strip, styles.warning]}>
        <Icon name="warning" size={16} color="warning" />
        <AppText variant="captionStrong" color="warning" style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-forward" size={16} color="warning" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    backgroundColor: palette.page,
  },
  strip: {
    width: '100%',
    maxWidth: contentWidth.readable - 2 * space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: palette.well,
  },
  warning: { minHeight: targetSize.minimum, backgroundColor: palette.warningTint },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: palette.accent },
  text: { flexShrink: 1 },
}));
