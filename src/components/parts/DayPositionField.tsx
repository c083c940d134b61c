import { getDefaultPriorCount } from '@crossweight/core/parts/cutoff';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { useTranslation } from 'react-i18next';
import { listDaySessions } from '../../db/parts/sessionRuns';
import type { VehicleChoice } from '../../db/parts/vehicleChoices';
import { TIMELINE_TABLES } from '../../db/sessions/sessionTimeline';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { ChipSelect } from '../common/ChipGroup';
import { Section } from '../common/Section';

interface DayPositionFieldProps {
  vehicle: VehicleChoice;
  date: string;
  /** The number of that day's sessions that precede the change. `null` shows the default. */
  value: number | null;
  onChange: (priorCount: number) => void;
  isBackdatedInstall?: boolean;
  /** The stored position, which replaces the default. */
  storedPriorIds?: readonly string[];
}

/** Asks between which two sessions a part was changed. Renders nothing on a day without sessions. */
export function DayPositionField({
  vehicle,
  date,
  value,
  onChange,
  isBackdatedInstall = false,
  storedPriorIds,
}: DayPositionFieldProps) {
  const { t } = useTranslation('parts');
  const sessions = useLiveQuery(TIMELINE_TABLES, listDaySessions, vehicle.id, date).data ?? [];
  const [firstSession] = sessions;
  if (!firstSession) return null;

  const label = t('action.position', { vehicle: vehicle.name });
  const options = [
    { value: 0, label: t('action.beforeSession', { session: getSessionName(firstSession) }) },
    ...sessions.map((session, index) => ({
      value: index + 1,
      label: t('action.afterSession', { session: getSessionName(session) }),
    })),
  ];
  const defaultValue = storedPriorIds
    ? sessions.findLastIndex(({ id }) => storedPriorIds.includes(id)) + 1
    : getDefaultPriorCount(sessions, isBackdatedInstall);

  return (
    <Section title={label}>
      <ChipSelect
        label={label}
        options={options}
        value={Math.min(value ?? defaultValue, sessions.length)}
        onChange={onChange}
      />
    </Section>
  );
}
