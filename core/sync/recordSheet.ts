import type { SetupValues } from '../records/fields';
import type { RecordType } from '../records/recordTypes';
import { findField } from '../templates/fields';
import { listTemplates } from '../templates/templates';
import type { RecordFields } from './change';

/** A setup's values or a session's readings. */
export function getSheetValues(type: RecordType, data: RecordFields): SetupValues {
  if (type === 'setup') return data.values as SetupValues;
  if (type === 'session') return data.readings as SetupValues;
  return {};
}

/** The class that knows the most keys of `values`. It supplies labels and units once the vehicle is deleted. */
export function inferTemplateId(values: SetupValues): string {
  const fieldKeys = Object.keys(values);
  if (fieldKeys.length === 0) return '';
  return listTemplates()
    .map((template) => ({ id: template.id, matchCount: fieldKeys.filter((key) => findField(template, key)).length }))
    .reduce((best, candidate) => (candidate.matchCount > best.matchCount ? candidate : best)).id;
}
