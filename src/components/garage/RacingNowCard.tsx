import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { findBestLapMs } from '@crossweight/core/weekends/timeline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionTimeline } from '../../db/sessions/sessionTimeline';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../i18n/joinDetails';
import { PaletteNameContext } from '../../theme/themedStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Metric, MetricRow } from '../common/Metric';
import { Panel } from '../common/Panel';
import { PillButton } from '../common/PillButton';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { AddSessionSheet } from '../session/AddSessionSheet';
import { UnsavedTag } from '../session/UnsavedTag';

export function RacingNowCard({ timeline, draftKeys }: { timeline: SessionTimeline; draftKeys: string[] }) {
  const { t } = useTranslation(['garage', 'weekends']);
  const navigation = useAppNavigation();
  const [isAddingSession, setIsAddingSession] = useState(false);
  const { weekend, vehicle, entries } = timeline;
  const latestEntry = entries.at(-1);
  const bestLapMs = findBestLapMs(entries);

  return (
    <>
      <PaletteNameContext value="dark">
        <Panel role="group" aria-label={joinDetails(t('racingNow.title'), vehicle.name)}>
          <Touchable onPress={() => navigation.navigate('WeekendDetail', { weekendId: weekend.id })}>
            <Row>
              <Column gap="xs" fills>
                <AppText variant="label" color="accentText">
                  {joinDetails(t('racingNow.title'), vehicle.name)}
                </AppText>
                <AppText variant="subtitle">{weekend.track}</AppText>
                <UnsavedTag sessions={entries.map((entry) => entry.session)} draftKeys={draftKeys} />
              </Column>
              <Icon name="chevron-forward" size={18} color="muted" />
            </Row>
          </Touchable>
          {latestEntry && (
            <Touchable onPress={() => navigation.navigate('Session', { sessionId: latestEntry.session.id })}>
              <MetricRow>
                <Metric
                  label={t(latestEntry.hasRun ? 'racingNow.lastRun' : 'racingNow.upNext')}
                  value={getSessionName(latestEntry.session)}
                />
                <Metric label={t('racingNow.bestLap')} value={bestLapMs && formatLapTime(bestLapMs)} color="best" />
                <Metric label={t('racingNow.changes')} value={entries.flatMap((entry) => entry.changes).length} />
              </MetricRow>
            </Touchable>
          )}
          <PillButton icon="add" label={t('weekends:detail.addSession')} onPress={() => setIsAddingSession(true)} />
        </Panel>
      </PaletteNameContext>
      {isAddingSession && <AddSessionSheet timeline={timeline} onClose={() => setIsAddingSession(false)} />}
    </>
  );
}
