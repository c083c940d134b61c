import { TimingError } from '../failures';
import { getText, listFilledTexts } from '../grid';
import type { TimeColumn } from '../reading';
import { calculateShare } from '../sequences';
import { findLapColumn } from '../tables/columns';
import { listLapBlocks, type LapBlock } from '../tables/lapBlocks';
import { buildRun } from '../tables/numberLaps';
import type { Table } from '../tables/splitTables';
import { EVIDENCE, listTimeCandidates, type TimeCandidate } from '../tables/timeCandidates';

/** In `1,48,320` under `Lap,Time`, an unquoted decimal comma has split the time. Reading 48 would be wrong. */
function assertTimesAreWhole({ header, rows }: Table, columnIndex: number): void {
  const headingCount = listFilledTexts(header).length;
  const splitShare = calculateShare(
    rows,
    (row) =>
      /^(?:\d+:)*\d{1,3}$/.test(getText(row, columnIndex)) &&
      /^\d{1,3}$/.test(getText(row, columnIndex + 1)) &&
      listFilledTexts(row).length > headingCount,
  );
  if (headingCount > 0 && splitShare >= 0.5) throw new TimingError('decimal_comma');
}

function buildTimeColumn(table: Table, blocks: LapBlock[], lapColumn: number, candidate: TimeCandidate): TimeColumn {
  const { columnIndex, isDerived, times } = candidate;
  const numberColumn = table.roles.indexOf('lap');
  const hasUnreadNumbers = numberColumn !== columnIndex && table.rows.some((row) => row[numberColumn]?.doubt);
  const heading = getText(table.header, columnIndex);
  const isDriverHeading = table.header.length === 2 && !table.roles[columnIndex];
  const runs = blocks.map(({ label: blockLabel, entries }, blockIndex) => {
    const label = blockLabel || (isDriverHeading ? heading : '');
    const rawLaps = entries.map(({ row, lapNumber }, index) => {
      const previousDoubt = isDerived ? entries[index - 1]?.row[columnIndex]?.doubt : undefined;
      const doubt = row[columnIndex]?.doubt ?? previousDoubt ?? row[lapColumn]?.doubt;
      return { lapNumber, timeMs: times[blockIndex]?.[index] ?? null, doubt, text: getText(row, columnIndex) };
    });
    const numberedCount = rawLaps.filter((lap) => lap.lapNumber !== null).length;
    if (numberedCount > 1 || (numberedCount === 1 && rawLaps.length <= 2)) return buildRun(label, rawLaps);

    // Where lap numbers exist but are unreadable, the list may run in either direction.
    const orderDoubt = rawLaps.length > 1 && (lapColumn >= 0 || hasUnreadNumbers) ? 'lap_number' : undefined;
    const timedLaps = rawLaps.filter(
      (lap) => lap.timeMs || lap.doubt || (!isDerived && /[1-9].{0,20}[.,:]\d/.test(lap.text)),
    );
    return buildRun(
      label,
      timedLaps.map((lap, index) => ({ ...lap, lapNumber: index + 1, doubt: lap.doubt ?? orderDoubt })),
    );
  });
  return { heading, isDerived, runs };
}

/** Reads a table with a row a lap. Returns one reading, several if the time column is ambiguous, or none. */
export function readLapRows(table: Table): TimeColumn[] {
  const lapColumn = findLapColumn(table);
  const blocks = listLapBlocks(table, lapColumn);
  const candidates = listTimeCandidates(table, blocks, lapColumn);
  const [best, runnerUp] = candidates;
  if (!best) return [];
  assertTimesAreWhole(table, best.columnIndex);
  const isCertain = best.evidence >= EVIDENCE.timeHeading && best.evidence !== runnerUp?.evidence;
  return (isCertain ? [best] : candidates).map((candidate) => buildTimeColumn(table, blocks, lapColumn, candidate));
}
