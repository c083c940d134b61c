import { useTranslation } from 'react-i18next';
import type { SessionDetail } from '../../db/sessions/sessionTimeline';
import { findOrAddCounterpartSession, type MeetingEntry } from '../../db/weekends/meeting';
import { useWrite } from '../../hooks/useWrite';
import { ChipSelect } from '../common/ChipGroup';

interface MeetingSwitcherProps {
  detail: SessionDetail;
  meetingEntries: MeetingEntry[];
  onSwitch: (sessionId: string) => void;
}

/** Switches between the vehicles that race at one meeting. */
export function MeetingSwitcher({ detail, meetingEntries, onSwitch }: MeetingSwitcherProps) {
  const { t } = useTranslation('session');
  const runWrite = useWrite();
  if (meetingEntries.length < 2) return null;
  return (
    <ChipSelect
      scrolls
      label={t('vehiclesAtMeeting')}
      options={meetingEntries.map(({ weekendId, vehicleName }) => ({ value: weekendId, label: vehicleName }))}
      value={detail.weekend.id}
      onChange={(weekendId) =>
        runWrite((transaction) => findOrAddCounterpartSession(transaction, weekendId, detail.entry.session), onSwitch)
      }
    />
  );
}
