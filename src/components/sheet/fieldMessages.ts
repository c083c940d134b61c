import type { SetupValue } from '@crossweight/core/records/fields';
import { formatPreviousValue } from '@crossweight/core/setups/describe';
import { isSameValue } from '@crossweight/core/setups/diff';
import { validateValue } from '@crossweight/core/setups/validate';
import type { TemplateField } from '@crossweight/core/templates/types';
import type { UnitPreferences } from '@crossweight/core/units/preferences';
import { i18n } from '../../i18n/i18n';
import { isFieldLocked, type SheetState } from '../../stores/sheet/sheetState';

const t = i18n.getFixedT(null, 'sheets');

/** Only a touched field is checked: a stored value may predate the present limits. */
export function selectErrorMessage(state: SheetState, field: TemplateField): string | undefined {
  const value = state.draft[field.key] ?? null;
  if (value === null || state.unfinishedKey === field.key || isFieldLocked(state, field)) return undefined;
  const error = validateValue(field, value, state.preferences);
  if (!error) return undefined;
  return error.code === 'out_of_range'
    ? t('errors.out_of_range', { min: error.min, max: error.max })
    : t('errors.not_a_number');
}

export function formatChangeMark(
  field: TemplateField,
  from: SetupValue | undefined,
  to: SetupValue | undefined,
  preferences: UnitPreferences,
): string | undefined {
  if (isSameValue(from, to)) return undefined;
  return from === undefined
    ? t('cell.new')
    : t('cell.was', { value: formatPreviousValue({ field, from, to }, preferences) });
}
