import type { Cell } from '@crossweight/core/timing/grid';
import type { GrayImage } from './image/grayImage';
import type { Page } from './image/page';
import { mergeCardLines } from './layout/cards';
import type { WordRow } from './layout/columns';
import { findEmptyCells } from './layout/emptyCells';
import { groupLines } from './layout/lines';
import { buildTables, type Table } from './layout/tables';
import type { Word } from './layout/words';
import { findInkBoxes } from './recognition/inkBoxes';
import type { Models } from './recognition/models';
import { readWords } from './recognition/readWords';
import { recognizeBoxes, type CropStyle } from './recognition/recognizeText';
import { createTextCell, createTimeCell, isUncertainTime } from './repair/cells';
import { crossCheckColumns } from './repair/crossChecks';
import { repairLapNumbers, splitLapNumberPrefixes } from './repair/lapNumbers';
import { inferTimeFormat } from './repair/timeFormat';
import type { ScanResult } from './scanner';

const RETRY_CROP_STYLES: CropStyle[] = [
  { paddingX: 0.6, paddingY: 0.18, stretchX: 1.4 },
  { paddingX: 0.6, paddingY: 0.5, stretchX: 1.3 },
];
/** Text that the detector missed is accepted only if it reads clearly. */
const MIN_RECOVERED_CONFIDENCE = 0.6;
const MAX_DOUBTFUL_SHARE = 0.3;

function arrangeWords(words: readonly Word[]): Table[] {
  return buildTables(mergeCardLines(splitLapNumberPrefixes(groupLines(words))));
}

async function recoverMissedWords(page: Page, words: readonly Word[], models: Models): Promise<Word[]> {
  const boxes = arrangeWords(words)
    .flatMap(findEmptyCells)
    .flatMap((box) => findInkBoxes(page, box));
  const recovered = await recognizeBoxes(page, boxes, models);
  return recovered.filter((word) => word.confidence >= MIN_RECOVERED_CONFIDENCE);
}

async function readColumn(page: Page, column: WordRow, models: Models): Promise<readonly Cell[]> {
  const words = column.filter((word) => word !== undefined);
  const format = inferTimeFormat(words.map((word) => word.text));
  if (!format) return repairLapNumbers(column.map(createTextCell));

  const uncertainWords = words.filter((word) => isUncertainTime(word, format));
  const retries: Word[][] = [];
  for (const style of RETRY_CROP_STYLES) retries.push(await recognizeBoxes(page, uncertainWords, models, style));
  return column.map((word) => {
    const readings = word ? [word, ...retries.flatMap((retry) => retry[uncertainWords.indexOf(word)] ?? [])] : [];
    return createTimeCell(readings, format);
  });
}

async function readTable(page: Page, { leadingRows, bodyRows, columns }: Table, models: Models): Promise<Cell[][]> {
  const cellColumns: (readonly Cell[])[] = [];
  for (const index of columns.keys())
    cellColumns.push(
      await readColumn(
        page,
        bodyRows.map((row) => row[index]),
        models,
      ),
    );
  const rows = bodyRows.map((_, rowIndex) => cellColumns.flatMap((cells) => cells[rowIndex] ?? []));
  return [...leadingRows.map((row) => row.map(createTextCell)), ...crossCheckColumns(rows)];
}

function isPoorQuality(grid: readonly Cell[][]): boolean {
  const numbers = grid.flat().filter((cell) => /\d.*\d.*\d/.test(cell.text) && !/\p{L}{4}/u.test(cell.text));
  return numbers.filter((cell) => cell.doubt).length > numbers.length * MAX_DOUBTFUL_SHARE;
}

/** The whole pipeline, from pixels to cells. It blocks the event loop, so it runs in the worker. */
export async function readGrid(image: GrayImage, models: Models): Promise<ScanResult> {
  const { page, words } = await readWords(image, models);
  const tables = arrangeWords([...words, ...(await recoverMissedWords(page, words, models))]);
  const grid: Cell[][] = [];
  for (const table of tables) grid.push(...(await readTable(page, table, models)));
  return { grid, isPoorQuality: isPoorQuality(grid) };
}
