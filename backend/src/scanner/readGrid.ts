import type { Cell, Grid } from '@crossweight/core/timing/grid';
import type { GrayImage } from './image/grayImage';
import type { Page } from './image/page';
import { isOnSameLine, measureOverlap } from './layout/box';
import { findEmptyCells } from './layout/emptyCells';
import { buildTables } from './layout/tables';
import { hasDigit, type Word } from './layout/words';
import { readTable } from './readTable';
import { findInkBoxes } from './recognition/inkBoxes';
import type { Models } from './recognition/models';
import { readWords } from './recognition/readWords';
import { recognizeBoxes } from './recognition/recognizeText';
import type { ScanResult } from './scanner';

/** Text that the detector missed is accepted only if it reads clearly. */
const MIN_RECOVERED_CONFIDENCE = 0.6;
const MAX_DOUBTFUL_SHARE = 0.3;
const MAX_DOUBTFUL_COUNT = 3;

async function recoverMissedWords(page: Page, words: readonly Word[], models: Models): Promise<Word[]> {
  const boxes = buildTables(words)
    .flatMap(findEmptyCells)
    .flatMap((box) => findInkBoxes(page, box))
    .filter((box) => !words.some((word) => isOnSameLine(box, word) && measureOverlap(box, word) > 0));
  const recovered = await recognizeBoxes(page, boxes, models);
  return recovered.filter((word) => hasDigit(word) && word.confidence >= MIN_RECOVERED_CONFIDENCE);
}

function isPoorQuality(grid: Grid): boolean {
  const times = grid.flat().filter(({ text }) => /\d.*\d.*\d/.test(text) && !/\p{L}{4}|^[\d ]+$/u.test(text));
  return times.filter((cell) => cell.doubt).length > Math.max(MAX_DOUBTFUL_COUNT, times.length * MAX_DOUBTFUL_SHARE);
}

/** The whole pipeline, from pixels to cells. It blocks the event loop, so it runs in the worker. */
export async function readGrid(image: GrayImage, models: Models): Promise<ScanResult> {
  const { page, words } = await readWords(image, models);
  const grid: Cell[][] = [];
  for (const table of buildTables([...words, ...(await recoverMissedWords(page, words, models))])) {
    // An empty row tells the reader that the header above does not apply to the next table.
    if (grid.length > 0) grid.push([]);
    grid.push(...(await readTable(page, table, models)));
  }
  return { grid, isPoorQuality: isPoorQuality(grid) };
}
