import { formatDateRange } from '@crossweight/core/dates/calendarDates';
import { getTemplate } from '@crossweight/core/templates/templates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { ListContent } from '../../components/common/ListContent';
import { MessageView } from '../../components/common/MessageView';
import { Panel } from '../../components/common/Panel';
import { QueryView } from '../../components/common/QueryView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SectionLabel } from '../../components/common/Section';
import { Column, Row } from '../../components/common/Stack';
import { TrackBests } from '../../components/tracks/TrackBests';
import { VisitSummary } from '../../components/tracks/VisitSummary';
import { loadTrackDetail, TRACK_BOOK_TABLES, type TrackDetail } from '../../db/tracks/trackVisits';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme/tokens';

const PAGE_SIZE = 6;

export function TrackDetailScreen({ route, navigation }: ScreenProps<'TrackDetail'>) {
  const { t } = useTranslation('insights');
  const { track, vehicleId } = route.params;
  const today = useToday();
  const [visitLimit, setVisitLimit] = useState(PAGE_SIZE);
  const query = keepPreviousData(useLiveQuery(TRACK_BOOK_TABLES, loadTrackDetail, track, vehicleId, today, visitLimit));

  function renderDetail(detail: TrackDetail) {
    const { vehicle, visits } = detail;
    if (visits.length === 0) {
      return <MessageView icon="map-outline" title={t('tracks.noVisit')} message={t('tracks.empty.message')} />;
    }
    return (
      <ListContent
        data={visits}
        keyExtractor={(visit) => visit.weekend.id}
        onEndReached={() => visits.length === visitLimit && setVisitLimit(visitLimit * 2)}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <TrackBests detail={detail} today={today} />
            <SectionLabel title={t('tracks.visits')} />
          </Column>
        }
        renderItem={({ item: visit }) => (
          <Panel onPress={() => navigation.navigate('EventReview', { weekendId: visit.weekend.id })}>
            <Row isSpread>
              <AppText variant="heading" style={styles.dates}>
                {formatDateRange(visit.weekend.startDate, visit.weekend.endDate, today)}
              </AppText>
              <Icon name="chevron-forward" size={18} color="muted" />
            </Row>
            <VisitSummary visit={visit} template={getTemplate(vehicle.templateId)} />
          </Panel>
        )}
      />
    );
  }

  return (
    <ScreenLayout title={track} subtitle={query.data?.vehicle.name}>
      <QueryView query={query}>{renderDetail}</QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  dates: { flexShrink: 1 },
});
