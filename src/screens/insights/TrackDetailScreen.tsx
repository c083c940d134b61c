import { formatDateRange } from '@crossweight/core/dates/calendarDates';
import { getTemplate } from '@crossweight/core/templates/templates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { MessageView } from '../../components/common/MessageView';
import { Panel } from '../../components/common/Panel';
import { PillButton } from '../../components/common/PillButton';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionLabel } from '../../components/common/Section';
import { Row } from '../../components/common/Stack';
import { TrackBests } from '../../components/tracks/TrackBests';
import { VisitSummary } from '../../components/tracks/VisitSummary';
import { loadTrackDetail, TRACK_BOOK_TABLES, type TrackDetail } from '../../db/tracks/trackVisits';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

const INITIAL_VISIT_COUNT = 3;
const PAGE_SIZE = 15;

export function TrackDetailScreen({ route, navigation }: ScreenProps<'TrackDetail'>) {
  const { t } = useTranslation('insights');
  const { track, vehicleId } = route.params;
  const today = useToday();
  const [visitLimit, setVisitLimit] = useState(INITIAL_VISIT_COUNT);
  const query = keepPreviousData(useLiveQuery(TRACK_BOOK_TABLES, loadTrackDetail, track, vehicleId, today, visitLimit));

  function renderDetail(detail: TrackDetail) {
    const { vehicle, visits, hasEarlierVisits } = detail;
    if (visits.length === 0) {
      return <MessageView icon="map-outline" title={t('tracks.noVisit')} message={t('tracks.empty.message')} />;
    }
    return (
      <ScrollContent>
        <TrackBests detail={detail} today={today} />
        <SectionLabel title={t('tracks.visits')} />
        {visits.map((visit) => (
          <Panel
            key={visit.weekend.id}
            onPress={() => navigation.navigate('EventReview', { weekendId: visit.weekend.id })}
          >
            <Row isSpread>
              <AppText variant="heading" style={styles.dates}>
                {formatDateRange(visit.weekend.startDate, visit.weekend.endDate, today)}
              </AppText>
              <Icon name="chevron-forward" size={18} color="muted" />
            </Row>
            <VisitSummary visit={visit} template={getTemplate(vehicle.templateId)} />
          </Panel>
        ))}
        {hasEarlierVisits && (
          <PillButton variant="link" label={t('tracks.more')} onPress={() => setVisitLimit(visitLimit + PAGE_SIZE)} />
        )}
      </ScrollContent>
    );
  }

  return (
    <ScreenLayout title={track} subtitle={query.data?.vehicle.name}>
      <QueryView query={query}>{renderDetail}</QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  dates: { flexShrink: 1 },
});
