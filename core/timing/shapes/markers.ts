import { parseTimeCell } from '../cells';
import { getText, listFilledTexts, type Grid } from '../grid';
import { normalizeHeading } from '../headings';
import { MAX_PREAMBLE_ROWS } from '../limits';
import type { RunLap } from '../reading';
import { isPresent, listSteps } from '../sequences';
import { numberLaps } from '../tables/numberLaps';
import { convertTimeValues } from '../tables/timeValues';

const LAP_COMMENT = /^# ?lap (\d{1,5}) ?: ?(\S+)$/i;

/** Returns the values of the preamble row whose first cell is `key`. */
function listPreambleValues(grid: Grid, key: string): string[] {
  const rows = grid.slice(0, MAX_PREAMBLE_ROWS).map(listFilledTexts);
  return rows.find(([name = '']) => normalizeHeading(name) === key)?.slice(1) ?? [];
}

/** Several times may share one cell, separated by spaces, or by commas if they have decimal points. */
function listPreambleTimes(grid: Grid, key: string): number[] {
  const texts = listPreambleValues(grid, key).flatMap((text) => text.split(/\.\d+,/.test(text) ? /[ ,]+/ : /,? /));
  return convertTimeValues(texts, 1000).filter(isPresent);
}

/** Reads laps from a logger's preamble. */
export function readMarkerLaps(grid: Grid): RunLap[] | null {
  const markers = listPreambleTimes(grid, 'beaconmarkers');
  const segmentTimes = listPreambleTimes(grid, 'segmenttimes');
  // A spreadsheet cuts segment times to tenths. Markers survive it, but lose a digit after 1,000 s.
  const hasExactSegments = segmentTimes.length >= markers.length && segmentTimes.some((timeMs) => timeMs % 100 !== 0);
  const segments = hasExactSegments || markers.length === 0 ? segmentTimes : listSteps([0, ...markers]);
  if (segments.length === 0) return null;

  const [format = ''] = listPreambleValues(grid, 'format');
  const [exportedRange = ''] = listPreambleValues(grid, 'segment');
  // The first segment is the out lap. AiM closes the log with a marker, so its last segment is the in lap.
  const hasInLap = segmentTimes.length > 0 || /^aim/i.test(format);
  const times = /^laps? ?\d/i.test(exportedRange) ? segments : segments.slice(1, hasInLap ? -1 : undefined);
  return numberLaps(times.map((timeMs) => ({ lapNumber: null, timeMs })));
}

/** Reads comment rows such as `# Lap 1: 00:01:14.512` between a logger's samples. */
export function readCommentLaps(grid: Grid): RunLap[] | null {
  const rawLaps = grid
    .filter((row) => (getText(row, 0) || getText(row, 1)).startsWith('#'))
    .map((row) => LAP_COMMENT.exec(listFilledTexts(row).join(',')))
    .filter(isPresent)
    .map(([, lapNumber, time = '']) => ({ lapNumber: Number(lapNumber), timeMs: parseTimeCell(time) }));
  return rawLaps.length > 0 ? numberLaps(rawLaps) : null;
}
