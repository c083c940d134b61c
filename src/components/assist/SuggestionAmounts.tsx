import type { Suggestion, SuggestionEdit } from '@crossweight/core/records/assistRequest';
import { getFieldOrLegacy } from '@crossweight/core/setups/legacy';
import type { ClassTemplate, TemplateField } from '@crossweight/core/templates/types';
import { formatValueParts } from '@crossweight/core/units/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { space } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';

/** The numbers of a suggestion: from and to for each filled field, and the step for blank ones. */
export function SuggestionAmounts({ template, suggestion }: { template: ClassTemplate; suggestion: Suggestion }) {
  const { t } = useTranslation('assist');
  const { edits, step, result } = suggestion;
  const getField = ({ fieldKey }: SuggestionEdit) => getFieldOrLegacy(template, fieldKey);
  const filledEdits = edits.filter(({ to }) => to !== undefined);
  const blankLabels = edits.filter(({ to }) => to === undefined).map((edit) => getField(edit).label);

  return (
    <Column gap="none">
      <Row wraps style={styles.numbers}>
        {filledEdits.map((edit) => (
          <Transition key={edit.fieldKey} field={getField(edit)} edit={edit} showsLabel={edits.length > 1} />
        ))}
        {filledEdits.length === 0 && Boolean(step) && <AppText variant="number">{t('card.by', { step })}</AppText>}
        {Boolean(result) && (
          <AppText variant="caption" color="muted">
            {result}
          </AppText>
        )}
      </Row>
      {blankLabels.length > 0 && (
        <AppText variant="caption" color="muted">
          {t('card.blank', { fields: blankLabels.join(', ') })}
        </AppText>
      )}
    </Column>
  );
}

function Transition({ field, edit, showsLabel }: { field: TemplateField; edit: SuggestionEdit; showsLabel: boolean }) {
  const preferences = useUnitPreferences();
  const before = formatValueParts(field, edit.from, preferences);
  const after = formatValueParts(field, edit.to, preferences);
  return (
    <View style={styles.transition}>
      {showsLabel && <AppText variant="label">{field.label}</AppText>}
      <AppText variant="number">
        <AppText variant="number" color="muted">
          {before.text}
        </AppText>
        {before.unit !== after.unit && <Unit text={before.unit} />}
        {` → ${after.text}`}
        <Unit text={after.unit} />
      </AppText>
    </View>
  );
}

function Unit({ text }: { text: string }) {
  return <AppText variant="caption" color="muted" style={styles.unit}>{` ${text}`}</AppText>;
}

const styles = StyleSheet.create({
  numbers: { alignItems: 'baseline', columnGap: space.lg, rowGap: space.xs },
  transition: { maxWidth: '100%' },
  unit: { letterSpacing: 0 },
});
