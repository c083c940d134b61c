import { formatDate } from '@crossweight/core/dates/calendarDates';
import type { WeekendSummary } from '@crossweight/core/insights/weekendSummary';
import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import type { CornerPhase, Feedback } from '@crossweight/core/records/feedback';
import type { Session } from '@crossweight/core/records/session';
import type { ClassTemplate } from '@crossweight/core/templates/types';
import { getTrackStateLabel } from '@crossweight/core/templates/vocabulary';
import type { UnitPreferences } from '@crossweight/core/units/preferences';
import { formatTemperature } from '@crossweight/core/units/temperature';
import type { TrackBookEntry } from '../db/tracks/trackList';
import { describeHandling } from './feedbackSummary';
import { i18n } from './i18n';
import { joinDetails } from './joinDetails';

export interface MetricText {
  label: string;
  value: string | null;
  unit?: string;
}

export function formatBestLap(bestLapMs: number | null | undefined): string | null {
  return bestLapMs ? formatLapTime(bestLapMs) : null;
}

export function formatPosition(position: number | null | undefined): string | null {
  return position ? i18n.t('insights:metrics.position', { position }) : null;
}

export function describeTrackState(template: ClassTemplate, { trackState }: Pick<Session, 'trackState'>): string {
  return trackState ? getTrackStateLabel(template, trackState) : '';
}

/** For example "Slick · 72 °F · wind into turn 1". */
export function describeConditions(
  template: ClassTemplate,
  session: Pick<Session, 'trackState' | 'airTempC' | 'conditions'>,
  preferences: UnitPreferences,
): string {
  return joinDetails(
    describeTrackState(template, session),
    session.airTempC !== null && formatTemperature(session.airTempC, preferences),
    session.conditions,
  );
}

/** `describeHandling` without the "good" chips, for lists of many sessions. */
export function describeComplaints(template: ClassTemplate, feedback: Feedback | null): string {
  if (!feedback || describeHandling(template, feedback) === '') return '';
  const listComplaints = (phase: CornerPhase) => feedback[phase].filter((chipId) => chipId !== 'good');
  const complaints = { entry: listComplaints('entry'), middle: listComplaints('middle'), exit: listComplaints('exit') };
  return describeHandling(template, { ...feedback, ...complaints }) || i18n.t('insights:noComplaints');
}

/** The best lap and the finish. */
export function describeWeekendSummary({ fastest, result }: WeekendSummary): [MetricText, MetricText] {
  const position = result?.startPosition;
  return [
    { label: i18n.t('insights:metrics.bestLap'), value: formatBestLap(fastest?.bestLapMs) },
    {
      label: i18n.t('insights:metrics.finish'),
      value: formatPosition(result?.finishPosition),
      unit: position ? i18n.t('insights:metrics.startPosition', { position }) : undefined,
    },
  ];
}

/** For example "Blue 360 · 4 visits · last Jun 12". */
export function describeTrackEntry({ vehicleName, visitCount, lastVisitDate }: TrackBookEntry, today: string): string {
  return joinDetails(
    vehicleName,
    i18n.t('insights:tracks.visitCount', { count: visitCount }),
    i18n.t('insights:tracks.lastVisit', { date: formatDate(lastVisitDate, today) }),
  );
}
