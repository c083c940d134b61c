import { calculateMedian } from '../../laps/statistics';
import { hasTimeCell, isTimeText, isWordText, parseLapNumber, parseNumber, parseTimeCell } from '../cells';
import { getText, listColumnIndexes, listFilledTexts, type Row } from '../grid';
import { classifyLabel, findRoleColumns } from '../headings';
import type { Run } from '../reading';
import { calculateShare } from '../sequences';
import { isCounterColumn, isTimeColumn, joinLabel, readCaption } from '../tables/columns';
import { findLapHeadings, type LapHeading } from '../tables/lapHeadings';
import { createLap } from '../tables/numberLaps';
import type { Table } from '../tables/splitTables';
import { parseTimeValues } from '../tables/timeValues';

/** A results board can show three similar times a row: last, best and average. */
const MIN_UNHEADED_LAP_COUNT = 4;

function countSimilarTimes(row: Row): number {
  const times = row.filter((cell) => isTimeText(cell.text)).map((cell) => parseTimeCell(cell.text) ?? 0);
  const medianMs = calculateMedian(times);
  return times.filter((timeMs) => Math.abs(timeMs - medianMs) < medianMs * 0.2).length;
}

/** Without a header, laps run across if each row is a name and similar times, or the text is one line of times. */
function inferLapHeadings(table: Table): LapHeading[] {
  const rows = table.rows.filter(hasTimeCell);
  const [firstRow = []] = rows;
  const isSingleLine = rows.length === 1 && firstRow.length > 1 && listFilledTexts(firstRow).every(isTimeText);
  const hasName = firstRow.slice(0, 3).some((cell) => isWordText(cell.text));
  const hasLaps = calculateShare(rows, (row) => countSimilarTimes(row) >= MIN_UNHEADED_LAP_COUNT) >= 0.5;
  if (!isSingleLine && !(hasName && hasLaps)) return [];
  const columns = listColumnIndexes(rows).filter((index) => isTimeColumn(rows, index));
  return columns.map((columnIndex, index) => ({ columnIndex, lapNumber: index + 1 }));
}

/** Reads a table with a row a driver, whose laps may wrap. Returns `null` if the table has another shape. */
export function readDriverRows(table: Table): Run[] | null {
  const headings = table.header.length > 0 ? findLapHeadings(table.header) : inferLapHeadings(table);
  const firstLapColumn = headings[0]?.columnIndex;
  if (firstLapColumn === undefined) return null;
  // A "Laps" column holds each line's offset (10, 20). If it counts by one, the headings are car numbers instead.
  const offsetColumn =
    findRoleColumns(table.roles, 'lap', 'lapCount').find(
      (index) => index === 0 && !table.rows.some((row) => hasTimeCell(row) && isWordText(getText(row, 0))),
    ) ?? -1;
  if (isCounterColumn(table.rows, offsetColumn)) return null;
  const labelColumns = Array.from({ length: firstLapColumn }, (_, index) => index).filter(
    (index) =>
      ['car', 'index', 'name', 'session', null].includes(table.roles[index] ?? null) ||
      (firstLapColumn === 1 && offsetColumn < 0),
  );
  const [carColumn] = findRoleColumns(table.roles, 'car');

  const runs: Run[] = [];
  let caption = readCaption(table.title);
  let lapOffset = 0;
  let isLineFull = false;
  for (const row of table.rows) {
    const texts = headings.map(({ columnIndex }) => getText(row, columnIndex));
    if (!texts.some((text) => isTimeText(text) || (parseNumber(text) ?? 0) >= 1000)) {
      caption = readCaption(row) || caption;
      continue;
    }
    const label = joinLabel(labelColumns.map((index) => getText(row, index)));
    const labelRole = classifyLabel(label);
    if (labelRole && ['other', 'best', 'clock'].includes(labelRole)) continue;

    const isNameWrapped = isLineFull && carColumn !== undefined && !getText(row, carColumn) && !label.includes(' ');
    const isContinuation = labelColumns.length > 0 ? !label || isNameWrapped : !caption;
    if (runs.length === 0 || !isContinuation) {
      runs.push({ label: label && labelRole !== 'time' && labelRole !== 'lapTime' ? label : caption, laps: [] });
      lapOffset = 0;
    }
    lapOffset = parseLapNumber(getText(row, offsetColumn)) ?? lapOffset;
    const times = parseTimeValues(texts);
    for (const [index, { columnIndex, lapNumber }] of headings.entries()) {
      const timeMs = times[index];
      if (timeMs && lapOffset + lapNumber > 0)
        runs.at(-1)?.laps.push(createLap(lapOffset + lapNumber, timeMs, row[columnIndex]?.doubt));
    }
    lapOffset += headings.length;
    isLineFull = texts.at(-1) !== '';
    caption = '';
  }
  return runs;
}
