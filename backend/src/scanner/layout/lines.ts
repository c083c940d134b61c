import { calculateMedian } from '@crossweight/core/laps/statistics';
import { listSteps } from '@crossweight/core/timing/sequences';
import { getCenterY, getHeight } from './box';
import { hasTime, joinWords, splitWord, type Line, type Word } from './words';

/** In text heights. */
const MAX_VERTICAL_OFFSET = 0.65;
const MAX_WORD_GAP = 1.5;
const MAX_FRAGMENT_GAP = 1.1;
/** The boundary between a time and the number after it, where two cells were detected as one. */
const CELL_BOUNDARY = /(?<=\d[.,]\d{2,3}) (?=[+-]?\d+[.,:']\d)|(?<=\d[.,]\d{3})(?=[+-]?\d+[.,:']\d)/;

export function getLineY(line: Line): number {
  return calculateMedian(line.map(getCenterY));
}

export function getLineHeight(line: Line): number {
  return calculateMedian(line.map(getHeight));
}

export function measureRowPitch(lines: readonly Line[]): number {
  return calculateMedian(listSteps(lines.map(getLineY)));
}

function measureGap(left: Word, right: Word): number {
  return (right.left - left.right) / Math.max(getHeight(left), getHeight(right));
}

/** Compares with the line's last word, not its mean, so that a line can follow the curl of a page. */
function findLine(lines: readonly Line[], word: Word): Line | undefined {
  let best: { line: Line; offset: number } | undefined;
  for (const line of lines) {
    const neighbor = line.at(-1) ?? word;
    const offset = Math.abs(getCenterY(neighbor) - getCenterY(word));
    const maxOffset = MAX_VERTICAL_OFFSET * Math.max(getHeight(neighbor), getHeight(word));
    if (offset < Math.min(maxOffset, best?.offset ?? Infinity)) best = { line, offset };
  }
  return best?.line;
}

function isSplitTime(left: Word, right: Word): boolean {
  const isIncomplete = /^[+-]?\d{1,2}([:']\d\d)?[:'.,]?$/.test(left.text);
  const isComplete = /^[+-]?(\d{1,2}[:'])?\d{1,2}[.,]\d{1,3}$/.test(left.text + right.text);
  const isAtSeparator = /\D$/.test(left.text) || /^\D/.test(right.text);
  return isIncomplete && isComplete && isAtSeparator && measureGap(left, right) < MAX_FRAGMENT_GAP;
}

/** A monospace space is as wide as a narrow gutter, so `Ann Lee` and `Lap 3` arrive as two words. */
function isSplitPhrase(left: Word, right: Word): boolean {
  return /[\p{L}-],?$/u.test(left.text) && !hasTime(left) && !hasTime(right) && measureGap(left, right) < MAX_WORD_GAP;
}

function joinPhrase(phrase: Word, word: Word): Word {
  return { ...joinWords([phrase, word]), parts: [...(phrase.parts ?? [phrase]), word] };
}

function joinFragments(line: Line): Line {
  const joined: Line = [];
  for (const word of line) {
    const previous = joined.at(-1);
    if (previous && isSplitTime(previous, word)) joined.splice(-1, 1, joinWords([previous, word], ''));
    else if (previous && isSplitPhrase(previous, word)) joined.splice(-1, 1, joinPhrase(previous, word));
    else joined.push(word);
  }
  return joined;
}

/** Returns the lines from top to bottom. */
export function groupLines(words: readonly Word[]): Line[] {
  const lines: Line[] = [];
  for (const word of words.toSorted((first, second) => first.left - second.left)) {
    const line = findLine(lines, word);
    if (line) line.push(word);
    else lines.push([word]);
  }
  return lines
    .map((line) => joinFragments(line.flatMap((word) => splitWord(word, CELL_BOUNDARY))))
    .sort((first, second) => getLineY(first) - getLineY(second));
}
