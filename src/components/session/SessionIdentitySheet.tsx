import { formatDateWithWeekday } from '@crossweight/core/dates/calendarDates';
import { getTemplate } from '@crossweight/core/templates/templates';
import { listSessionDates } from '@crossweight/core/weekends/sessionDates';
import { makeLabelUnique } from '@crossweight/core/weekends/sessionLabels';
import { getCurrentRaceDay } from '@crossweight/core/weekends/weekendStatus';
import { useTranslation } from 'react-i18next';
import type { SessionTimeline } from '../../db/sessions/sessionTimeline';
import type { SessionIdentity } from '../../db/sessions/sessionWrites';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { ChipGroup, ChipSelect } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';
import { ModalSheet } from '../common/ModalSheet';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';

const MAX_LABEL_LENGTH = 40;

interface SessionIdentitySheetProps {
  title: string;
  submitLabel: string;
  warning?: string;
  /** Without the session that is being edited. */
  timeline: SessionTimeline;
  identity: SessionIdentity;
  onChange: (change: Partial<SessionIdentity>) => void;
  onSubmit: () => Promise<void>;
  onClose: () => void;
}

/** Picks a session's label, type and day. */
export function SessionIdentitySheet({
  title,
  submitLabel,
  warning,
  timeline,
  identity,
  onChange,
  onSubmit,
  onClose,
}: SessionIdentitySheetProps) {
  const { t } = useTranslation('session');
  const raceDay = useCurrentTime(getCurrentRaceDay);
  const sessions = timeline.entries.map((entry) => entry.session);
  const { sessionLabels } = getTemplate(timeline.vehicle.templateId);
  const typesByLabel = new Map(
    sessionLabels.map(({ label, type }) => [makeLabelUnique(label, sessions, identity.date), type]),
  );
  const dateOptions = listSessionDates(timeline.weekend, raceDay).map((date) => ({
    value: date,
    label: date === raceDay ? t('identity.today') : formatDateWithWeekday(date, raceDay),
  }));

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={<PillButton label={submitLabel} disabled={identity.label.trim() === ''} onPress={onSubmit} />}
    >
      {warning !== undefined && <Notice tone="warning" message={warning} />}
      <ChipGroup role="radiogroup" label={t('identity.kind')}>
        {[...typesByLabel].map(([label, type]) => (
          <ChoiceChip
            key={label}
            label={label}
            isSelected={label === identity.label}
            onPress={() => onChange({ label, type })}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('identity.name')}
        value={identity.label}
        maxLength={MAX_LABEL_LENGTH}
        onChangeText={(label) => onChange({ label, type: identity.type })}
      />
      {dateOptions.length > 1 && (
        <Section title={t('identity.day')}>
          <ChipSelect
            label={t('identity.day')}
            options={dateOptions}
            value={identity.date}
            onChange={(date) => onChange({ date })}
          />
        </Section>
      )}
    </ModalSheet>
  );
}
