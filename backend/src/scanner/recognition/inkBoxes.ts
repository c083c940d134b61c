import type { GrayImage } from '../image/grayImage';
import { cropPage, type Page } from '../image/page';
import {
  getCenterX,
  getHeight,
  getWidth,
  isOnSameLine,
  measureOverlap,
  mergeBoxes,
  padBox,
  type Box,
} from '../layout/box';

/** A half-open range of pixel indexes. */
interface Run {
  start: number;
  end: number;
}

const PROFILE_HEIGHT = 32;
/** In profile rows: more than the gap between the halves of a seven-segment digit. */
const MIN_LINE_GAP = 4;
const MAX_PROFILE_WIDTH = 2000;
/** In gray levels; below this a crop holds only noise. */
const MIN_CONTRAST = 14;
/** In text heights: more than any gap inside a time, less than a monospace space. */
const MIN_CELL_GAP = 0.85;
const MAX_GLYPH_GAP = 0.3;

/** Finds where `profile` exceeds `threshold`, bridging gaps shorter than `minGap`. */
function findRuns(profile: readonly number[], threshold: number, minGap: number): Run[] {
  const runs: Run[] = [];
  profile.forEach((value, index) => {
    if (value <= threshold) return;
    const lastRun = runs.at(-1);
    if (lastRun && index - lastRun.end < minGap) lastRun.end = index + 1;
    else runs.push({ start: index, end: index + 1 });
  });
  return runs;
}

function getQuantile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor(values.length * fraction)] ?? 0;
}

/** Uses the horizontal gradient, which ignores table rules and works for either text polarity. */
function findTextRows({ pixels, width, height }: GrayImage): Run | undefined {
  const profile = Array.from({ length: height }, (_, row) => {
    let energy = 0;
    for (let index = row * width + 2; index < (row + 1) * width; index++) {
      energy += ((pixels[index] ?? 0) - (pixels[index - 2] ?? 0)) ** 2;
    }
    return Math.sqrt(energy);
  });
  const noiseFloor = Math.min(...profile);
  const threshold = noiseFloor + 0.35 * (getQuantile(profile, 0.8) - noiseFloor);
  return findRuns(profile, threshold, MIN_LINE_GAP).find((run) => run.start < height * 0.55 && run.end > height * 0.45);
}

/** Uses each column's contrast, which ignores vertical rules and the sides of a highlight. */
function findTextColumns({ pixels, width, height }: GrayImage, rows: Run): Run[] {
  const profile = Array.from({ length: width }, (_, column) => {
    let darkest = 255;
    let lightest = 0;
    for (let row = Math.max(rows.start - 2, 0); row < Math.min(rows.end + 2, height); row++) {
      darkest = Math.min(darkest, pixels[row * width + column] ?? 0);
      lightest = Math.max(lightest, pixels[row * width + column] ?? 0);
    }
    return lightest - darkest;
  });
  const noiseFloor = getQuantile(profile, 0.05);
  const threshold = noiseFloor + Math.max(MIN_CONTRAST, 0.3 * (getQuantile(profile, 0.95) - noiseFloor));
  return findRuns(profile, threshold, (rows.end - rows.start) * MIN_CELL_GAP);
}

/** Shrinks `box` to the text at its vertical center and splits it at wide gaps. A blank area gives no boxes. */
export function findInkBoxes(page: Page, box: Box): Box[] {
  const width = Math.min(Math.ceil((getWidth(box) / getHeight(box)) * PROFILE_HEIGHT), MAX_PROFILE_WIDTH);
  const crop = cropPage(page, box, { width, height: PROFILE_HEIGHT });
  const rows = findTextRows(crop);
  if (!rows || rows.end - rows.start < PROFILE_HEIGHT / 4) return [];
  return findTextColumns(crop, rows).map((columns) => ({
    left: box.left + (getWidth(box) * columns.start) / width,
    right: box.left + (getWidth(box) * columns.end) / width,
    top: box.top + (getHeight(box) * rows.start) / PROFILE_HEIGHT,
    bottom: box.top + (getHeight(box) * rows.end) / PROFILE_HEIGHT,
  }));
}

/** Pads a detected box, but only halfway to its neighbors, whose ink would otherwise be read twice. */
function createSearchBox(box: Box, boxes: readonly Box[]): Box {
  const searchBox = padBox(box, getHeight(box) * 0.25, getHeight(box) * 0.1);
  for (const other of boxes.filter((candidate) => isOnSameLine(box, candidate))) {
    if (other.right < getCenterX(box)) searchBox.left = Math.max(searchBox.left, (other.right + box.left) / 2);
    if (other.left > getCenterX(box)) searchBox.right = Math.min(searchBox.right, (other.left + box.right) / 2);
  }
  return searchBox;
}

function isTouching(first: Box, second: Box): boolean {
  return (
    isOnSameLine(first, second) &&
    -measureOverlap(first, second) < MAX_GLYPH_GAP * Math.min(getHeight(first), getHeight(second))
  );
}

/** Turns the detector's loose boxes, which may hold two cells or half of one, into one tight box per word. */
export function shrinkBoxesToInk(page: Page, boxes: readonly Box[]): Box[] {
  let tightBoxes: Box[] = [];
  for (const inkBox of boxes.flatMap((box) => findInkBoxes(page, createSearchBox(box, boxes)))) {
    const touching = tightBoxes.filter((other) => isTouching(inkBox, other));
    tightBoxes = [...tightBoxes.filter((other) => !touching.includes(other)), mergeBoxes([inkBox, ...touching])];
  }
  return tightBoxes;
}
