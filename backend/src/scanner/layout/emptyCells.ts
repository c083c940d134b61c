import { isPresent } from '@crossweight/core/timing/sequences';
import { createBox, getCenterX, getCenterY, getWidth, measureOverlap, type Box } from './box';
import { getLineHeight } from './lines';
import type { Table } from './tables';
import { hasDigit } from './words';

/** The empty cells of numeric columns, where the detector may have missed a lone digit or faint text. */
export function findEmptyCells({ bodyRows, columns }: Table): Box[] {
  const textHeight = getLineHeight(bodyRows.flat().filter(isPresent));
  return columns.flatMap((column, columnIndex) => {
    const numberCount = bodyRows.flatMap((row) => row[columnIndex] ?? []).filter(hasDigit).length;
    // Lap numbers, in the first column, are sometimes all missed.
    if (column.layer || (columnIndex > 0 && numberCount < Math.max(2, bodyRows.length / 4))) return [];
    return bodyRows.flatMap((row) => {
      const [nearest] = row
        .filter(isPresent)
        .sort((first, second) => measureOverlap(second, column) - measureOverlap(first, column));
      if (row[columnIndex] || !nearest) return [];
      return createBox(getCenterX(column), getCenterY(nearest), getWidth(column) + textHeight, textHeight * 1.7);
    });
  });
}
