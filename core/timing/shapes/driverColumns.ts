import { calculateMedian } from '../../laps/statistics';
import { isSummaryRow } from '../cells';
import { getText, listColumnIndexes, listFilledTexts, type Row } from '../grid';
import { classifyLabel, findRoleColumns, type ColumnRole } from '../headings';
import type { Run } from '../reading';
import { calculateShare } from '../sequences';
import { findLapColumn, isTimeColumn } from '../tables/columns';
import { listLapBlocks, type LapBlock } from '../tables/lapBlocks';
import { isRulerText } from '../tables/lapHeadings';
import { buildRun } from '../tables/numberLaps';
import type { Table } from '../tables/splitTables';
import { parseTimeValues } from '../tables/timeValues';

/** Competitors in one session lap within this ratio of each other; unrelated columns rarely do. */
const MAX_PACE_RATIO = 1.5;
/** A racer's own sheet may have a column a session instead. */
const NAMING_ROLES: (ColumnRole | null)[] = [null, 'session'];

/** Some RC reports follow each line of laps with a line of projected results, such as `18/05.5`. */
function removePaceRows(rows: Row[]): Row[] {
  const summaryIndex = rows.findIndex(isSummaryRow);
  const lapRows = summaryIndex < 0 ? rows : rows.slice(0, summaryIndex);
  const evenRows = lapRows.filter((_, index) => index % 2 === 0);
  const oddTexts = lapRows.filter((_, index) => index % 2 === 1).flatMap(listFilledTexts);
  const isPaceText = (text: string) => /^(?:\d+\/\d\d\.\d(?:$|\d{3}\/)|\d+\/(?:[3-9]|[1-9]\d):|N\/A)/.test(text);
  const isDistinct =
    oddTexts.some((text) => text.includes('/0')) || !evenRows.flatMap(listFilledTexts).every(isPaceText);
  return oddTexts.length > 0 && oddTexts.every(isPaceText) && isDistinct ? evenRows : rows;
}

/** Returns one name for each column, or `''`. Names stand in the header, or above repeated time headings. */
function listColumnNames(table: Table, lapColumn: number): string[] {
  const columnIndexes = listColumnIndexes(table.rows);
  const timeColumns = findRoleColumns(table.roles, 'lapTime', 'time');
  if (timeColumns.length > 0) {
    const names = listFilledTexts(table.title);
    const isRepeated = new Set(timeColumns.map((index) => getText(table.header, index))).size === 1;
    return isRepeated && names.length === timeColumns.length
      ? columnIndexes.map((index) => names[timeColumns.indexOf(index)] ?? '')
      : [];
  }
  // Copying a table often loses the empty cell above the lap numbers.
  const isShifted =
    lapColumn === 0 && !table.roles[0] && getText(table.header, 0) !== '' && table.header.length < columnIndexes.length;
  const headings = columnIndexes.map((index) => getText(table.header, isShifted ? index - 1 : index));
  return headings.map((heading, index) =>
    index === lapColumn || !NAMING_ROLES.includes(classifyLabel(heading)) ? '' : heading,
  );
}

function readColumnRun({ entries }: LapBlock, columnIndex: number, name: string): Run {
  const times = parseTimeValues(entries.map(({ row }) => getText(row, columnIndex)));
  const rawLaps = entries.map(({ row, lapNumber }, index) => ({
    lapNumber,
    timeMs: times[index] ?? null,
    doubt: row[columnIndex]?.doubt,
    text: getText(row, columnIndex),
  }));
  return buildRun(isRulerText(name) ? name.replaceAll('_', '') : name, rawLaps);
}

function hasSimilarPace(runs: readonly Run[]): boolean {
  const paces = runs.map((run) => calculateMedian(run.laps.map((lap) => lap.timeMs))).filter(Boolean);
  const medianMs = calculateMedian(paces);
  return calculateShare(paces, (paceMs) => Math.max(paceMs / medianMs, medianMs / paceMs) <= MAX_PACE_RATIO) > 0.7;
}

/** Reads a table with a column a driver. Returns `null` if the table has another shape. */
export function readDriverColumns(table: Table): Run[] | null {
  if (table.header.length === 0 || findRoleColumns(table.roles, 'lapTime', 'time').length === 1) return null;
  const hasRuler = table.header.some((cell) => isRulerText(cell.text));
  const lapColumn = hasRuler ? -1 : findLapColumn(table);
  const names = listColumnNames(table, lapColumn);
  if (!names.some(Boolean)) return null;

  const blocks = listLapBlocks({ ...table, roles: [], rows: removePaceRows(table.rows) }, lapColumn);
  const rows = blocks.flatMap((block) => block.entries.map((entry) => entry.row));
  const columns = names.flatMap((name, index) => (name && isTimeColumn(rows, index) ? [{ name, index }] : []));
  const runs = blocks.flatMap((block) => columns.map(({ name, index }) => readColumnRun(block, index, name)));
  const hasOnlyDrivers = lapColumn >= 0 || columns.length === names.length;
  return hasRuler || (columns.length >= 2 && hasOnlyDrivers && hasSimilarPace(runs)) ? runs : null;
}
