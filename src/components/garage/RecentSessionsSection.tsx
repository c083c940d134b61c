import { formatDate } from '@crossweight/core/dates/calendarDates';
import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useTranslation } from 'react-i18next';
import type { RecentSession } from '../../db/vehicles/vehicleQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useCurrentTime';
import { joinDetails } from '../../i18n/joinDetails';
import { AppText } from '../common/AppText';
import { ListRow, RowGroup } from '../common/ListRow';
import { Section } from '../common/Section';

export function RecentSessionsSection({ sessions }: { sessions: RecentSession[] }) {
  const { t } = useTranslation('garage');
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Section title={t('detail.recentSessions')}>
      {sessions.length === 0 ? (
        <AppText color="muted">{t('detail.noRecentSessions')}</AppText>
      ) : (
        <RowGroup>
          {sessions.map((session) => (
            <ListRow
              key={session.id}
              title={getSessionName(session)}
              subtitle={joinDetails(session.track, formatDate(session.date, today))}
              trailing={
                session.bestLapMs === null ? undefined : (
                  <AppText variant="smallNumber">{formatLapTime(session.bestLapMs)}</AppText>
                )
              }
              onPress={() => navigation.navigate('Session', { sessionId: session.id })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
