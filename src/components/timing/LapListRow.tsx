import { formatLapGap, formatLapTime } from '@crossweight/core/laps/formatLapTime';
import { isSlowLap } from '@crossweight/core/laps/statistics';
import type { LapTime } from '@crossweight/core/records/lapSet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../i18n/joinDetails';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Divider } from '../common/Panel';
import { Row } from '../common/Stack';

interface LapListRowProps {
  lap: LapTime;
  bestLapMs: number;
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualized row that draws its own slice of the card around the list. */
export function LapListRow({ lap, bestLapMs, isFirst, isLast }: LapListRowProps) {
  const { t } = useTranslation('timing');
  const styles = useStyles();
  const isBest = lap.timeMs === bestLapMs;
  const time = formatLapTime(lap.timeMs);
  const gap = isBest ? t('overview.best') : formatLapGap(lap.timeMs - bestLapMs);
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <Row
        accessible
        role="group"
        aria-label={joinDetails(t('lap', { lap: lap.lapNumber }), time, gap)}
        style={styles.row}
      >
        <AppText variant="caption" color="muted" style={styles.lapNumber}>
          {lap.lapNumber}
        </AppText>
        <AppText variant="smallNumber" color={isBest ? 'best' : 'text'}>
          {time}
        </AppText>
        {isSlowLap(lap.timeMs, bestLapMs) && <Icon name="triangle" size={12} color="warning" />}
        <AppText variant={isBest ? 'captionStrong' : 'caption'} color={isBest ? 'best' : 'muted'} style={styles.gap}>
          {gap}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  slice: {
    paddingHorizontal: space.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  first: {
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { minHeight: 40 },
  lapNumber: { minWidth: 28 },
  gap: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
