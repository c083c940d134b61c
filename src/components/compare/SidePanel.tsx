import { isSameTrack } from '@crossweight/core/tracks/trackKey';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SetupRun } from '../../db/insights/setupContext';
import { formatBestLap } from '../../i18n/raceDetails';
import { space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Row } from '../common/Stack';
import type { ComparisonSide } from './comparisonSide';

interface SidePanelProps {
  side: ComparisonSide | null;
  otherSide: ComparisonSide | null;
  /** Omit it for a side that cannot be replaced. */
  onPick?: () => void;
}

function isFasterRun(run?: SetupRun | null, otherRun?: SetupRun | null): boolean {
  if (!run?.bestLapMs || !otherRun?.bestLapMs) return false;
  return run.bestLapMs < otherRun.bestLapMs && isSameTrack(run.weekend.track, otherRun.weekend.track);
}

export function SidePanel({ side, otherSide, onPick }: SidePanelProps) {
  const { t } = useTranslation('insights');
  const bestLap = formatBestLap(side?.run?.bestLapMs);
  return (
    <Panel onPress={onPick} accessibilityHint={onPick && t('compare.pick')} style={styles.panel}>
      <Row gap="none">
        <AppText variant="heading" color={side ? 'text' : 'accentText'} numberOfLines={2} style={styles.name}>
          {side?.name ?? t('compare.pick')}
        </AppText>
        {onPick && <Icon name="chevron-down" size={16} />}
      </Row>
      <AppText variant="caption" color="muted" style={styles.details}>
        {side?.details ?? t('compare.pickHint')}
      </AppText>
      {bestLap !== null && (
        <AppText variant="number" color={isFasterRun(side?.run, otherSide?.run) ? 'best' : 'text'}>
          {bestLap}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignSelf: 'stretch', gap: 0, paddingRight: space.md, paddingVertical: space.md },
  name: { flex: 1 },
  details: { flexGrow: 1 },
});
