import { formatDateWithWeekday } from '@crossweight/core/dates/calendarDates';
import { getSessionDate, listSessionDates } from '@crossweight/core/weekends/sessionDates';
import { findUpcomingEntry } from '@crossweight/core/weekends/timeline';
import { getCurrentRaceDay } from '@crossweight/core/weekends/weekendStatus';
import { useTranslation } from 'react-i18next';
import type { SessionDetail } from '../../db/sessions/sessionTimeline';
import { updateSessionIdentity } from '../../db/sessions/sessionWrites';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useWrite } from '../../hooks/useWrite';
import { Notice } from '../common/Notice';

/** A session prepared last night usually runs today, but it may be one of last night's that is written up late. */
export function OutdatedSessionNotice({ detail: { weekend, entries, entry } }: { detail: SessionDetail }) {
  const { t } = useTranslation('session');
  const runWrite = useWrite();
  const raceDay = useCurrentTime(getCurrentRaceDay);
  const date = getSessionDate(entry.session, weekend);
  if (entry !== findUpcomingEntry(entries) || date >= raceDay || !listSessionDates(weekend, raceDay).includes(raceDay))
    return null;

  const moveToToday = () =>
    runWrite((transaction) => updateSessionIdentity(transaction, entry.session.id, { date: raceDay }));
  return (
    <Notice
      tone="accent"
      icon="calendar-outline"
      message={t('outdated.message', { date: formatDateWithWeekday(date, raceDay) })}
      action={{ label: t('outdated.action'), onPress: moveToToday }}
    />
  );
}
