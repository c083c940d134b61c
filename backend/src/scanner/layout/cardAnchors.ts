import { calculateMedian } from '@crossweight/core/laps/statistics';
import { listSteps, splitSegments } from '@crossweight/core/timing/sequences';
import { getCenterY, measureOverlap } from './box';
import { isAligned } from './columns';
import { hasTime, type Line, type Word } from './words';

/** A word that recurs on every card. `value` counts the cards. */
export interface Anchor {
  word: Word;
  value: number;
  lineIndex: number;
}

const ANCHOR_PATTERN = /^(?:\p{L}{1,6}\.? ?|#)?(\d{1,3})[.:]?$/u;
const MAX_HEIGHT_RATIO = 1.25;
const MAX_PITCH_DEVIATION = 0.15;

export function getAnchorY(anchor: Anchor): number {
  return getCenterY(anchor.word);
}

export function findLongestChain(chains: readonly Anchor[][]): Anchor[] {
  return chains.reduce((longest, chain) => (chain.length > longest.length ? chain : longest), []);
}

/** Finds the longest vertical run of numbers that count up or down, allowing for one missed number at a time. */
export function findNumberAnchors(lines: readonly Line[]): Anchor[] {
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
  return findLongestChain(chains);
}

/** Finds the longest evenly spaced run of times with the same size and alignment. */
export function findTimeAnchors(lines: readonly Line[]): Anchor[] {
  const chains: Anchor[][] = [];
  for (const [lineIndex, line] of lines.entries()) {
    for (const word of line.filter(hasTime)) {
      const chain = chains.find((anchors) =>
        anchors.slice(-2).some((anchor) => isAligned(anchor.word, word, MAX_HEIGHT_RATIO)),
      );
      if (chain) chain.push({ word, lineIndex, value: chain.length });
      else chains.push([{ word, lineIndex, value: 0 }]);
    }
  }
  const anchors = findLongestChain(chains);
  const pitch = calculateMedian(listSteps(anchors.map(getAnchorY)));
  const isUneven = (upper: Anchor, lower: Anchor) =>
    Math.abs((getAnchorY(lower) - getAnchorY(upper)) / pitch - 1) > MAX_PITCH_DEVIATION;
  return findLongestChain(splitSegments(anchors, isUneven));
}
