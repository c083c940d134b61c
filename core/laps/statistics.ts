import type { LapTime } from '../records/lapSet';

/** A lap slower than this multiple of the best lap is excluded from the average. */
const SLOW_LAP_RATIO = 1.5;
const STREAK_LENGTH = 3;

export interface LapSummary {
  bestLapMs: number | null;
  lapCount: number;
  totalMs: number;
}

export interface LapStreak {
  firstLapNumber: number;
  lastLapNumber: number;
  totalMs: number;
  averageMs: number;
}

export interface LapStatistics {
  bestLap: LapTime;
  averageMs: number;
  /** The population standard deviation of the laps in the average. */
  spreadMs: number;
  lapCount: number;
  /** Laps over 150% of the best lap. */
  excludedLaps: LapTime[];
  /** The fastest three consecutively numbered laps. */
  bestStreak: LapStreak | null;
}

function sumLapTimes(laps: readonly LapTime[]): number {
  return laps.reduce((totalMs, lap) => totalMs + lap.timeMs, 0);
}

function findBestLap(laps: readonly LapTime[]): LapTime | null {
  return laps.reduce<LapTime | null>((best, lap) => (best && best.timeMs <= lap.timeMs ? best : lap), null);
}

function findBestStreak(laps: readonly LapTime[]): LapStreak | null {
  let bestStreak: LapStreak | null = null;
  for (const [index, { lapNumber }] of laps.entries()) {
    const streak = laps
      .slice(index, index + STREAK_LENGTH)
      .filter((lap, offset) => lap.lapNumber === lapNumber + offset);
    const totalMs = sumLapTimes(streak);
    if (streak.length === STREAK_LENGTH && (!bestStreak || totalMs < bestStreak.totalMs)) {
      bestStreak = {
        firstLapNumber: lapNumber,
        lastLapNumber: lapNumber + STREAK_LENGTH - 1,
        totalMs,
        averageMs: Math.round(totalMs / STREAK_LENGTH),
      };
    }
  }
  return bestStreak;
}

export function isSlowLap(timeMs: number, bestLapMs: number): boolean {
  return timeMs > bestLapMs * SLOW_LAP_RATIO;
}

/** The figures stored beside a lap set, so that list queries need not parse its laps. */
export function summarizeLaps(laps: readonly LapTime[]): LapSummary {
  return { bestLapMs: findBestLap(laps)?.timeMs ?? null, lapCount: laps.length, totalMs: sumLapTimes(laps) };
}

/** `laps` must be sorted by lap number. Returns `null` if it is empty. */
export function calculateLapStatistics(laps: readonly LapTime[]): LapStatistics | null {
  const bestLap = findBestLap(laps);
  if (!bestLap) return null;
  const includedLaps = laps.filter((lap) => !isSlowLap(lap.timeMs, bestLap.timeMs));
  const meanMs = sumLapTimes(includedLaps) / includedLaps.length;
  const variance = includedLaps.reduce((sum, lap) => sum + (lap.timeMs - meanMs) ** 2, 0) / includedLaps.length;
  return {
    bestLap,
    averageMs: Math.round(meanMs),
    spreadMs: Math.round(Math.sqrt(variance)),
    lapCount: laps.length,
    excludedLaps: laps.filter((lap) => isSlowLap(lap.timeMs, bestLap.timeMs)),
    bestStreak: findBestStreak(laps),
  };
}

/** Returns the upper median, which is always one of `values`, or 0 if there are none. */
export function calculateMedian(values: readonly number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
}
