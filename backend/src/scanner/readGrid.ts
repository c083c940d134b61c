import type { Cell } from '@crossweight/core/timing/grid';
import type { GrayImage } from './image/grayImage';
import type { Page } from './image/page';
import { isIntersecting } from './layout/box';
import { findEmptyCells } from './layout/emptyCells';
import { buildTables } from './layout/tables';
import { hasDigit, type Word } from './layout/words';
import { readTable } from './readTable';
import { findInkBoxes } from './recognition/inkBoxes';
import type { Models } from './recognition/models';
import { readWords } from './recognition/readWords';
import { recognizeBoxes } from './recognition/recognizeText';
import { assessQuality } from './repair/quality';
import type { ScanResult } from './scanner';

/** Text that the detector missed is accepted only if it reads clearly. */
const MIN_RECOVERED_CONFIDENCE = 0.6;

async function recoverMissedWords(page: Page, words: readonly Word[], models: Models): Promise<Word[]> {
  const boxes = buildTables(words)
    .flatMap(findEmptyCells)
    .flatMap((box) => findInkBoxes(page, box))
    .filter((box) => !words.some((word) => isIntersecting(box, word)));
  const recovered = await recognizeBoxes(page, boxes, models);
  return recovered.filter((word) => hasDigit(word) && word.confidence >= MIN_RECOVERED_CONFIDENCE);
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
  return assessQuality(grid, words);
}
