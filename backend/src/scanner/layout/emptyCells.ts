import { isPresent } from '@crossweight/core/timing/sequences';
import { createBox, getCenterX, getCenterY, getHeight, getWidth, type Box } from './box';
import type { WordRow } from './columns';
import type { Table } from './tables';
import { hasDigit } from './words';

function findNearestIndex<Item>(
  items: readonly Item[],
  targetIndex: number,
  predicate: (item: Item) => boolean,
): number {
  const indexes = items.flatMap((item, index) => (predicate(item) ? index : []));
  return indexes.sort((first, second) => Math.abs(first - targetIndex) - Math.abs(second - targetIndex))[0] ?? -1;
}

/** Takes the cell's size and vertical offset from the nearest row that has it, since a card's cells differ in both. */
function predictCell(
  rows: readonly WordRow[],
  rowIndex: number,
  columnIndex: number,
): { y: number; height: number } | null {
  const row = rows[rowIndex] ?? [];
  const neighborIndex = findNearestIndex(row, columnIndex, isPresent);
  const neighbor = row[neighborIndex];
  if (!neighbor) return null;
  const model = rows[findNearestIndex(rows, rowIndex, (other) => Boolean(other[columnIndex] && other[neighborIndex]))];
  const modelCell = model?.[columnIndex] ?? neighbor;
  const offset = getCenterY(modelCell) - getCenterY(model?.[neighborIndex] ?? neighbor);
  return { y: getCenterY(neighbor) + offset, height: getHeight(modelCell) };
}

/** The empty cells of numeric columns, where the detector may have missed a lone digit or faint text. */
export function findEmptyCells({ bodyRows, columns }: Table): Box[] {
  return columns.flatMap((column, columnIndex) => {
    const numberCount = bodyRows.flatMap((row) => row[columnIndex] ?? []).filter(hasDigit).length;
    // Lap numbers, in the first column, are sometimes all missed.
    if (column.layer || (columnIndex > 0 && numberCount < Math.max(2, bodyRows.length / 4))) return [];
    return bodyRows.flatMap((row, rowIndex) => {
      const cell = row[columnIndex] ? null : predictCell(bodyRows, rowIndex, columnIndex);
      return cell ? createBox(getCenterX(column), cell.y, getWidth(column) + cell.height, cell.height * 1.7) : [];
    });
  });
}
