import { calculateMedian } from '@crossweight/core/laps/statistics';
import type { Cell, Grid } from '@crossweight/core/timing/grid';
import { extractTimeMs } from './timeFormat';

/** An equation between columns, with its error in milliseconds for each row (`NaN` where a cell is unreadable). */
interface Relation {
  columnIndex: number;
  residuals: number[];
}

const MIN_MATCH_COUNT = 3;
const MIN_MATCH_SHARE = 0.5;
/** Timing systems round each column separately. */
const ROUNDING_UNIT_COUNT = 2;

/** The ways in which `other` can follow from lap times: elapsed time, gap to the best lap, gap to the previous lap. */
function listPairResiduals(times: readonly number[], other: readonly number[]): number[][] {
  const getOther = (index: number) => other[index] ?? NaN;
  const differences = times.map((time, index) => time - getOther(index));
  const bestLapMs = calculateMedian(differences.filter(Number.isFinite));
  return [
    differences.map((difference) => (bestLapMs > 0 ? difference - bestLapMs : NaN)),
    ...[-1, 1].flatMap((step) => [
      times.map((time, index) => getOther(index) - getOther(index + step) - time),
      times.map((time, index) => Math.abs(time - (times[index + step] ?? NaN)) - getOther(index)),
    ]),
  ];
}

/** Sectors are two to four adjacent columns that add up to the lap time. */
function listSectorResiduals(times: readonly number[], columns: readonly (readonly number[])[]): number[][] {
  return columns
    .flatMap((_, start) => [2, 3, 4].map((count) => columns.slice(start, start + count)))
    .filter((sectors) => sectors.length > 1 && !sectors.includes(times))
    .map((sectors) =>
      times.map((time, index) => sectors.reduce((rest, sector) => rest - (sector[index] ?? NaN), time)),
    );
}

function isEstablished({ residuals }: Relation): boolean {
  const matchCount = residuals.filter((residual) => residual === 0).length;
  return matchCount >= Math.max(MIN_MATCH_COUNT, residuals.filter(Number.isFinite).length * MIN_MATCH_SHARE);
}

function findRelations(columns: readonly number[][]): Relation[] {
  return columns
    .flatMap((times, columnIndex) => {
      const pairResiduals = columns.flatMap((other) => (other === times ? [] : listPairResiduals(times, other)));
      return [...pairResiduals, ...listSectorResiduals(times, columns)].map((residuals) => ({
        columnIndex,
        residuals,
      }));
    })
    .filter(isEstablished);
}

function findResolutionMs(times: readonly number[]): number {
  return [100, 10].find((unit) => times.every((time) => Number.isNaN(time) || time % unit === 0)) ?? 1;
}

/** Clears the doubt of a time that another column confirms, and doubts one that the other columns contradict. */
export function crossCheckColumns(rows: Grid): Cell[][] {
  const columnCount = Math.max(0, ...rows.map((row) => row.length));
  const columns = Array.from({ length: columnCount }, (_, index) =>
    rows.map((row) => extractTimeMs(row[index]?.text ?? '') ?? NaN),
  );
  const relations = findRelations(columns);
  return rows.map((row, rowIndex) =>
    row.map((cell, columnIndex) => {
      const errors = relations
        .filter((relation) => relation.columnIndex === columnIndex)
        .map(({ residuals }) => Math.abs(residuals[rowIndex] ?? NaN))
        .filter(Number.isFinite);
      if (errors.includes(0)) return { text: cell.text };
      const toleranceMs = ROUNDING_UNIT_COUNT * findResolutionMs(columns[columnIndex] ?? []);
      return errors.length > 0 && Math.min(...errors) > toleranceMs ? { ...cell, doubt: 'inconsistent' } : cell;
    }),
  );
}
