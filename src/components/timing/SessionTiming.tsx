import { calculateSessionGap } from '@crossweight/core/laps/sessionGap';
import { calculateLapStatistics } from '@crossweight/core/laps/statistics';
import type { Session } from '@crossweight/core/records/session';
import type { Vehicle } from '@crossweight/core/records/vehicle';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { loadTimingOverview, TIMING_OVERVIEW_TABLES, type TimingOverview } from '../../db/timing/timingOverview';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { space } from '../../theme/tokens';
import { ActionBar } from '../common/ActionBar';
import { ListContent } from '../common/ListContent';
import { MessageView } from '../common/MessageView';
import { Metric, MetricRow } from '../common/Metric';
import { Panel } from '../common/Panel';
import { PillButton } from '../common/PillButton';
import { QueryView } from '../common/QueryView';
import { ScrollContent } from '../common/ScrollContent';
import { Column, Row } from '../common/Stack';
import { BestLapHero } from './BestLapHero';
import { GapBadge } from './GapBadge';
import { LapListRow } from './LapListRow';
import { LapStatisticsPanel } from './LapStatisticsPanel';
import { UploadList } from './UploadList';

interface SessionTimingProps {
  session: Session;
  previousSession: Session | null;
  vehicle: Vehicle;
}

/** The Timing tab of a session. */
export function SessionTiming(props: SessionTimingProps) {
  const { t } = useTranslation('timing');
  const navigation = useAppNavigation();
  const sessionId = props.session.id;
  const query = useLiveQuery(TIMING_OVERVIEW_TABLES, loadTimingOverview, sessionId, props.previousSession?.id ?? null);
  return (
    <>
      <Column gap="none" fills>
        <QueryView query={query}>{(overview) => <TimingContent {...props} {...overview} />}</QueryView>
      </Column>
      <ActionBar>
        <Row>
          <PillButton
            variant="outline"
            label={t(query.data?.laps.length ? 'editor.editTitle' : 'editor.typeTitle')}
            onPress={() => navigation.navigate('LapEditor', { sessionId })}
          />
          <PillButton
            fillsRow
            icon="scan-outline"
            label={t('upload.title')}
            onPress={() => navigation.navigate('TimingUpload', { sessionId })}
          />
        </Row>
      </ActionBar>
    </>
  );
}

function TimingContent({
  session,
  previousSession,
  vehicle,
  laps,
  previousBestLapMs,
  openUploads,
}: SessionTimingProps & TimingOverview) {
  const { t } = useTranslation('timing');
  const statistics = calculateLapStatistics(laps);
  const bestLapMs = statistics?.bestLap.timeMs ?? session.bestLapMs;
  const gap =
    previousSession &&
    calculateSessionGap(
      { bestLapMs, trackState: session.trackState },
      { bestLapMs: previousBestLapMs ?? previousSession.bestLapMs, trackState: previousSession.trackState },
    );
  const hasResult = session.finishPosition !== null || session.lapsRun !== null;

  const summary = (
    <>
      {openUploads.length > 0 && <UploadList uploads={openUploads} />}
      {bestLapMs !== null && (
        <BestLapHero bestLapMs={bestLapMs}>
          {gap && <GapBadge gap={gap} referenceName={getSessionName(previousSession)} />}
        </BestLapHero>
      )}
    </>
  );

  if (!statistics) {
    return (
      <ScrollContent tabIndex={0}>
        {summary}
        {hasResult && (
          <Panel>
            <MetricRow>
              <Metric
                label={t('result.finish')}
                value={session.finishPosition && t('position', { position: session.finishPosition })}
              />
              <Metric label={t('result.lapsRun')} value={session.lapsRun} />
            </MetricRow>
          </Panel>
        )}
        <MessageView
          icon="stopwatch-outline"
          title={t(bestLapMs === null ? 'overview.emptyTitle' : 'overview.bestOnlyTitle')}
          message={t('overview.emptyMessage', { vehicle: vehicle.name })}
        />
      </ScrollContent>
    );
  }

  return (
    <ListContent
      key={laps.length}
      data={laps}
      tabIndex={0}
      isGapless
      header={
        <Column gap="md" style={styles.header}>
          {summary}
          <LapStatisticsPanel laps={laps} statistics={statistics} />
        </Column>
      }
      renderItem={({ item, index }) => (
        <LapListRow
          lap={item}
          bestLapMs={statistics.bestLap.timeMs}
          isFirst={index === 0}
          isLast={index === laps.length - 1}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
});
