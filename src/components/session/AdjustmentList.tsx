import { describeChange, describeTransition } from '@crossweight/core/setups/describe';
import type { SetupDifference } from '@crossweight/core/setups/diff';
import { serializeValue } from '@crossweight/core/setups/serialize';
import { getTemplate } from '@crossweight/core/templates/templates';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import type { TimelineEntry } from '@crossweight/core/weekends/timeline';
import { listUndoneChanges } from '@crossweight/core/weekends/undoneChanges';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SessionDetail } from '../../db/sessions/sessionTimeline';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { space, targetSize } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { AdjustmentNoteSheet } from './AdjustmentNoteSheet';

/** The saved differences from the previous session. */
export function AdjustmentList({ detail: { entry, entries, entryIndex, vehicle } }: { detail: SessionDetail }) {
  const { t } = useTranslation('session');
  const previousSession = entries[entryIndex - 1]?.session;
  const undoneChanges = listUndoneChanges(getTemplate(vehicle.templateId), entry);
  return (
    <Panel title={t('adjustments.title')}>
      {entry.changes.length + entry.firstRecorded.length === 0 && (
        <AppText color="muted">
          {previousSession
            ? t('adjustments.none', { name: getSessionName(previousSession) })
            : t('adjustments.noneFromBase')}
        </AppText>
      )}
      <ChangeGroup label={t('adjustments.title')} entry={entry} changes={entry.changes} />
      <ChangeGroup label={t('adjustments.firstRecorded')} showsLabel entry={entry} changes={entry.firstRecorded} />
      <ChangeGroup label={t('adjustments.earlierNotes')} showsLabel entry={entry} changes={undoneChanges} />
    </Panel>
  );
}

interface ChangeGroupProps {
  label: string;
  showsLabel?: boolean;
  entry: TimelineEntry;
  changes: SetupDifference[];
}

function ChangeGroup({ label, showsLabel, entry, changes }: ChangeGroupProps) {
  if (changes.length === 0) return null;
  return (
    <>
      {showsLabel && <AppText variant="label">{label}</AppText>}
      <Column role="list" aria-label={label}>
        {changes.map((change) => (
          <ChangeRow key={change.fieldKey} entry={entry} change={change} />
        ))}
      </Column>
    </>
  );
}

function ChangeRow({ entry, change }: { entry: TimelineEntry; change: SetupDifference }) {
  const { t } = useTranslation('session');
  const preferences = useUnitPreferences();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { fieldKey, field, from, to } = change;
  const note = entry.adjustmentNotes.find((stored) => stored.fieldKey === fieldKey)?.note ?? '';
  return (
    <View role="listitem">
      <Touchable style={styles.row} onPress={() => setIsEditingNote(true)}>
        <Column gap="none" fills>
          <AppText variant="caption" color="muted">
            {field.label}
          </AppText>
          <AppText variant="smallNumber">{describeTransition(change, preferences)}</AppText>
          {note !== '' && <AppText variant="caption">{note}</AppText>}
        </Column>
        {note === '' ? (
          <AppText variant="captionStrong" color="accentText">
            {t('adjustments.addNote')}
          </AppText>
        ) : (
          <Icon name="create-outline" color="muted" />
        )}
      </Touchable>
      {isEditingNote && (
        <AdjustmentNoteSheet
          title={describeChange(change, preferences)}
          adjustment={{
            sessionId: entry.session.id,
            fieldKey,
            fromValue: serializeValue(from),
            toValue: serializeValue(to),
            note,
          }}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: targetSize.minimum, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
