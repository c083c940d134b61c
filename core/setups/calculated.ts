import type { SetupValue, SetupValues } from '../records/fields';
import { findField, getFieldIndex } from '../templates/fields';
import { evaluateFormula } from '../templates/formulas';
import type { ClassTemplate, TemplateField } from '../templates/types';
import { getUnit, roundToDecimals } from '../units/units';

export function isCalculatedField(field: TemplateField): boolean {
  return field.type === 'number' && field.formula !== undefined;
}

function evaluateField(template: ClassTemplate, field: TemplateField | null, values: SetupValues): number | undefined {
  if (field?.type !== 'number' || field.formula === undefined) return undefined;
  return evaluateFormula(field.formula, (inputKey) => {
    const input = evaluateField(template, findField(template, inputKey), values) ?? values[inputKey];
    return typeof input === 'number' ? input : undefined;
  });
}

/** The result of the formula of `field`; `undefined` if it has none or an input is blank. */
export function calculateValue(template: ClassTemplate, field: TemplateField, values: SetupValues): number | undefined {
  const result = evaluateField(template, field, values);
  if (result === undefined || field.type !== 'number') return undefined;
  // Percentages and ratios are quoted at a fixed precision. Other results are rounded once converted for display.
  return field.quantity === 'setting' ? roundToDecimals(result, getUnit(field.unit).decimals) : result;
}

/** The value to display: the calculated one, or the typed one while an input is blank. */
export function resolveValue(
  template: ClassTemplate,
  field: TemplateField,
  values: SetupValues,
): SetupValue | undefined {
  return calculateValue(template, field, values) ?? values[field.key];
}

/** `values` with every calculable number filled in. For display only: calculated numbers are never stored. */
export function resolveValues(template: ClassTemplate, values: SetupValues): SetupValues {
  const resolvedValues = { ...values };
  for (const field of getFieldIndex(template).values()) {
    const result = calculateValue(template, field, values);
    if (result !== undefined) resolvedValues[field.key] = result;
  }
  return resolvedValues;
}
