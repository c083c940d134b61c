import { formatDate } from '@crossweight/core/dates/calendarDates';
import { getTemplate } from '@crossweight/core/templates/templates';
import { extractGearing } from '@crossweight/core/tracks/gearing';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import type { PastSession } from '../../db/insights/pastSessions';
import type { TrackDetail } from '../../db/tracks/trackVisits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../i18n/joinDetails';
import { describeTrackState, formatBestLap } from '../../i18n/raceDetails';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow, RowGroup } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';

/** The best laps at a track. Each row opens the setup that set the lap. */
export function TrackBests({ detail, today }: { detail: TrackDetail; today: string }) {
  const { t } = useTranslation('insights');
  const navigation = useAppNavigation();
  const { vehicle, bestsByTrackState, bestsBySeason } = detail;
  const template = getTemplate(vehicle.templateId);
  const [overallBest] = bestsByTrackState;
  if (!overallBest) return <Notice icon="stopwatch-outline" message={t('tracks.noLaps')} />;

  function renderRow({ session, date, bestLapMs, values }: PastSession, title: string, trackState?: string) {
    const { finalDrive, teeth } = extractGearing(template, values ?? {});
    const gearing = finalDrive ?? teeth;
    return (
      <ListRow
        key={session.id}
        title={title}
        subtitle={joinDetails(
          getSessionName(session),
          trackState ?? formatDate(date, today),
          gearing && t('tracks.gear', { gearing }),
        )}
        trailing={
          <Row gap="xs">
            <AppText variant="smallNumber" color={bestLapMs === overallBest?.bestLapMs ? 'best' : 'text'}>
              {formatBestLap(bestLapMs)}
            </AppText>
            <Icon name="chevron-forward" size={18} color="muted" />
          </Row>
        }
        onPress={() => navigation.navigate('Session', { sessionId: session.id, tab: 'setup' })}
      />
    );
  }

  return (
    <>
      <Section title={t('tracks.byTrackState')}>
        <RowGroup>
          {bestsByTrackState.map((best) =>
            renderRow(best, describeTrackState(template, best.session) || t('tracks.noTrackState')),
          )}
        </RowGroup>
      </Section>
      <Section title={t('tracks.bySeason')}>
        <RowGroup>
          {bestsBySeason.map((best) =>
            renderRow(
              best,
              t('tracks.seasonBest', { season: dayjs(best.date).year() }),
              describeTrackState(template, best.session),
            ),
          )}
        </RowGroup>
      </Section>
    </>
  );
}
