import fc from 'fast-check';
import { IMPERIAL, METRIC } from '../../test/support/sheetValues';
import { getFieldIndex } from '../templates/fields';
import { listTemplates } from '../templates/templates';
import { formatInputText, formatRange } from './format';
import { parseNumber, parsePlainNumber } from './parse';
import { getScale, type UnitPreferences } from './preferences';
import { isInRange } from './range';
import { getStepOrigin, stepNumber } from './step';
import { convertFromStored, isSameNumber } from './units';

const ALL_PREFERENCES: UnitPreferences[] = [IMPERIAL, METRIC, { units: 'metric', pressureUnit: 'kPa' }];
const CASES = listTemplates()
  .flatMap((template) => [...getFieldIndex(template).values()])
  .filter((field) => field.type === 'number')
  .flatMap((field) => ALL_PREFERENCES.map((preferences) => ({ field, preferences })));
const PROPERTY_OPTIONS = { seed: 2, numRuns: 5000 };

/** A field, preferences and a number in range that is a multiple of 1 / `denominator` in the display unit. */
function generateTypedNumber(cases: typeof CASES, denominators: number[]) {
  return fc
    .tuple(fc.nat(cases.length - 1), fc.constantFrom(...denominators), fc.nat())
    .map(([caseIndex, denominator, offset]) => {
      const { field, preferences } = cases[caseIndex]!;
      const { unit } = getScale(field, preferences);
      const min = Math.ceil(convertFromStored(field.min, unit) * denominator);
      const count = Math.floor(convertFromStored(field.max, unit) * denominator) - min + 1;
      return { field, preferences, denominator, numerator: min + (offset % count) };
    })
    .filter(({ numerator }) => Math.abs(numerator) < 1e6);
}

function readBack({ field, preferences }: (typeof CASES)[number], text: string): number {
  const displayedText = formatInputText(field, parseNumber(field, text, preferences)!, preferences);
  return displayedText.startsWith('-') ? -parsePlainNumber(displayedText.slice(1))! : parsePlainNumber(displayedText)!;
}

test('a decimal typed in any field and unit system reads back as the same number', () => {
  fc.assert(
    fc.property(generateTypedNumber(CASES, [1, 10, 100, 1000]), (typed) => {
      const value = typed.numerator / typed.denominator;
      expect(readBack(typed, String(value))).toBeCloseTo(value, 9);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a fraction down to 1/64 reads back as the same number', () => {
  const fractionCases = CASES.filter(({ field, preferences }) => getScale(field, preferences).fractions);
  fc.assert(
    fc.property(generateTypedNumber(fractionCases, [2, 8, 32, 64]), (typed) => {
      const { numerator, denominator } = typed;
      const magnitude = Math.abs(numerator);
      const text = `${numerator < 0 ? '-' : ''}${Math.floor(magnitude / denominator)} ${magnitude % denominator}/${denominator}`;
      expect(readBack(typed, text)).toBeCloseTo(numerator / denominator, 9);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every displayed limit is accepted', () => {
  const rejectedCases = CASES.filter(({ field, preferences }) =>
    Object.values(formatRange(field, preferences)).some(
      (text) => !isInRange(field, parseNumber(field, text, preferences) ?? NaN),
    ),
  );
  expect(rejectedCases.map(({ field }) => field.key)).toEqual([]);
});

test('stepping up and then down restores the value', () => {
  const driftingCases = CASES.filter(({ field, preferences }) => {
    const value = field.min + (field.max - field.min) / Math.PI;
    return !isSameNumber(stepNumber(field, stepNumber(field, value, 1, preferences), -1, preferences), value);
  });
  expect(driftingCases.map(({ field }) => field.key)).toEqual([]);
});

test('one step changes the displayed number', () => {
  const unchangedCases = CASES.filter(({ field, preferences }) => {
    const value = getStepOrigin(field, preferences);
    return (
      formatInputText(field, stepNumber(field, value, 1, preferences), preferences) ===
      formatInputText(field, value, preferences)
    );
  });
  expect(unchangedCases.map(({ field }) => field.key)).toEqual([]);
});
