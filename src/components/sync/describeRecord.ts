import { diffSetups, type SetupDifference } from '@crossweight/core/setups/diff';
import { getFieldOrLegacy } from '@crossweight/core/setups/legacy';
import { getSheetValues } from '@crossweight/core/sync/recordSheet';
import { getTemplate } from '@crossweight/core/templates/templates';
import { formatValue } from '@crossweight/core/units/format';
import type { UnitPreferences } from '@crossweight/core/units/preferences';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import type { DisplayedRecord } from '../../db/sync/versionReview';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { formatRecordFields, type FormattedField } from './formatRecordFields';

/** For example "Setup · Tacky". */
export function getRecordTitle({ type, data, context }: DisplayedRecord): string {
  const fieldLabel =
    type === 'adjustment' && getFieldOrLegacy(getTemplate(context.templateId), String(data.fieldKey)).label;
  return joinDetails(i18n.t(`sync:types.${type}`), fieldLabel, String(data.name ?? data.title ?? ''));
}

/** For example "Heat · Cedar Ridge · Blue 360". */
export function getRecordLocation({ type, context: { session, weekend, vehicle } }: DisplayedRecord): string {
  return joinDetails(session && getSessionName(session), weekend?.track, type !== 'vehicle' && vehicle?.name);
}

/** Everything that the racer entered in the record, sheet values included. */
export function listFilledFields(record: DisplayedRecord, preferences: UnitPreferences): FormattedField[] {
  const template = getTemplate(record.context.templateId);
  const sheetFields = diffSetups(template, {}, getSheetValues(record.type, record.data)).map(({ field, to }) => ({
    field: `sheet.${field.key}`,
    label: field.label,
    text: formatValue(field, to, preferences),
  }));
  return [...formatRecordFields(record, preferences), ...sheetFields].filter(({ text }) => text !== '');
}

export function formatRecordAsText(record: DisplayedRecord, preferences: UnitPreferences): string {
  const lines = listFilledFields(record, preferences).map(({ label, text }) => `${label}: ${text}`);
  return [joinDetails(getRecordTitle(record), getRecordLocation(record)), ...lines].join('\n');
}

export interface RecordDifferences {
  sheet: SetupDifference[];
  fields: (FormattedField & { currentText: string })[];
}

/** Returns `null` if the racer would see no difference. */
export function diffRecords(
  current: DisplayedRecord,
  replaced: DisplayedRecord,
  preferences: UnitPreferences,
): RecordDifferences | null {
  const { type, context } = current;
  const sheet = diffSetups(
    getTemplate(context.templateId),
    getSheetValues(type, current.data),
    getSheetValues(type, replaced.data),
  );
  const currentFields = formatRecordFields(current, preferences);
  const fields = formatRecordFields(replaced, preferences)
    .map((field, index) => ({ ...field, currentText: currentFields[index]?.text ?? '' }))
    .filter(({ text, currentText }) => text !== currentText);
  return sheet.length + fields.length > 0 ? { sheet, fields } : null;
}
