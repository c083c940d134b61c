import type { SetupValues } from '../records/fields';
import { calculateValue, resolveValues } from '../setups/calculated';
import { diffSetups, type SetupDifference } from '../setups/diff';
import { listLegacyFields } from '../setups/legacy';
import { listFields } from '../templates/fields';
import type { ClassTemplate, TemplateField } from '../templates/types';

export interface ComparedField extends Pick<SetupDifference, 'field' | 'from' | 'to'> {
  isDifferent: boolean;
}

export interface ComparedGroup {
  kind: 'setup' | 'legacy' | 'calculated' | 'readings';
  /** The template's label; empty for the legacy and calculated groups. */
  label: string;
  fields: ComparedField[];
}

/** Every field that has a value on either side, grouped as on the sheet. Each side holds setup values and readings. */
export function compareSetups(template: ClassTemplate, left: SetupValues, right: SetupValues): ComparedGroup[] {
  const from = resolveValues(template, left);
  const to = resolveValues(template, right);
  const differingKeys = new Set(diffSetups(template, from, to).map((difference) => difference.fieldKey));
  const isCalculated = (field: TemplateField) =>
    [left, right].some((values) => calculateValue(template, field, values) !== undefined);
  const isEntered = (field: TemplateField) => !isCalculated(field);

  function buildGroup(kind: ComparedGroup['kind'], templateFields: TemplateField[], label = ''): ComparedGroup {
    const fields = templateFields
      .map((field) => ({ field, from: from[field.key], to: to[field.key], isDifferent: differingKeys.has(field.key) }))
      .filter((row) => row.from !== undefined || row.to !== undefined);
    return { kind, label, fields };
  }

  return [
    ...template.groups.map((group) => buildGroup('setup', group.fields.filter(isEntered), group.label)),
    buildGroup('legacy', listLegacyFields(template, { ...left, ...right })),
    buildGroup('calculated', listFields(template).filter(isCalculated)),
    ...template.readingGroups.map((group) => buildGroup('readings', group.fields, group.label)),
  ].filter((group) => group.fields.length > 0);
}

/** Readings are results of a run, so they are not differences between setups. */
export function selectDifferences(groups: ComparedGroup[]): ComparedGroup[] {
  return groups
    .filter((group) => group.kind !== 'readings')
    .map((group) => ({ ...group, fields: group.fields.filter((row) => row.isDifferent) }))
    .filter((group) => group.fields.length > 0);
}

/** Calculated numbers follow from their inputs and are not counted again. */
export function countDifferences(groups: ComparedGroup[]): number {
  return selectDifferences(groups)
    .filter((group) => group.kind !== 'calculated')
    .flatMap((group) => group.fields).length;
}
