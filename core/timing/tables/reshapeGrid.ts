import { isTimeText, parseLapNumber } from '../cells';
import { getText, listColumnIndexes, listFilledTexts, type Cell, type Grid, type Row } from '../grid';
import { classifyHeading, LAP_WORD } from '../headings';
import { calculateShare, splitSegments } from '../sequences';

const NUMBERED_TIME = new RegExp(
  `^(?:(?:${LAP_WORD}|l) ?#?(\\d{1,4})(?: ?[:=)–-] ?|\\.? )|#?(\\d{1,3})(?:[:.)]? | ?[)–-] ?))(\\d.{2,40})$`,
  'i',
);
const MAX_FOLDED_COLUMN_COUNT = 16;

function splitNumberedTime(cell: Cell | undefined): Row | null {
  const match = cell && NUMBERED_TIME.exec(cell.text);
  if (!match?.[3] || !isTimeText(match[3])) return null;
  return [{ text: match[1] ?? match[2] ?? '' }, { ...cell, text: match[3] }];
}

/** Gives each cell its own row where numbered times run across, as in `01-44.292  02-35.911`. */
function stackNumberedTimes(grid: Grid): Grid {
  return grid.flatMap((row) => {
    const getNumber = (cell?: Cell) => Number(splitNumberedTime(cell)?.[0]?.text);
    const isAcross = row.length > 1 && row.every((cell, index) => getNumber(cell) === getNumber(row[0]) + index);
    return isAcross ? row.map((cell) => [cell]) : [row];
  });
}

/** Gives each pair its own row where lap numbers and times alternate across, as in `1, 48.320, 2, 46.915`. */
function stackLapPairs(grid: Grid): Grid {
  const wideRows = grid.filter((row) => row.length >= 4 && isTimeText(getText(row, 1)));
  const isAcross = (row: Row) => {
    const firstNumber = parseLapNumber(getText(row, 0)) ?? NaN;
    return row.every(({ text }, index) => index % 2 === 1 || parseLapNumber(text) === firstNumber + index / 2);
  };
  if (calculateShare(wideRows, isAcross) < 0.7) return grid;
  const pairedRows = new Set(wideRows);
  return grid.flatMap((row) =>
    pairedRows.has(row) ? splitSegments(row, (_previous, _current, index) => index % 2 === 0) : [row],
  );
}

/** Turns a column of cells such as `Lap 3: 21.090` into a lap column and a time column. */
function expandNumberedTimes(grid: Grid): Grid {
  const probeRows = grid.slice(0, 200);
  const columns = new Set(
    listColumnIndexes(probeRows).filter(
      (index) => probeRows.filter((row) => splitNumberedTime(row[index])).length >= 2,
    ),
  );
  if (columns.size === 0) return grid;

  function expandCell(cell: Cell): Row {
    const isLapCell = classifyHeading(cell.text) === 'lap' || parseLapNumber(cell.text) !== null;
    return splitNumberedTime(cell) ?? (isLapCell ? [cell, { text: '' }] : [{ text: '' }, cell]);
  }
  return grid.map((row) => row.flatMap((cell, index) => (columns.has(index) ? expandCell(cell) : [cell])));
}

/** Rebuilds a table that was copied from a web page one cell a line, from the stride of its lap numbers. */
function foldSingleColumn(grid: Grid): Grid {
  if (grid.some((row) => listFilledTexts(row).length > 2)) return grid;
  const cells = grid.map((row) => ({ ...row[0], text: listFilledTexts(row).join(' ') }));
  const startIndex = cells.findIndex((cell) => parseLapNumber(cell.text) === 1);
  if (startIndex < 0) return grid;

  for (let stride = 2; stride <= MAX_FOLDED_COLUMN_COUNT; stride += 1) {
    let lapCount = 1;
    while (parseLapNumber(getText(cells, startIndex + lapCount * stride)) === lapCount + 1) lapCount += 1;
    if (lapCount < 2 || lapCount * stride * 2 < cells.length - startIndex) continue;
    const firstIndex = startIndex >= stride ? startIndex - stride : startIndex;
    const tableCells = cells.slice(firstIndex, startIndex + lapCount * stride);
    return splitSegments(tableCells, (_previous, _current, index) => index % stride === 0);
  }
  return grid;
}

/** Rewrites lists that are not laid out as tables into a lap column and a time column. */
export function reshapeLists(grid: Grid): Grid {
  return expandNumberedTimes(stackLapPairs(stackNumberedTimes(foldSingleColumn(grid))));
}

/** Removes blank rows, the empty columns to the left of all content, and each row's trailing empty cells. */
export function trimGrid(grid: Grid): Grid {
  const startIndexes = grid.map((row) => row.findIndex((cell) => cell.text));
  const margin = startIndexes.reduce((least, index) => (index < 0 ? least : Math.min(least, index)), Infinity);
  return grid
    .filter((row, index) => row.length === 0 || startIndexes[index] !== -1)
    .map((row) => {
      const endIndex = row.findLastIndex((cell) => cell.text) + 1;
      return margin === 0 && endIndex === row.length ? row : row.slice(margin, endIndex);
    });
}
