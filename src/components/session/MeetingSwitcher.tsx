import { useTranslation } from 'react-i18next';
import type { MeetingEntry } from '../../db/weekends/meeting';
import { ChipSelect } from '../common/ChipGroup';

interface MeetingSwitcherProps {
  meetingEntries: MeetingEntry[];
  weekendId: string;
  onSwitch: (weekendId: string) => unknown;
}

/** Switches between the vehicles that race at one meeting. */
export function MeetingSwitcher({ meetingEntries, weekendId, onSwitch }: MeetingSwitcherProps) {
  const { t } = useTranslation('session');
  if (meetingEntries.length < 2) return null;
  const options = meetingEntries.map((entry) => ({ value: entry.weekendId, label: entry.vehicleName }));
  return <ChipSelect scrolls label={t('vehiclesAtMeeting')} options={options} value={weekendId} onChange={onSwitch} />;
}
