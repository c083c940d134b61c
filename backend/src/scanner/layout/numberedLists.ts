import { getHeight } from './box';
import { fitRowSequence } from './rowSequence';
import { joinWords, splitWord, type Line, type Word } from './words';

/** Unpadded numbers shift the times from line to line, so the numbers get a column in a layer of their own. */
const NUMBER_LAYER = -1;
/** In text heights. */
const MAX_NUMBER_GAP = 1.6;

/** Matches between a number of `digitCount` digits and the time after it: `3. 21.090`, `3 21.090`, `321.090`. */
function createSeparatorPattern(digitCount: number): RegExp {
  return new RegExp(
    `(?<=^\\d{${digitCount}})(?:[.)] ?|: | ?- ?| )?(?=(?:\\d{1,2}[:'] ?)?\\d\\d[.,] ?\\d{2,3}(?![\\d.,]))`,
  );
}

/** The detector separates the number from the time on some lines and not on others. */
function joinLeadingNumber(line: Line): Line {
  const [first, second, ...rest] = line;
  if (!first || !second || !/^\d{1,3}[.):]?$/.test(first.text)) return line;
  const isClose = second.left - first.right < MAX_NUMBER_GAP * getHeight(second);
  return isClose ? [{ ...joinWords([first, second]), parts: [first, second] }, ...rest] : line;
}

/** In `3 - 21.090` the dash is a separator, not a sign. */
function removeLeadingDash(word: Word): Word[] {
  return splitWord(word, /^- ?/).slice(-1);
}

function listLeadingNumbers([word]: Line): number[] {
  const text = word?.text ?? '';
  return [1, 2, 3]
    .filter((count) => createSeparatorPattern(count).test(text))
    .map((count) => Number(text.slice(0, count)));
}

/** Splits lap numbers from the times that they run into, where the leading digits count the lines. */
export function splitNumberedLines(lines: readonly Line[]): readonly Line[] {
  const joinedLines = lines.map(joinLeadingNumber);
  const candidates = joinedLines.map(listLeadingNumbers);
  const numbers = fitRowSequence(candidates);
  const isRunOn = (line: Line, index: number) =>
    candidates[index]?.includes(numbers?.[index] ?? NaN) &&
    (line === joinedLines[index] || line[1]?.text.startsWith('-'));
  if (!numbers || !lines.some(isRunOn)) return lines;

  return lines.map((line, index) => {
    const [word, ...rest] = joinedLines[index] ?? [];
    const lapNumber = numbers[index] ?? 0;
    const digitCount = [1, 2, 3].find((count) => Number(word?.text.slice(0, count)) === lapNumber);
    if (!word || !digitCount || !candidates[index]?.includes(lapNumber)) return line;
    const [number = word, ...time] = word.parts ?? splitWord(word, createSeparatorPattern(digitCount));
    return [{ ...number, layer: NUMBER_LAYER }, ...time.flatMap(removeLeadingDash), ...rest];
  });
}
