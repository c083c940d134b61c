import { calculateMedian } from '../../laps/statistics';
import { isTimeText, isWordText, parseTimeCell } from '../cells';
import { getText, listColumnIndexes, listColumnTexts, type Row } from '../grid';
import { findRoleColumns } from '../headings';
import { calculateShare, isPresent, listSteps, sumValues } from '../sequences';
import { isCounterColumn, isTimeColumn } from './columns';
import type { LapBlock } from './lapBlocks';
import type { Table } from './splitTables';
import { parseTimeValues, unwrapMidnight } from './timeValues';

/** How strongly a column is known to hold the lap times. */
export const EVIDENCE = { none: 0, runningTotal: 1, timeHeading: 2, arithmetic: 3, lapTimeHeading: 4 } as const;

type BlockTimes = (number | null)[];

/** One way to obtain lap times from a table. */
export interface TimeCandidate {
  columnIndex: number;
  evidence: number;
  /** True if the times are the differences of an elapsed time or a time of day. */
  isDerived: boolean;
  /** One array a block, parallel to the block's entries. */
  times: BlockTimes[];
}

const MIN_LAP_MS = 3_000;
const MAX_LAP_MS = 30 * 60_000;
const MAX_GRADUAL_LAP_MS = 5 * 60_000;
const ROUNDING_TOLERANCE_MS = 110;
const MAX_CANDIDATE_COLUMNS = 12;
const MAX_CHANCE_RISE_COUNT = 8;

function parseBlockTimes(table: Table, blocks: readonly LapBlock[], columnIndex: number): BlockTimes[] {
  const texts = blocks.flatMap((block) => block.entries.map((entry) => getText(entry.row, columnIndex)));
  const values = parseTimeValues(texts, getText(table.header, columnIndex));
  let endIndex = 0;
  return blocks.map(({ entries }) => {
    endIndex += entries.length;
    return values.slice(endIndex - entries.length, endIndex);
  });
}

/** Lap times can rise by chance, but not by about a lap each time, nor by seconds for many laps in a row. */
function isRunningTotal(times: readonly BlockTimes[], isNumbered: boolean): boolean {
  const values = times.map((blockTimes) => blockTimes.filter(isPresent));
  const steps = values.flatMap(listSteps).map(unwrapMidnight);
  if (calculateShare(steps, (step) => step > 0) < 0.9) return false;
  const firstMs = values[0]?.[0] ?? 0;
  // Small steps are either tire wear or, if they go on and on, the clock of a log without a lap column.
  if (calculateMedian(steps) < MIN_LAP_MS) return steps.length >= (firstMs < MIN_LAP_MS ? 5 : 30) && !isNumbered;
  return steps.length >= 5 || firstMs > MAX_LAP_MS || (steps.length >= 2 && Math.min(...steps) >= firstMs * 0.7);
}

/** As when rain arrives: each time is only a little above the first, where an elapsed time would add a whole lap. */
function isGradualRise(blockTimes: BlockTimes, block: LapBlock | undefined): boolean {
  const values = blockTimes.filter(isPresent);
  const firstMs = values[0] ?? 0;
  const startsAtFirstLap = (block?.entries[0]?.lapNumber ?? 1) === 1;
  const stepMs = calculateMedian(listSteps(values));
  return startsAtFirstLap && firstMs <= MAX_GRADUAL_LAP_MS && stepMs >= MIN_LAP_MS && stepMs < firstMs * 0.15;
}

function deriveLapTimes(totals: BlockTimes, { entries }: LapBlock): BlockTimes {
  const medianStepMs = calculateMedian(listSteps(totals.filter(isPresent)));
  return totals.map((totalMs, index) => {
    const lapNumber = entries[index]?.lapNumber ?? null;
    if (totalMs === null) return null;
    if (index === 0) return (lapNumber ?? 1) === 1 && totalMs < medianStepMs * 3 ? totalMs : null;
    const previousMs = totals[index - 1] ?? null;
    const hasSkippedLap = (lapNumber ?? 0) - (entries[index - 1]?.lapNumber ?? Infinity) > 1;
    return previousMs === null || hasSkippedLap ? null : unwrapMidnight(totalMs - previousMs);
  });
}

/** True if the time in `columnIndex` is the sum of two or more adjacent times, which are then its sectors. */
function isSectorSum(row: Row, columnIndex: number): boolean {
  const totalMs = parseTimeCell(getText(row, columnIndex)) ?? 0;
  const listTimes = (cells: Row) =>
    cells.filter((cell) => isTimeText(cell.text)).map((cell) => parseTimeCell(cell.text) ?? 0);
  return [listTimes(row.slice(0, columnIndex)).reverse(), listTimes(row.slice(columnIndex + 1))].some((times) =>
    [2, 3, 4, 5].some(
      (count) => count <= times.length && Math.abs(sumValues(times.slice(0, count)) - totalMs) <= ROUNDING_TOLERANCE_MS,
    ),
  );
}

function hasSameTimes(first: TimeCandidate, second: TimeCandidate): boolean {
  const secondTimes = second.times.flat();
  const hasWholeSeconds = [first, second].some(({ times }) =>
    times.flat().every((timeMs) => (timeMs ?? 0) % 1000 === 0),
  );
  const toleranceMs = hasWholeSeconds ? 1000 : ROUNDING_TOLERANCE_MS;
  const differences = first.times.flat().map((timeMs, index) => (timeMs ?? NaN) - (secondTimes[index] ?? NaN));
  return calculateShare(differences.filter(Number.isFinite), (value) => Math.abs(value) <= toleranceMs) >= 0.7;
}

function listColumnCandidates(table: Table, blocks: readonly LapBlock[], columnIndex: number): TimeCandidate[] {
  const role = table.roles[columnIndex] ?? null;
  const times = parseBlockTimes(table, blocks, columnIndex);
  const stated = { columnIndex, evidence: EVIDENCE.none, isDerived: false, times };
  if (role === 'lapTime') return [{ ...stated, evidence: EVIDENCE.lapTimeHeading }];
  const isNumbered = findRoleColumns(table.roles, 'lap', 'lapCount').length > 0;
  if (isRunningTotal(times, isNumbered)) {
    const derivedTimes = blocks.map((block, index) => deriveLapTimes(times[index] ?? [], block));
    const evidence = role ? EVIDENCE.runningTotal : EVIDENCE.none;
    const derived = { columnIndex, evidence, isDerived: true, times: derivedTimes };
    if (role !== 'clock' && isGradualRise(times[0] ?? [], blocks[0])) return [{ ...stated, evidence }, derived];
    const canBeChance = role !== 'clock' && times.every((blockTimes) => blockTimes.length <= MAX_CHANCE_RISE_COUNT);
    return canBeChance ? [derived, stated] : [derived];
  }
  const probeEntries = blocks[0]?.entries.slice(0, 20) ?? [];
  if (calculateShare(probeEntries, ({ row }) => isSectorSum(row, columnIndex)) >= 0.6) {
    return [{ ...stated, evidence: EVIDENCE.arithmetic }];
  }
  return [role === 'time' ? { ...stated, evidence: EVIDENCE.timeHeading } : stated];
}

function isPlausible({ times, evidence }: TimeCandidate): boolean {
  const medianMs = calculateMedian(times.flat().filter(isPresent).filter(Boolean));
  if (evidence >= EVIDENCE.timeHeading) return medianMs > 0;
  return medianMs >= MIN_LAP_MS && medianMs <= MAX_LAP_MS;
}

/** Columns without a recognized heading count only beside lap numbers, or in a table of nothing but times. */
function findUnheadedColumns(table: Table, rows: Row[], lapColumn: number): number[] {
  const columnIndexes = listColumnIndexes(rows).filter((index) => index !== lapColumn && !table.roles[index]);
  const hasWords =
    table.header.length > 0 ||
    table.rows.some((row) => row.length > 1 && row.some((cell) => /^\D/.test(cell.text) && isWordText(cell.text)));
  if (lapColumn < 0 && hasWords && listColumnIndexes(rows).length > 1) return [];
  const isBarePair = lapColumn >= 0 && table.header.length === 0 && columnIndexes.length === 1;
  const hasFractions = (index: number) => listColumnTexts(rows, index).some((text) => !/^\d+:\d\d$/.test(text));
  return columnIndexes.filter(
    (index) => isBarePair || (isTimeColumn(rows, index) && (rows.length > 2 || hasFractions(index))),
  );
}

/** Returns the distinct plausible sources of lap times, most likely first. */
export function listTimeCandidates(table: Table, blocks: readonly LapBlock[], lapColumn: number): TimeCandidate[] {
  const rows = blocks.flatMap((block) => block.entries.map((entry) => entry.row));
  const isRowCounter = (index: number) =>
    rows.length > 2 &&
    !isTimeText(getText(rows[0], index)) &&
    isCounterColumn(rows, index) &&
    (lapColumn < 0 || getText(rows[0], index) === '1');
  const evaluateColumns = (columnIndexes: number[]) =>
    columnIndexes
      .slice(0, MAX_CANDIDATE_COLUMNS)
      .filter((index) => !isRowCounter(index))
      .flatMap((index) => listColumnCandidates(table, blocks, index))
      .filter(isPlausible);

  const headedCandidates = evaluateColumns(findRoleColumns(table.roles, 'lapTime'));
  const candidates =
    headedCandidates.length > 0
      ? headedCandidates
      : evaluateColumns([
          ...findRoleColumns(table.roles, 'time'),
          ...findRoleColumns(table.roles, 'lap', 'lapCount').filter(
            (index) => index !== lapColumn && isTimeColumn(rows, index),
          ),
          ...findUnheadedColumns(table, rows, lapColumn),
          ...(lapColumn >= 0 || blocks.length > 1 ? findRoleColumns(table.roles, 'clock') : []),
        ]);

  const ranked = candidates
    .map((candidate) => {
      const isConfirmed =
        !candidate.isDerived && candidates.some((other) => other.isDerived && hasSameTimes(candidate, other));
      return isConfirmed ? { ...candidate, evidence: EVIDENCE.arithmetic } : candidate;
    })
    .sort((first, second) => second.evidence - first.evidence);
  return ranked.filter((candidate, index) => !ranked.slice(0, index).some((other) => hasSameTimes(candidate, other)));
}
