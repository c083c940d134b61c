import { formatLapSpread, formatLapTime } from '@crossweight/core/laps/formatLapTime';
import type { LapStatistics } from '@crossweight/core/laps/statistics';
import type { Lap } from '@crossweight/core/records/lapSet';
import { useTranslation } from 'react-i18next';
import { LapChart } from '../charts/LapChart';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Metric, MetricRow } from '../common/Metric';
import { Divider, Panel } from '../common/Panel';
import { Column, Row } from '../common/Stack';

export function LapStatisticsPanel({ laps, statistics }: { laps: Lap[]; statistics: LapStatistics }) {
  const { t } = useTranslation('timing');
  const { excludedLaps, bestStreak } = statistics;
  const [excludedLap] = excludedLaps;
  return (
    <Panel>
      <MetricRow>
        <Metric label={t('overview.average')} value={formatLapTime(statistics.averageMs)} />
        <Metric label={t('overview.spread')} value={formatLapSpread(statistics.spreadMs)} />
        <Metric label={t('overview.laps')} value={statistics.lapCount} />
      </MetricRow>
      <LapChart laps={laps} />
      {excludedLap && (
        <Row>
          <Icon name="triangle" size={12} color="warning" />
          <Column fills>
            <AppText variant="caption" color="muted">
              {t('overview.excluded', {
                count: excludedLaps.length,
                lap: excludedLap.lapNumber,
                time: formatLapTime(excludedLap.timeMs),
              })}
            </AppText>
          </Column>
        </Row>
      )}
      {bestStreak && (
        <>
          <Divider />
          <Row role="group" aria-label={t('overview.bestStreak')}>
            <Column gap="none" fills>
              <AppText variant="label">{t('overview.bestStreak')}</AppText>
              <AppText variant="caption" color="muted">
                {t('overview.streakLaps', {
                  first: bestStreak.firstLapNumber,
                  last: bestStreak.lastLapNumber,
                  average: formatLapTime(bestStreak.averageMs),
                })}
              </AppText>
            </Column>
            <AppText variant="number">{formatLapTime(bestStreak.totalMs)}</AppText>
          </Row>
        </>
      )}
    </Panel>
  );
}
