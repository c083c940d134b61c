import { getCenterX, getCenterY, getWidth, createBox, measureOverlap, type Box } from './box';
import { getLineHeight } from './lines';
import type { Table } from './tables';
import { hasDigit, type Word } from './words';

function isIntersecting(box: Box, word: Word): boolean {
  return measureOverlap(box, word) > 0 && getCenterY(word) > box.top && getCenterY(word) < box.bottom;
}

/** The empty cells of mostly filled numeric columns: the detector can miss a lone digit or faint text. */
export function findEmptyCells({ bodyRows, columns }: Table): Box[] {
  const tableWords = bodyRows.flat().filter((word) => word !== undefined);
  return columns.flatMap((column, columnIndex) => {
    const columnWords = bodyRows.flatMap((row) => row[columnIndex] ?? []).filter(hasDigit);
    if (columnWords.length < Math.max(2, bodyRows.length / 4)) return [];
    const textHeight = getLineHeight(columnWords);
    return bodyRows.flatMap((row) => {
      const [nearest] = row
        .filter((word) => word !== undefined)
        .sort((first, second) => measureOverlap(second, column) - measureOverlap(first, column));
      if (row[columnIndex] || !nearest) return [];
      const box = createBox(getCenterX(column), getCenterY(nearest), getWidth(column) + textHeight, textHeight * 1.7);
      return tableWords.some((word) => isIntersecting(box, word)) ? [] : [box];
    });
  });
}
