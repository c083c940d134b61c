import { calculateMedian } from '@crossweight/core/laps/statistics';
import { getCenterY, measureOverlap, mergeBoxes } from './box';
import { getLineY } from './lines';
import { hasDigit, hasTime, type Line, type Word } from './words';

/** A card's lap number or position. */
interface Anchor {
  word: Word;
  value: number;
  lineIndex: number;
}

const ANCHOR_PATTERN = /^(?:\p{L}{1,6}\.? ?|#)?(\d{1,3})[.:]?$/u;
const MIN_CARD_COUNT = 3;
/** A line with more times is a driver's laps, which may wrap onto the next line. */
const MAX_TIMES_PER_LINE = 4;

/** Finds the longest vertical run of numbers that count up or down, allowing for one missed number at a time. */
function findAnchors(lines: readonly Line[]): Anchor[] {
  const candidates = lines.flatMap((line, lineIndex) =>
    line.slice(0, 2).map((word) => ({ word, lineIndex, value: Number(ANCHOR_PATTERN.exec(word.text)?.[1]) })),
  );
  const chains = [1, -1].flatMap((direction) => {
    const directedChains: Anchor[][] = [];
    for (const anchor of candidates) {
      const chain = directedChains.find((anchors) => {
        const last = anchors.at(-1) ?? anchor;
        return [1, 2].includes((anchor.value - last.value) * direction) && measureOverlap(last.word, anchor.word) > 0;
      });
      if (chain) chain.push(anchor);
      else directedChains.push([anchor]);
    }
    return directedChains;
  });
  return chains.reduce((longest, chain) => (chain.length > longest.length ? chain : longest), []);
}

/** The y coordinate in the middle of the widest gap between adjacent lines. */
function findWidestGap(lines: readonly Line[]): number {
  const boxes = lines.map(mergeBoxes);
  const gaps = boxes.slice(1).map((box, index) => ({ top: boxes[index]?.bottom ?? box.top, bottom: box.top }));
  const [widest = { top: 0, bottom: 0 }] = gaps.sort(
    (first, second) => second.bottom - second.top - (first.bottom - first.top),
  );
  return (widest.top + widest.bottom) / 2;
}

/** Numbers take the lowest layers, so that a badge on one card does not move its time to another column. */
function flattenCard(words: readonly Word[]): Line {
  const line: Line = [];
  for (const word of [...words.filter(hasDigit), ...words.filter((candidate) => !hasDigit(candidate))]) {
    const stacked = line.filter((other) => measureOverlap(other, word) > 0);
    line.push({ ...word, layer: Math.max(-1, ...stacked.map((other) => other.layer ?? 0)) + 1 });
  }
  return line.sort((first, second) => first.left - second.left);
}

/** Merges the lines of each card of a card list into one line. Other lines are returned unchanged. */
export function mergeCardLines(lines: readonly Line[]): readonly Line[] {
  const anchors = findAnchors(lines);
  const pairs = anchors.slice(1).map((lower, index) => ({ upper: anchors[index] ?? lower, lower }));
  const linesPerCard = calculateMedian(
    pairs.map(({ upper, lower }) => (lower.lineIndex - upper.lineIndex) / Math.abs(lower.value - upper.value)),
  );
  const hasDriverRows = lines.some((line) => line.filter(hasTime).length > MAX_TIMES_PER_LINE);
  if (anchors.length < MIN_CARD_COUNT || linesPerCard < 2 || hasDriverRows) return lines;

  const getAnchorY = (anchor: Anchor) => getCenterY(anchor.word);
  const pitch = calculateMedian(
    pairs.map(({ upper, lower }) => (getAnchorY(lower) - getAnchorY(upper)) / Math.abs(lower.value - upper.value)),
  );
  const topOffset = calculateMedian(
    pairs.map(
      ({ upper, lower }) => getAnchorY(lower) - findWidestGap(lines.slice(upper.lineIndex, lower.lineIndex + 1)),
    ),
  );
  const missedAnchorYs = pairs
    .filter(({ upper, lower }) => Math.abs(lower.value - upper.value) === 2)
    .map(({ upper }) => getAnchorY(upper) + pitch);
  const cardTops = [...missedAnchorYs, ...anchors.map(getAnchorY)].map((y) => y - topOffset);

  const findCardTop = (line: Line) => cardTops.findLast((top) => getLineY(line) >= top && getLineY(line) < top + pitch);
  const cards = cardTops.map((top) => flattenCard(lines.filter((line) => findCardTop(line) === top).flat()));
  return [...lines.filter((line) => findCardTop(line) === undefined), ...cards.filter((card) => card.length > 0)].sort(
    (first, second) => getLineY(first) - getLineY(second),
  );
}
