import { calculateMedian } from '../laps/statistics';
import type { DoubtCode, RunLap } from './reading';

const SHORT_LAP_RATIO = 0.85;
const LONG_LAP_RATIO = 5;
const CLUSTER_RATIO = 1.1;
/** Repeated times below this are a logger's sample intervals. */
const MIN_RACING_PACE_MS = 1_000;
/** A typical lap outside this range suggests the wrong column or unit. */
const PLAUSIBLE_MEDIAN_MS = { min: 4_000, max: 30 * 60_000 };

/** Returns the fastest time that other laps come close to. The median would be a caution lap in a race full of them. */
function findRacingPace(times: readonly number[]): number {
  const sortedTimes = Float64Array.from(times).sort();
  const neighbourCount = times.length < 8 ? 1 : 2;
  const paceMs = sortedTimes.find(
    (timeMs, index) => (sortedTimes[index + neighbourCount] ?? Infinity) <= timeMs * CLUSTER_RATIO,
  );
  return paceMs ?? calculateMedian(times) / 2;
}

/** Marks laps that are implausible within their run. `short_lap` replaces other doubts, because it unticks the row. */
export function markImplausibleLaps(laps: readonly RunLap[]): RunLap[] {
  const times = laps.map((lap) => lap.timeMs);
  const paceMs = findRacingPace(times);
  const medianMs = calculateMedian(times);

  function findDoubt(lap: RunLap): DoubtCode | undefined {
    if (lap.timeMs < paceMs * SHORT_LAP_RATIO) return 'short_lap';
    if (paceMs < MIN_RACING_PACE_MS) return 'unsure_column';
    if (medianMs < PLAUSIBLE_MEDIAN_MS.min || medianMs > PLAUSIBLE_MEDIAN_MS.max) return 'unsure_column';
    return lap.doubt ?? (lap.timeMs > medianMs * LONG_LAP_RATIO ? 'long_lap' : undefined);
  }
  return laps.map((lap) => {
    const doubt = findDoubt(lap);
    return doubt ? { ...lap, doubt } : lap;
  });
}
