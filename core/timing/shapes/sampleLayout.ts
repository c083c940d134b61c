import { calculateMedian } from '../../laps/statistics';
import { parseNumber } from '../cells';
import { getText, listColumnTexts, type Grid } from '../grid';
import { classifyHeading, findRoleColumns } from '../headings';
import { calculateShare, isPresent, listSteps } from '../sequences';
import { convertTimeValues } from '../tables/timeValues';

/** The columns of a logger export that has a row a sample. */
export interface SampleLayout {
  headerIndex: number;
  lapColumn: number;
  clockColumn: number;
  /** -1 if the log states no lap times. */
  lapTimeColumn: number;
}

const MAX_HEADER_INDEX = 100;

/** Units rows can be wrong, so the sampling interval decides: whole numbers that step by 5 or more are milliseconds. */
export function parseSampleClock(rows: Grid, columnIndex: number): (number | null)[] {
  const texts = rows.map((row) => getText(row, columnIndex));
  const values = texts.map(parseNumber).filter(isPresent);
  const isMilliseconds = values.every(Number.isInteger) && calculateMedian(listSteps(values).filter(Boolean)) >= 5;
  return convertTimeValues(texts, isMilliseconds ? 1 : 1000);
}

/** Prefers the column that restarts least often, as elapsed time does after a pause, and then the finest one. */
function selectClockColumn(rows: Grid, columnIndexes: number[]): number | undefined {
  return columnIndexes
    .map((index) => {
      const steps = listSteps(parseSampleClock(rows, index).filter(isPresent));
      return {
        index,
        forwardCount: steps.filter((step) => step > 0).length,
        backwardCount: steps.filter((step) => step < 0).length,
      };
    })
    .filter(({ forwardCount, backwardCount }) => forwardCount > backwardCount * 3)
    .sort((first, second) => first.backwardCount - second.backwardCount || second.forwardCount - first.forwardCount)[0]
    ?.index;
}

/** Returns `null` unless one competitor's rows mostly repeat, or omit, the lap number while a clock advances. */
export function findSampleLayout(grid: Grid): SampleLayout | null {
  for (const [headerIndex, header] of grid.slice(0, MAX_HEADER_INDEX).entries()) {
    const roles = header.map((cell) => classifyHeading(cell.text));
    const [lapColumn] = findRoleColumns(roles, 'lap', 'lapCount');
    const timeColumns = findRoleColumns(roles, 'clock', 'time', 'lapTime');
    if (lapColumn === undefined || timeColumns.length === 0) continue;

    const rows = grid
      .slice(headerIndex + 1)
      .filter((row) => timeColumns.some((index) => /^\d/.test(getText(row, index))));
    const repeats = rows.map((row, index) =>
      ['', getText(rows[index - 1], lapColumn)].includes(getText(row, lapColumn)),
    );
    const hasCompetitors = findRoleColumns(roles, 'car', 'name', 'transponder').some((index) => {
      const valueCount = new Set(listColumnTexts(rows, index)).size;
      return valueCount > 1 && (roles[index] === 'name' || valueCount < rows.length || roles.includes('position'));
    });
    if (hasCompetitors || calculateShare(repeats, Boolean) < 0.5) return null;

    const clockColumn = selectClockColumn(rows, timeColumns);
    const [lapTimeColumn = -1] = findRoleColumns(roles, 'lapTime');
    return clockColumn === undefined ? null : { headerIndex, lapColumn, clockColumn, lapTimeColumn };
  }
  return null;
}
