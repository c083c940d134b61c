import { parseLapNumber } from '../cells';
import { listColumnIndexes, listColumnTexts, type Grid } from '../grid';
import { findRoleColumns } from '../headings';
import { isPresent } from '../sequences';
import { isCounterColumn, isTimeColumn, listDataRows } from './columns';
import type { Table } from './splitTables';

/** Returns the first counter column, and each later column whose numbers continue it. */
function findContinuedCounters(rows: Grid): number[] {
  const columns: number[] = [];
  let lastNumber = 0;
  for (const index of listColumnIndexes(rows)) {
    const numbers = listColumnTexts(rows, index).map(parseLapNumber);
    const distance = Math.abs((numbers[0] ?? numbers[1] ?? Infinity) - lastNumber);
    const isContinued = columns.length > 0 && distance >= 1 && distance <= 2;
    if (isCounterColumn(rows, index) ? columns.length === 0 || isContinued : isContinued && numbers.length === 1) {
      columns.push(index);
      lastNumber = numbers.filter(isPresent).at(-1) ?? 0;
    }
  }
  return columns;
}

function findGroupStarts(table: Table): number[] {
  const lapColumns = findRoleColumns(table.roles, 'lap');
  const hasSingleHeadings = lapColumns.length < 2 && findRoleColumns(table.roles, 'lapTime', 'time').length === 1;
  if (hasSingleHeadings && table.header.every((cell, index) => index === 0 || cell.text)) return [];

  const rows = listDataRows(table).slice(0, 500);
  const columns = lapColumns.length >= 2 ? lapColumns : findContinuedCounters(rows);
  const starts = columns.map((index) => index - (columns[0] ?? 0));
  const columnIndexes = listColumnIndexes(rows);
  const hasTimes = (start: number, index: number) =>
    columnIndexes.slice(start, starts[index + 1]).some((column) => isTimeColumn(rows, column));
  const groupWidth = starts[1] ?? 0;
  const isRegular = groupWidth >= 2 && columnIndexes.length <= (starts.at(-1) ?? 0) + groupWidth + 1;
  return isRegular && starts.slice(0, 2).every(hasTimes) ? starts : [];
}

/** Stacks the column groups of a list that wraps (`Lap, Time, Lap, Time`). Other tables are returned as they are. */
export function unwrapTable(table: Table): Table {
  const starts = findGroupStarts(table);
  if (starts.length < 2) return table;
  const rows = starts.flatMap((start, index) =>
    (index === 0 ? table.rows : [table.title, ...table.rows]).map((row) => row.slice(start, starts[index + 1])),
  );
  return {
    title: table.title.slice(0, starts[1]),
    header: table.header.slice(0, starts[1]),
    roles: table.roles.slice(0, starts[1]),
    rows: rows.filter((row) => row.some((cell) => cell.text)),
  };
}
