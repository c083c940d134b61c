import { summarizeWeekend } from '@crossweight/core/insights/weekendSummary';
import type { ClassTemplate } from '@crossweight/core/templates/types';
import { extractGearing } from '@crossweight/core/tracks/gearing';
import { useTranslation } from 'react-i18next';
import type { TrackVisit } from '../../db/tracks/trackVisits';
import { joinDetails } from '../../i18n/joinDetails';
import { describeTrackState, describeWeekendSummary } from '../../i18n/raceDetails';
import { AppText } from '../common/AppText';
import { Metric, MetricRow } from '../common/Metric';
import { Column } from '../common/Stack';

/** A visit's best lap, result, final gearing, conditions and notes. */
export function VisitSummary({ visit, template }: { visit: TrackVisit; template: ClassTemplate }) {
  const { t } = useTranslation('insights');
  const { weekend, sessions } = visit;
  const [bestLap, finish] = describeWeekendSummary(summarizeWeekend(sessions));
  const { finalDrive, teeth } = extractGearing(template, sessions.at(-1)?.values ?? {});
  const [gearing = null, gearingDetail] = [finalDrive, teeth].filter((part) => part !== null);
  const trackStates = new Set(sessions.map(({ session }) => describeTrackState(template, session)).filter(Boolean));
  const conditions = joinDetails(
    sessions.length === 0 && t('tracks.noSessions'),
    [...trackStates].join(' → '),
    weekend.weatherNotes,
    weekend.raceDayNotes,
  );
  return (
    <Column>
      {sessions.length > 0 && (
        <MetricRow>
          <Metric {...bestLap} />
          <Metric {...finish} />
          <Metric label={t('metrics.gearing')} value={gearing} unit={gearingDetail} />
        </MetricRow>
      )}
      {conditions !== '' && (
        <AppText variant="caption" color="muted" numberOfLines={3}>
          {conditions}
        </AppText>
      )}
      {weekend.reviewNote !== '' && <AppText numberOfLines={4}>{weekend.reviewNote}</AppText>}
    </Column>
  );
}
