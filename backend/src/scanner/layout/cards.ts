import { calculateMedian } from '@crossweight/core/laps/statistics';
import { LAP_WORD } from '@crossweight/core/timing/headings';
import { measureOverlap, mergeBoxes } from './box';
import { findLongestChain, findNumberAnchors, findTimeAnchors, getAnchorY, type Anchor } from './cardAnchors';
import { getLineY } from './lines';
import { hasDigit, hasTime, type Line, type Word } from './words';

const LAP_LABEL = new RegExp(`^(?:${LAP_WORD}) ?\\d+$`, 'i');
const MIN_CARD_COUNT = 3;
/** A line with more times is a driver's laps, which may wrap onto the next line. */
const MAX_TIMES_PER_LINE = 4;

function listLapLabels(words: readonly Word[]): Word[] {
  return words.filter((word) => LAP_LABEL.test(word.text));
}

function listAnchorPairs(anchors: readonly Anchor[]) {
  return anchors.slice(1).map((lower, index) => {
    const upper = anchors[index] ?? lower;
    return { upper, lower, cardCount: Math.abs(lower.value - upper.value) };
  });
}

function measurePerCard(anchors: readonly Anchor[], getPosition: (anchor: Anchor) => number): number {
  return calculateMedian(
    listAnchorPairs(anchors).map(
      ({ upper, lower, cardCount }) => (getPosition(lower) - getPosition(upper)) / cardCount,
    ),
  );
}

/** Returns no anchors unless a record takes several lines. Lap numbers decide that; times do if too few were read. */
function findCardAnchors(lines: readonly Line[]): Anchor[] {
  if (lines.some((line) => line.filter(hasTime).length > MAX_TIMES_PER_LINE)) return [];
  // The labels of tiles that run across count laps, not cards.
  const countedLines = lines.map((line) => (listLapLabels(line).length > 1 ? [] : line));
  const chains = [findNumberAnchors(countedLines), findTimeAnchors(lines)].filter(
    (chain) => chain.length >= MIN_CARD_COUNT,
  );
  const linesPerCard = measurePerCard(chains[0] ?? [], (anchor) => anchor.lineIndex);
  return linesPerCard >= 2 ? findLongestChain(chains) : [];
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

/** Turns a row of tiles, each a lap label over a time, into label, time, label, time. */
function flattenTiles(labels: readonly Word[], words: readonly Word[]): Line {
  return labels.flatMap((label, tileIndex) => {
    const time = words.find((word) => hasTime(word) && measureOverlap(word, label) > 0);
    return (time ? [label, time] : [label]).map((word, index) => ({ ...word, layer: 2 * tileIndex + index }));
  });
}

/** Numbers take the lowest layers, so that a badge on one card does not move its time to another column. */
function flattenCard(words: readonly Word[]): Line {
  const lapLabels = listLapLabels(words);
  if (lapLabels.length > 1) return flattenTiles(lapLabels, words);

  const line: Line = [];
  for (const word of [...words.filter(hasDigit), ...words.filter((candidate) => !hasDigit(candidate))]) {
    const stacked = line.filter((other) => measureOverlap(other, word) > 0);
    line.push({ ...word, layer: Math.max(-1, ...stacked.map((other) => other.layer ?? 0)) + 1 });
  }
  return line.sort((first, second) => first.left - second.left);
}

/** Merges the lines of each card of a card list into one line. Other lines are returned unchanged. */
export function mergeCardLines(lines: readonly Line[]): readonly Line[] {
  const anchors = findCardAnchors(lines);
  if (anchors.length === 0) return lines;

  const pairs = listAnchorPairs(anchors);
  const pitch = measurePerCard(anchors, getAnchorY);
  const topOffset = calculateMedian(
    pairs.map(
      ({ upper, lower }) => getAnchorY(lower) - findWidestGap(lines.slice(upper.lineIndex, lower.lineIndex + 1)),
    ),
  );
  const missedAnchorYs = pairs.filter(({ cardCount }) => cardCount === 2).map(({ upper }) => getAnchorY(upper) + pitch);
  const cardTops = [...missedAnchorYs, ...anchors.map(getAnchorY)].map((y) => y - topOffset);

  const findCardTop = (line: Line) => cardTops.findLast((top) => getLineY(line) >= top && getLineY(line) < top + pitch);
  const cards = cardTops.map((top) => flattenCard(lines.filter((line) => findCardTop(line) === top).flat()));
  return [...lines.filter((line) => findCardTop(line) === undefined), ...cards.filter((card) => card.length > 0)].sort(
    (first, second) => getLineY(first) - getLineY(second),
  );
}
