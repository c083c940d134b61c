import type { NumberSpec } from '../templates/types';
import { getScale, type UnitPreferences } from './preferences';
import { isInRange } from './range';
import { convertToStored, getUnit, listCompatibleUnits, type UnitId } from './units';

const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s?\/\s?(\d+)/;
const DECIMAL_PATTERN = /^[\d.,]+/;
const PLAIN_DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
/** Karters give needle turns as on a clock: `1h10` is one turn and ten minutes. */
const CLOCK_TURNS_PATTERN = /(\d)h(\d\d?)\b/i;

interface Magnitude {
  /** Every interpretation of the digits, the likeliest first: `1,050` is 1050 or 1.05. */
  candidates: number[];
  suffix: string;
}

function normalizeText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, (glyph) => ` ${glyph.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function parseMagnitude(text: string): Magnitude {
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (fractionMatch) {
    const [matchedText, whole = '0', numerator, denominator] = fractionMatch;
    const fraction = Number(numerator) / Number(denominator);
    // An improper fraction such as 5/3 is a shock code or a slip, never a measurement.
    return {
      candidates: fraction < 1 ? [Number(whole) + fraction] : [],
      suffix: text.slice(matchedText.length).trim(),
    };
  }
  const digits = DECIMAL_PATTERN.exec(text)?.[0] ?? '';
  const candidates = [];
  if (COMMA_GROUPED_PATTERN.test(digits)) candidates.push(Number(digits.replaceAll(',', '')));
  if (PLAIN_DECIMAL_PATTERN.test(digits)) candidates.push(Number(digits.replace(',', '.')));
  return { candidates, suffix: text.slice(digits.length).trim() };
}

/** Splits a trailing direction word ("3.2 neg", "1/16 out") from the unit. `sign` is `null` without one. */
function parseSignWord(field: NumberSpec, suffix: string): { sign: number | null; unitText: string } {
  // On its own, "in" is the unit; toe-in is written `1/8" in`, "toe-in" or with a minus sign.
  if (suffix === 'in') return { sign: null, unitText: suffix };
  const words = suffix.split(' ');
  const lastWord = words.pop() ?? '';
  const isLastWord = (label?: string) => label !== undefined && [label, label.split('-').pop()].includes(lastWord);
  if (lastWord === 'neg' || isLastWord(field.signLabels?.negative)) return { sign: -1, unitText: words.join(' ') };
  if (lastWord === 'pos' || isLastWord(field.signLabels?.positive)) return { sign: 1, unitText: words.join(' ') };
  return { sign: null, unitText: suffix };
}

function parseUnit(unitText: string, displayUnit: UnitId): { unitId: UnitId; multiplier: number } | null {
  const isDegreeSign = unitText === '°' && getUnit(displayUnit).symbol.startsWith('°');
  if (unitText === '' || isDegreeSign) return { unitId: displayUnit, multiplier: 1 };
  const unitId = listCompatibleUnits(displayUnit).find((id) => {
    const { symbol, singularSymbol, aliases = [] } = getUnit(id);
    return [symbol.toLowerCase(), singularSymbol, ...aliases].includes(unitText);
  });
  if (unitId) return { unitId, multiplier: 1 };
  return unitText === 'k' ? { unitId: displayUnit, multiplier: 1000 } : null;
}

/** Racers omit the decimal point of a ratio (`583`), and write a 1.025 in bar both as `1.025` and as `1025`. */
function listScaledCandidates(field: NumberSpec, value: number, unitId: UnitId): number[] {
  if (unitId === 'ratio' && Number.isInteger(value) && value >= 100 && value < 1000) return [value, value / 100];
  if (!field.acceptsThousandths) return [value];
  if (unitId === 'size') return [value, value * 1000];
  return unitId === 'in' && Number.isInteger(value) ? [value, value / 1000] : [value];
}

/**
 * Parses a number as racers type it and returns the stored (metric) value, or `null` if `text` is not a number.
 * The range of `field` only resolves ambiguous text; the result may be out of range.
 */
export function parseNumber(field: NumberSpec, text: string, preferences: UnitPreferences): number | null {
  const displayUnit = getScale(field, preferences).unit;
  const normalizedText = normalizeText(displayUnit === 'turns' ? text.replace(CLOCK_TURNS_PATTERN, '$1 $2/60') : text);
  const { candidates, suffix } = parseMagnitude(normalizedText.replace(/^[+-] ?/, ''));
  const { sign: wordSign, unitText } = parseSignWord(field, suffix);
  const unit = parseUnit(unitText, displayUnit);
  if (!unit) return null;

  const sign = wordSign ?? (normalizedText.startsWith('-') ? -1 : 1);
  const storedValues = candidates
    .flatMap((value) => listScaledCandidates(field, value, unit.unitId))
    .map((value) => convertToStored(sign * value * unit.multiplier, unit.unitId))
    .filter(Number.isFinite);
  return storedValues.find((value) => isInRange(field, value)) ?? storedValues[0] ?? null;
}

/** Parses a number without sign or unit, such as "1,500" or "12 1/2". Returns `null` for any other text. */
export function parsePlainNumber(text: string): number | null {
  const { candidates, suffix } = parseMagnitude(normalizeText(text));
  return suffix === '' ? (candidates.find(Number.isFinite) ?? null) : null;
}
