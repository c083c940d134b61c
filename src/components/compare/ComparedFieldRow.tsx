import { isSameValue, type SetupDifference } from '@crossweight/core/setups/diff';
import { formatDelta, formatValueParts } from '@crossweight/core/units/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { Tag } from '../common/Tag';

interface ComparedFieldRowProps extends Pick<SetupDifference, 'field' | 'from' | 'to'> {
  /** Replaces the delta. */
  trailing?: ReactNode;
}

/** A field's two values side by side, with their delta if they differ. */
export function ComparedFieldRow({ field, from, to, trailing }: ComparedFieldRowProps) {
  const { t } = useTranslation('insights');
  const preferences = useUnitPreferences();
  const isDifferent = !isSameValue(from, to);
  const delta = isDifferent && !trailing ? formatDelta(field, from, to, preferences) : null;
  // The delta names the unit, but not a sign label such as toe "in" or "out".
  const showsUnits = delta === null || (field.type === 'number' && field.signLabels !== undefined);

  function renderValue(value: SetupDifference['from'], isEmphasized: boolean) {
    const { text, unit } = formatValueParts(field, value, preferences);
    return (
      <AppText
        variant={field.type === 'number' && isDifferent ? 'number' : 'bodyStrong'}
        color={isEmphasized ? 'text' : 'muted'}
        style={styles.value}
      >
        {text}
        {showsUnits && unit !== '' && <AppText variant="caption" color="muted">{` ${unit}`}</AppText>}
      </AppText>
    );
  }

  return (
    <Column gap="none" role="group" aria-label={field.label}>
      <AppText variant="caption" color="muted">
        {field.label}
      </AppText>
      <Row>
        {renderValue(from, false)}
        {renderValue(to, isDifferent)}
        <Row style={styles.trailing}>
          {trailing ?? (isDifferent && <Tag tone="accent" label={delta ?? t('compare.differs')} />)}
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  trailing: { width: '32%', justifyContent: 'flex-end' },
});
