import { distance } from 'fastest-levenshtein';
import type { Cell } from '@crossweight/core/timing/grid';
import { fitRowSequence } from '../layout/rowSequence';
import { findMode } from './timeFormat';

/** In a column that counts the rows, restores misread numbers and clears the doubt of those that fit. */
export function repairLapNumbers(column: readonly Cell[]): readonly Cell[] {
  const candidates = column.map(({ text }) => /^\D{0,7}(\d{1,3})\D?$/.exec(text)?.slice(1).map(Number) ?? []);
  const numbers = fitRowSequence(candidates);
  if (!numbers) return column;

  const matches = numbers.map((value, index) => candidates[index]?.includes(value));
  const template =
    findMode(column.filter((_, index) => matches[index]).map(({ text }) => text.replace(/\d+/, '0'))) ?? '0';
  return column.map((cell, index) => {
    const lapNumber = numbers[index] ?? 0;
    const expected = { text: template.replace('0', String(lapNumber)) };
    const isSimilar = distance(cell.text, expected.text) <= Math.ceil(expected.text.length / 2);
    const isInterior = index > matches.indexOf(true) && index < matches.lastIndexOf(true);
    const isFirstLapUnread = lapNumber === 1 && !/\d/.test(cell.text);
    // Beyond the last match a row may be a summary, so it must resemble its number and be doubted.
    const isMisread = isInterior
      ? isSimilar || cell.doubt !== undefined || !/\p{L}{2}/u.test(cell.text)
      : isSimilar && lapNumber > 0 && (cell.doubt !== undefined || isFirstLapUnread);
    return matches[index] || isMisread ? expected : cell;
  });
}
