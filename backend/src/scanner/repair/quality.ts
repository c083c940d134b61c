import type { Cell, Grid } from '@crossweight/core/timing/grid';
import type { Recognition } from '../recognition/decodeText';
import type { ScanResult } from '../scanner';

const MAX_DOUBTFUL_SHARE = 0.3;
const MAX_DOUBTFUL_COUNT = 3;
const MIN_LEGIBLE_CONFIDENCE = 0.8;

function isExcessive(count: number, totalCount: number): boolean {
  return count > Math.max(MAX_DOUBTFUL_COUNT, totalCount * MAX_DOUBTFUL_SHARE);
}

/** Also true for a time that was read too badly to parse. */
function isTimeLike({ text }: Cell): boolean {
  return /\d.*\d.*\d/.test(text) && !/^[\d ]+$/.test(text);
}

/** On a poor photo a clearly read time can still be in the wrong row, so every time is doubted. */
export function assessQuality(grid: Grid, words: readonly Recognition[]): ScanResult {
  const times = grid.flat().filter(isTimeLike);
  const isPoorQuality =
    isExcessive(times.filter((cell) => cell.doubt).length, times.length) ||
    isExcessive(words.filter((word) => word.confidence < MIN_LEGIBLE_CONFIDENCE).length, words.length);
  const markTimeDoubtful = (cell: Cell): Cell => (isTimeLike(cell) ? { doubt: 'low_confidence', ...cell } : cell);
  return { grid: isPoorQuality ? grid.map((row) => row.map(markTimeDoubtful)) : grid, isPoorQuality };
}
