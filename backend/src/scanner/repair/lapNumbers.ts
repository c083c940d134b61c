import type { Cell } from '@crossweight/core/timing/grid';
import { splitWord, type Line } from '../layout/words';

const MIN_SEQUENCE_SHARE = 0.6;
const MIN_SEQUENCE_LENGTH = 3;

/** Finds the sequence, counting up or down by row, that most rows agree with. Each row offers candidate numbers. */
function fitSequence(candidatesByRow: readonly (readonly number[])[]): { numbers: number[]; matchCount: number } {
  let best = { numbers: [] as number[], matchCount: 0 };
  for (const step of [1, -1]) {
    const starts = new Set(
      candidatesByRow.flatMap((candidates, index) => candidates.map((value) => value - step * index)),
    );
    for (const start of starts) {
      const numbers = candidatesByRow.map((_, index) => start + step * index);
      const matchCount = numbers.filter((value, index) => candidatesByRow[index]?.includes(value)).length;
      if (matchCount > best.matchCount) best = { numbers, matchCount };
    }
  }
  return best;
}

/** In a column that counts the rows, restores misread numbers and clears the doubt of those that fit. */
export function repairLapNumbers(column: readonly Cell[]): readonly Cell[] {
  const candidates = column.map(({ text }) => /^\D{0,7}(\d{1,3})\D?$/.exec(text)?.slice(1).map(Number) ?? []);
  const { numbers, matchCount } = fitSequence(candidates);
  if (matchCount < Math.max(MIN_SEQUENCE_LENGTH, candidates.flat().length * MIN_SEQUENCE_SHARE)) return column;

  const matches = numbers.map((value, index) => candidates[index]?.includes(value));
  return column.map((cell, index) => {
    if (matches[index]) return { text: cell.text };
    const isInterior = index > matches.indexOf(true) && index < matches.lastIndexOf(true);
    const lapNumber = numbers[index] ?? 0;
    const isMisread =
      cell.text.length <= String(lapNumber).length && (lapNumber === 1 || (lapNumber > 1 && cell.doubt !== undefined));
    return (isInterior && !/\p{L}{2}/u.test(cell.text)) || isMisread ? { text: String(lapNumber) } : cell;
  });
}

/** Captures a lap number of `digitCount` digits that runs into the time after it: `3. 21.090`, `3 21.090`, `321.090`. */
function createPrefixPattern(digitCount: number): RegExp {
  return new RegExp(`(?<=^\\d{${digitCount}})(?:[.)] ?|: | ?- ?| )?(?=(?:\\d{1,2}[:'])?\\d\\d[.,]\\d{2,3}(?![\\d.,]))`);
}

/** Splits lap numbers from the times that they run into, where the leading digits count the lines. */
export function splitLapNumberPrefixes(lines: readonly Line[]): readonly Line[] {
  const candidates = lines.map(([word]) =>
    [1, 2, 3].flatMap((count) =>
      word && createPrefixPattern(count).test(word.text) ? Number(word.text.slice(0, count)) : [],
    ),
  );
  const { numbers, matchCount } = fitSequence(candidates);
  const candidateCount = candidates.filter((values) => values.length > 0).length;
  if (matchCount < Math.max(MIN_SEQUENCE_LENGTH + 1, candidateCount * MIN_SEQUENCE_SHARE)) return lines;

  return lines.map((line, index) => {
    const [word, ...rest] = line;
    const lapNumber = numbers[index] ?? 0;
    if (!word || !candidates[index]?.includes(lapNumber)) return line;
    return [
      ...splitWord(word, createPrefixPattern(String(lapNumber).length)).map((part, partIndex) => ({
        ...part,
        layer: partIndex - 1,
      })),
      ...rest,
    ];
  });
}
