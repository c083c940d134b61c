import { formatDateWithWeekday } from '@crossweight/core/dates/calendarDates';
import { summarizeWeekend } from '@crossweight/core/insights/weekendSummary';
import { calculateSessionGap, type SessionGap } from '@crossweight/core/laps/sessionGap';
import { CORNER_PHASES, type Feedback } from '@crossweight/core/records/feedback';
import { describeChange } from '@crossweight/core/setups/describe';
import { getTemplate } from '@crossweight/core/templates/templates';
import type { UnitPreferences } from '@crossweight/core/units/preferences';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import type { TimelineEntry } from '@crossweight/core/weekends/timeline';
import type { SessionTimeline } from '../../db/sessions/sessionTimeline';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import {
  describeComplaints,
  describeConditions,
  describeWeekendSummary,
  formatBestLap,
  formatPosition,
  type MetricText,
} from '../../i18n/raceDetails';

export interface ReviewStep {
  sessionId: string;
  /** Set on the first session of each day, if there are several days. */
  dayHeading: string | null;
  name: string;
  bestLap: string | null;
  isFastest: boolean;
  gap: SessionGap | null;
  /** The base setup, and how many values were first recorded. */
  origin: string;
  changes: { description: string; note: string }[];
  /** Position, conditions and handling. */
  outcome: string;
  ratings: string;
  comment: string;
}

/** The text of an event review, which the screen and the printed page both render. */
export interface ReviewContent {
  metrics: (MetricText & { color?: 'best' })[];
  steps: ReviewStep[];
  notes: { label: string; text: string }[];
}

/** The ratings that differ from those of the previous session: "Rated entry 3 → 4, exit 2 → 4". */
function describeRatings(feedback: Feedback | null, previousFeedback?: Feedback | null): string {
  const ratings = CORNER_PHASES.flatMap((phase) => {
    const [from, to] = [previousFeedback?.[`${phase}Rating`], feedback?.[`${phase}Rating`]];
    if (!to || to === from) return [];
    return i18n.t(`insights:review.rating.${phase}`, { rating: from ? `${from} → ${to}` : to });
  });
  return ratings.length === 0 ? '' : i18n.t('insights:review.rated', { ratings: ratings.join(', ') });
}

function calculateGap(entry: TimelineEntry, earlierEntries: TimelineEntry[]): SessionGap | null {
  const getPace = ({ bestLapMs, session }: TimelineEntry) => ({ bestLapMs, trackState: session.trackState });
  const reference = earlierEntries.findLast(({ bestLapMs }) => bestLapMs !== null);
  return reference ? calculateSessionGap(getPace(entry), getPace(reference)) : null;
}

function describeOrigin({ firstRecorded }: TimelineEntry, baseSetupName?: string): string {
  return joinDetails(
    baseSetupName && i18n.t('insights:review.startedFrom', { name: baseSetupName }),
    firstRecorded.length > 0 && i18n.t('insights:review.firstRecorded', { count: firstRecorded.length }),
  );
}

export function buildReviewContent(
  { weekend, vehicle, frozenSetup, entries }: SessionTimeline,
  preferences: UnitPreferences,
): ReviewContent {
  const template = getTemplate(vehicle.templateId);
  const summary = summarizeWeekend(entries);
  const [bestLap, finish] = describeWeekendSummary(summary);
  const dates = entries.map(({ session }) => session.date ?? weekend.startDate);
  const hasSeveralDays = new Set(dates).size > 1;

  function buildStep(entry: TimelineEntry, index: number): ReviewStep {
    const { session, feedback, adjustmentNotes } = entry;
    const date = dates[index];
    const startsDay = hasSeveralDays && date !== undefined && date !== dates[index - 1];
    return {
      sessionId: session.id,
      dayHeading: startsDay ? formatDateWithWeekday(date, weekend.startDate) : null,
      name: getSessionName(session),
      bestLap: formatBestLap(entry.bestLapMs),
      isFastest: entry === summary.fastest,
      gap: calculateGap(entry, entries.slice(0, index)),
      origin: describeOrigin(entry, index === 0 ? frozenSetup?.name : undefined),
      changes: entry.changes.map((change) => ({
        description: describeChange(change, preferences),
        note: adjustmentNotes.find(({ fieldKey }) => fieldKey === change.fieldKey)?.note ?? '',
      })),
      outcome: joinDetails(
        formatPosition(session.finishPosition),
        describeConditions(template, session, preferences),
        describeComplaints(template, feedback),
      ),
      ratings: describeRatings(feedback, entries[index - 1]?.feedback),
      comment: joinDetails(feedback?.text, entry.setup?.note),
    };
  }

  return {
    metrics: [
      { ...bestLap, color: 'best' },
      finish,
      { label: i18n.t('insights:metrics.laps'), value: summary.lapCount > 0 ? String(summary.lapCount) : null },
    ],
    steps: entries.map(buildStep),
    notes: [
      { label: i18n.t('insights:review.weather'), text: weekend.weatherNotes },
      { label: i18n.t('insights:review.raceDayNotes'), text: weekend.raceDayNotes },
    ].filter(({ text }) => text !== ''),
  };
}
