import { parseLapNumber } from '../cells';
import { getText, type Row } from '../grid';
import { groupItems } from '../sequences';

export interface LapHeading {
  columnIndex: number;
  lapNumber: number;
}

/** True for `___2___`, the heading of one car's column in a fixed-width report. */
export function isRulerText(text: string): boolean {
  return /^_+\d+_+$/.test(text);
}

/** Finds headings that count laps from left to right (`1 2 3`, `Lap 1, Lap 2`), and fills in unread ones. */
export function findLapHeadings(row: Row): LapHeading[] {
  const numbered = row.flatMap((cell, columnIndex) => {
    const lapNumber = parseLapNumber(cell.text.replace(/[ _]?(?:time|\(s\))$/i, ''));
    return lapNumber === null ? [] : [{ columnIndex, lapNumber }];
  });
  const [sequence = []] = groupItems(numbered, (heading) => String(heading.columnIndex - heading.lapNumber)).sort(
    (first, second) => second.length - first.length,
  );
  const [first] = sequence;
  const last = sequence.at(-1);
  if (!first || !last) return [];

  const minLength = /^\d/.test(getText(row, first.columnIndex)) ? 3 : 2;
  if (sequence.length < minLength || sequence.length < numbered.length * 0.8) return [];

  const isFirstUnread =
    first.lapNumber === 2 && first.columnIndex > 0 && getText(row, first.columnIndex - 1).length < 2;
  const startOffset = isFirstUnread ? -1 : 0;
  return Array.from({ length: last.columnIndex - first.columnIndex + 1 - startOffset }, (_, index) => ({
    columnIndex: first.columnIndex + startOffset + index,
    lapNumber: first.lapNumber + startOffset + index,
  }));
}
