import type { SetupValue } from '../records/fields';
import type { FieldSpec } from '../templates/types';

/**
 * Maps each distinct value to a chart level from 0 to 1, lowest first. Numbers are to scale. Other values are evenly
 * spaced: choices in the order of their list, and text in order of appearance.
 */
export function mapValuesToLevels(field: FieldSpec, values: SetupValue[]): Map<SetupValue, number> {
  const distinctValues = [...new Set(values)];
  const isNumeric = distinctValues.every((value) => typeof value === 'number');
  const categories = [...new Set([...(field.type === 'choice' ? field.choices : []), ...distinctValues])];
  const getRank = (value: SetupValue) => (isNumeric ? Number(value) : categories.indexOf(value));

  const ranks = distinctValues.map(getRank);
  const [minRank, maxRank] = [Math.min(...ranks), Math.max(...ranks)];
  return new Map(
    distinctValues
      .sort((first, second) => getRank(first) - getRank(second))
      .map((value) => [value, minRank === maxRank ? 0.5 : (getRank(value) - minRank) / (maxRank - minRank)]),
  );
}
