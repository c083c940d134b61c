import { formatDateRange } from '@crossweight/core/dates/calendarDates';
import { summarizeWeekend } from '@crossweight/core/insights/weekendSummary';
import { getTemplate } from '@crossweight/core/templates/templates';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { PastSession } from '../../db/insights/pastSessions';
import { findLastVisit, TRACK_BOOK_TABLES } from '../../db/tracks/trackVisits';
import { keepPreviousData } from '../../hooks/keepPreviousData';
import { useToday } from '../../hooks/useCurrentTime';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { joinDetails } from '../../i18n/joinDetails';
import { describeTrackState, formatBestLap } from '../../i18n/raceDetails';
import { AppText } from '../common/AppText';
import { CheckboxRow } from '../common/CheckboxRow';
import { Divider, Panel } from '../common/Panel';
import { Column } from '../common/Stack';
import { VisitSummary } from './VisitSummary';

interface LastTimeHereProps {
  track: string;
  vehicleId: string;
  selectedSetupId: string | null;
  /** Also called with `null` when the selected setup is no longer offered, as after a change of track. */
  onSelectSetup: (setupId: string | null) => unknown;
}

/** The fastest session and the final one. */
function listOfferedSessions(sessions: PastSession[]): PastSession[] {
  const candidates = sessions.filter(({ values }) => values !== null);
  const { fastest } = summarizeWeekend(candidates);
  return candidates.filter((candidate) => candidate === fastest || candidate === candidates.at(-1));
}

export function LastTimeHere({ track, vehicleId, selectedSetupId, onSelectSetup }: LastTimeHereProps) {
  const { t } = useTranslation('insights');
  const today = useToday();
  const { data: visit } = keepPreviousData(useLiveQuery(TRACK_BOOK_TABLES, findLastVisit, track, vehicleId));
  const offeredSessions = listOfferedSessions(visit?.sessions ?? []);

  const isSelectionOffered = offeredSessions.some(({ session }) => session.setupId === selectedSetupId);
  const offeredSelectionRef = useRef<string | null>(null);
  useEffect(() => {
    const wasSelectionOffered = selectedSetupId !== null && offeredSelectionRef.current === selectedSetupId;
    offeredSelectionRef.current = isSelectionOffered ? selectedSetupId : null;
    if (wasSelectionOffered && !isSelectionOffered) onSelectSetup(null);
  }, [isSelectionOffered, selectedSetupId, onSelectSetup]);

  if (!visit) return null;
  const template = getTemplate(visit.vehicle.templateId);
  return (
    <Panel role="group" aria-label={t('lastTime.title')}>
      <AppText variant="label" color="accentText" role="heading">
        {joinDetails(t('lastTime.title'), formatDateRange(visit.weekend.startDate, visit.weekend.endDate, today))}
      </AppText>
      <VisitSummary visit={visit} template={template} />
      <Column gap="none">
        <Divider />
        {offeredSessions.map(({ session, bestLapMs }, index) => (
          <CheckboxRow
            key={session.id}
            title={t('lastTime.startFrom', { sessionName: getSessionName(session) })}
            subtitle={joinDetails(
              t(index === offeredSessions.length - 1 ? 'lastTime.final' : 'lastTime.fastest'),
              describeTrackState(template, session),
              formatBestLap(bestLapMs),
            )}
            isChecked={session.setupId === selectedSetupId}
            onChange={(isChecked) => onSelectSetup(isChecked ? session.setupId : null)}
          />
        ))}
      </Column>
    </Panel>
  );
}
