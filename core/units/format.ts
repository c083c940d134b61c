import type { SetupValue } from '../records/fields';
import type { FieldSpec, NumberSpec, Scale } from '../templates/types';
import { getScale, type UnitPreferences } from './preferences';
import { convertFromStored, getUnit, isSameNumber, roundToDecimals } from './units';

export const BLANK_TEXT = '—';

const FRACTION_DENOMINATORS = [2, 3, 4, 6, 8, 12, 16, 32, 64];
const FRACTION_GLYPHS: Record<string, string> = {
  '1/2': '½',
  '1/4': '¼',
  '3/4': '¾',
  '1/8': '⅛',
  '3/8': '⅜',
  '5/8': '⅝',
  '7/8': '⅞',
};
const MAX_TYPED_SIGNIFICANT_DIGITS = 6;
const MIN_TYPED_MAGNITUDE = 0.0001;
const MAX_STEP_DECIMALS = 3;
const UNSPACED_SYMBOLS = /^(°(?![CF])|%|T$)/;

/** A value split in two, so that a screen can set the unit in smaller type. */
export interface FormattedValue {
  text: string;
  unit: string;
}

function countDisplayDecimals(scale: Scale): number {
  const stepDecimals = scale.fractions ? 0 : (String(scale.step).split('.')[1]?.length ?? 0);
  return Math.max(getUnit(scale.unit).decimals, Math.min(stepDecimals, MAX_STEP_DECIMALS));
}

function formatFraction(magnitude: number): string | null {
  const whole = Math.floor(magnitude);
  for (const denominator of FRACTION_DENOMINATORS) {
    const numerator = Math.round((magnitude - whole) * denominator);
    if (numerator > 0 && numerator < denominator && isSameNumber(whole + numerator / denominator, magnitude)) {
      const fraction = `${numerator}/${denominator}`;
      return `${whole || ''} ${FRACTION_GLYPHS[fraction] ?? fraction}`.trim();
    }
  }
  return null;
}

/** A short number was typed in this unit and keeps every digit; a long one results from a conversion and is rounded. */
function formatDecimal(value: number, scale: Scale): string {
  const isShort = Number(value.toPrecision(MAX_TYPED_SIGNIFICANT_DIGITS)) === value;
  const decimals = countDisplayDecimals(scale);
  const roundedValue = roundToDecimals(value, decimals);
  if (isShort && value !== roundedValue && value >= MIN_TYPED_MAGNITUDE) return String(value);
  return scale.unit === 'ratio' ? value.toFixed(decimals) : String(roundedValue);
}

/** Formats `value`, which is already in the unit of `scale`. */
function formatNumber(value: number, scale: Scale): string {
  const magnitude = Math.abs(value);
  const text = (scale.fractions ? formatFraction(magnitude) : null) ?? formatDecimal(magnitude, scale);
  const groupedText = text.replace(/^\d{5,}/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
  return value < 0 && text !== '0' ? `−${groupedText}` : groupedText;
}

function getSymbol(value: number, scale: Scale): string {
  const { symbol, singularSymbol = symbol } = getUnit(scale.unit);
  return value !== 0 && Math.abs(value) <= 1 ? singularSymbol : symbol;
}

export function getUnitSymbol(field: FieldSpec, preferences: UnitPreferences): string {
  return field.type === 'number' ? getUnit(getScale(field, preferences).unit).symbol : '';
}

export function joinValueParts({ text, unit }: FormattedValue): string {
  return unit === '' || UNSPACED_SYMBOLS.test(unit) ? `${text}${unit}` : `${text} ${unit}`;
}

export function formatValueParts(
  field: FieldSpec,
  value: SetupValue | undefined,
  preferences: UnitPreferences,
): FormattedValue {
  if (value === undefined) return { text: BLANK_TEXT, unit: '' };
  if (typeof value === 'string') return { text: value, unit: '' };
  if (field.type !== 'number') return { text: String(roundToDecimals(value, 4)), unit: '' };

  const scale = getScale(field, preferences);
  const displayValue = convertFromStored(value, scale.unit);
  const symbol = getSymbol(displayValue, scale);
  if (!field.signLabels || displayValue === 0) return { text: formatNumber(displayValue, scale), unit: symbol };
  const signLabel = displayValue > 0 ? field.signLabels.positive : field.signLabels.negative;
  return { text: formatNumber(Math.abs(displayValue), scale), unit: `${symbol} ${signLabel}` };
}

/** For example "92 ½ in". */
export function formatValue(field: FieldSpec, value: SetupValue | undefined, preferences: UnitPreferences): string {
  return joinValueParts(formatValueParts(field, value, preferences));
}

/** The signed value without a unit, as the initial text of an input. */
export function formatInputText(field: FieldSpec, value: SetupValue | undefined, preferences: UnitPreferences): string {
  if (field.type !== 'number' || typeof value !== 'number') return String(value ?? '');
  const scale = getScale(field, preferences);
  return formatNumber(convertFromStored(value, scale.unit), scale).replace('−', '-');
}

/** For example "+1 ½ in"; `null` unless both values are numbers. */
export function formatDelta(
  field: FieldSpec,
  from: SetupValue | undefined,
  to: SetupValue | undefined,
  preferences: UnitPreferences,
): string | null {
  if (field.type !== 'number' || typeof from !== 'number' || typeof to !== 'number') return null;
  const scale = getScale(field, preferences);
  const delta = roundToDecimals(convertFromStored(to, scale.unit) - convertFromStored(from, scale.unit), 8);
  const text = formatNumber(delta, scale);
  return joinValueParts({ text: delta > 0 ? `+${text}` : text, unit: getSymbol(delta, scale) });
}

/** The limits of `field`, rounded inward so that each displayed limit is itself accepted. */
export function formatRange(field: NumberSpec, preferences: UnitPreferences): { min: string; max: string } {
  const scale = getScale(field, preferences);
  const multiplier = 10 ** Math.max(countDisplayDecimals(scale), scale.fractions ? 3 : 0);
  const scaleLimit = (limit: number) => roundToDecimals(convertFromStored(limit, scale.unit) * multiplier, 6);
  const min = Math.ceil(scaleLimit(field.min)) / multiplier;
  const max = Math.floor(scaleLimit(field.max)) / multiplier;
  return {
    min: formatNumber(min, scale),
    max: joinValueParts({ text: formatNumber(max, scale), unit: getSymbol(max, scale) }),
  };
}
