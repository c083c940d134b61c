import type { SetupValues } from '../records/fields';
import type { ClassTemplate, NumberSpec, StepLabels, TemplateField } from './types';

const fieldIndexes = new WeakMap<ClassTemplate, Map<string, TemplateField>>();

/** The setup fields in sheet order, calculated ones included. */
export function listFields(template: ClassTemplate): TemplateField[] {
  return template.groups.flatMap((group) => group.fields);
}

export function listReadingFields(template: ClassTemplate): TemplateField[] {
  return template.readingGroups.flatMap((group) => group.fields);
}

/** Setup and reading fields by key, in sheet order. */
export function getFieldIndex(template: ClassTemplate): ReadonlyMap<string, TemplateField> {
  let index = fieldIndexes.get(template);
  if (!index) {
    index = new Map([...listFields(template), ...listReadingFields(template)].map((field) => [field.key, field]));
    fieldIndexes.set(template, index);
  }
  return index;
}

export function findField(template: ClassTemplate, fieldKey: string): TemplateField | null {
  return getFieldIndex(template).get(fieldKey) ?? null;
}

/** True where the racer counts `field` from the opposite end, such as damper clicks from full stiff. */
export function isFieldReversed({ reversedWhen }: NumberSpec, values: SetupValues): boolean {
  return reversedWhen !== undefined && values[reversedWhen.fieldKey] === reversedWhen.value;
}

export function getStepLabels(field: NumberSpec, values: SetupValues): StepLabels | null {
  if (!field.stepLabels) return null;
  const { decrease, increase } = field.stepLabels;
  return isFieldReversed(field, values) ? { decrease: increase, increase: decrease } : field.stepLabels;
}
