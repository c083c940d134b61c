import { countOverlaps, isAligned } from './columns';
import { getLineHeight, getLineY, measureRowPitch } from './lines';
import { hasDigit, hasTime, type Line } from './words';

/** A run of aligned lines with times, and the lines without times above it. */
export interface Block {
  leading: Line[];
  body: Line[];
}

const MAX_ROW_DEVIATION = 0.2;
const COMPARED_LINE_COUNT = 4;

/** Most words of `line` must have a counterpart of the same size and alignment in the last lines of `body`. */
function isContinuation(line: Line, body: readonly Line[]): boolean {
  const recentLines = body.slice(-COMPARED_LINE_COUNT);
  const alignedWords = line.filter((word) =>
    recentLines.some(
      (recent) =>
        countOverlaps(word, recent) === 1 &&
        recent.some((other) => isAligned(word, other) && countOverlaps(other, line) === 1),
    ),
  );
  // A single line may be a row of summary tiles, so it needs a closer match.
  const minCount = body.length === 1 ? 0.75 * Math.min(line.length, body.flat().length) : line.length / 2;
  return alignedWords.length >= minCount;
}

function isHeaderLike(line: Line): boolean {
  return line.length > 1 && line.slice(0, 2).every((word) => !hasDigit(word) && word.confidence > 0.5);
}

function splitAtMisalignments(lines: readonly Line[]): Block[] {
  const blocks: Block[] = [];
  let pending: Line[] = [];
  for (const line of lines) {
    const body = blocks.at(-1)?.body ?? [];
    const isData = line.some(hasTime) || (pending.length === 0 && line.some(hasDigit) && !isHeaderLike(line));
    // A title ends a single line, such as a status bar; only a header ends a table.
    const isInterrupted = body.length === 1 ? pending.length > 0 : pending.some(isHeaderLike);
    if (isData && !isInterrupted && isContinuation(line, body)) body.push(...pending, line);
    else if (line.some(hasTime)) blocks.push({ leading: pending, body: [line] });
    else {
      pending.push(line);
      continue;
    }
    pending = [];
  }
  return pending.length > 0 ? [...blocks, { leading: pending, body: [] }] : blocks;
}

/** A row whose times lost their punctuation is still a row. */
function isNumericLine(line: Line): boolean {
  return line.some(({ text }) => /^\d{4,6}$/.test(text)) && !line.some(({ text }) => /\p{L}{2}/u.test(text));
}

function moveNumericLinesToBody({ leading, body }: Block): Block {
  const bodyStart = leading.findLastIndex((line) => !isNumericLine(line) || !isContinuation(line, body)) + 1;
  return { leading: leading.slice(0, bodyStart), body: [...leading.slice(bodyStart), ...body] };
}

/** A badly read row can look misaligned; an even row pitch and text size show that the table goes on. */
function isSameTable(upper: Block, lower: Block): boolean {
  const lastLine = upper.body.at(-1);
  const [nextLine] = [...lower.leading, ...lower.body];
  if (!lastLine || !nextLine || lower.body.length === 0 || lower.leading.some(isHeaderLike)) return false;
  const rowPitch = measureRowPitch(upper.body.length > lower.body.length ? upper.body : lower.body);
  const ratios = [
    (getLineY(nextLine) - getLineY(lastLine)) / rowPitch,
    getLineHeight(upper.body.flat()) / getLineHeight(lower.body.flat()),
  ];
  const hasSharedColumn = lower.body
    .flat()
    .some((word) => lastLine.some((other) => hasTime(other) && isAligned(word, other)));
  return hasSharedColumn && ratios.every((ratio) => Math.abs(ratio - 1) < MAX_ROW_DEVIATION);
}

export function splitBlocks(lines: readonly Line[]): Block[] {
  const blocks: Block[] = [];
  for (const block of splitAtMisalignments(lines).map(moveNumericLinesToBody)) {
    const previous = blocks.at(-1);
    if (previous && isSameTable(previous, block)) previous.body.push(...block.leading, ...block.body);
    else blocks.push(block);
  }
  return blocks;
}
