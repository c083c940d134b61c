import { MAX_LAP_TIME_MS, MAX_LAPS_PER_SESSION } from '../records/lapSet';
import { findCompetitorIndex } from './competitors';
import { markImplausibleLaps } from './doubts';
import { TimingError } from './failures';
import type { Grid } from './grid';
import type { Run, Standing, TimeColumn, TimingReading } from './reading';
import { readDriverColumns } from './shapes/driverColumns';
import { readDriverRows } from './shapes/driverRows';
import { readLapRows } from './shapes/lapRows';
import { readCommentLaps, readMarkerLaps } from './shapes/markers';
import { readSampleLaps } from './shapes/sampleLog';
import { readStandings } from './shapes/standings';
import { reshapeLists, trimGrid } from './tables/reshapeGrid';
import { splitTables, type Table } from './tables/splitTables';
import { unwrapTable } from './tables/unwrapTable';

interface TableReading extends TimingReading {
  hasHeader: boolean;
  /** One row of values under headings such as "Last" and "Best". */
  isTileRow: boolean;
}

const MAX_BOARD_LOOKUP_ROWS = 200;

function readTable(table: Table): TableReading {
  const isTileRow = table.rows.length === 1 && table.roles.includes('best') && !table.roles.includes('name');
  const empty = { runs: [], standings: [], timeColumns: [], hasHeader: table.header.length > 0, isTileRow };
  const driverRows = readDriverRows(table);
  if (driverRows) return { ...empty, runs: driverRows };
  const standings = readStandings(table);
  if (standings) return { ...empty, standings };
  const unwrappedTable = unwrapTable(table);
  const driverColumns = readDriverColumns(unwrappedTable);
  if (driverColumns) return { ...empty, runs: driverColumns };
  const timeColumns = readLapRows(unwrappedTable);
  return { ...empty, runs: timeColumns[0]?.runs ?? [], timeColumns };
}

/** Completes a label that is only a car number from the results board above the laps. */
function nameRun(run: Run, standings: readonly Standing[]): Run {
  if (!/^#? ?\d+$/.test(run.label)) return run;
  const labels = standings.slice(0, MAX_BOARD_LOOKUP_ROWS).map((standing) => standing.label);
  return { ...run, label: labels[findCompetitorIndex(labels, run.label)] ?? run.label };
}

/** Collects the runs of all tables. A competitor's laps that continue in a later table join the earlier run. */
function collectRuns(readings: readonly TableReading[]): Run[] {
  const runs: Run[] = [];
  const runsByLabel = new Map<string, Run>();
  let standings: Standing[] = [];
  for (const reading of readings) {
    if (reading.standings.length > 0) standings = reading.standings;
    for (const { label, laps, ...otherFields } of reading.runs.map((run) => nameRun(run, standings))) {
      const earlierRun = runsByLabel.get(label);
      const isContinued = earlierRun && (laps[0]?.lapNumber ?? 0) > (earlierRun.laps.at(-1)?.lapNumber ?? 0);
      const run = isContinued ? earlierRun : { label, laps: [], ...otherFields };
      for (const lap of laps) run.laps.push(lap);
      if (!isContinued) runs.push(run);
      runsByLabel.set(label, run);
    }
  }
  return runs;
}

function validateRuns(runs: readonly Run[]): Run[] {
  if (runs.some((run) => run.laps.length > MAX_LAPS_PER_SESSION)) throw new TimingError('too_many_rows');
  return runs
    .map((run) => ({ ...run, laps: markImplausibleLaps(run.laps.filter((lap) => lap.timeMs <= MAX_LAP_TIME_MS)) }))
    .filter((run) => run.laps.length > 0);
}

function countLaps({ runs }: Pick<TimeColumn, 'runs'>): number {
  return runs.reduce((lapCount, run) => lapCount + run.laps.length, 0);
}

/** The one reader for files, pasted text and photos. It recognizes a layout by its shape, not by its vendor. */
export function readRunsFromGrid(sourceGrid: Grid): TimingReading {
  const grid = trimGrid(sourceGrid);
  const loggerLaps = readMarkerLaps(grid) ?? readCommentLaps(grid) ?? readSampleLaps(grid);
  if (loggerLaps) return { runs: validateRuns([{ label: '', laps: loggerLaps }]), standings: [], timeColumns: [] };

  const allReadings = splitTables(reshapeLists(grid)).map(readTable);
  // A stray time in a title or a status bar is not a run when the grid holds a real table.
  const isSubstantial = (reading: TableReading) =>
    reading.standings.length > 0 || countLaps(reading) > (reading.hasHeader ? 1 : 2);
  const firstIndex = Math.max(0, allReadings.findIndex(isSubstantial));
  const readings = allReadings.slice(firstIndex).filter((reading, index) => index === 0 || !reading.isTileRow);

  const runs = validateRuns(collectRuns(readings));
  if (runs.length === 0) return { runs, standings: readings.flatMap((reading) => reading.standings), timeColumns: [] };
  const ambiguousReading = readings.find((reading) => reading.timeColumns.length > 1);
  const timeColumns = (ambiguousReading?.timeColumns ?? []).map((column) => ({
    ...column,
    runs: validateRuns(
      collectRuns(
        readings.map((reading) => (reading === ambiguousReading ? { ...reading, runs: column.runs } : reading)),
      ),
    ),
  }));
  return { runs, standings: [], timeColumns: timeColumns.filter((column) => countLaps(column) > 0) };
}
