import type { Cell } from '@crossweight/core/timing/grid';
import { isPresent } from '@crossweight/core/timing/sequences';
import { blurImage, dilateText } from './image/filters';
import type { Page } from './image/page';
import type { WordRow } from './layout/columns';
import type { Table } from './layout/tables';
import { hasTime, type Word } from './layout/words';
import type { Models } from './recognition/models';
import { recognizeBoxes, type CropStyle } from './recognition/recognizeText';
import { createHeadingCell, createTextCell, createTimeCell, isUncertainTime } from './repair/cells';
import { crossCheckColumns } from './repair/crossChecks';
import { repairLapNumbers } from './repair/lapNumbers';
import { inferTimeFormat } from './repair/timeFormat';

const RETRY_CROP_STYLES: CropStyle[] = [
  { paddingX: 0.3, paddingY: 0.25, stretchX: 1, filters: [dilateText, blurImage] },
  { paddingX: 0.35, paddingY: 0.48, stretchX: 1.25, filters: [blurImage] },
];
/** A short column is cheap to reread in full, and may be a dash display, whose digits are misread with confidence. */
const SHORT_COLUMN_LENGTH = 10;

function selectWordsToReread(words: readonly Word[]): Word[] {
  const format = inferTimeFormat(words.map((word) => word.text));
  const isShort = words.length > 1 && words.length <= SHORT_COLUMN_LENGTH;
  return words.filter(
    (word) => (isShort && /^[\d.,:'" ]{4,8}$/.test(word.text)) || (format && isUncertainTime(word, format)),
  );
}

async function readColumn(page: Page, column: WordRow, models: Models): Promise<readonly Cell[]> {
  const rereadWords = selectWordsToReread(column.filter(isPresent));
  const retries: Word[][] = [];
  for (const style of RETRY_CROP_STYLES) retries.push(await recognizeBoxes(page, rereadWords, models, style));
  const readingsByRow = column.map((word) =>
    word ? [word, ...retries.flatMap((retry) => retry[rereadWords.indexOf(word)] ?? [])] : [],
  );

  const format = inferTimeFormat(
    readingsByRow.flatMap((readings) => (readings.find(hasTime) ?? readings[0])?.text ?? []),
  );
  return format
    ? readingsByRow.map((readings) => createTimeCell(readings, format))
    : repairLapNumbers(column.map(createTextCell));
}

/** Turns a table's words into cells: rereads uncertain times, repairs them and checks them against other columns. */
export async function readTable(
  page: Page,
  { leadingRows, bodyRows, columns }: Table,
  models: Models,
): Promise<Cell[][]> {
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
  return [...leadingRows.map((row) => row.map(createHeadingCell)), ...crossCheckColumns(rows)];
}
