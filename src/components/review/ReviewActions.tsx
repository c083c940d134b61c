import { formatDateWithWeekday } from '@crossweight/core/dates/calendarDates';
import { summarizeWeekend } from '@crossweight/core/insights/weekendSummary';
import type { Setup } from '@crossweight/core/records/setup';
import { getTemplate } from '@crossweight/core/templates/templates';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionTimeline } from '../../db/sessions/sessionTimeline';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKeepAsBaseSetup } from '../../hooks/useKeepAsBaseSetup';
import { joinDetails } from '../../i18n/joinDetails';
import { describeTrackState, formatBestLap } from '../../i18n/raceDetails';
import { ActionBar } from '../common/ActionBar';
import { ListRow, RowGroup } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { PillButton } from '../common/PillButton';
import { Row } from '../common/Stack';

export function ReviewActions({ timeline: { weekend, vehicle, entries } }: { timeline: SessionTimeline }) {
  const { t } = useTranslation('insights');
  const navigation = useAppNavigation();
  const keepAsBaseSetup = useKeepAsBaseSetup();
  const [isPicking, setIsPicking] = useState(false);
  const template = getTemplate(vehicle.templateId);
  if (entries.length === 0) return null;

  /** Compares the first session with the fastest later one, or else with the last. */
  function openCompare() {
    const [first, ...laterEntries] = entries;
    const other = summarizeWeekend(laterEntries).fastest ?? laterEntries.at(-1);
    navigation.navigate('Compare', { leftSetupId: first?.session.setupId, rightSetupId: other?.session.setupId });
  }

  function keepSetup(setup: Setup) {
    setIsPicking(false);
    return keepAsBaseSetup(setup);
  }

  return (
    <>
      <ActionBar>
        <Row>
          <PillButton variant="outline" label={t('compare.title')} onPress={openCompare} />
          <PillButton fillsRow label={t('review.keep')} onPress={() => setIsPicking(true)} />
        </Row>
      </ActionBar>
      {isPicking && (
        <ModalSheet title={t('review.pickSession')} onClose={() => setIsPicking(false)}>
          <RowGroup>
            {entries.map(
              ({ session, setup, bestLapMs }) =>
                setup && (
                  <ListRow
                    key={session.id}
                    title={getSessionName(session)}
                    subtitle={joinDetails(
                      formatDateWithWeekday(session.date ?? weekend.startDate, weekend.startDate),
                      describeTrackState(template, session),
                      formatBestLap(bestLapMs),
                    )}
                    onPress={() => keepSetup(setup)}
                  />
                ),
            )}
          </RowGroup>
        </ModalSheet>
      )}
    </>
  );
}
