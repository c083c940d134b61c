import { calculateMedian } from '../../laps/statistics';
import { MAX_LAP_TIME_MS } from '../../records/lapSet';
import { isWordText, parseLapNumber } from '../cells';
import { getText, listColumnIndexes, listColumnTexts, type Grid } from '../grid';
import { findRoleColumns } from '../headings';
import type { Standing } from '../reading';
import { calculateShare, isPresent, listSteps } from '../sequences';
import {
  findCompetitorColumns,
  findLapColumn,
  isCounterColumn,
  isTimeColumn,
  joinLabel,
  listDataRows,
} from '../tables/columns';
import type { Table } from '../tables/splitTables';
import { parseTimeValues } from '../tables/timeValues';

function hasDistinctValues(rows: Grid, columns: number[]): boolean {
  const labels = rows.map((row) => joinLabel(columns.map((index) => getText(row, index)))).filter(Boolean);
  return labels.length > rows.length / 2 && new Set(labels).size > labels.length * 0.7;
}

/** Without headings for laps, a column of distinct words to the left of every time holds names. */
function findUnheadedNames(table: Table, rows: Grid): number[] {
  if (rows.length < 2 || findRoleColumns(table.roles, 'lap', 'lapTime').length > 0) return [];
  const columnIndexes = listColumnIndexes(rows);
  const firstTimeColumn = columnIndexes.find((index) => isTimeColumn(rows, index)) ?? 0;
  const isName = (text: string) => isWordText(text) && !/\d[:/-]\d/.test(text);
  return columnIndexes
    .slice(0, firstTimeColumn)
    .filter(
      (index) => calculateShare(rows, (row) => isName(getText(row, index))) > 0.8 && hasDistinctValues(rows, [index]),
    )
    .slice(0, 1);
}

function listColumnSteps(rows: Grid, columnIndex: number): number[] {
  return listSteps(parseTimeValues(listColumnTexts(rows, columnIndex)).filter(isPresent));
}

/** A practice board is sorted by best lap. A race is sorted by laps run, and its bare "Time" is the total. */
function inferBestLapColumn(table: Table, rows: Grid, lapCountColumn: number): number {
  if (lapCountColumn >= 0 && listColumnSteps(rows, lapCountColumn).every((step) => step <= 0)) return -1;
  const column = findRoleColumns(table.roles, 'lapTime', 'time').find((index) => {
    const medianMs = calculateMedian(parseTimeValues(listColumnTexts(rows, index)).filter(isPresent));
    return medianMs < 10 * 60_000 && calculateShare(listColumnSteps(rows, index), (step) => step >= 0) >= 0.9;
  });
  return column ?? -1;
}

function isRanked(table: Table, rows: Grid): boolean {
  return findRoleColumns(table.roles, 'position').some(
    (index) => rows.length > 1 && rows.every((row, rowIndex) => parseLapNumber(getText(row, index)) === rowIndex + 1),
  );
}

function isResultsBoard(table: Table, rows: Grid, labelColumns: number[], hasBest: boolean): boolean {
  const hasLapHeading = table.roles.includes('lap');
  if (labelColumns.length > 0 && hasDistinctValues(rows, labelColumns)) return rows.length > 1 || !hasLapHeading;
  if (hasBest && labelColumns.length > 0 && findRoleColumns(table.roles, 'lapTime', 'time').length === 0) return true;
  if (hasLapHeading || table.roles.includes('lapTime')) return false;
  const hasLapCounter = findRoleColumns(table.roles, 'lapCount', 'index', 'car').some((index) =>
    isCounterColumn(rows, index),
  );
  return isRanked(table, rows) || (hasBest && !hasLapCounter);
}

/** Reads a results board, which has a row a competitor and no laps. Returns `null` if the table has another shape. */
export function readStandings(table: Table): Standing[] | null {
  const rows = listDataRows(table);
  // Beside names or a ranking, a "No." column holds car numbers even if they happen to count up.
  const hasCarNumbers = (table.roles.includes('name') || isRanked(table, rows)) && !table.roles.includes('lapTime');
  const headedLabels = findCompetitorColumns(table, hasCarNumbers ? -1 : findLapColumn(table)).labelColumns;
  const labelColumns = headedLabels.length > 0 ? headedLabels : findUnheadedNames(table, rows);
  const bestColumns = findRoleColumns(table.roles, 'best');
  const headedBestColumn = bestColumns.find((index) => isTimeColumn(rows, index));
  if (!isResultsBoard(table, rows, labelColumns, headedBestColumn !== undefined)) return null;

  const [positionColumn = -1] = findRoleColumns(table.roles, 'position');
  const [lapCountColumn = -1] = findRoleColumns(table.roles, 'lapCount');
  const bestColumn = headedBestColumn ?? inferBestLapColumn(table, rows, lapCountColumn);
  const bestTimes = parseTimeValues(rows.map((row) => getText(row, bestColumn)));
  return rows
    .map((row, index): Standing => {
      const timeMs = bestTimes[index];
      const bestLapMs = timeMs && timeMs <= MAX_LAP_TIME_MS ? timeMs : null;
      const doubt =
        row[bestColumn]?.doubt ?? (bestLapMs && headedBestColumn === undefined ? 'unsure_column' : undefined);
      return {
        label: joinLabel(labelColumns.map((column) => getText(row, column))),
        position: parseLapNumber(getText(row, positionColumn).replace(/(?:st|nd|rd|th)$/i, '')) || null,
        lapsRun: parseLapNumber(getText(row, lapCountColumn)),
        bestLapMs,
        ...(doubt && { doubt }),
      };
    })
    .filter((standing) => standing.bestLapMs !== null || standing.lapsRun !== null);
}
